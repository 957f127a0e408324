import { purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from "expo-iap";
import { ServiceError } from "../ServiceError";
import { isExpired } from "./entitlements";
import { buildPurchaseRequest } from "./products";
import { isPurchased } from "./transactions";

const STORE_EVENT_TIMEOUT_MS = 2000;

// The store reports an outcome through requestPurchase's promise, through an event, or both. The
// returned function settles with whichever arrives first. Purchases that match no open request
// are passed to `onUnrequestedPurchase`.
export function createPurchaseRequester(onUnrequestedPurchase) {
  const openRequests = new Set();
  const deliveredPurchaseIds = new Set();

  purchaseErrorListener((error) => openRequests.forEach((request) => request.reject(error)));

  purchaseUpdatedListener((purchase) => {
    if (deliveredPurchaseIds.has(purchase.id)) return;
    const request = [...openRequests].find(({ product }) => product.id === purchase.productId);
    // StoreKit can replay an expired renewal while a new purchase is in progress.
    if (request && !isExpired(purchase)) request.resolve(purchase);
    else onUnrequestedPurchase(purchase);
  });

  async function sendRequest(request) {
    const [purchase] = [await requestPurchase(buildPurchaseRequest(request.product))].flat();
    if (purchase) {
      request.resolve(purchase);
      return;
    }
    // Android resolves [] for a cancelled or failed purchase and emits the reason as an event.
    setTimeout(() => {
      request.reject(
        new ServiceError("The store reported no purchase outcome", { code: "failed" }),
      );
    }, STORE_EVENT_TIMEOUT_MS);
  }

  return (product) =>
    new Promise((resolve, reject) => {
      const request = {
        product,
        resolve(purchase) {
          const wasOpen = openRequests.delete(request);
          if (wasOpen && isPurchased(purchase)) deliveredPurchaseIds.add(purchase.id);
          resolve(purchase);
        },
        reject(error) {
          openRequests.delete(request);
          reject(error);
        },
      };
      openRequests.add(request);
      sendRequest(request).catch(request.reject);
    });
}
