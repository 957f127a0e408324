// Documents whose confirmed figures may not fit this period's dates.
import { formatDate } from "../../../helpers/dates";
import { isFromAnotherPeriod, mayHaveUnreadRows } from "../../documents/sourceDates";

function describeDateProblem(source, period) {
  if (mayHaveUnreadRows(source, period)) {
    return `This period's dates have changed since ${source.displayName} was read, so it may have rows for the added days.`;
  }
  const { periodStart, periodEnd } = source.details;
  const hasNoCommonDay =
    periodEnd < period.startDate || (periodStart ?? periodEnd) > period.endDate;
  if (hasNoCommonDay && isFromAnotherPeriod(source, period)) {
    return `${source.displayName} is for a period that ends on ${formatDate(periodEnd)}, and its figures are counted here.`;
  }
  return null;
}

export function checkSourceDates({ period, entries }, { sources }) {
  return sources
    .filter(({ id }) => entries.some(({ sourceId }) => sourceId === id))
    .map((source) => ({
      id: `sourceDates:${source.id}`,
      message: describeDateProblem(source, period),
      fix: { type: "reviewSource", label: "Open the document", sourceId: source.id },
    }))
    .filter(({ message }) => message !== null);
}
