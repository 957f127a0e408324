import { fetchProducts } from "expo-iap";
import { PRODUCT_IDS } from "../../src/constants/products";
import { ServiceError } from "../ServiceError";

export const SUBSCRIPTION_IDS = Object.values(PRODUCT_IDS);

// The result is in the order of `productIds`.
export async function fetchSubscriptionProducts(productIds) {
  const products = await fetchProducts({ skus: productIds, type: "subs" });
  return productIds.map((productId) => {
    const product = products.find(({ id }) => id === productId);
    if (!product?.displayPrice) {
      throw new ServiceError(`The store has no price for "${productId}"`, { code: "unavailable" });
    }
    return product;
  });
}

export function buildPurchaseRequest({ id: sku, subscriptionOffers }) {
  // Play otherwise selects the first offer, which can be a promotion with different terms.
  const basePlanOffer = subscriptionOffers?.find((offer) => offer.id === offer.basePlanIdAndroid);
  const googleOffers = basePlanOffer ? [{ sku, offerToken: basePlanOffer.offerTokenAndroid }] : [];
  return {
    type: "subs",
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers: googleOffers } },
  };
}
