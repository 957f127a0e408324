// Converts between an Agreement and the text that its form edits.
import { AGREEMENT_DEFAULTS } from "../../constants/recordDefaults";
import { formatCentsForInput } from "../../helpers/money";
import {
  createFieldReader,
  parseAmountField,
  parseHourlyRateField,
  parsePercentField,
} from "../fieldParsers";
import { getActiveFeeType, getRetailTiers, hasServiceRate, listPayrollTipKinds } from "./terms";
import { findTierError } from "./tierRules";

export const EMPTY_TIER_ROW = { to: "", rate: "" };

const TIP_TERMS = {
  none: { tipsViaPayroll: false, cashTipsViaPayroll: null },
  cardOnly: { tipsViaPayroll: true, cashTipsViaPayroll: false },
  all: { tipsViaPayroll: true, cashTipsViaPayroll: null },
};

const isBlank = (text) => text.trim() === "";

function getPayStyle(agreement) {
  if (agreement.payBasis === "greaterOf") return "greaterOf";
  if (agreement.hourlyRateCents === 0) return "commissionOnly";
  return hasServiceRate(agreement) ? "hourlyPlusCommission" : "hourlyOnly";
}

function getTipsAnswer(agreement) {
  if (!agreement.tipsViaPayroll) return "none";
  return listPayrollTipKinds(agreement).includes("tipsCash") ? "all" : "cardOnly";
}

function toTierRows(tiers, formatEdge) {
  if (tiers.every(({ ratePct }) => ratePct === 0)) return [EMPTY_TIER_ROW];
  return tiers.map(({ to, ratePct }) => ({
    to: to === null ? "" : formatEdge(to),
    rate: String(ratePct),
  }));
}

export function toAgreementForm(agreement) {
  const feeType = getActiveFeeType(agreement);
  return {
    ...agreement,
    payStyle: getPayStyle(agreement),
    tips: getTipsAnswer(agreement),
    hourlyRate: agreement.hourlyRateCents > 0 ? formatCentsForInput(agreement.hourlyRateCents) : "",
    tiers: toTierRows(
      agreement.tiers.map(({ toCents, ratePct }) => ({ to: toCents, ratePct })),
      formatCentsForInput,
    ),
    retailTiers: toTierRows(
      getRetailTiers(agreement),
      agreement.retailTierBasis === "sales" ? formatCentsForInput : String,
    ),
    productFeeType: feeType,
    feePercent: feeType === "percent" ? String(agreement.productFeeValue) : "",
    feePerTicket: feeType === "flatPerTicket" ? formatCentsForInput(agreement.productFeeValue) : "",
    commissionBase: feeType === "none" ? "serviceMinusFee" : agreement.commissionBase,
    cardTipFee: agreement.cardTipFeePct > 0 ? String(agreement.cardTipFeePct) : "",
  };
}

// The two answers that move the total most have no default.
export function createBlankAgreementForm(effectiveFrom) {
  return {
    ...toAgreementForm({ ...AGREEMENT_DEFAULTS, effectiveFrom }),
    payStyle: null,
    tips: null,
  };
}

// The terms that matter for the answers so far. The others are hidden and saved as their defaults.
export function getActiveTerms(form) {
  const commission = form.payStyle !== "hourlyOnly";
  const greaterOf = form.payStyle === "greaterOf";
  const serviceTiers = commission && form.tiers.length > 1;
  const retailTiers = form.retailTiers.length > 1;
  const settlementWindow = greaterOf || serviceTiers || retailTiers;
  return {
    hourly: form.payStyle !== "commissionOnly",
    commission,
    greaterOf,
    serviceTiers,
    retailTiers,
    settlementWindow,
    productFee: commission && form.productFeeType !== "none",
    cardTipFee: form.tips === "all" || form.tips === "cardOnly",
    workweek: form.overtime === "weekly" || (settlementWindow && form.window === "week"),
  };
}

function readTiers(readField, fieldName, rows, parseEdge) {
  const ends = rows.map((row, index) =>
    rows.length === 1 || isBlank(row.to)
      ? null
      : readField(`${fieldName}.${index}.to`, parseEdge(row.to, "the tier's end")),
  );
  const tiers = rows.map((row, index) => ({
    from: index === 0 ? 0 : ends[index - 1],
    to: ends[index],
    ratePct: readField(
      `${fieldName}.${index}.rate`,
      parsePercentField(row.rate, "the commission rate"),
    ),
  }));
  const tierError = findTierError(tiers);
  if (tierError) readField(`${fieldName}.${tierError.index}.to`, { error: tierError.message });
  return tiers;
}

function readServiceTerms(readField, form, activeTerms) {
  const tiers = readTiers(readField, "tiers", form.tiers, parseAmountField);
  return {
    tiers: tiers.map(({ from, to, ratePct }) => ({ fromCents: from, toCents: to, ratePct })),
    ...(activeTerms.serviceTiers && { tierMode: form.tierMode, tierBasis: form.tierBasis }),
  };
}

function readFeeTerms(readField, { productFeeType, commissionBase, feePercent, feePerTicket }) {
  let productFeeValue = 0;
  if (productFeeType === "percent")
    productFeeValue = readField("feePercent", parsePercentField(feePercent, "the product fee"));
  if (productFeeType === "flatPerTicket")
    productFeeValue = readField("feePerTicket", parseAmountField(feePerTicket, "the product fee"));
  return { productFeeType, commissionBase, productFeeValue };
}

function parseOptionalPercent(text, subject) {
  return isBlank(text) ? { value: 0 } : parsePercentField(text, subject);
}

function readRetailTerms(readField, { retailTiers, retailTierMode, retailTierBasis }) {
  if (retailTiers.length === 1) {
    return {
      retailRatePct: readField(
        "retailTiers.0.rate",
        parseOptionalPercent(retailTiers[0].rate, "the retail rate"),
      ),
    };
  }
  const parseEdge = retailTierBasis === "sales" ? parseAmountField : parsePercentField;
  return {
    retailTiers: readTiers(readField, "retailTiers", retailTiers, parseEdge),
    retailTierMode,
    retailTierBasis,
  };
}

// Returns {terms, fieldErrors}. `terms` is complete only when `fieldErrors` is empty.
export function parseAgreementForm(form) {
  if (form.payStyle === null)
    return { terms: null, fieldErrors: { payStyle: "Choose how you are paid." } };

  const { fieldErrors, readField } = createFieldReader();
  const activeTerms = getActiveTerms(form);
  const terms = {
    ...AGREEMENT_DEFAULTS,
    ...(activeTerms.hourly && {
      hourlyRateCents: readField("hourlyRate", parseHourlyRateField(form.hourlyRate)),
    }),
    ...(activeTerms.commission && readServiceTerms(readField, form, activeTerms)),
    ...(activeTerms.productFee && readFeeTerms(readField, form)),
    ...readRetailTerms(readField, form),
    ...(activeTerms.greaterOf && { payBasis: "greaterOf", greaterOfCounts: form.greaterOfCounts }),
    ...(activeTerms.settlementWindow && { window: form.window }),
    ...TIP_TERMS[form.tips],
    ...(activeTerms.cardTipFee && {
      cardTipFeePct: readField("cardTipFee", parseOptionalPercent(form.cardTipFee, "the card fee")),
    }),
    workweekStart: form.workweekStart,
    overtime: form.overtime,
    drawMode: form.drawMode,
    effectiveFrom: form.effectiveFrom,
  };
  if (form.tips === null) fieldErrors.tips = "Choose whether your tips come through payroll.";
  return { terms, fieldErrors };
}
