import { getCommissionRange } from "../entries/entryDates";

// The period's fields that decide which of a document's rows are read.
export function getReadingDates({ startDate, endDate, commissionStartDate, commissionEndDate }) {
  return { startDate, endDate, commissionStartDate, commissionEndDate };
}

export function wasReadForOtherDates(source, period) {
  const { readingDates } = source.details;
  if (source.docType === "payStub") return false;
  return JSON.stringify(readingDates) !== JSON.stringify(getReadingDates(period));
}

// Rows outside the period are left out when a document is read.
export function mayHaveUnreadRows(source, period) {
  const { readingDates, excludedRows = [] } = source.details;
  if (!excludedRows.some(({ reason }) => reason === "outsidePeriod")) return false;
  const isWithin = (range, readRange) =>
    range.startDate >= readRange.startDate && range.endDate <= readRange.endDate;
  return (
    !isWithin(period, readingDates) ||
    !isWithin(getCommissionRange(period), getCommissionRange(readingDates))
  );
}

// A report with dated rows is filtered by the period instead.
export function isFromAnotherPeriod(source, period) {
  const { periodStart, periodEnd } = source.details;
  if (!periodEnd) return false;
  const matchesDates = (startDate, endDate) =>
    periodEnd === endDate && (periodStart ?? startDate) === startDate;
  if (source.docType === "payStub") return !matchesDates(period.startDate, period.endDate);

  const isWithinRange = (startDate, endDate) =>
    (periodStart ?? periodEnd) >= startDate && periodEnd <= endDate;
  const isWithinCommissionDates =
    period.commissionStartDate !== null &&
    isWithinRange(period.commissionStartDate, period.commissionEndDate);
  return (
    !source.details.hasDatedRows &&
    !isWithinRange(period.startDate, period.endDate) &&
    !isWithinCommissionDates
  );
}
