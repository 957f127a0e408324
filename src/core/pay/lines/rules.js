import { bonusRule, otherPayRule } from "./enteredPay";
import { hourlyRule } from "./hourly";
import { productFeeRule } from "./productFee";
import { retailCommissionRule } from "./retailCommission";
import { serviceCommissionRule } from "./serviceCommission";
import { cashTipsRule, tipsRule } from "./tips";

// The lines calculated from entries alone. Overtime and the draw are calculated from these.
export const LINE_RULES = [
  hourlyRule,
  serviceCommissionRule,
  retailCommissionRule,
  tipsRule,
  cashTipsRule,
  bonusRule,
  otherPayRule,
  productFeeRule,
];

export const COMMISSION_LINE_IDS = ["serviceCommission", "retailCommission"];
export const WAGE_LINE_IDS = ["hourly", ...COMMISSION_LINE_IDS];
