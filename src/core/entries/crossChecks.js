import { groupBy } from "../../helpers/collections";
import { selectOnCommonDays } from "./entryDates";
import { filterByKind, isCounted, isPaidKind } from "./entryValues";
import { concernsEntry } from "./overlaps";

/**
 * @typedef {object} CrossCheck
 * @property {string} kind
 * @property {Entry[]} excludedEntries One origin's entries that do not count.
 * @property {Entry[]} countedEntries The entries that count instead.
 */

// An origin on other days continues the preferred record, as a second week's report does.
function selectWholeRecord(countedEntries, preferredEntries) {
  return [...groupBy(countedEntries, ({ originId }) => originId).values()]
    .filter(
      (originEntries) =>
        preferredEntries.includes(originEntries[0]) ||
        selectOnCommonDays(originEntries, preferredEntries).length === 0,
    )
    .flat();
}

export function listCrossChecks(entries, decisions) {
  const allExcluded = entries.filter(
    (entry) => entry.confirmed && entry.crossCheckOf !== null && !isPaidKind(entry.kind),
  );
  const groups = groupBy(allExcluded, (entry) => `${entry.kind} ${entry.originId}`);
  return [...groups.values()].map((excludedEntries) => {
    const { kind } = excludedEntries[0];
    const countedEntries = filterByKind(entries, kind).filter(isCounted);
    const preferredOriginIds = excludedEntries.flatMap((entry) => entry.crossCheckOf);
    const preferredEntries = countedEntries.filter(({ originId }) =>
      preferredOriginIds.includes(originId),
    );
    const isByDay = decisions.some(
      (decision) => decision.isByDay && concernsEntry(decision, excludedEntries[0]),
    );
    return {
      kind,
      excludedEntries,
      countedEntries: isByDay
        ? selectOnCommonDays(preferredEntries, excludedEntries)
        : selectWholeRecord(countedEntries, preferredEntries),
    };
  });
}

// The entries that would count with the two sides of a cross-check exchanged.
export function swapCrossCheck(entries, { excludedEntries, countedEntries }) {
  return [
    ...entries.filter((entry) => isCounted(entry) && !countedEntries.includes(entry)),
    ...excludedEntries,
  ];
}
