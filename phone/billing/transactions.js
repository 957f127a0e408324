import { finishTransaction, getAvailablePurchases, getPendingTransactionsIOS } from "expo-iap";
import { Platform } from "react-native";

export const isPurchased = (purchase) => purchase.purchaseState === "purchased";

// Never rejects: a paid purchase grants Pro regardless, and finishOutstandingPurchases retries it.
export async function finishPurchase(purchase) {
  if (!isPurchased(purchase) || purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

// Play refunds a purchase that stays unacknowledged for three days. Never rejects.
export async function finishOutstandingPurchases() {
  const listPurchases = Platform.OS === "ios" ? getPendingTransactionsIOS : getAvailablePurchases;
  const purchases = await listPurchases().catch(() => []);
  await Promise.all(purchases.map(finishPurchase));
}
