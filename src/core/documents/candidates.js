import { ENTRY_KINDS } from "../../constants/entryKinds";
import { acceptsDate } from "../entries/entryRules";
import { formatValueForInput } from "../entries/entryValues";

export const isSuggestion = (candidate) => candidate.proposedKind !== null;

export function getCandidateValue(candidate, kind) {
  const holdsMoney = kind === null || ENTRY_KINDS[kind].unit === "money";
  return holdsMoney ? candidate.parsedCents : candidate.parsedQuantity;
}

export function toCandidateForm(candidate) {
  const { likelyKind = null, date = null, commissionType = null } = candidate.details;
  const kind = candidate.proposedKind ?? likelyKind;
  const value = getCandidateValue(candidate, kind);
  const valueText = value === null ? "" : formatValueForInput(kind ?? "paidGross", value);
  return { kind, value: valueText, date, throughDate: null, ownRate: "", commissionType };
}

// True when `candidate` totals or repeats a confirmed figure of `kind`, or is part of one.
export function wouldCountTwice(candidate, kind, { candidates, entries }) {
  const includesPart = (total, part) => total.details.totalOfIndexes?.includes(part.sortIndex);
  return candidates
    .filter((other) => includesPart(candidate, other) || includesPart(other, candidate))
    .some((other) =>
      entries.some((entry) => entry.candidateId === other.id && entry.kind === kind),
    );
}

// The rows that parseFigureRows() takes, one for each day of a spreadsheet's candidate.
export function toDayRows({ proposedKind: kind, details }) {
  return details.days.map(({ date, value, rowNumbers }) => ({
    name: date ?? "undated",
    text: formatValueForInput(kind, value),
    kind,
    date: acceptsDate(kind) ? date : null,
    throughDate: null,
    commissionType: details.commissionType,
    sourceRowNumbers: rowNumbers,
  }));
}

// Totals for all staff, or under an assumed date order, must not be confirmed as hers.
export function findOpenQuestion({ questions = [], staffNames = [], staffName }) {
  if (questions.length > 0) return questions[0];
  if (staffNames.length < 2 || staffName) return null;
  return {
    option: "staffName",
    message: "This document lists several people. Which one is you?",
    choices: staffNames.map((name) => ({ value: name, label: name })),
  };
}
