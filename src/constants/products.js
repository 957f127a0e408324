// The same identifiers in App Store Connect and the Play Console.
export const PRODUCT_IDS = {
  monthly: "chairtally.pro.monthly",
  annual: "chairtally.pro.annual",
};
