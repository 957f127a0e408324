import periodsApi from "../../api/periodsApi";
import { STORAGE_KEYS } from "../../constants/storageKeys";

export function markFreePeriodUsed({ keyValueStore }) {
  return keyValueStore.setItem(STORAGE_KEYS.freePeriodUsed, "true");
}

// The flag is written after the period, so a stored period also counts.
export async function isFreePeriodUsed({ keyValueStore, database }) {
  const flag = await keyValueStore.getItem(STORAGE_KEYS.freePeriodUsed);
  return flag === "true" || (await database.read(periodsApi.countPeriods)) > 0;
}
