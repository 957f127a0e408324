import { addDays, getWeekday } from "../../helpers/dates";
import { formatEntryDates, isEntryInRange, toEntryDates } from "../entries/entryDates";
import { getEntryValue } from "../entries/entryValues";

/** @typedef {DateRange & {isCut: boolean}} Window `isCut` marks a week cut by the range's edge. */

const DAYS_PER_WEEK = 7;

export function countDaysIntoWorkweek(date, workweekStart) {
  return (getWeekday(date) - workweekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function splitIntoWindows(range, unit, workweekStart) {
  if (unit === "period")
    return [{ startDate: range.startDate, endDate: range.endDate, isCut: false }];

  const windows = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const elapsedDays = unit === "week" ? countDaysIntoWorkweek(startDate, workweekStart) : 0;
    const fullEndDate =
      unit === "week" ? addDays(startDate, DAYS_PER_WEEK - 1 - elapsedDays) : startDate;
    const endDate = fullEndDate < range.endDate ? fullEndDate : range.endDate;
    windows.push({ startDate, endDate, isCut: elapsedDays > 0 || endDate !== fullEndDate });
    startDate = addDays(endDate, 1);
  }
  return windows;
}

// The non-zero entries that do not lie inside a single window.
export function findUnassignableEntries(entries, windows) {
  if (windows.length === 1) return [];
  return entries.filter(
    (entry) => getEntryValue(entry) !== 0 && !windows.some((range) => isEntryInRange(entry, range)),
  );
}

// With several windows an undated entry is a zero ("I had none"), which holds for each of them.
export function selectWindowEntries(entries, range, windows) {
  if (windows.length === 1) return entries;
  return entries.filter((entry) => entry.date === null || isEntryInRange(entry, range));
}

export function formatWindow(range) {
  return formatEntryDates(toEntryDates(range));
}
