import Fraction from "fraction.js";
import { convertHoursToFraction } from "../../../helpers/hours";
import { getActiveFeeType, hasServiceRate, usesSalesPerHour } from "../../agreement/terms";
import { getCommissionRange, hasSeparateCommissionDates } from "../../entries/entryDates";
import { hasKind, sumEntryValues } from "../../entries/entryValues";
import { ZERO } from "../arithmetic";
import { toHoursFigure, toMoneyFigure, toSalesFigure } from "../figures";
import {
  createBlocker,
  createMissingKindInWindow,
  findMissingKinds,
  FIXES,
} from "../missingInputs";
import { applyTiers } from "../tiers";
import { formatWindow, splitIntoWindows } from "../windows";
import { selectRegularHours } from "./hourly";
import { calculateFee, isFeeBelowGross, listFeeKinds, toFeeFigure } from "./productFee";
import {
  addOwnRateCommission,
  calculateNetSales,
  createOutsideTiersBlocker,
  hasOwnRateSales,
} from "./sales";

const HOURS_OUTSIDE_PERIOD = createBlocker(
  "commissionDates",
  "Hours for the commission dates",
  "Your tier depends on sales per hour, and this check's commission dates differ from the dates of its hours.",
  FIXES.editPeriod,
);

function listRequiredKinds(agreement) {
  return [
    "serviceSales",
    ...listFeeKinds(agreement),
    ...(usesSalesPerHour(agreement) ? ["hours"] : []),
  ];
}

// The inputs that a window with sales cannot do without.
function findMissingInWindow(agreement, entries, range) {
  const missing = ["ticketCount", "hours"]
    .filter((kind) => listRequiredKinds(agreement).includes(kind) && !hasKind(entries, kind))
    .map((kind) => createMissingKindInWindow(kind, range));
  const hasZeroDivisor =
    usesSalesPerHour(agreement) && sumEntryValues(selectRegularHours(entries)) === 0;
  if (missing.length > 0 || !hasZeroDivisor) return missing;

  const message = `Your tier depends on sales per hour, and ${formatWindow(range)} has sales but no regular hours.`;
  return [
    createBlocker(`zeroHours:${range.startDate}`, "Sales per hour", message, FIXES.viewEntries),
  ];
}

// Per-hour edges are multiplied by the hours, so that both bases compare in cents of sales.
function scaleTiers(agreement, entries, base) {
  const hours = usesSalesPerHour(agreement) ? sumEntryValues(selectRegularHours(entries)) : null;
  const scale = hours === null ? new Fraction(1) : convertHoursToFraction(hours);
  const tiers = agreement.tiers.map(({ fromCents, toCents, ratePct }) => ({
    from: scale.mul(fromCents),
    to: toCents === null ? null : scale.mul(toCents),
    ratePct,
  }));
  const steps =
    hours > 0
      ? [
          [
            toSalesFigure(base),
            " ÷ ",
            toHoursFigure(hours),
            " hours = ",
            toSalesFigure(base.div(scale)),
            " of sales an hour",
          ],
        ]
      : [];
  return { tiers, steps };
}

function calculateTieredCommission(context, entries, range) {
  const { agreement } = context;
  const { netSales, steps, listSignedCents } = calculateNetSales(entries, "serviceSales");
  const missing = netSales.gt(0) ? findMissingInWindow(agreement, entries, range) : [];
  if (missing.length > 0) return { missing };

  const feeType = getActiveFeeType(agreement);
  const fee = calculateFee(agreement, entries);
  let base = netSales;
  if (feeType !== "none" && agreement.commissionBase === "serviceMinusFee") {
    base = netSales.sub(fee.amount);
    steps.push(...fee.steps, [
      "Commission base: ",
      toSalesFigure(netSales),
      " − ",
      toFeeFigure(fee.amount),
      " = ",
      toSalesFigure(base),
    ]);
  }

  const scaled = scaleTiers(agreement, entries, base);
  const share = applyTiers(base, scaled.tiers, agreement.tierMode);
  if (share === null) return { missing: [createOutsideTiersBlocker("serviceSales", base, range)] };
  steps.push(...scaled.steps, ...share.steps);

  let { amount } = share;
  if (
    feeType !== "none" &&
    agreement.commissionBase === "serviceThenFee" &&
    !isFeeBelowGross(context)
  ) {
    amount = share.amount.sub(fee.amount);
    steps.push(...fee.steps, [
      "After the fee: ",
      toMoneyFigure(share.amount),
      " − ",
      toFeeFigure(fee.amount),
      " = ",
      toMoneyFigure(amount),
    ]);
  }

  const isProportionalToSales =
    agreement.tierMode === "flat" && ["none", "percent"].includes(feeType) && netSales.gt(0);
  const listEntryAmounts = () => listSignedCents().map((cents) => amount.div(netSales).mul(cents));
  return {
    amount,
    steps,
    tierIndex: share.tierIndex,
    ...(isProportionalToSales && { listEntryAmounts }),
  };
}

/** @type {LineRule} */
export const serviceCommissionRule = {
  id: "serviceCommission",

  isApplicable: ({ agreement, period, entries }) =>
    !period.noCommission && (hasServiceRate(agreement) || hasOwnRateSales(entries, "serviceSales")),

  listInputKinds: ({ agreement }) => [...listRequiredKinds(agreement), "serviceRefunds"],

  findMissing({ agreement, period, entries }) {
    if (usesSalesPerHour(agreement) && hasSeparateCommissionDates(period))
      return [HOURS_OUTSIDE_PERIOD];
    return findMissingKinds(entries, listRequiredKinds(agreement));
  },

  listWindows: ({ agreement, period }) =>
    splitIntoWindows(getCommissionRange(period), agreement.window, agreement.workweekStart),

  calculateWindow(context, entries, range) {
    const tiered = hasServiceRate(context.agreement)
      ? calculateTieredCommission(context, entries, range)
      : { amount: ZERO, steps: [] };
    return addOwnRateCommission(tiered, entries, "serviceSales");
  },
};
