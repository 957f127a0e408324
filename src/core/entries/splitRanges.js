import { addDays } from "../../helpers/dates";
import { splitIntoWindows } from "../pay/windows";
import { getAllowedRange } from "./entryDates";

function splitRangeAt(range, date) {
  if (date <= range.startDate || date > range.endDate) return [range];
  return [
    { startDate: range.startDate, endDate: addDays(date, -1) },
    { startDate: date, endDate: range.endDate },
  ];
}

// The ranges into which a total is split so that every term can use it.
export function listSplitRanges(agreement, period, entry) {
  const entryRange =
    entry.date === null
      ? getAllowedRange(period, entry.kind)
      : { startDate: entry.date, endDate: entry.throughDate ?? entry.date };
  const unit =
    agreement.window === "period" && agreement.overtime === "weekly" ? "week" : agreement.window;
  const ranges = splitIntoWindows(entryRange, unit, agreement.workweekStart);
  const spansRaise = entry.kind === "hours" && period.raiseDate !== null;
  return spansRaise ? ranges.flatMap((range) => splitRangeAt(range, period.raiseDate)) : ranges;
}
