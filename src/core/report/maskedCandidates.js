// A document can print a masked field with a value that is not hers: another rate, a year's total,
// or a figure that she has not confirmed. Those are found by their labels.
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { isSuggestion } from "../documents/candidates";
import { findStubRule, RATE_LABEL_PATTERN } from "../reading/vocabulary/stubLabels";
import { matchesLabel } from "../reading/vocabulary/labelKeys";

const RATED_KINDS = ["paidHourly", "paidOvertime"];

function getCandidateField(candidate) {
  if (isSuggestion(candidate)) return ENTRY_KINDS[candidate.proposedKind].field;
  const rowKind = candidate.details.likelyKind ?? findStubRule(candidate.label)?.kind;
  const canBeRate =
    RATED_KINDS.includes(rowKind) || matchesLabel(RATE_LABEL_PATTERN, candidate.label);
  return canBeRate ? "hourlyRate" : ENTRY_KINDS[rowKind]?.field;
}

export function listMaskedCandidateTexts(candidates, fields) {
  return candidates
    .filter((candidate) => fields.includes(getCandidateField(candidate)))
    .map(({ text }) => text);
}
