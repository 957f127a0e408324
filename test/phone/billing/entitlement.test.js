import { finishTransaction, getActiveSubscriptions, restorePurchases } from "expo-iap";
import { createBilling } from "../../../phone/billing/createBilling";
import { PRODUCT_IDS } from "../../../src/constants/products";
import { createNativeError } from "../support/createNativeError";
import { testOnAndroid, testOnIos } from "../support/platformTests";
import {
  createPurchase,
  createSubscription,
  FREE_ENTITLEMENT,
  listUnfinishedPurchases,
  MONTHLY_ENTITLEMENT,
  PAST_TIME,
  resetStore,
} from "../support/store";

jest.mock("expo-iap");

let billing;

function mockSubscription(overrides) {
  getActiveSubscriptions.mockResolvedValue([createSubscription(overrides)]);
}

function mockGracePeriod(endTimestamp) {
  const renewalInfoIOS = { gracePeriodExpirationDate: Date.parse(endTimestamp) };
  mockSubscription({ isActive: false, expirationDateIOS: PAST_TIME, renewalInfoIOS });
}

beforeEach(() => {
  resetStore();
  billing = createBilling();
});

describe("getEntitlement", () => {
  test("is free when the store lists no subscription", async () => {
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test("is Pro for an active subscription", async () => {
    mockSubscription();
    expect(await billing.getEntitlement()).toEqual(MONTHLY_ENTITLEMENT);
  });

  test("is free for an inactive subscription", async () => {
    mockSubscription({ isActive: false });
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test("rejects instead of reporting free when the query fails", async () => {
    getActiveSubscriptions.mockRejectedValue(createNativeError("service-error"));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: "unavailable" });
  });

  test("does not call restorePurchases, which can prompt for a sign-in", async () => {
    await billing.getEntitlement();
    expect(restorePurchases).not.toHaveBeenCalled();
  });

  testOnIos("is Pro until the end of a grace period", async () => {
    const expiresAt = "2027-01-20T12:00:00.000Z";
    mockGracePeriod(expiresAt);
    expect(await billing.getEntitlement()).toEqual({ ...MONTHLY_ENTITLEMENT, expiresAt });
  });

  testOnIos("is free after a grace period ends", async () => {
    mockGracePeriod("2027-01-10T11:59:59.000Z");
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  testOnIos("reports the subscription that expires last", async () => {
    const annualFields = { productId: PRODUCT_IDS.annual, expirationDateIOS: Date.UTC(2028, 0) };
    getActiveSubscriptions.mockResolvedValue([
      createSubscription(),
      createSubscription(annualFields),
    ]);
    expect(await billing.getEntitlement()).toMatchObject({ productId: PRODUCT_IDS.annual });
  });

  testOnAndroid("derives expiresAt from the time of the check, not the purchase", async () => {
    mockSubscription({ transactionDate: PAST_TIME });
    jest.setSystemTime(Date.parse("2027-06-01T12:00:00Z"));
    expect(await billing.getEntitlement()).toMatchObject({ expiresAt: "2027-07-01T12:00:00.000Z" });
  });
});

describe("unfinished purchases", () => {
  test("getEntitlement finishes a paid purchase", async () => {
    const purchase = createPurchase();
    listUnfinishedPurchases.mockResolvedValue([purchase]);
    await billing.getEntitlement();
    expect(finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test("a pending purchase is not finished", async () => {
    listUnfinishedPurchases.mockResolvedValue([createPurchase({ purchaseState: "pending" })]);
    await billing.getEntitlement();
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  testOnAndroid("an acknowledged purchase is not acknowledged again", async () => {
    listUnfinishedPurchases.mockResolvedValue([createPurchase({ isAcknowledgedAndroid: true })]);
    await billing.getEntitlement();
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test("a failed finish is retried by the next check", async () => {
    listUnfinishedPurchases.mockResolvedValue([createPurchase()]);
    finishTransaction.mockRejectedValueOnce(createNativeError("service-error"));
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(finishTransaction).toHaveBeenCalledTimes(2);
  });

  test("a failure to list them does not affect the entitlement", async () => {
    mockSubscription();
    listUnfinishedPurchases.mockRejectedValue(createNativeError("service-error"));
    expect(await billing.getEntitlement()).toEqual(MONTHLY_ENTITLEMENT);
  });
});

describe("restore", () => {
  test("queries the entitlement after the store synchronizes", async () => {
    restorePurchases.mockImplementation(async () => mockSubscription());
    expect(await billing.restore()).toEqual(MONTHLY_ENTITLEMENT);
  });

  test("is free when there is nothing to restore", async () => {
    expect(await billing.restore()).toEqual(FREE_ENTITLEMENT);
  });

  test("rejects as unavailable when synchronization fails", async () => {
    restorePurchases.mockRejectedValue(createNativeError("sync-error"));
    await expect(billing.restore()).rejects.toMatchObject({ code: "unavailable" });
  });
});
