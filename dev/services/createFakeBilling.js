import dayjs from "dayjs";
import { ServiceError } from "../../phone/ServiceError";
import { PLANS } from "../../src/constants/plans";
import { PRODUCT_IDS } from "../../src/constants/products";

const SLOW_STORE_DELAY_MS = 4000;
const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };
const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, price: "$3.99" },
  { id: PRODUCT_IDS.annual, price: "$29.99" },
];

// `getMode` returns a value of the "store" switch. `onPurchase` lets the caller persist the account.
export function createFakeBilling({ getMode, initialEntitlement, onPurchase, onOpenSettings }) {
  let entitlement = initialEntitlement ?? FREE_ENTITLEMENT;

  async function connectToStore() {
    if (getMode() === "unavailable")
      throw new ServiceError('The store mode is "unavailable"', { code: "unavailable" });
    if (getMode() === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
  }

  async function getEntitlement() {
    await connectToStore();
    const hasExpired = Date.parse(entitlement.expiresAt) < Date.now();
    return getMode() === "lapsed" || hasExpired ? FREE_ENTITLEMENT : entitlement;
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      await connectToStore();
      if (getMode() === "refused")
        throw new ServiceError('The store mode is "refused"', { code: "failed" });
      entitlement = {
        isPro: true,
        productId,
        expiresAt: dayjs().add(1, PLANS[productId].billingPeriod).toISOString(),
      };
      onPurchase?.(entitlement);
      return entitlement;
    },
    restore: getEntitlement,
    getEntitlement,
    // Every purchase of this store completes inside purchase().
    subscribe: () => () => {},
    openSubscriptionSettings: async () => onOpenSettings(),
  };
}
