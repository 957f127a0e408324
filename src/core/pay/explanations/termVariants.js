import { PAY_LINES } from "../../../constants/payLines";
import { removeDuplicates } from "../../../helpers/collections";
import { formatDate } from "../../../helpers/dates";
import { getActiveFeeType, listWeighedCommissionIds } from "../../agreement/terms";
import { filterByKind } from "../../entries/entryValues";
import { toPercentFigure } from "../figures";
import { COMMISSION_LINE_IDS } from "../lines/rules";

/**
 * @typedef {object} Variant The calculation with one thing changed.
 * @property {string} id
 * @property {Sentence} phrase Completes "The recorded figure equals …".
 * @property {Partial<PayContext>} changes
 * @property {boolean} [isFallback] Offered only when no simpler variant matches.
 * @property {string[]} [requiredLineIds] Offered only for a figure that includes these lines.
 */

const TIER_MODE_PHRASES = {
  flat: "one tier's rate paid on all",
  marginal: "each tier paying its own rate on",
};
const WINDOW_PHRASES = { period: "over the whole period", week: "week by week", day: "day by day" };
const OPTIONAL_LINE_IDS = ["overtime", "retailCommission", "tips", "bonus", "otherPay"];

const getOtherTierMode = (tierMode) => (tierMode === "flat" ? "marginal" : "flat");

// A line that the stub pays was not left out, even when its amount equals the difference.
function isPaidOnStub(entries, lineId) {
  return filterByKind(entries, PAY_LINES[lineId].paidKind).some(
    ({ amountCents, commissionType }) =>
      amountCents !== 0 && (lineId !== "retailCommission" || commissionType === "retail"),
  );
}

function listOmittedLineVariants({ agreement, entries }, lineIds) {
  const weighedIds =
    agreement.payBasis === "greaterOf" ? listWeighedCommissionIds(agreement) : COMMISSION_LINE_IDS;
  const commissionIds = lineIds.filter((id) => weighedIds.includes(id));
  const variants = OPTIONAL_LINE_IDS.filter(
    (id) => lineIds.includes(id) && !isPaidOnStub(entries, id),
  ).map((id) => ({
    id: `without:${id}`,
    phrase: [`the calculation without ${PAY_LINES[id].label.toLowerCase()}`],
    changes: { omittedLineIds: [id] },
    requiredLineIds: [id],
  }));
  if (!lineIds.includes("hourly") || commissionIds.length === 0) return variants;

  const requiredLineIds = ["hourly", ...commissionIds];
  return [
    {
      id: "hourlyAlone",
      phrase: ["the hourly pay alone, with no commission"],
      changes: { omittedLineIds: commissionIds },
      requiredLineIds,
    },
    {
      id: "commissionAlone",
      phrase: ["the commission alone, with no hourly pay"],
      changes: { omittedLineIds: ["hourly"] },
      requiredLineIds,
    },
    ...variants,
  ];
}

function listTierChanges({ salesName, tiers, tierMode, toModeTerms, toRateTerms }) {
  if (tiers.length < 2) return [];
  const otherMode = getOtherTierMode(tierMode);
  return [
    {
      id: `tierMode:${salesName}`,
      phrase: [`${TIER_MODE_PHRASES[otherMode]} ${salesName}`],
      terms: toModeTerms(otherMode),
    },
    ...removeDuplicates(tiers.map((tier) => tier.ratePct)).map((ratePct) => ({
      id: `tierRate:${salesName}:${ratePct}`,
      phrase: ["the ", toPercentFigure(ratePct), ` tier's rate on all ${salesName}`],
      terms: toRateTerms(ratePct),
    })),
  ];
}

function listTermChanges(agreement) {
  const termChanges = [
    ...listTierChanges({
      salesName: "service sales",
      tiers: agreement.tiers,
      tierMode: agreement.tierMode,
      toModeTerms: (tierMode) => ({ tierMode }),
      toRateTerms: (ratePct) => ({ tiers: [{ fromCents: 0, toCents: null, ratePct }] }),
    }),
    ...listTierChanges({
      salesName: "retail sales",
      tiers: agreement.retailTiers,
      tierMode: agreement.retailTierMode,
      toModeTerms: (retailTierMode) => ({ retailTierMode }),
      toRateTerms: (retailRatePct) => ({ retailTiers: [], retailRatePct }),
    }),
    ...Object.entries(WINDOW_PHRASES)
      .filter(
        ([unit]) =>
          unit !== agreement.window &&
          (agreement.payBasis === "greaterOf" || agreement.tiers.length > 1),
      )
      .map(([unit, phrase]) => ({
        id: `window:${unit}`,
        phrase: [`pay settled ${phrase}`],
        terms: { window: unit },
        isFallback: true,
      })),
  ];
  if (getActiveFeeType(agreement) === "none") return termChanges;

  const isBeforeSplit = agreement.commissionBase === "serviceMinusFee";
  return [
    ...termChanges,
    {
      id: "feeSide",
      phrase: [`the product fee taken ${isBeforeSplit ? "after" : "before"} the split`],
      terms: { commissionBase: isBeforeSplit ? "serviceThenFee" : "serviceMinusFee" },
    },
  ];
}

// `agreements` are ordered newest first.
function listPreviousAgreementVariants({ agreement, period }, agreements) {
  const previousAgreement = agreements.find(
    ({ effectiveFrom }) => effectiveFrom < agreement.effectiveFrom,
  );
  const periodWithoutRaise = { ...period, raiseDate: null, raiseHourlyRateCents: null };
  return [
    previousAgreement && {
      id: "previousAgreement",
      phrase: [
        `the calculation under the earlier terms from ${formatDate(previousAgreement.effectiveFrom)}`,
      ],
      changes: { agreement: previousAgreement },
    },
    period.raiseDate !== null && {
      id: "withoutRaise",
      phrase: ["the calculation without the new hourly rate"],
      changes: { period: periodWithoutRaise },
    },
  ].filter(Boolean);
}

export function listTermVariants(context, { agreements, lineIds }) {
  return [
    ...listOmittedLineVariants(context, lineIds),
    {
      id: "roundEachEntry",
      phrase: ["the calculation with each entry rounded to the cent"],
      changes: { roundsEachEntry: true },
    },
    ...listTermChanges(context.agreement).map(({ phrase, terms, ...variant }) => ({
      ...variant,
      phrase: ["the calculation with ", ...phrase],
      changes: { agreement: { ...context.agreement, ...terms } },
    })),
    ...listPreviousAgreementVariants(context, agreements),
  ];
}
