import { groupBy } from "../../helpers/collections";
import { hasCommonDays } from "./entryDates";
import { isCounted, isPaidKind } from "./entryValues";

export const PAID_SCOPE = "paid";

// A pay stub is kept or replaced as a whole; work is resolved for each kind.
export function getOverlapScope(kind) {
  return isPaidKind(kind) ? PAID_SCOPE : kind;
}

/**
 * @typedef {object} CrossCheck
 * @property {string} scope
 * @property {Entry[]} excludedEntries One origin's entries that do not count.
 * @property {Entry[]} countedEntries The entries that count instead.
 */

export function listCrossChecks(entries) {
  const allExcluded = entries.filter((entry) => entry.confirmed && entry.crossCheckOf !== null);
  const groups = groupBy(
    allExcluded,
    (entry) => `${getOverlapScope(entry.kind)} ${entry.originId}`,
  );
  return [...groups.values()].map((excludedEntries) => {
    const scope = getOverlapScope(excludedEntries[0].kind);
    const countedEntries = entries.filter(
      (entry) =>
        isCounted(entry) &&
        getOverlapScope(entry.kind) === scope &&
        excludedEntries.some(
          (excluded) =>
            excluded.crossCheckOf.includes(entry.originId) && hasCommonDays(excluded, entry),
        ),
    );
    return { scope, excludedEntries, countedEntries };
  });
}

export function listWorkCrossChecks(entries) {
  return listCrossChecks(entries).filter(({ scope }) => scope !== PAID_SCOPE);
}

// Returns `entries` with the two sides of `crossCheck` exchanged.
export function swapCrossCheck(entries, { scope, excludedEntries, countedEntries }) {
  const crossCheckOf = [excludedEntries[0].originId];
  const dependsOnCounted = (entry) =>
    getOverlapScope(entry.kind) === scope &&
    countedEntries.some(
      (counted) => entry.crossCheckOf?.includes(counted.originId) && hasCommonDays(entry, counted),
    );
  return entries.map((entry) => {
    if (excludedEntries.includes(entry)) return { ...entry, crossCheckOf: null };
    if (countedEntries.includes(entry)) return { ...entry, crossCheckOf };
    if (dependsOnCounted(entry))
      return { ...entry, crossCheckOf: [...entry.crossCheckOf, ...crossCheckOf] };
    return entry;
  });
}
