import candidatesApi from "../../api/candidatesApi";
import { toCandidateForm, toDayRows, wouldCountTwice } from "../../core/documents/candidates";
import { parseEntryForm, parseFigureRows } from "../../core/entries/entryRules";
import { UserFacingError } from "../../helpers/errors";
import { commitEntries, createEntry } from "../entries/commitEntries";
import { loadReview } from "./loadReview";

async function replaceCandidateEntries(
  services,
  { periodId, candidate, askQuestion },
  state,
  listFields,
) {
  const { id: candidateId, sourceId } = candidate;
  const review = await loadReview(services, { periodId, sourceId });
  const newEntries = listFields(review.period).map((fields) =>
    createEntry(services, { ...fields, periodId, sourceId, originId: sourceId, candidateId }),
  );
  if (newEntries.some((entry) => wouldCountTwice(candidate, entry.kind, review))) {
    throw new UserFacingError(
      "A total and the rows it adds up can't both count. Undo the figure you already confirmed first.",
    );
  }
  await commitEntries(services, {
    records: review,
    entries: [
      ...review.entries.filter((entry) => entry.candidateId !== candidateId),
      ...newEntries,
    ],
    askQuestion,
    writeRelated: (connection) => candidatesApi.setCandidateState(connection, candidateId, state),
  });
}

export function confirmCandidate(services, { form, ...request }) {
  return replaceCandidateEntries(services, request, "confirmed", (period) => [
    parseEntryForm(period, form),
  ]);
}

// A spreadsheet's day is negative when its refunds exceed its sales.
export function confirmCandidateDays(services, { rows, ...request }) {
  return replaceCandidateEntries(services, request, "confirmed", (period) =>
    parseFigureRows(period, rows, { allowsNegative: true }),
  );
}

export function confirmAsRead(services, request) {
  const { candidate } = request;
  return candidate.details.days
    ? confirmCandidateDays(services, { ...request, rows: toDayRows(candidate) })
    : confirmCandidate(services, { ...request, form: toCandidateForm(candidate) });
}

export function discardCandidate(services, request) {
  return replaceCandidateEntries(services, request, "discarded", () => []);
}

export function resetCandidate(services, request) {
  return replaceCandidateEntries(services, request, "pending", () => []);
}
