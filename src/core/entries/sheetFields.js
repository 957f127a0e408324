// The figures offered by "Log a day" and "Type in a stub". `isUsed` marks those that her terms use.
import { AGREEMENT_DEFAULTS } from "../../constants/recordDefaults";
import {
  getActiveFeeType,
  hasRetailRate,
  hasServiceRate,
  listPayrollTipKinds,
  usesRetailShare,
  usesSalesPerHour,
} from "../agreement/terms";

// Decides only which fields are unfolded while a period has no agreement.
const COMMON_TERMS = {
  ...AGREEMENT_DEFAULTS,
  hourlyRateCents: 1,
  tiers: [{ fromCents: 0, toCents: null, ratePct: 1 }],
  retailRatePct: 1,
  tipsViaPayroll: true,
};

const toField = ([kind, isUsed = false, commissionType = null]) => ({
  name: commissionType ? `${kind}.${commissionType}` : kind,
  kind,
  commissionType,
  isUsed,
});

export function listDayFields(linkedAgreement) {
  const agreement = linkedAgreement ?? COMMON_TERMS;
  const tipKinds = listPayrollTipKinds(agreement);
  return [
    [
      "hours",
      agreement.hourlyRateCents > 0 ||
        agreement.overtime === "weekly" ||
        usesSalesPerHour(agreement),
    ],
    ["serviceSales", hasServiceRate(agreement) || usesRetailShare(agreement)],
    ["retailSales", hasRetailRate(agreement)],
    ["ticketCount", getActiveFeeType(agreement) === "flatPerTicket"],
    ["productFees", getActiveFeeType(agreement) === "actual"],
    ["tipsCard", tipKinds.includes("tipsCard")],
    ["tipsCash", tipKinds.includes("tipsCash")],
    ["serviceRefunds"],
    ["retailRefunds"],
    ["bonus"],
    ["otherPay"],
  ].map(toField);
}

export function listStubFields(linkedAgreement) {
  const agreement = linkedAgreement ?? COMMON_TERMS;
  const hasBothCommissions = hasServiceRate(agreement) && hasRetailRate(agreement);
  return [
    ["paidGross", true],
    ["paidHourly", agreement.hourlyRateCents > 0],
    ["paidOvertime", agreement.overtime === "weekly"],
    ["paidCommission", hasServiceRate(agreement) !== hasRetailRate(agreement)],
    ["paidCommission", hasBothCommissions, "service"],
    ["paidCommission", hasBothCommissions, "retail"],
    ["paidTips", listPayrollTipKinds(agreement).length > 0],
    ["paidDraw", agreement.drawMode !== "none"],
    ["paidFee", agreement.commissionBase === "serviceThenFee"],
    ["paidHours", agreement.hourlyRateCents > 0],
    ["paidCashTips"],
    ["paidBonus"],
    ["paidOther"],
  ].map(toField);
}
