import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { groupBy } from "../../helpers/collections";
import { getEntryLabel } from "../entries/describeEntry";
import { formatEntryDates } from "../entries/entryDates";
import { formatValue, sumEntryValues } from "../entries/entryValues";
import { isOnPage } from "./redactions";
import { getPageKey, selectReportLines } from "./reportChoices";

// The masked kinds, and those that only her omitted lines use.
function listWithheldKinds({ comparison, entries }, report) {
  function listUsedKinds(lines) {
    const entryIds = new Set(lines.flatMap((line) => line.entryIds));
    return entries.filter(({ id }) => entryIds.has(id)).map(({ kind }) => kind);
  }
  const includedKinds = listUsedKinds(selectReportLines(comparison, report));
  return [
    ...listUsedKinds(comparison.lines).filter((kind) => !includedKinds.includes(kind)),
    ...Object.keys(ENTRY_KINDS).filter((kind) =>
      report.maskedFields.includes(ENTRY_KINDS[kind].field),
    ),
  ];
}

// A spreadsheet holds clients' and colleagues' data, so only her confirmed figures are shown.
// Returns null when none is left.
export function buildFigureTable(source, records, report) {
  const withheldKinds = listWithheldKinds(records, report);
  const sourceEntries = records.entries.filter(
    ({ sourceId, confirmed, kind }) =>
      sourceId === source.id && confirmed && !withheldKinds.includes(kind),
  );
  const entriesByLabel = groupBy(sourceEntries, getEntryLabel);
  const formatSum = (cellEntries) =>
    cellEntries.length > 0 ? formatValue(cellEntries[0].kind, sumEntryValues(cellEntries)) : "";
  const buildRow = (heading, rowEntries) => [
    heading,
    ...[...entriesByLabel.values()].map((columnEntries) =>
      formatSum(columnEntries.filter((entry) => rowEntries.includes(entry))),
    ),
  ];
  const dateRows = [...groupBy(sourceEntries, formatEntryDates)].map(([dates, rowEntries]) =>
    buildRow(dates, rowEntries),
  );
  return dateRows.length > 0
    ? [["Date", ...entriesByLabel.keys()], ...dateRows, buildRow("Total", sourceEntries)]
    : null;
}

// The included pages, each with its `redactionBoxes`.
export function listEvidencePages({ pages }, report) {
  return pages
    .filter(
      (page) =>
        report.includedSourceIds.includes(page.sourceId) &&
        !report.details.excludedPageKeys.includes(getPageKey(page)),
    )
    .map((page) => ({
      ...page,
      redactionBoxes: report.redactions
        .filter((redaction) => isOnPage(redaction, page))
        .map(({ bbox }) => bbox),
    }));
}

export function buildEvidence(records, report) {
  const evidencePages = listEvidencePages(records, report);
  return records.sources
    .filter(({ id }) => report.includedSourceIds.includes(id))
    .flatMap((source) => {
      const { label } = DOCUMENT_TYPES[source.docType];
      if (source.format === "spreadsheet") {
        const table = buildFigureTable(source, records, report);
        return table ? [{ title: `${label}, my figures`, table }] : [];
      }
      return evidencePages
        .filter((page) => page.sourceId === source.id)
        .map((page) => ({ title: `${label}, page ${page.pageNumber}`, pageId: page.id }));
    })
    .map((item, index) => ({ ...item, title: `Evidence ${index + 1}: ${item.title}` }));
}
