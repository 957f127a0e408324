import { groupBy } from "../../helpers/collections";
import { formatEntryDates } from "./entryDates";
import { isCounted, isPaidKind } from "./entryValues";

function getStubTitle(stubEntries) {
  const title = stubEntries[0].sourceId === null ? "Typed stub" : "Pay stub";
  return stubEntries.some(isCounted) ? title : `${title}, replaced`;
}

// Each stub first, then period totals, then days from the newest. `entries` are in date order.
export function groupEntries(entries) {
  const workEntries = entries.filter(({ kind }) => !isPaidKind(kind));
  const entriesByStub = groupBy(
    entries.filter(({ kind }) => isPaidKind(kind)),
    ({ originId }) => originId,
  );
  const undatedGroups = groupBy(
    workEntries.filter(({ date }) => date === null),
    formatEntryDates,
  );
  const datedGroups = groupBy(
    workEntries.filter(({ date }) => date !== null),
    formatEntryDates,
  );
  return [
    ...[...entriesByStub].map(([id, stubEntries]) => ({
      id,
      title: getStubTitle(stubEntries),
      entries: stubEntries,
    })),
    ...[...undatedGroups, ...[...datedGroups].reverse()].map(([title, dateEntries]) => ({
      id: title,
      title,
      entries: dateEntries,
    })),
  ];
}
