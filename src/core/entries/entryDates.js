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

export function selectOnCommonDays(entries, otherEntries) {
  return entries.filter((entry) => otherEntries.some((other) => hasCommonDays(entry, other)));
}
