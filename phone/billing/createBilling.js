import { deepLinkToSubscriptions, initConnection, restorePurchases } from "expo-iap";
import appConfig from "../../app.json";
import { ServiceError } from "../ServiceError";
import { convertToBillingError, isAlreadyOwnedError } from "./billingErrors";
import { createPurchaseRequester } from "./createPurchaseRequester";
import { convertToEntitlement, isExpired, queryEntitlement } from "./entitlements";
import { fetchSubscriptionProducts, SUBSCRIPTION_IDS } from "./products";
import { finishOutstandingPurchases, finishPurchase, isPurchased } from "./transactions";

async function connectToStore() {
  // Android rejects on failure; iOS can resolve false.
  if (!(await initConnection())) {
    throw new ServiceError("initConnection resolved false", { code: "unavailable" });
  }
}

async function fetchPrices() {
  const products = await fetchSubscriptionProducts(SUBSCRIPTION_IDS);
  return products.map(({ id, displayPrice }) => ({ id, price: displayPrice }));
}

async function refreshEntitlement() {
  await finishOutstandingPurchases();
  return queryEntitlement();
}

async function restoreEntitlement() {
  await restorePurchases();
  return refreshEntitlement();
}

async function completePurchase(purchase) {
  if (purchase.purchaseState === "pending") {
    throw new ServiceError('purchaseState is "pending"', { code: "pending" });
  }
  await finishPurchase(purchase);
  if (!isPurchased(purchase) || isExpired(purchase)) {
    throw new ServiceError("The store returned an unpaid or expired purchase", { code: "failed" });
  }
  return convertToEntitlement(purchase);
}

function openSubscriptionSettings(productId) {
  return deepLinkToSubscriptions({
    skuAndroid: productId,
    packageNameAndroid: appConfig.expo.android.package,
  });
}

export function createBilling() {
  const listeners = new Set();
  const requestSubscription = createPurchaseRequester(handleUnrequestedPurchase);
  let connectionPromise = null;

  async function callStore(operation) {
    try {
      connectionPromise ??= connectToStore();
      await connectionPromise;
      return await operation();
    } catch (error) {
      // The failure may be a lost connection, and initConnection is idempotent.
      connectionPromise = null;
      throw convertToBillingError(error);
    }
  }

  // The event can also be a refund or an expired renewal, so the entitlement is queried.
  async function handleUnrequestedPurchase(purchase) {
    if (!isPurchased(purchase)) return;
    await finishPurchase(purchase);
    // After a failed query, the next getEntitlement call reports the purchase.
    const entitlement = await callStore(queryEntitlement).catch(() => null);
    if (entitlement) listeners.forEach((listener) => listener(entitlement));
  }

  async function purchaseProduct(productId) {
    const [product] = await fetchSubscriptionProducts([productId]);
    try {
      return await completePurchase(await requestSubscription(product));
    } catch (error) {
      if (!isAlreadyOwnedError(error)) throw error;
      const entitlement = await refreshEntitlement();
      if (!entitlement.isPro) throw error;
      return entitlement;
    }
  }

  return {
    getProducts: () => callStore(fetchPrices),
    purchase: (productId) => callStore(() => purchaseProduct(productId)),
    restore: () => callStore(restoreEntitlement),
    getEntitlement: () => callStore(refreshEntitlement),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: (productId) => callStore(() => openSubscriptionSettings(productId)),
  };
}
