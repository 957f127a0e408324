import {
  AGREEMENT_DEFAULTS,
  ENTRY_DEFAULTS,
  PERIOD_DEFAULTS,
} from "../../src/constants/recordDefaults";
import { toValueFields } from "../../src/core/entries/entryValues";
import { comparePeriod } from "../../src/core/pay/comparePeriod";

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };

// Both start on a Sunday.
export const ONE_WEEK = { startDate: "2027-01-03", endDate: "2027-01-09" };
export const TWO_WEEKS = { startDate: "2027-01-03", endDate: "2027-01-16" };

// `value` is cents, hours or a count, as `kind` requires.
export function createEntry(kind, value, fields = {}) {
  return {
    ...ENTRY_DEFAULTS,
    originId: "typedLog",
    kind,
    ...toValueFields(kind, value),
    ...fields,
  };
}

// `valuesByDay` is keyed by the day of January 2027.
export function createDailyEntries(kind, valuesByDay, fields = {}) {
  return Object.entries(valuesByDay).map(([day, value]) =>
    createEntry(kind, value, { date: `2027-01-${day.padStart(2, "0")}`, ...fields }),
  );
}

export function createEntries(valuesByKind) {
  return Object.entries(valuesByKind).map(([kind, value]) => createEntry(kind, value));
}

// `ratesByStart` maps each tier's first cent to its percent; the last tier is open.
export function createTiers(ratesByStart) {
  const starts = Object.keys(ratesByStart).map(Number);
  return starts.map((fromCents, index) => ({
    fromCents,
    toCents: starts[index + 1] ?? null,
    ratePct: ratesByStart[fromCents],
  }));
}

export function createAgreement(terms) {
  return { ...AGREEMENT_DEFAULTS, id: "agreement", effectiveFrom: "2027-01-01", ...terms };
}

// Returns PeriodRecords with their comparison.
export function createRecords({ terms, entries, period, otherAgreements = [], sources = [] }) {
  const agreement = createAgreement(terms);
  const records = {
    agreement,
    agreements: [agreement, ...otherAgreements].sort((first, second) =>
      second.effectiveFrom.localeCompare(first.effectiveFrom),
    ),
    period: { ...PERIOD_DEFAULTS, ...TWO_WEEKS, payDate: "2027-01-22", ...period },
    entries: entries.map((entry, index) => ({ id: `entry-${index}`, ...entry })),
    sources,
  };
  return { ...records, comparison: comparePeriod(records) };
}

export function compareEntries(terms, entries, period) {
  return createRecords({ terms, entries, period }).comparison;
}

export function findLine(comparison, lineId) {
  return comparison.lines.flatMap((line) => [line, ...line.parts]).find(({ id }) => id === lineId);
}

export const listIds = (items) => items.map(({ id }) => id);
