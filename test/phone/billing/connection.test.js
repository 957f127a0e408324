import {
  deepLinkToSubscriptions,
  fetchProducts,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
} from "expo-iap";
import { Platform } from "react-native";
import appConfig from "../../../app.json";
import { createBilling } from "../../../phone/billing/createBilling";
import { PRODUCT_IDS } from "../../../src/constants/products";
import { createNativeError } from "../support/createNativeError";
import { createProduct, resetStore } from "../support/store";

jest.mock("expo-iap");

let billing;

function failNextConnection() {
  if (Platform.OS === "ios") initConnection.mockResolvedValueOnce(false);
  else initConnection.mockRejectedValueOnce(createNativeError("init-connection"));
}

beforeEach(() => {
  resetStore();
  billing = createBilling();
});

describe("connection", () => {
  test("registers each listener before connecting", () => {
    expect(purchaseUpdatedListener).toHaveBeenCalledTimes(1);
    expect(purchaseErrorListener).toHaveBeenCalledTimes(1);
    expect(initConnection).not.toHaveBeenCalled();
  });

  test("concurrent calls share one connection", async () => {
    await Promise.all([billing.getProducts(), billing.getEntitlement()]);
    expect(initConnection).toHaveBeenCalledTimes(1);
  });

  test.each(["getProducts", "purchase", "restore", "getEntitlement"])(
    "%s rejects as unavailable when connecting fails",
    async (method) => {
      failNextConnection();
      await expect(billing[method](PRODUCT_IDS.monthly)).rejects.toMatchObject({
        code: "unavailable",
      });
    },
  );

  test("retries a failed connection on the next call", async () => {
    failNextConnection();
    await expect(billing.getProducts()).rejects.toThrow();
    expect(await billing.getProducts()).toHaveLength(2);
  });

  test("reconnects after the service disconnects", async () => {
    fetchProducts.mockRejectedValueOnce(createNativeError("service-disconnected"));
    await expect(billing.getProducts()).rejects.toThrow();
    await billing.getProducts();
    expect(initConnection).toHaveBeenCalledTimes(2);
  });

  test("replaces the native error message", async () => {
    fetchProducts.mockRejectedValue(createNativeError("query-product"));
    await expect(billing.getProducts()).rejects.toThrow(
      /^The store call failed with code "query-product"$/,
    );
  });
});

describe("getProducts", () => {
  test("returns the store's prices, monthly first, whatever the store's order", async () => {
    expect(await billing.getProducts()).toEqual([
      { id: PRODUCT_IDS.monthly, price: "$4.99" },
      { id: PRODUCT_IDS.annual, price: "$39.99" },
    ]);
  });

  test.each([
    ["is missing", []],
    ["has an empty price", [{ ...createProduct(PRODUCT_IDS.annual), displayPrice: "" }]],
  ])("rejects as unavailable when a product %s", async (description, annualProducts) => {
    fetchProducts.mockResolvedValue([createProduct(PRODUCT_IDS.monthly), ...annualProducts]);
    await expect(billing.getProducts()).rejects.toMatchObject({ code: "unavailable" });
  });
});

test("openSubscriptionSettings links to the product in the store", async () => {
  await billing.openSubscriptionSettings(PRODUCT_IDS.annual);
  expect(deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: PRODUCT_IDS.annual,
    packageNameAndroid: appConfig.expo.android.package,
  });
});
