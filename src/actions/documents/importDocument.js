import candidatesApi from "../../api/candidatesApi";
import periodsApi from "../../api/periodsApi";
import sourcesApi from "../../api/sourcesApi";
import { parsePeriodForm } from "../../core/periods/periodForm";
import { classifyImport } from "../../core/reading/importLimits";
import { formatDateRange, getTimestamp } from "../../helpers/dates";
import { throwIfCancelled, UserFacingError } from "../../helpers/errors";
import { createPeriod } from "../periods/periodActions";
import { deleteFiles } from "../storageCleanup";
import { readSource } from "./readSource";
import { joinRecognizedText, recognizeImage, recognizePdf } from "./recognizePages";
import { storeSourceFile } from "./sourceFiles";

/**
 * @typedef {object} StagedDocument Its files are stored and recognized; no row refers to them yet.
 * @property {Partial<SourceDocument>} source
 * @property {SourcePage[]} pages
 * @property {string[]} storedPaths
 */

const loadPeriod = ({ database }, periodId) =>
  database.read((connection) => periodsApi.getPeriod(connection, periodId));

async function calculateDigest({ crypto, files }, path) {
  const digest = await crypto.subtle.digest("SHA-256", await files.readBytes(path));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

// One long export legitimately serves several periods; one stub rarely does.
async function checkDuplicates(services, { sha256, format, periodId, askQuestion }) {
  const duplicates = await services.database.read((connection) =>
    sourcesApi.listSourcesByDigest(connection, sha256),
  );
  if (duplicates.some((source) => source.periodId === periodId)) {
    throw new UserFacingError("This file is already in this period. You'll find it under Sources.");
  }
  if (duplicates.length === 0 || format === "spreadsheet") return;
  const { startDate, endDate } = await loadPeriod(services, duplicates[0].periodId);
  await askQuestion({
    title: "You've imported this file before",
    message: `It is in the period ${formatDateRange(startDate, endDate)}.`,
    choices: [{ label: "Import it again", value: true }],
  });
}

async function recognizeDocument(services, format, path, job) {
  if (format === "pdf") return recognizePdf(services, { path }, job);
  return format === "image" ? [await recognizeImage(services, { path }, job)] : [];
}

export async function stageDocument(
  services,
  { pickedFile, periodId, isAuthorized, askQuestion, signal, onProgress },
) {
  if (!isAuthorized)
    throw new UserFacingError("Confirm that you're authorized to use this document.");
  const { format, mime, extension } = classifyImport(pickedFile);
  const fileUri = await storeSourceFile(services, pickedFile.uri, extension);
  const storedPaths = [fileUri];
  try {
    // A picker does not always report the size, so the stored copy is checked too.
    classifyImport({ name: pickedFile.name, size: await services.files.getSize(fileUri) });
    const sha256 = await calculateDigest(services, fileUri);
    await checkDuplicates(services, { sha256, format, periodId, askQuestion });
    const pages = await recognizeDocument(services, format, fileUri, {
      signal,
      onProgress,
      storedPaths,
    });
    throwIfCancelled(signal);

    const source = {
      id: services.crypto.randomUUID(),
      fileUri,
      mime,
      sha256,
      authorizedAck: true,
      format: format === "spreadsheet" ? "spreadsheet" : "pages",
      displayName: pickedFile.name,
      ocrText: joinRecognizedText(pages),
      importedAt: getTimestamp(),
    };
    return {
      source,
      storedPaths,
      pages: pages.map((page, index) => ({ ...page, sourceId: source.id, pageNumber: index + 1 })),
    };
  } catch (error) {
    await deleteFiles(services, storedPaths);
    throw error;
  }
}

export function hasNoText({ source }) {
  return source.format === "pages" && source.ocrText.trim() === "";
}

async function insertDocument(connection, { source, pages }, periodId, { candidates, ...reading }) {
  await sourcesApi.insertSource(connection, { ...source, ...reading, periodId });
  await sourcesApi.replacePages(connection, source.id, pages);
  await candidatesApi.replaceCandidates(connection, source.id, candidates);
}

export async function addDocumentToPeriod(services, { stagedDocument, periodId }) {
  const reading = await readSource(services, {
    ...stagedDocument,
    period: await loadPeriod(services, periodId),
  });
  await services.database.write((connection) =>
    insertDocument(connection, stagedDocument, periodId, reading),
  );
}

// Each date is null when the document does not print it.
export async function readDocumentDates(services, { stagedDocument }) {
  const { details } = await readSource(services, { ...stagedDocument, period: null });
  return { startDate: details.periodStart, endDate: details.periodEnd, payDate: details.payDate };
}

export async function createPeriodFromDocument(services, { stagedDocument, form }) {
  const reading = await readSource(services, { ...stagedDocument, period: parsePeriodForm(form) });
  return createPeriod(services, {
    form,
    writeRelated: (connection, period) =>
      insertDocument(connection, stagedDocument, period.id, reading),
  });
}
