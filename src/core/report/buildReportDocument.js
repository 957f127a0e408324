import { formatDate, formatDateRange } from "../../helpers/dates";
import { describeTerms } from "../agreement/describeTerms";
import { buildEvidence } from "./evidence";
import { resolveInquiry } from "./generateInquiry";
import {
  createMask,
  formatMaskedArithmetic,
  formatMaskedFigures,
  formatMaskedSentence,
} from "./masking";
import { selectReportLines } from "./reportChoices";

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
      // A stub may split a subtotal differently, so a part shows only its expected figure.
      figures: {
        ...formatMaskedFigures(line, mask),
        ...(isPart && { recorded: "", difference: "" }),
      },
      notes: [
        line.remark?.replace("your", "my"),
        ...arithmetic,
        line.parts.length > 0 && "Compared as one figure, from these parts:",
      ].filter(Boolean),
      isPart,
    };
  }
  return lines.flatMap((line) => [
    toRow(line, false),
    ...line.parts.filter(({ id }) => id !== "drawPaid").map((part) => toRow(part, true)),
  ]);
}

// Only the terms behind the included lines.
function describeUsedTerms(agreement, lines) {
  const lineIds = lines.flatMap((line) => line.id.split("+"));
  const omitsLine = (lineId) => !lineIds.includes(lineId);
  const usedTerms = {
    ...agreement,
    ...(omitsLine("hourly") && { hourlyRateCents: 0, payBasis: "hourlyPlusCommission" }),
    ...(omitsLine("serviceCommission") && { tiers: [] }),
    ...(omitsLine("retailCommission") && { retailTiers: [], retailRatePct: 0 }),
    ...(omitsLine("serviceCommission") && omitsLine("retailCommission") && { window: "period" }),
    ...(omitsLine("overtime") && { overtime: "none" }),
    ...(omitsLine("drawShortfall") && { drawMode: "none" }),
  };
  return describeTerms(usedTerms, { includesTips: !omitsLine("tips") || !omitsLine("cashTips") });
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
