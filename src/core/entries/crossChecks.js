import { groupBy } from "../../helpers/collections";
import { selectCoveredEntries } from "./entryDates";
import { filterByKind, isCounted, isPaidKind } from "./entryValues";

/**
 * @typedef {object} CrossCheck
 * @property {string} kind
 * @property {Entry[]} excludedEntries One origin's entries that do not count.
 * @property {Entry[]} countedEntries The entries that count instead.
 * @property {Entry[]} uncoveredEntries That origin's entries outside their dates, which still count.
 */

export function listCrossChecks(entries) {
  const allExcluded = entries.filter(
    (entry) => entry.confirmed && entry.crossCheckOf !== null && !isPaidKind(entry.kind),
  );
  const groups = groupBy(allExcluded, (entry) => `${entry.kind} ${entry.originId}`);
  return [...groups.values()].map((excludedEntries) => {
    const { kind } = excludedEntries[0];
    const kindEntries = filterByKind(entries, kind);
    const originEntries = kindEntries.filter(
      ({ originId }) => originId === excludedEntries[0].originId,
    );
    const countedOriginIds = excludedEntries.flatMap((entry) => entry.crossCheckOf);
    const preferredEntries = kindEntries.filter(
      (entry) => isCounted(entry) && countedOriginIds.includes(entry.originId),
    );
    return {
      kind,
      excludedEntries,
      countedEntries: selectCoveredEntries(preferredEntries, originEntries),
      uncoveredEntries: originEntries.filter(isCounted),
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
