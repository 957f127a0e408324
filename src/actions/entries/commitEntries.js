import candidatesApi from "../../api/candidatesApi";
import entriesApi from "../../api/entriesApi";
import periodsApi from "../../api/periodsApi";
import { ENTRY_DEFAULTS } from "../../constants/recordDefaults";
import { createOverlapQuestion } from "../../core/entries/overlapQuestions";
import {
  applyDecisions,
  findUndecidedOverlap,
  removeObsoleteDecisions,
} from "../../core/entries/overlaps";
import { syncStubCopies } from "../../core/entries/stubCopies";
import { getTimestamp } from "../../helpers/dates";

export function createEntry(services, fields) {
  return {
    ...ENTRY_DEFAULTS,
    ...fields,
    id: services.crypto.randomUUID(),
    createdAt: getTimestamp(),
  };
}

async function resolveOverlaps({ entries, decisions, sources, askQuestion }) {
  const resolvedEntries = applyDecisions(entries, decisions);
  const overlap = findUndecidedOverlap(resolvedEntries, decisions);
  if (!overlap)
    return { resolvedEntries: syncStubCopies(resolvedEntries), overlapDecisions: decisions };

  const addedDecisions = await askQuestion(
    createOverlapQuestion(overlap, { sources, entries: resolvedEntries }),
  );
  return resolveOverlaps({
    entries,
    decisions: [...decisions, ...addedDecisions],
    sources,
    askQuestion,
  });
}

function diffEntries(storedEntries, entries) {
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const keptIds = new Set(entries.map((entry) => entry.id));
  return {
    inserted: entries.filter((entry) => !storedById.has(entry.id)),
    updated: entries.filter(
      (entry) =>
        storedById.has(entry.id) &&
        JSON.stringify(entry) !== JSON.stringify(storedById.get(entry.id)),
    ),
    deleted: storedEntries.filter((entry) => !keptIds.has(entry.id)),
  };
}

// Makes `entries` the period's entries in one transaction, after asking about each new overlap.
// `askQuestion` rejects with a CancellationError when dismissed, and then nothing is written.
export async function commitEntries(
  services,
  { records, entries, decisions = records.period.overlapDecisions, askQuestion, writeRelated },
) {
  const { period, sources } = records;
  const { resolvedEntries, overlapDecisions } = await resolveOverlaps({
    entries,
    decisions: removeObsoleteDecisions(entries, decisions),
    sources,
    askQuestion,
  });
  const { inserted, updated, deleted } = diffEntries(records.entries, resolvedEntries);
  const isUnchanged = inserted.length + updated.length + deleted.length === 0;
  const unusedCandidateIds = new Set(deleted.map((entry) => entry.candidateId).filter(Boolean));
  entries.forEach((entry) => unusedCandidateIds.delete(entry.candidateId));

  await services.database.write(async (connection) => {
    for (const entry of deleted) await entriesApi.deleteEntry(connection, entry.id);
    for (const entry of updated) await entriesApi.updateEntry(connection, entry.id, entry);
    await entriesApi.insertEntries(connection, inserted);
    for (const candidateId of unusedCandidateIds) {
      await candidatesApi.setCandidateState(connection, candidateId, "discarded");
    }
    await periodsApi.updatePeriod(connection, period.id, {
      overlapDecisions,
      status: isUnchanged ? period.status : "draft",
    });
    await writeRelated?.(connection);
  });
}
