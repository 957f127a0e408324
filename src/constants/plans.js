import { PRODUCT_IDS } from "./products";

export const PLANS = {
  [PRODUCT_IDS.monthly]: { label: "Monthly", billingPeriod: "month" },
  [PRODUCT_IDS.annual]: { label: "Annual", billingPeriod: "year" },
};
