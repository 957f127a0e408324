export function hasServiceRate(agreement) {
  return agreement.tiers.some((tier) => tier.ratePct > 0);
}

// A single retail rate is one open tier.
export function getRetailTiers(agreement) {
  return agreement.retailTiers.length > 0
    ? agreement.retailTiers
    : [{ from: 0, to: null, ratePct: agreement.retailRatePct }];
}

export function hasRetailRate(agreement) {
  return getRetailTiers(agreement).some((tier) => tier.ratePct > 0);
}

export function usesRetailShare(agreement) {
  return agreement.retailTiers.length > 0 && agreement.retailTierBasis === "shareOfService";
}

export function usesSalesPerHour(agreement) {
  return hasServiceRate(agreement) && agreement.tierBasis === "salesPerHour";
}

// "none" when the fee has no effect, so that it has no inputs to miss.
export function getActiveFeeType(agreement) {
  const { commissionBase, productFeeType, productFeeValue } = agreement;
  if (commissionBase === "service" || !hasServiceRate(agreement)) return "none";
  return productFeeType === "actual" || productFeeValue > 0 ? productFeeType : "none";
}

export function listPayrollTipKinds(agreement) {
  const paysCashTips = agreement.cashTipsViaPayroll ?? agreement.tipsViaPayroll;
  return [agreement.tipsViaPayroll && "tipsCard", paysCashTips && "tipsCash"].filter(Boolean);
}

export function listWeighedCommissionIds(agreement) {
  if (agreement.payBasis !== "greaterOf") return [];
  return agreement.greaterOfCounts === "serviceAndRetail"
    ? ["serviceCommission", "retailCommission"]
    : ["serviceCommission"];
}
