import { WEEKDAY_NAMES } from "../../constants/agreementChoices";
import { toHourlyRateFigure, toMoneyFigure, toPercentFigure } from "../pay/figures";
import {
  getActiveFeeType,
  getRetailTiers,
  hasRetailRate,
  hasServiceRate,
  listPayrollTipKinds,
  usesRetailShare,
  usesSalesPerHour,
} from "./terms";

const TIER_MODE_PHRASES = {
  flat: "The tier reached sets the rate for all of it.",
  marginal: "Each tier pays its own rate.",
};
const WINDOW_PHRASES = { week: "Settled week by week.", day: "Settled day by day." };
const DRAW_PHRASES = {
  againstCommission: "A draw sets the least that a period pays.",
  recoverable: "A draw sets the least that a period pays, and earnings above it repay the balance.",
};

const toTierEdgeFigure = (cents) => toMoneyFigure(cents, "commissionRates");

function describeTiers({ tiers, tierMode, salesName, toEdgeFigure, edgeSuffix }) {
  if (tiers.length === 1) return [toPercentFigure(tiers[0].ratePct), ` of ${salesName}.`];
  const segments = tiers.flatMap(({ from, to, ratePct }, index) => {
    if (index === 0)
      return [toPercentFigure(ratePct), ` of ${salesName} below `, toEdgeFigure(to), edgeSuffix];
    const closedEnd =
      index === tiers.length - 1 && to !== null ? [" to below ", toEdgeFigure(to)] : [];
    return [", ", toPercentFigure(ratePct), " from ", toEdgeFigure(from), ...closedEnd];
  });
  return [...segments, `. ${TIER_MODE_PHRASES[tierMode]}`];
}

function describeBasePay(agreement) {
  const hourlySegments = [toHourlyRateFigure(agreement.hourlyRateCents), " an hour"];
  if (!hasServiceRate(agreement)) return agreement.hourlyRateCents > 0 && [...hourlySegments, "."];

  const commissionSegments = describeTiers({
    tiers: agreement.tiers.map(({ fromCents, toCents, ratePct }) => ({
      from: fromCents,
      to: toCents,
      ratePct,
    })),
    tierMode: agreement.tierMode,
    salesName: "services",
    toEdgeFigure: toTierEdgeFigure,
    edgeSuffix: usesSalesPerHour(agreement) ? " of sales an hour" : "",
  });
  if (agreement.hourlyRateCents === 0) return commissionSegments;
  const conjunction = agreement.payBasis === "greaterOf" ? " or, if it is greater, " : " plus ";
  return [...hourlySegments, conjunction, ...commissionSegments];
}

function describeFee(agreement) {
  const feeSegments = {
    percent: ["A ", toPercentFigure(agreement.productFeeValue, "fees"), " product fee comes"],
    flatPerTicket: [
      "A product fee of ",
      toMoneyFigure(agreement.productFeeValue, "fees"),
      " a ticket comes",
    ],
    actual: ["The product fees charged come"],
  }[getActiveFeeType(agreement)];
  const side =
    agreement.commissionBase === "serviceMinusFee"
      ? " off sales before the split."
      : " off the commission after the split.";
  return feeSegments && [...feeSegments, side];
}

function describeRetail(agreement) {
  if (!hasRetailRate(agreement)) return null;
  const segments = describeTiers({
    tiers: getRetailTiers(agreement),
    tierMode: agreement.retailTierMode,
    salesName: "retail sales",
    toEdgeFigure: usesRetailShare(agreement) ? toPercentFigure : toTierEdgeFigure,
    edgeSuffix: usesRetailShare(agreement) ? " of service sales" : "",
  });
  if (agreement.payBasis !== "greaterOf") return segments;
  const isWeighed = agreement.greaterOfCounts === "serviceAndRetail";
  return [
    ...segments,
    isWeighed ? " It is weighed with service commission." : " It is paid on top.",
  ];
}

function describeTips(agreement) {
  const tipKinds = listPayrollTipKinds(agreement);
  if (tipKinds.length === 0) return ["Tips are kept outside payroll."];
  const feeSegments =
    agreement.cardTipFeePct > 0
      ? [", less a ", toPercentFigure(agreement.cardTipFeePct, "fees"), " card fee"]
      : [];
  return [
    `${tipKinds.includes("tipsCash") ? "Tips" : "Card tips"} come through payroll`,
    ...feeSegments,
    ".",
  ];
}

function describeWorkweek({ overtime, window: windowUnit, workweekStart }) {
  const workweekPhrase = `Workweeks start on ${WEEKDAY_NAMES[workweekStart]}.`;
  if (overtime === "none") return windowUnit === "week" && [workweekPhrase];
  return [
    `Hours past forty in a workweek earn an extra half of the regular rate. ${workweekPhrase}`,
  ];
}

// Returns Sentence[] without pronouns, so that the screens and the report share it.
export function describeTerms(agreement, { includesTips = true } = {}) {
  return [
    describeBasePay(agreement),
    describeFee(agreement),
    describeRetail(agreement),
    agreement.window !== "period" && [WINDOW_PHRASES[agreement.window]],
    describeWorkweek(agreement),
    agreement.drawMode !== "none" && [DRAW_PHRASES[agreement.drawMode]],
    includesTips && describeTips(agreement),
  ].filter(Boolean);
}
