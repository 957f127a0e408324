import Fraction from "fraction.js";
import {
  getRetailTiers,
  hasRetailRate,
  listWeighedCommissionIds,
  usesRetailShare,
} from "../../agreement/terms";
import { getCommissionRange } from "../../entries/entryDates";
import { applyPercent, ZERO } from "../arithmetic";
import { toPercentFigure, toSalesFigure } from "../figures";
import { createBlocker, findMissingKinds, FIXES } from "../missingInputs";
import { applyTiers } from "../tiers";
import { formatWindow, splitIntoWindows } from "../windows";
import {
  addOwnRateCommission,
  calculateNetSales,
  createOutsideTiersBlocker,
  hasOwnRateSales,
} from "./sales";

function createNoServiceSalesBlocker(range) {
  const message = `Your retail rate depends on retail as a share of services, and ${formatWindow(range)} has no service sales.`;
  return createBlocker(
    `retailShare:${range.startDate}`,
    "Retail share",
    message,
    FIXES.viewEntries,
  );
}

function calculateTieredCommission({ agreement }, entries, range) {
  const { netSales, steps, listSignedCents } = calculateNetSales(entries, "retailSales");
  let convertEdgeToCents = (edge) => new Fraction(edge);

  if (usesRetailShare(agreement) && netSales.gt(0)) {
    const serviceSales = calculateNetSales(entries, "serviceSales").netSales;
    if (serviceSales.lte(0)) return { missing: [createNoServiceSalesBlocker(range)] };
    convertEdgeToCents = (edge) => applyPercent(serviceSales, edge);
    // Truncated, so that a share just below a tier's edge is not displayed on it.
    const sharePercent = Number(netSales.div(serviceSales).mul(100).floor(2));
    steps.push([
      "That is ",
      toPercentFigure(sharePercent, "sales"),
      " of ",
      toSalesFigure(serviceSales),
      " in services",
    ]);
  }

  const tiers = getRetailTiers(agreement).map(({ from, to, ratePct }) => ({
    from: convertEdgeToCents(from),
    to: to === null ? null : convertEdgeToCents(to),
    ratePct,
  }));
  const share = applyTiers(netSales, tiers, agreement.retailTierMode);
  if (share === null)
    return { missing: [createOutsideTiersBlocker("retailSales", netSales, range)] };

  const listEntryAmounts = () =>
    listSignedCents().map((cents) => applyPercent(cents, tiers[share.tierIndex].ratePct));
  return {
    amount: share.amount,
    steps: [...steps, ...share.steps],
    tierIndex: share.tierIndex,
    ...(agreement.retailTierMode === "flat" && { listEntryAmounts }),
  };
}

/** @type {LineRule} */
export const retailCommissionRule = {
  id: "retailCommission",

  isApplicable: ({ agreement, period, entries }) =>
    !period.noCommission && (hasRetailRate(agreement) || hasOwnRateSales(entries, "retailSales")),

  listInputKinds: ({ agreement }) => [
    "retailSales",
    "retailRefunds",
    ...(usesRetailShare(agreement) ? ["serviceSales", "serviceRefunds"] : []),
  ],

  findMissing: ({ agreement, entries }) =>
    findMissingKinds(
      entries,
      usesRetailShare(agreement) ? ["retailSales", "serviceSales"] : ["retailSales"],
    ),

  listWindows({ agreement, period }) {
    const isSettledByWindow =
      agreement.retailTiers.length > 0 ||
      listWeighedCommissionIds(agreement).includes("retailCommission");
    const unit = isSettledByWindow ? agreement.window : "period";
    return splitIntoWindows(getCommissionRange(period), unit, agreement.workweekStart);
  },

  calculateWindow(context, entries, range) {
    const tiered = hasRetailRate(context.agreement)
      ? calculateTieredCommission(context, entries, range)
      : { amount: ZERO, steps: [] };
    return addOwnRateCommission(tiered, entries, "retailSales");
  },
};
