import candidatesApi from "../../api/candidatesApi";
import reportsApi from "../../api/reportsApi";
import sourcesApi from "../../api/sourcesApi";
import { rotateBoxClockwise } from "../../core/documents/boundingBoxes";
import { formatCount } from "../../helpers/numbers";
import { commitEntries } from "../entries/commitEntries";
import { deleteFiles, purgeDeletedData } from "../storageCleanup";
import { loadReview } from "./loadReview";
import { readSource, rememberStaffName } from "./readSource";
import { joinRecognizedText, recognizeImage } from "./recognizePages";
import { listSourcePaths } from "./sourceFiles";

const selectOtherEntries = ({ entries, source }) =>
  entries.filter((entry) => entry.sourceId !== source.id);

async function updateReport(connection, periodId, getChanges) {
  const report = await reportsApi.getReport(connection, periodId);
  if (report) await reportsApi.saveReport(connection, { ...report, ...getChanges(report) });
}

async function confirmRestart({ candidates }, askQuestion) {
  const confirmedCount = candidates.filter(({ state }) => state === "confirmed").length;
  if (confirmedCount === 0) return;
  await askQuestion({
    title: "Read this document again?",
    message: `That undoes the ${formatCount(confirmedCount, "figure")} you confirmed from it, so that you can review the new reading.`,
    choices: [{ label: "Read it again", value: true, variant: "primary" }],
  });
}

async function replaceReading(services, { review, docType, options, askQuestion, writeRelated }) {
  const { source } = review;
  const { candidates, ...reading } = await readSource(services, {
    ...review,
    docType,
    options: { ...source.details.options, ...options },
  });
  await commitEntries(services, {
    records: review,
    entries: selectOtherEntries(review),
    askQuestion,
    async writeRelated(connection) {
      await sourcesApi.updateSource(connection, source.id, {
        ...reading,
        ocrText: joinRecognizedText(review.pages),
      });
      await candidatesApi.replaceCandidates(connection, source.id, candidates);
      if (options?.staffName) await rememberStaffName(connection, reading.details);
      await writeRelated?.(connection);
    },
  });
}

export async function rereadSource(services, { docType, options, askQuestion, ...ids }) {
  const review = await loadReview(services, ids);
  await confirmRestart(review, askQuestion);
  await replaceReading(services, {
    review,
    docType: docType ?? review.source.docType,
    options,
    askQuestion,
  });
}

export async function rotatePage(services, { pageNumber, askQuestion, signal, ...ids }) {
  const review = await loadReview(services, ids);
  await confirmRestart(review, askQuestion);
  const oldPage = review.pages[pageNumber - 1];
  const rotateRedaction = (redaction) =>
    redaction.sourceId === ids.sourceId && redaction.pageNumber === pageNumber
      ? { ...redaction, bbox: rotateBoxClockwise(redaction.bbox) }
      : redaction;

  const storedPaths = [];
  try {
    const rotatedPage = await recognizeImage(
      services,
      { path: oldPage.filePath, rotationDegrees: 90 },
      { signal, storedPaths },
    );
    const pages = review.pages.map((page) =>
      page === oldPage ? { ...page, ...rotatedPage } : page,
    );
    await replaceReading(services, {
      review: { ...review, pages },
      askQuestion,
      async writeRelated(connection) {
        await sourcesApi.replacePages(connection, ids.sourceId, pages);
        await updateReport(connection, ids.periodId, ({ redactions }) => ({
          redactions: redactions.map(rotateRedaction),
        }));
      },
    });
  } catch (error) {
    await deleteFiles(services, storedPaths);
    throw error;
  }
  await deleteFiles(services, [oldPage.filePath]);
}

export async function deleteSource(services, { periodId, sourceId, askQuestion }) {
  const review = await loadReview(services, { periodId, sourceId });
  const paths = await listSourcePaths(services, [review.source]);
  await commitEntries(services, {
    records: review,
    entries: selectOtherEntries(review),
    askQuestion,
    async writeRelated(connection) {
      await sourcesApi.deleteSource(connection, sourceId);
      await updateReport(connection, periodId, ({ includedSourceIds, redactions }) => ({
        includedSourceIds: includedSourceIds.filter((id) => id !== sourceId),
        redactions: redactions.filter((redaction) => redaction.sourceId !== sourceId),
      }));
    },
  });
  await purgeDeletedData(services, paths);
}
