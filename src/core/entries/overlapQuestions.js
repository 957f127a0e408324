import { ENTRY_KINDS } from "../../constants/entryKinds";
import { formatList } from "../../helpers/text";
import { describeOrigin } from "./describeEntry";
import { selectOnCommonDays } from "./entryDates";
import { formatValue, hasKind, isCounted, isPaidKind, sumKind } from "./entryValues";
import { isInScope, PAID_SCOPE } from "./overlaps";

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} message
 * @property {{label: string, value: unknown, variant?: string}[]} choices
 * @property {string} [cancelLabel]
 */

function selectRecord(entries, scope, originIds) {
  return entries.filter(
    (entry) => isCounted(entry) && isInScope(entry, scope) && originIds.includes(entry.originId),
  );
}

function createDecisions({ newOriginId, existingOriginIds }, getFields) {
  return existingOriginIds.map((existingOriginId) => ({
    originIds: [existingOriginId, newOriginId],
    countedOriginId: null,
    isByDay: false,
    ...getFields(existingOriginId),
  }));
}

function createWorkQuestion(overlap, { entries, sources }) {
  const { kind, newOriginId, existingOriginIds } = overlap;
  const existingEntries = selectRecord(entries, kind, existingOriginIds);
  const newEntries = selectRecord(entries, kind, [newOriginId]);
  const existingName = describeOrigin(existingEntries[0], sources);
  const newOriginName = describeOrigin(newEntries[0], sources);
  const newName = newOriginName === existingName ? "the new one" : newOriginName;
  const hasDifferentDays =
    selectOnCommonDays(newEntries, existingEntries).length < newEntries.length ||
    selectOnCommonDays(existingEntries, newEntries).length < existingEntries.length;

  const formatTotal = (recordEntries) => formatValue(kind, sumKind(recordEntries, kind));
  const createChoice = (label, getFields) => ({
    label,
    value: createDecisions(overlap, (originId) => ({ scope: kind, ...getFields(originId) })),
  });
  return {
    title: "More work, or the same work?",
    message: `${ENTRY_KINDS[kind].label}: ${existingName} has ${formatTotal(existingEntries)} and ${newName} has ${formatTotal(newEntries)}. If it is the same work, the other is kept as a cross-check.`,
    choices: [
      createChoice(`Same work: count ${existingName}`, (originId) => ({
        countedOriginId: originId,
      })),
      createChoice(`Same work: count ${newName}`, () => ({ countedOriginId: newOriginId })),
      hasDifferentDays &&
        createChoice("Partly the same: count each day once", (originId) => ({
          countedOriginId: originId,
          isByDay: true,
        })),
      createChoice("More work: count both", () => ({})),
    ].filter(Boolean),
  };
}

// A check is named by its gross pay, or else by its first figure.
function describeCheck(checkEntries) {
  const kind = hasKind(checkEntries, "paidGross") ? "paidGross" : checkEntries[0].kind;
  const valueText = formatValue(kind, sumKind(checkEntries, kind));
  return kind === "paidHours"
    ? valueText
    : `${valueText} of ${ENTRY_KINDS[kind].label.toLowerCase()}`;
}

function createCheckQuestion(overlap, { entries }) {
  const { kind, newOriginId, existingOriginIds } = overlap;
  const newEntries = selectRecord(entries, PAID_SCOPE, [newOriginId]);
  // One typed figure replaces only its counterpart; a stub replaces the whole earlier stub.
  const isSingleTypedFigure = newEntries.length === 1 && newEntries[0].sourceId === null;
  const replacedScope = isSingleTypedFigure ? kind : PAID_SCOPE;
  const checkNames = existingOriginIds.map((originId) =>
    describeCheck(selectRecord(entries, replacedScope, [originId])),
  );
  const consequence = isSingleTypedFigure
    ? "Replacing changes only that figure."
    : "None of a replaced stub's figures count.";

  const replacementChoices = existingOriginIds.map((replacedOriginId, index) => ({
    label:
      existingOriginIds.length === 1
        ? "It replaces the first"
        : `It replaces the one with ${checkNames[index]}`,
    value: createDecisions(overlap, (originId) => ({
      scope: replacedScope,
      countedOriginId: originId === replacedOriginId ? newOriginId : null,
    })),
  }));
  return {
    title: "Another check, or does it replace the first?",
    message: `This period already has ${formatList(checkNames.map((name) => `a stub with ${name}`))}. You're adding ${describeCheck(newEntries)}. ${consequence}`,
    choices: [
      {
        label: "Another check: count it too",
        value: createDecisions(overlap, () => ({ scope: PAID_SCOPE })),
      },
      ...replacementChoices,
    ],
  };
}

// `records` is {entries, sources}. Each choice's value is the OverlapDecision[] that it stands for.
export function createOverlapQuestion(overlap, records) {
  return isPaidKind(overlap.kind)
    ? createCheckQuestion(overlap, records)
    : createWorkQuestion(overlap, records);
}
