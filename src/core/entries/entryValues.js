import { ENTRY_KINDS } from "../../constants/entryKinds";
import { sumBy } from "../../helpers/collections";
import { formatHours, parseHours, sumHours } from "../../helpers/hours";
import { formatCents, formatCentsForInput, parseCents } from "../../helpers/money";
import { formatCount, parseCount } from "../../helpers/numbers";

const UNITS = {
  money: { parse: parseCents, format: formatCents, formatForInput: formatCentsForInput },
  hours: {
    parse: parseHours,
    format: (hours) => `${formatHours(hours)} ${hours === 1 ? "hour" : "hours"}`,
    formatForInput: formatHours,
  },
  count: {
    parse: parseCount,
    format: (count) => formatCount(count, "ticket"),
    formatForInput: String,
  },
};

const getUnit = (kind) => UNITS[ENTRY_KINDS[kind].unit];

export const parseValue = (kind, text) => getUnit(kind).parse(text);
export const formatValue = (kind, value) => getUnit(kind).format(value);
export const formatValueForInput = (kind, value) => getUnit(kind).formatForInput(value);

export function getEntryValue(entry) {
  return entry.amountCents ?? entry.quantity;
}

export function toValueFields(kind, value) {
  return ENTRY_KINDS[kind].unit === "money"
    ? { amountCents: value, quantity: null }
    : { amountCents: null, quantity: value };
}

// All of `entries` must share one unit.
export function sumEntryValues(entries) {
  const holdsHours = entries.length > 0 && ENTRY_KINDS[entries[0].kind].unit === "hours";
  return holdsHours ? sumHours(entries.map(getEntryValue)) : sumBy(entries, getEntryValue);
}

export function filterByKind(entries, kind) {
  return entries.filter((entry) => entry.kind === kind);
}

export function hasKind(entries, kind) {
  return entries.some((entry) => entry.kind === kind);
}

// Absent is not zero: the result is null when no entry has `kind`.
export function sumKind(entries, kind) {
  return hasKind(entries, kind) ? sumEntryValues(filterByKind(entries, kind)) : null;
}

export function isCounted(entry) {
  return entry.confirmed && entry.crossCheckOf === null;
}

export function isPaidKind(kind) {
  return ENTRY_KINDS[kind].side === "paid";
}
