import periodsApi from "../../api/periodsApi";
import reportsApi from "../../api/reportsApi";
import { explainDifferences } from "../../core/pay/explanations/explainDifferences";
import { addSuggestedRedactions } from "../../core/report/redactions";
import { renderReportHtml } from "../../core/report/renderReportHtml";
import { createReport, mergeReportChanges } from "../../core/report/reportChoices";
import { getTimestamp } from "../../helpers/dates";
import { throwIfCancelled } from "../../helpers/errors";
import { loadCandidates } from "../documents/loadReview";
import { loadPagesWithUris } from "../documents/sourceFiles";
import { loadComparedPeriod } from "../periods/loadPeriods";

async function getOrCreateReport({ crypto }, connection, periodId) {
  return (
    (await reportsApi.getReport(connection, periodId)) ??
    createReport(crypto.randomUUID(), periodId)
  );
}

async function writeReportChanges(services, connection, periodId, changes) {
  const report = await getOrCreateReport(services, connection, periodId);
  await reportsApi.saveReport(connection, mergeReportChanges(report, changes));
}

export async function loadReportRecords(services, { periodId }) {
  const records = await loadComparedPeriod(services, { periodId });
  const pageLists = await Promise.all(
    records.sources.map(({ id }) => loadPagesWithUris(services, id)),
  );
  const pages = pageLists.flat();
  const candidateLists = await Promise.all(
    records.sources.map(({ id }) => loadCandidates(services, id)),
  );
  const report = await services.database.read((connection) =>
    getOrCreateReport(services, connection, periodId),
  );
  return {
    ...records,
    pages,
    candidates: candidateLists.flat(),
    explanations: explainDifferences(records, "my"),
    report: { ...report, redactions: addSuggestedRedactions(report, pages) },
  };
}

export function saveReportChanges(services, { periodId, changes }) {
  return services.database.write((connection) =>
    writeReportChanges(services, connection, periodId, changes),
  );
}

// `redactions` already hold the suggestions for `pages`, so those are not added again.
export function saveRedactions(services, { periodId, pages, redactions }) {
  return saveReportChanges(services, {
    periodId,
    changes: { redactions, details: { editedPageIds: pages.map(({ id }) => id) } },
  });
}

// The PDF stays in the cache until the next launch, as the receiving app may read it late.
export async function exportReport(services, { period, reportDocument, capturesByPageId, signal }) {
  const { printer, files, sharing, database } = services;
  const name = `pay-inquiry-${period.startDate}-to-${period.endDate}.pdf`;
  const path = `temp/${name}`;
  await files.copyFromUri(
    await printer.printToPdf(renderReportHtml(reportDocument, capturesByPageId)),
    path,
  );
  throwIfCancelled(signal);
  await sharing.shareFile({ uri: await files.getUri(path), name, mimeType: "application/pdf" });
  await database.write(async (connection) => {
    await writeReportChanges(services, connection, period.id, { exportedAt: getTimestamp() });
    await periodsApi.updatePeriod(connection, period.id, { status: "reported" });
  });
}
