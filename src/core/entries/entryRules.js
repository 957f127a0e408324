import { ENTRY_KINDS } from "../../constants/entryKinds";
import { LIMITS } from "../../constants/limits";
import { countDaysBetween, formatDateRange } from "../../helpers/dates";
import { throwIfInvalid } from "../../helpers/errors";
import { formatCentsForInput } from "../../helpers/money";
import { createFieldReader, parseHourlyRateField, parsePercentField } from "../fieldParsers";
import { getAllowedRange, hasSeparateCommissionDates, isEntryInRange } from "./entryDates";
import {
  formatValue,
  formatValueForInput,
  getEntryValue,
  isPaidKind,
  parseValue,
  toValueFields,
} from "./entryValues";

const UNPARSABLE_MESSAGES = {
  money: "Enter an amount, like 45 or 45.50.",
  hours: "Enter hours, like 37.5 or 37:30.",
  count: "Enter a whole number.",
};
const UNDATED_WORK_KINDS = ["draw", "drawBalance", "hoursBeforePeriod"];
const MAX_DAYS_BEFORE_PERIOD = 6;

export const acceptsDate = (kind) => !isPaidKind(kind) && !UNDATED_WORK_KINDS.includes(kind);
export const acceptsHourlyRate = (kind) => kind === "hours";
export const acceptsCommissionRate = (kind) => kind === "serviceSales" || kind === "retailSales";

function getMaxValue(period, { kind, date, throughDate }) {
  const { unit } = ENTRY_KINDS[kind];
  if (unit !== "hours") return unit === "money" ? LIMITS.maxAmountCents : LIMITS.maxTicketCount;
  if (kind === "hoursBeforePeriod") return MAX_DAYS_BEFORE_PERIOD * LIMITS.maxHoursPerDay;
  const dayCount =
    countDaysBetween(date ?? period.startDate, throughDate ?? date ?? period.endDate) + 1;
  return dayCount * LIMITS.maxHoursPerDay;
}

// `entry` needs kind, date and throughDate. Returns a ParseResult.
function parseEntryValue(
  period,
  entry,
  text,
  allowsNegative = ENTRY_KINDS[entry.kind].allowsNegative,
) {
  const value = parseValue(entry.kind, text);
  if (value === null) return { error: UNPARSABLE_MESSAGES[ENTRY_KINDS[entry.kind].unit] };
  if (value < 0 && !allowsNegative) return { error: "Enter this amount without a minus sign." };
  const maxValue = getMaxValue(period, entry);
  return Math.abs(value) <= maxValue
    ? { value }
    : { error: `Enter ${formatValue(entry.kind, maxValue)} or less.` };
}

export function findDateError(period, entry) {
  const range = getAllowedRange(period, entry.kind);
  if (entry.date === null || isEntryInRange(entry, range)) return null;
  const usesCommissionDates =
    ENTRY_KINDS[entry.kind].usesCommissionDates && hasSeparateCommissionDates(period);
  const rangeName = usesCommissionDates ? "this check's commission dates" : "this period";
  return `That day is outside ${rangeName} (${formatDateRange(range.startDate, range.endDate)}).`;
}

/**
 * @typedef {object} EntryForm
 * @property {string|null} kind
 * @property {string} value
 * @property {string|null} date
 * @property {string|null} throughDate
 * @property {string} ownRate Blank when the agreement's rate applies.
 * @property {"service"|"retail"|null} commissionType
 */

// Returns the entry's editable fields, or throws a ValidationError.
export function parseEntryForm(period, form) {
  const { kind } = form;
  if (kind === null) throwIfInvalid({ kind: "Choose what this figure is." });

  const { fieldErrors, readField } = createFieldReader();
  const date = acceptsDate(kind) ? form.date : null;
  const entry = { kind, date, throughDate: date && form.throughDate };
  const hasOwnRate = form.ownRate.trim() !== "";
  const fields = {
    ...entry,
    ...toValueFields(kind, readField("value", parseEntryValue(period, entry, form.value))),
    rateCents:
      hasOwnRate && acceptsHourlyRate(kind)
        ? readField("ownRate", parseHourlyRateField(form.ownRate))
        : null,
    ratePct:
      hasOwnRate && acceptsCommissionRate(kind)
        ? readField("ownRate", parsePercentField(form.ownRate))
        : null,
    commissionType: kind === "paidCommission" ? form.commissionType : null,
  };
  readField("date", { error: findDateError(period, entry) });
  throwIfInvalid(fieldErrors);
  return fields;
}

// Parses several figures typed on one sheet. Each row is {name, text} plus the entry's own fields;
// blank rows are skipped, and errors are keyed by `name`.
export function parseFigureRows(period, rows, { allowsNegative } = {}) {
  const { fieldErrors, readField } = createFieldReader();
  const entries = rows
    .filter((row) => row.text.trim() !== "")
    .map(({ name, text, ...fields }) => {
      const entry = { date: null, throughDate: null, ...fields };
      const value = readField(name, parseEntryValue(period, entry, text, allowsNegative));
      readField(name, { error: findDateError(period, entry) });
      return { ...entry, ...toValueFields(entry.kind, value) };
    });
  if (entries.length === 0) fieldErrors[rows[0].name] = "Enter at least one figure.";
  throwIfInvalid(fieldErrors);
  return entries;
}

export function toEntryForm(entry) {
  const { kind, date, throughDate, commissionType, rateCents, ratePct } = entry;
  const ownRate = rateCents === null ? String(ratePct ?? "") : formatCentsForInput(rateCents);
  return {
    kind,
    date,
    throughDate,
    commissionType,
    ownRate,
    value: formatValueForInput(kind, getEntryValue(entry)),
  };
}
