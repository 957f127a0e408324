// Decides which entries count when two origins describe the same work or the same check.
import { groupBy } from "../../helpers/collections";
import { hasCommonDays, selectCoveredEntries } from "./entryDates";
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

function isInScope(entry, scope) {
  return scope === PAID_SCOPE ? isPaidKind(entry.kind) : entry.kind === scope;
}

export function concernsEntry(decision, entry) {
  return decision.originIds.includes(entry.originId) && isInScope(entry, decision.scope);
}

function applyDecision(entries, decision) {
  const { scope, countedOriginId } = decision;
  const concerned = entries.filter((entry) => isCounted(entry) && concernsEntry(decision, entry));
  const preferred = concerned.filter((entry) => entry.originId === countedOriginId);
  const others = concerned.filter(
    (entry) =>
      entry.originId !== countedOriginId &&
      preferred.some((other) => scope === PAID_SCOPE || hasSameKind(entry, other)),
  );
  const excluded = selectCoveredEntries(others, preferred);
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
 * @property {Entry[]} newEntries Of one kind and one origin.
 * @property {Entry[]} existingEntries The same figures from older origins.
 */

export function findUndecidedOverlap(entries, decisions) {
  const isUndecided = (first, second) =>
    first.originId !== second.originId &&
    isSameFigure(first, second) &&
    !decisions.some(
      (decision) => concernsEntry(decision, first) && concernsEntry(decision, second),
    );

  const newestFirst = entries
    .filter((entry) => isCounted(entry) && getEntryValue(entry) !== 0)
    .reverse()
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));

  for (const kindEntries of groupBy(newestFirst, (entry) => entry.kind).values()) {
    const overlapping = kindEntries.filter((entry) =>
      kindEntries.some((other) => isUndecided(entry, other)),
    );
    if (overlapping.length === 0) continue;

    const [newestEntry] = overlapping;
    const comparableEntries = kindEntries.filter((entry) => hasSameKind(entry, newestEntry));
    const newEntries = comparableEntries.filter(
      ({ originId }) => originId === newestEntry.originId,
    );
    const existingOriginIds = comparableEntries
      .filter((entry) => newEntries.some((other) => isUndecided(entry, other)))
      .map(({ originId }) => originId);
    const existingEntries = comparableEntries.filter(({ originId }) =>
      existingOriginIds.includes(originId),
    );
    return {
      newEntries: selectCoveredEntries(newEntries, existingEntries),
      existingEntries: selectCoveredEntries(existingEntries, newEntries),
    };
  }
  return null;
}
