const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** @typedef {StoreEntitlement & {checkedAt: string}} Entitlement */

// A reachable store keeps `expiresAt` current, so the grace period only runs out while it is not.
export function isProActive(entitlement, nowMs) {
  if (!entitlement?.isPro) return false;
  return nowMs <= Date.parse(entitlement.expiresAt ?? entitlement.checkedAt) + GRACE_PERIOD_MS;
}
