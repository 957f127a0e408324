import { ENTRY_KINDS } from "../../constants/entryKinds";
import { groupBy, removeDuplicates } from "../../helpers/collections";
import { capitalizeFirst } from "../../helpers/text";
import { PAID_SCOPE } from "./overlaps";
import { describeOrigin } from "./describeEntry";
import { formatValue, isPaidKind, sumEntryValues } from "./entryValues";

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} message
 * @property {{label: string, value: unknown, variant?: string}[]} choices
 * @property {string} [cancelLabel]
 */

const formatTotal = (entries) => formatValue(entries[0].kind, sumEntryValues(entries));

function createDecisions({ newEntries, existingEntries }, scope, getCountedOriginId) {
  return removeDuplicates(existingEntries.map((entry) => entry.originId)).map(
    (existingOriginId) => ({
      scope,
      originIds: [existingOriginId, newEntries[0].originId],
      countedOriginId: getCountedOriginId(existingOriginId),
    }),
  );
}

function createWorkQuestion(overlap, sources) {
  const { newEntries, existingEntries } = overlap;
  const { kind, originId: newOriginId } = newEntries[0];
  const existingName = describeOrigin(existingEntries[0], sources);
  const newOriginName = describeOrigin(newEntries[0], sources);
  const newName = newOriginName === existingName ? "the new one" : newOriginName;
  return {
    title: "More work, or the same work?",
    message: `${ENTRY_KINDS[kind].label} for these days: ${existingName} has ${formatTotal(existingEntries)} and ${newName} has ${formatTotal(newEntries)}. If it is the same work, the other is kept as a cross-check.`,
    choices: [
      {
        label: `Same work: count ${existingName}`,
        value: createDecisions(overlap, kind, (originId) => originId),
      },
      {
        label: `Same work: count ${newName}`,
        value: createDecisions(overlap, kind, () => newOriginId),
      },
      { label: "More work: count both", value: createDecisions(overlap, kind, () => null) },
    ],
  };
}

function createCheckQuestion(overlap, sources, entries) {
  const { newEntries, existingEntries } = overlap;
  const { kind, originId: newOriginId, sourceId } = newEntries[0];
  // One typed figure replaces only its counterpart; a stub replaces the whole earlier stub.
  const isSingleTypedFigure =
    sourceId === null && entries.filter((entry) => entry.originId === newOriginId).length === 1;
  const replacedScope = isSingleTypedFigure ? kind : PAID_SCOPE;
  const existingChecks = [...groupBy(existingEntries, (entry) => entry.originId).values()];

  return {
    title: "Another check, or does it replace the first?",
    message: `${capitalizeFirst(describeOrigin(existingEntries[0], sources))} already has ${formatTotal(existingChecks[0])} for ${ENTRY_KINDS[kind].label.toLowerCase()} in this period. The new figure is ${formatTotal(newEntries)}.`,
    choices: [
      {
        label: "Another check: count both",
        value: createDecisions(overlap, PAID_SCOPE, () => null),
      },
      ...existingChecks.map((checkEntries) => ({
        label:
          existingChecks.length === 1
            ? "It replaces the first"
            : `It replaces the one with ${formatTotal(checkEntries)}`,
        value: createDecisions(overlap, replacedScope, (originId) =>
          originId === checkEntries[0].originId ? newOriginId : null,
        ),
      })),
    ],
  };
}

// Each choice's value is the OverlapDecision[] that it stands for.
export function createOverlapQuestion(overlap, { sources, entries }) {
  return isPaidKind(overlap.newEntries[0].kind)
    ? createCheckQuestion(overlap, sources, entries)
    : createWorkQuestion(overlap, sources);
}
