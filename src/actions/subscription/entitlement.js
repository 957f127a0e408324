import { STORAGE_KEYS } from "../../constants/storageKeys";
import { isProActive } from "../../core/subscription/isProActive";
import { getTimestamp } from "../../helpers/dates";
import { isFreePeriodUsed } from "./freePeriod";

export async function loadEntitlement({ keyValueStore }) {
  return JSON.parse(await keyValueStore.getItem(STORAGE_KEYS.entitlement));
}

export async function cacheEntitlement({ keyValueStore }, { isPro, productId, expiresAt }) {
  const entitlement = { isPro, productId, expiresAt, checkedAt: getTimestamp() };
  await keyValueStore.setItem(STORAGE_KEYS.entitlement, JSON.stringify(entitlement));
  return entitlement;
}

// A failed check keeps the cache. So does an answer that a purchase overtook while it was pending.
export async function refreshEntitlement(services) {
  const previousEntitlement = await loadEntitlement(services);
  const storeEntitlement = await services.billing.getEntitlement().catch(() => null);
  const cachedEntitlement = await loadEntitlement(services);
  const isStale = cachedEntitlement?.checkedAt !== previousEntitlement?.checkedAt;
  return storeEntitlement === null || isStale
    ? cachedEntitlement
    : cacheEntitlement(services, storeEntitlement);
}

export async function canCreatePeriod(services) {
  return (
    isProActive(await loadEntitlement(services), Date.now()) || !(await isFreePeriodUsed(services))
  );
}
