import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { groupBy } from "../../helpers/collections";
import { formatDate, formatDateRange } from "../../helpers/dates";
import { describeTerms } from "../agreement/describeTerms";
import { getEntryLabel } from "../entries/describeEntry";
import { formatEntryDates } from "../entries/entryDates";
import { formatValue, sumEntryValues } from "../entries/entryValues";
import { resolveInquiry } from "./generateInquiry";
import {
  createMask,
  formatMaskedArithmetic,
  formatMaskedFigures,
  formatMaskedSentence,
} from "./masking";
import { isOnPage } from "./redactions";
import { getPageKey, selectReportLines } from "./reportChoices";

/**
 * @typedef {object} ReportDocument All that the preview and the PDF show, already masked.
 * @property {string} subtitle
 * @property {string} inquiryText
 * @property {ReportRow[]} rows
 * @property {string[]} terms
 * @property {({title: string, pageId: string}|{title: string, table: string[][]})[]} evidence
 *   A table's first row is its header.
 */

/**
 * @typedef {object} ReportRow
 * @property {string} label
 * @property {{expected: string, recorded: string, difference: string}} figures
 * @property {string[]} notes
 * @property {boolean} isPart
 */

function buildRows(lines, comparison, mask) {
  // The total's arithmetic names every line, including any that she left out.
  const includesEveryLine = comparison.lines.every((line) => lines.includes(line));
  function toRow(line, isPart) {
    const isTotal = line === comparison.total;
    const arithmetic = isTotal && !includesEveryLine ? [] : formatMaskedArithmetic(line, mask);
    return {
      label: isTotal && comparison.isPartial ? `${line.label} (partial)` : line.label,
      figures: formatMaskedFigures(line, mask),
      notes: [line.remark?.replace("your", "my"), ...arithmetic].filter(Boolean),
      isPart,
    };
  }
  return lines.flatMap((line) => [
    toRow(line, false),
    ...line.parts.map((part) => toRow(part, true)),
  ]);
}

// Only the terms behind the included lines.
function describeUsedTerms(agreement, lines) {
  const lineIds = lines.flatMap((line) => line.id.split("+"));
  const omits = (lineId) => !lineIds.includes(lineId);
  const usedTerms = {
    ...agreement,
    ...(omits("hourly") && { hourlyRateCents: 0, payBasis: "hourlyPlusCommission" }),
    ...(omits("serviceCommission") && { tiers: [] }),
    ...(omits("retailCommission") && { retailTiers: [], retailRatePct: 0 }),
    ...(omits("serviceCommission") && omits("retailCommission") && { window: "period" }),
    ...(omits("overtime") && { overtime: "none" }),
    ...(omits("drawShortfall") && { drawMode: "none" }),
  };
  return describeTerms(usedTerms, { includesTips: !omits("tips") || !omits("cashTips") });
}

// A spreadsheet holds clients' and colleagues' data, so only her confirmed figures are shown.
function buildFigureTable(source, entries, maskedFields) {
  const sourceEntries = entries.filter(
    (entry) =>
      entry.sourceId === source.id &&
      entry.confirmed &&
      !maskedFields.includes(ENTRY_KINDS[entry.kind].field),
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

function buildEvidence(records, report) {
  const evidencePages = listEvidencePages(records, report);
  return records.sources
    .filter(({ id }) => report.includedSourceIds.includes(id))
    .flatMap((source) => {
      const { label } = DOCUMENT_TYPES[source.docType];
      if (source.format === "spreadsheet") {
        const table = buildFigureTable(source, records.entries, report.maskedFields);
        return table ? [{ title: `${label}, my figures`, table }] : [];
      }
      return evidencePages
        .filter((page) => page.sourceId === source.id)
        .map((page) => ({ title: `${label}, page ${page.pageNumber}`, pageId: page.id }));
    })
    .map((item, index) => ({ ...item, title: `Evidence ${index + 1}: ${item.title}` }));
}

export function buildReportDocument(records, report) {
  const { agreement, period, comparison } = records;
  const lines = selectReportLines(comparison, report);
  const mask = createMask(records, report.maskedFields);
  return {
    subtitle: `Pay period ${formatDateRange(period.startDate, period.endDate)} · Pay date ${formatDate(period.payDate)}`,
    inquiryText: resolveInquiry(records, report).text,
    rows: buildRows(lines, comparison, mask),
    terms: describeUsedTerms(agreement, lines).map((sentence) =>
      formatMaskedSentence(sentence, mask),
    ),
    evidence: buildEvidence(records, report),
  };
}
