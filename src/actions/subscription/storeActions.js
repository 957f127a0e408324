import { raceWithSignal, UserFacingError } from "../../helpers/errors";

const MESSAGES_BY_CODE = {
  unavailable:
    "Store unavailable. Check your connection and try again. Everything else works offline.",
  cancelled: "The purchase was cancelled. Nothing has changed.",
  pending: "The purchase is waiting for approval. Pro starts once the store confirms it.",
  failed: "The store didn't complete the purchase. Check the payment method in your store account.",
};

async function translateStoreError(storeCall) {
  try {
    return await storeCall;
  } catch (cause) {
    throw new UserFacingError(MESSAGES_BY_CODE[cause.code] ?? MESSAGES_BY_CODE.failed, {
      code: cause.code,
      cause,
    });
  }
}

export function loadProducts({ billing }) {
  return translateStoreError(billing.getProducts());
}

// Cancel only stops the waiting: the store cannot be interrupted, so a late result still applies.
export function purchaseProduct({ billing }, { productId, applyStoreEntitlement, signal }) {
  return raceWithSignal(
    translateStoreError(billing.purchase(productId)).then(applyStoreEntitlement),
    signal,
  );
}

export function restorePurchase({ billing }, { applyStoreEntitlement, signal }) {
  async function restoreAndApply() {
    const storeEntitlement = await translateStoreError(billing.restore());
    await applyStoreEntitlement(storeEntitlement);
    if (!storeEntitlement.isPro)
      throw new UserFacingError("No active subscription was found for this store account.");
  }
  return raceWithSignal(restoreAndApply(), signal);
}
