import { ORIGIN_IDS, TYPED_STUB_ORIGIN_PREFIX } from "../../constants/origins";
import { isDailyEntry } from "../../core/entries/entryDates";
import { parseEntryForm, parseFigureRows } from "../../core/entries/entryRules";
import {
  formatValue,
  getEntryValue,
  isCounted,
  isPaidKind,
  sumEntryValues,
  toValueFields,
} from "../../core/entries/entryValues";
import { concernsEntry, isSameFigure } from "../../core/entries/overlaps";
import { UserFacingError } from "../../helpers/errors";
import { loadPeriodRecords } from "../periods/loadPeriods";
import { commitEntries, createEntry } from "./commitEntries";

const findEntry = (records, entryId) => records.entries.find((entry) => entry.id === entryId);

// Typed stub figures join the latest typed stub unless it already has one of them.
function chooseStubOriginId(services, existingEntries, newEntries) {
  const originId = existingEntries.findLast(
    (entry) => isCounted(entry) && entry.originId.startsWith(TYPED_STUB_ORIGIN_PREFIX),
  )?.originId;
  const repeatsFigure = existingEntries.some(
    (entry) =>
      entry.originId === originId && newEntries.some((newEntry) => isSameFigure(entry, newEntry)),
  );
  return originId && !repeatsFigure
    ? originId
    : TYPED_STUB_ORIGIN_PREFIX + services.crypto.randomUUID();
}

function assignTypedOrigins(services, existingEntries, newEntries) {
  const stubOriginId = chooseStubOriginId(services, existingEntries, newEntries);
  return newEntries.map((entry) => {
    if (entry.copiedFromStub) return { ...entry, originId: ORIGIN_IDS.stubCopy };
    if (isPaidKind(entry.kind)) return { ...entry, originId: stubOriginId };
    return {
      ...entry,
      originId: isDailyEntry(entry) ? ORIGIN_IDS.typedLog : ORIGIN_IDS.typedTotal,
    };
  });
}

async function addTypedEntries(services, { periodId, askQuestion }, listFields) {
  const records = await loadPeriodRecords(services, { periodId });
  const newEntries = listFields(records.period).map((fields) =>
    createEntry(services, { ...fields, periodId }),
  );
  // A real figure supersedes an earlier "I had none".
  const isSuperseded = (entry) =>
    entry.originId === ORIGIN_IDS.typedTotal &&
    entry.date === null &&
    getEntryValue(entry) === 0 &&
    newEntries.some((newEntry) => newEntry.kind === entry.kind);
  const entries = [
    ...records.entries.filter((entry) => !isSuperseded(entry)),
    ...assignTypedOrigins(services, records.entries, newEntries),
  ];
  await commitEntries(services, { records, entries, askQuestion });
}

export function addEntry(services, { form, ...request }) {
  return addTypedEntries(services, request, (period) => [parseEntryForm(period, form)]);
}

export function addFigureRows(services, { rows, ...request }) {
  return addTypedEntries(services, request, (period) => parseFigureRows(period, rows));
}

export function addZeroEntry(services, { kind, date, throughDate, ...request }) {
  return addTypedEntries(services, request, () => [
    { kind, date, throughDate, ...toValueFields(kind, 0) },
  ]);
}

export function copyStubFigure(services, { kind, value, ...request }) {
  return addTypedEntries(services, request, () => [
    { kind, ...toValueFields(kind, value), copiedFromStub: true },
  ]);
}

export async function updateEntry(services, { periodId, entryId, form, askQuestion }) {
  const records = await loadPeriodRecords(services, { periodId });
  const storedEntry = findEntry(records, entryId);
  const otherEntries = records.entries.filter((entry) => entry !== storedEntry);

  const fields = parseEntryForm(records.period, form);
  const copiedFromStub =
    storedEntry.copiedFromStub &&
    fields.kind === storedEntry.kind &&
    getEntryValue(fields) === getEntryValue(storedEntry);
  const editedEntry = { ...storedEntry, ...fields, copiedFromStub };
  const keepsOrigin =
    storedEntry.sourceId !== null ||
    (copiedFromStub === storedEntry.copiedFromStub &&
      isPaidKind(fields.kind) === isPaidKind(storedEntry.kind) &&
      isDailyEntry(fields) === isDailyEntry(storedEntry));
  const editedEntries = keepsOrigin
    ? [editedEntry]
    : assignTypedOrigins(services, otherEntries, [editedEntry]);
  await commitEntries(services, {
    records,
    entries: [...otherEntries, ...editedEntries],
    askQuestion,
  });
}

// Each row is a stored entry with its new `text`. A blank row deletes its entry.
export async function updateFigureRows(services, { periodId, rows, askQuestion }) {
  const records = await loadPeriodRecords(services, { periodId });
  const otherEntries = records.entries.filter((entry) => !rows.some(({ id }) => id === entry.id));
  await commitEntries(services, {
    records,
    entries: [...otherEntries, ...parseFigureRows(records.period, rows)],
    askQuestion,
  });
}

export async function deleteEntries(services, { periodId, entryIds, askQuestion }) {
  const records = await loadPeriodRecords(services, { periodId });
  await commitEntries(services, {
    records,
    entries: records.entries.filter(({ id }) => !entryIds.includes(id)),
    askQuestion,
  });
}

export async function splitEntry(services, { periodId, entryId, rows, askQuestion }) {
  const records = await loadPeriodRecords(services, { periodId });
  const totalEntry = findEntry(records, entryId);
  const parts = parseFigureRows(records.period, rows).map((fields) =>
    createEntry(services, { ...totalEntry, ...fields }),
  );
  if (sumEntryValues(parts) !== sumEntryValues([totalEntry])) {
    const formatSum = (entries) => formatValue(totalEntry.kind, sumEntryValues(entries));
    throw new UserFacingError(
      `The parts add up to ${formatSum(parts)}, but the total is ${formatSum([totalEntry])}.`,
    );
  }
  const entries = [...records.entries.filter((entry) => entry !== totalEntry), ...parts];
  await commitEntries(services, { records, entries, askQuestion });
}

// Makes a cross-check the record that counts.
export async function countCrossCheck(services, { periodId, entryId, askQuestion }) {
  const records = await loadPeriodRecords(services, { periodId });
  const entry = findEntry(records, entryId);
  const decisions = records.period.overlapDecisions.map((decision) =>
    concernsEntry(decision, entry) && decision.countedOriginId !== null
      ? { ...decision, countedOriginId: entry.originId }
      : decision,
  );
  await commitEntries(services, { records, entries: records.entries, decisions, askQuestion });
}

export async function reopenOverlap(services, { periodId, entryId, askQuestion }) {
  const records = await loadPeriodRecords(services, { periodId });
  const entry = findEntry(records, entryId);
  const decisions = records.period.overlapDecisions.filter(
    (decision) => !concernsEntry(decision, entry),
  );
  await commitEntries(services, { records, entries: records.entries, decisions, askQuestion });
}
