import { openDatabase } from "../api/openDatabase";
import { STORAGE_KEYS } from "../constants/storageKeys";
import { sweepUnreferencedFiles } from "./storageCleanup";
import { loadEntitlement } from "./subscription/entitlement";

// Reads local state only: start-up never waits for the store.
export async function startApp(entryServices) {
  const database = await openDatabase(await entryServices.openSqlConnection());
  const services = { ...entryServices, database };
  // A failed sweep is repeated at the next launch, and must not block access to the records.
  await sweepUnreferencedFiles(services).catch(() => {});
  return {
    services,
    entitlement: await loadEntitlement(services),
    isOnboarded:
      (await services.keyValueStore.getItem(STORAGE_KEYS.onboardingAcknowledged)) === "true",
  };
}
