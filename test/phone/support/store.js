// Fixtures for a test file that calls jest.mock("expo-iap"), in the current platform's shapes.
import * as iap from "expo-iap";
import { Platform } from "react-native";
import { PRODUCT_IDS } from "../../../src/constants/products";

const CURRENT_TIME = Date.parse("2027-01-10T12:00:00Z");
const IOS_EXPIRY = "2027-02-10T12:00:00.000Z";
const PRICES = { [PRODUCT_IDS.monthly]: "$4.99", [PRODUCT_IDS.annual]: "$39.99" };

export const PAST_TIME = Date.parse("2026-03-01T12:00:00Z");
export const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };
export const MONTHLY_ENTITLEMENT = {
  isPro: true,
  productId: PRODUCT_IDS.monthly,
  expiresAt: Platform.select({ ios: IOS_EXPIRY, android: "2027-02-09T12:00:00.000Z" }),
};

export const listUnfinishedPurchases = Platform.select({
  ios: iap.getPendingTransactionsIOS,
  android: iap.getAvailablePurchases,
});

export function createProduct(id) {
  const subscriptionOffers = Platform.select({
    ios: null,
    android: [
      { id: "promotion", basePlanIdAndroid: "base", offerTokenAndroid: "promotion-token" },
      { id: "base", basePlanIdAndroid: "base", offerTokenAndroid: "base-token" },
    ],
  });
  return { id, displayPrice: PRICES[id], currency: "USD", subscriptionOffers };
}

function createStoreRecord(androidFields) {
  return {
    productId: PRODUCT_IDS.monthly,
    transactionDate: CURRENT_TIME,
    purchaseToken: "token-1",
    ...Platform.select({
      ios: { expirationDateIOS: Date.parse(IOS_EXPIRY) },
      android: androidFields,
    }),
  };
}

export function createPurchase(overrides) {
  const record = createStoreRecord({ isAcknowledgedAndroid: false });
  return { ...record, id: "transaction-1", purchaseState: "purchased", ...overrides };
}

export function createSubscription(overrides) {
  return { ...createStoreRecord({ autoRenewingAndroid: true }), isActive: true, ...overrides };
}

export function mockPurchaseResult(purchase) {
  iap.requestPurchase.mockResolvedValue(Platform.select({ ios: purchase, android: [purchase] }));
}

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function emitPurchase(purchase) {
  iap.purchaseUpdatedListener.mock.calls.forEach(([listener]) => listener(purchase));
}

export function emitPurchaseError(code) {
  iap.purchaseErrorListener.mock.calls.forEach(([listener]) => listener({ code, message: "" }));
}

// The default store is reachable, has both products and no subscription, and accepts a purchase.
export function resetStore() {
  jest.useFakeTimers({ now: CURRENT_TIME });
  Object.values(iap)
    .filter(jest.isMockFunction)
    .forEach((storeCall) => storeCall.mockReset());
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockImplementation(async ({ skus, type }) =>
    type === "subs" ? skus.map(createProduct).reverse() : [],
  );
  iap.getActiveSubscriptions.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue();
  listUnfinishedPurchases.mockResolvedValue([]);
  mockPurchaseResult(createPurchase());
}
