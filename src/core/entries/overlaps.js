// Decides which entries count when two origins describe the same work or the same check.
import { groupBy, removeDuplicates } from "../../helpers/collections";
import { hasCommonDays } from "./entryDates";
import { getEntryValue, isCounted, isPaidKind } from "./entryValues";

// A pay stub is kept or replaced as a whole; work is decided for each kind.
export const PAID_SCOPE = "paid";

function hasSameKind(first, second) {
  const hasDistinctTags =
    first.commissionType && second.commissionType && first.commissionType !== second.commissionType;
  return first.kind === second.kind && !hasDistinctTags;
}

export function isSameFigure(first, second) {
  return hasSameKind(first, second) && hasCommonDays(first, second);
}

export function isInScope(entry, scope) {
  return scope === PAID_SCOPE ? isPaidKind(entry.kind) : entry.kind === scope;
}

export function concernsEntry(decision, entry) {
  return decision.originIds.includes(entry.originId) && isInScope(entry, decision.scope);
}

function applyDecision(entries, decision) {
  const { scope, countedOriginId, isByDay } = decision;
  const concerned = entries.filter((entry) => isCounted(entry) && concernsEntry(decision, entry));
  const preferred = concerned.filter((entry) => entry.originId === countedOriginId);
  const isCounterpart = isByDay ? isSameFigure : hasSameKind;
  const excluded = concerned.filter(
    (entry) =>
      entry.originId !== countedOriginId &&
      preferred.some((other) => scope === PAID_SCOPE || isCounterpart(entry, other)),
  );
  return entries.map((entry) =>
    excluded.includes(entry) ? { ...entry, crossCheckOf: [countedOriginId] } : entry,
  );
}

// Derives every crossCheckOf afresh, so that deleting the counted record restores the other one.
export function applyDecisions(entries, decisions) {
  return decisions.reduce(
    applyDecision,
    entries.map((entry) => ({ ...entry, crossCheckOf: null })),
  );
}

export function removeObsoleteDecisions(entries, decisions) {
  return decisions.filter(({ scope, originIds }) =>
    originIds.every((originId) =>
      entries.some((entry) => entry.originId === originId && isInScope(entry, scope)),
    ),
  );
}

/**
 * @typedef {object} Overlap
 * @property {string} kind The first kind found in more than one of the origins.
 * @property {string} newOriginId
 * @property {string[]} existingOriginIds Oldest first.
 */

export function findUndecidedOverlap(entries, decisions) {
  const isUndecided = (first, second) =>
    first.originId !== second.originId &&
    isSameFigure(first, second) &&
    !decisions.some(
      (decision) => concernsEntry(decision, first) && concernsEntry(decision, second),
    );

  const oldestFirst = entries
    .filter((entry) => isCounted(entry) && getEntryValue(entry) !== 0)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const entriesByScope = groupBy(oldestFirst, ({ kind }) => (isPaidKind(kind) ? PAID_SCOPE : kind));

  for (const scopeEntries of entriesByScope.values()) {
    const newestEntry = scopeEntries.findLast((entry) =>
      scopeEntries.some((other) => isUndecided(entry, other)),
    );
    if (!newestEntry) continue;
    const newEntries = scopeEntries.filter(({ originId }) => originId === newestEntry.originId);
    const existingEntries = scopeEntries.filter((entry) =>
      newEntries.some((other) => isUndecided(entry, other)),
    );
    return {
      kind: newestEntry.kind,
      newOriginId: newestEntry.originId,
      existingOriginIds: removeDuplicates(existingEntries.map(({ originId }) => originId)),
    };
  }
  return null;
}
