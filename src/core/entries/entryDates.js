import { ENTRY_KINDS } from "../../constants/entryKinds";
import { formatShortDate, formatWeekdayDate } from "../../helpers/dates";

/** @typedef {{startDate: string, endDate: string}} DateRange Both ends are inclusive. */

export function getCommissionRange(period) {
  return {
    startDate: period.commissionStartDate ?? period.startDate,
    endDate: period.commissionEndDate ?? period.endDate,
  };
}

export function hasSeparateCommissionDates(period) {
  const { startDate, endDate } = getCommissionRange(period);
  return startDate !== period.startDate || endDate !== period.endDate;
}

export function getAllowedRange(period, kind) {
  return ENTRY_KINDS[kind].usesCommissionDates
    ? getCommissionRange(period)
    : { startDate: period.startDate, endDate: period.endDate };
}

export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

export function clampDate(date, { startDate, endDate }) {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

const getLastDate = (entry) => entry.throughDate ?? entry.date;

export function isEntryInRange(entry, { startDate, endDate }) {
  return entry.date !== null && entry.date >= startDate && getLastDate(entry) <= endDate;
}

export function isDailyEntry(entry) {
  return entry.date !== null && entry.throughDate === null;
}

// An undated entry covers every day.
export function hasCommonDays(first, second) {
  if (first.date === null || second.date === null) return true;
  return first.date <= getLastDate(second) && second.date <= getLastDate(first);
}

export function toEntryDates({ startDate, endDate }) {
  return { date: startDate, throughDate: endDate === startDate ? null : endDate };
}

export function formatEntryDates({ date, throughDate }) {
  if (date === null) return "Whole period";
  return throughDate
    ? `${formatShortDate(date)} – ${formatShortDate(throughDate)}`
    : formatWeekdayDate(date);
}

// A record covers every day from its first entry to its last, including the days that it shows no
// work for. Otherwise work that two records put on different days would count twice.
export function selectCoveredEntries(entries, recordEntries) {
  if (recordEntries.length === 0) return [];
  if (recordEntries.some(({ date }) => date === null)) return entries;
  const dates = recordEntries.flatMap((entry) => [entry.date, getLastDate(entry)]).sort();
  return entries.filter((entry) =>
    hasCommonDays(entry, { date: dates[0], throughDate: dates.at(-1) }),
  );
}
