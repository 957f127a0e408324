import {
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  requestPurchase,
} from "expo-iap";
import { Platform } from "react-native";
import { createBilling } from "../../../phone/billing/createBilling";
import { PRODUCT_IDS } from "../../../src/constants/products";
import { createNativeError } from "../support/createNativeError";
import { testOnIos } from "../support/platformTests";
import {
  createPurchase,
  createSubscription,
  emitPurchase,
  emitPurchaseError,
  flushPromises,
  FREE_ENTITLEMENT,
  mockPurchaseResult,
  MONTHLY_ENTITLEMENT,
  PAST_TIME,
  resetStore,
} from "../support/store";

jest.mock("expo-iap");

let billing;
let listener;
let unsubscribe;

// Resolves to the entitlement, or to the rejection's code.
const getPurchaseOutcome = () => billing.purchase(PRODUCT_IDS.monthly).catch((error) => error.code);

// `emitEvents` runs after requestPurchase has been called.
async function getOutcomeAfterEvents(emitEvents) {
  const outcome = getPurchaseOutcome();
  await flushPromises();
  await emitEvents();
  return outcome;
}

const mockUnsettledRequest = () => requestPurchase.mockReturnValueOnce(new Promise(() => {}));
const mockActiveSubscription = () =>
  getActiveSubscriptions.mockResolvedValue([createSubscription()]);

async function emitCompletedPurchase() {
  mockActiveSubscription();
  emitPurchase(createPurchase());
  await flushPromises();
}

beforeEach(() => {
  resetStore();
  billing = createBilling();
  listener = jest.fn();
  unsubscribe = billing.subscribe(listener);
});

describe("a successful purchase", () => {
  test("requests the subscription, with the base plan's offer on Android", async () => {
    await getPurchaseOutcome();
    const sku = PRODUCT_IDS.monthly;
    const subscriptionOffers = Platform.select({
      ios: [],
      android: [{ sku, offerToken: "base-token" }],
    });
    expect(requestPurchase).toHaveBeenCalledWith({
      type: "subs",
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    });
  });

  test("grants Pro from the result", async () => {
    expect(await getPurchaseOutcome()).toEqual(MONTHLY_ENTITLEMENT);
  });

  test("grants Pro from the event alone", async () => {
    mockUnsettledRequest();
    expect(await getOutcomeAfterEvents(emitCompletedPurchase)).toEqual(MONTHLY_ENTITLEMENT);
  });

  test("is finished without being consumed", async () => {
    await getPurchaseOutcome();
    expect(finishTransaction).toHaveBeenCalledWith({
      purchase: createPurchase(),
      isConsumable: false,
    });
  });

  test("grants Pro when finishing fails", async () => {
    finishTransaction.mockRejectedValue(createNativeError("service-error"));
    expect(await getPurchaseOutcome()).toEqual(MONTHLY_ENTITLEMENT);
  });

  test("is handled once when the event precedes the result", async () => {
    requestPurchase.mockImplementation(async () => {
      emitPurchase(createPurchase());
      return [createPurchase()];
    });
    await getOutcomeAfterEvents(flushPromises);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test("is handled once when the event follows the result", async () => {
    await getOutcomeAfterEvents(emitCompletedPurchase);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test("has no timeout while the store's sheet is open", async () => {
    mockUnsettledRequest();
    const outcome = await getOutcomeAfterEvents(async () => {
      await jest.advanceTimersByTimeAsync(600_000);
      await emitCompletedPurchase();
    });
    expect(outcome).toMatchObject({ isPro: true });
  });

  test("is not blocked by an earlier request that never settled", async () => {
    mockUnsettledRequest();
    getPurchaseOutcome();
    await flushPromises();
    expect(await getPurchaseOutcome()).toEqual(MONTHLY_ENTITLEMENT);
  });

  testOnIos("is not settled by a replayed, expired renewal", async () => {
    mockUnsettledRequest();
    const outcome = await getOutcomeAfterEvents(async () => {
      emitPurchase(createPurchase({ id: "renewal-0", expirationDateIOS: PAST_TIME }));
      await emitCompletedPurchase();
    });
    expect(outcome).toEqual(MONTHLY_ENTITLEMENT);
  });
});

describe.each([
  ["user-cancelled", "cancelled"],
  ["deferred-payment", "pending"],
  ["pending", "pending"],
  ["network-error", "unavailable"],
  ["service-error", "unavailable"],
  ["service-disconnected", "unavailable"],
  ["service-timeout", "unavailable"],
  ["billing-unavailable", "unavailable"],
  ["iap-not-available", "unavailable"],
  ["init-connection", "unavailable"],
  ["not-prepared", "unavailable"],
  ["connection-closed", "unavailable"],
  ["query-product", "unavailable"],
  ["sku-not-found", "unavailable"],
  ["item-unavailable", "unavailable"],
  ["sync-error", "unavailable"],
  ["already-owned", MONTHLY_ENTITLEMENT],
  ["duplicate-purchase", MONTHLY_ENTITLEMENT],
  ["developer-error", "failed"],
  [undefined, "failed"],
])("the store code %s", (storeCode, expectedOutcome) => {
  beforeEach(() => {
    mockActiveSubscription();
  });

  test("is mapped from a rejection", async () => {
    requestPurchase.mockRejectedValue(createNativeError(storeCode));
    expect(await getPurchaseOutcome()).toEqual(expectedOutcome);
  });

  test("is mapped from an event", async () => {
    mockUnsettledRequest();
    expect(await getOutcomeAfterEvents(() => emitPurchaseError(storeCode))).toEqual(
      expectedOutcome,
    );
  });
});

describe("an empty result", () => {
  beforeEach(() => {
    requestPurchase.mockResolvedValue([]);
  });

  test("takes its reason from an earlier event", async () => {
    requestPurchase.mockImplementation(async () => {
      emitPurchaseError("user-cancelled");
      return [];
    });
    expect(await getPurchaseOutcome()).toBe("cancelled");
  });

  test("takes its reason from a later event", async () => {
    const outcome = await getOutcomeAfterEvents(async () => {
      await jest.advanceTimersByTimeAsync(500);
      emitPurchaseError("user-cancelled");
    });
    expect(outcome).toBe("cancelled");
  });

  test("fails when no event follows", async () => {
    expect(await getOutcomeAfterEvents(() => jest.runAllTimersAsync())).toBe("failed");
  });
});

describe("an incomplete purchase", () => {
  test.each([
    ["pending", "pending"],
    ["unknown", "failed"],
  ])("with purchaseState %s is neither granted nor finished", async (purchaseState, code) => {
    mockPurchaseResult(createPurchase({ purchaseState }));
    expect(await getPurchaseOutcome()).toBe(code);
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test("fails on already-owned when no subscription is active", async () => {
    requestPurchase.mockRejectedValue(createNativeError("already-owned"));
    expect(await getPurchaseOutcome()).toBe("failed");
  });

  test("is not requested when the product is missing", async () => {
    fetchProducts.mockResolvedValue([]);
    expect(await getPurchaseOutcome()).toBe("unavailable");
    expect(requestPurchase).not.toHaveBeenCalled();
  });

  testOnIos("fails when the result is an expired transaction", async () => {
    mockPurchaseResult(createPurchase({ expirationDateIOS: PAST_TIME }));
    expect(await getPurchaseOutcome()).toBe("failed");
  });
});

describe("subscribe", () => {
  test("finishes and reports a pending purchase once it is paid", async () => {
    mockPurchaseResult(createPurchase({ purchaseState: "pending" }));
    await getOutcomeAfterEvents(emitCompletedPurchase);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
    expect(listener.mock.calls).toEqual([[MONTHLY_ENTITLEMENT]]);
  });

  test("reports a success that follows a rejected purchase call", async () => {
    requestPurchase.mockRejectedValue(createNativeError("service-timeout"));
    await getOutcomeAfterEvents(emitCompletedPurchase);
    expect(listener.mock.calls).toEqual([[MONTHLY_ENTITLEMENT]]);
  });

  test("ignores a pending event", async () => {
    emitPurchase(createPurchase({ purchaseState: "pending" }));
    await flushPromises();
    expect(finishTransaction).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });

  test("reports free when an event's subscription is no longer active", async () => {
    emitPurchase(createPurchase());
    await flushPromises();
    expect(listener.mock.calls).toEqual([[FREE_ENTITLEMENT]]);
  });

  test("reports nothing when the entitlement query fails", async () => {
    getActiveSubscriptions.mockRejectedValueOnce(createNativeError("network-error"));
    await emitCompletedPurchase();
    expect(listener).not.toHaveBeenCalled();
  });

  test("stops reporting after unsubscribe", async () => {
    unsubscribe();
    await emitCompletedPurchase();
    expect(listener).not.toHaveBeenCalled();
  });
});
