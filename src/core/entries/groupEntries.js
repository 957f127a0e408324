import { groupBy } from "../../helpers/collections";
import { formatEntryDates } from "./entryDates";
import { isPaidKind } from "./entryValues";

// The stub first, then period totals, then days from the newest. `entries` are in date order.
export function groupEntries(entries) {
  const paidEntries = entries.filter((entry) => isPaidKind(entry.kind));
  const periodTotals = entries.filter((entry) => !isPaidKind(entry.kind) && entry.date === null);
  const entriesByDates = groupBy(
    entries.filter((entry) => entry.date !== null),
    formatEntryDates,
  );
  return [
    ["Pay stub", paidEntries],
    ["Whole period", periodTotals],
    ...[...entriesByDates].reverse(),
  ]
    .map(([title, groupedEntries]) => ({ id: title, title, entries: groupedEntries }))
    .filter((group) => group.entries.length > 0);
}
