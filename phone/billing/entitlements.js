import dayjs from "dayjs";
import { getActiveSubscriptions } from "expo-iap";
import { SUBSCRIPTION_IDS } from "./products";

const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };
// Play reports no expiry and does not advance transactionDate on renewal, so each confirmation
// is valid for the length of the shortest plan.
const PLAY_CONFIRMATION_DAYS = 30;

// In this file, `record` is a purchase or an active subscription; they share these fields.
const getGracePeriodEnd = (record) => record.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;

function getExpiryTime(record) {
  if (!record.expirationDateIOS) return dayjs().add(PLAY_CONFIRMATION_DAYS, "day").valueOf();
  return Math.max(record.expirationDateIOS, getGracePeriodEnd(record));
}

export function isExpired(record) {
  return getExpiryTime(record) <= Date.now();
}

export function convertToEntitlement(record) {
  const expiresAt = new Date(getExpiryTime(record)).toISOString();
  return { isPro: true, productId: record.productId, expiresAt };
}

export async function queryEntitlement() {
  const subscriptions = await getActiveSubscriptions(SUBSCRIPTION_IDS);
  const [latestSubscription] = subscriptions
    // isActive is false during an iOS billing grace period.
    .filter((subscription) => subscription.isActive || getGracePeriodEnd(subscription) > Date.now())
    .sort((first, second) => getExpiryTime(second) - getExpiryTime(first));
  return latestSubscription ? convertToEntitlement(latestSubscription) : FREE_ENTITLEMENT;
}
