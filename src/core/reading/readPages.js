import { createCandidate, createReading } from "./createReading";
import { buildLabelledRows, createCaptionFinder, isAmountLike } from "./layout/buildLabelledRows";
import { buildLines } from "./layout/buildLines";
import { readPageDates } from "./layout/readPageDates";
import { mergeBoxes } from "../documents/boundingBoxes";
import { readReport } from "./report/readReport";
import { readStubs } from "./stub/readStubs";
import { parseFigureText } from "./values/parseFigures";
import { proposeDocType } from "./vocabulary/documentLabels";

// Longer integers, and those with a leading zero, are identifiers.
const WHOLE_AMOUNT_PATTERN = /^[1-9]\d{0,4}$/;

function buildLayout(page) {
  const lines = buildLines(page);
  const rows = buildLabelledRows(lines);
  return { lines, rows, findCaption: createCaptionFinder(lines, rows) };
}

// Returns every amount without a Finding, in the shape of an unsuggested one.
function listOtherAmounts({ rows, findCaption }, knownCells) {
  const isAmount = (cell) =>
    !cell.text.includes("%") &&
    (isAmountLike(cell) || (WHOLE_AMOUNT_PATTERN.test(cell.text) && (!cell.isInline || cell.role)));
  return rows.flatMap((row) =>
    row.figures
      .filter((cell) => !knownCells.has(cell) && isAmount(cell))
      .map((cell) => {
        const label = row.label ?? findCaption(cell);
        return { cell, label: label?.text ?? "", contextCells: label ? [label] : [], totalOf: [] };
      }),
  );
}

function convertToCandidate(finding, findings) {
  const { cell, contextCells, label, kind = null, value, isSuggested } = finding;
  const values = isSuggested
    ? { kind, value }
    : {
        parsedCents: parseFigureText(cell.text, "money"),
        parsedQuantity: parseFigureText(cell.text, "hours"),
      };
  return createCandidate({
    ...values,
    text: cell.text,
    label,
    bbox: cell.bbox,
    pageNumber: cell.pageNumber,
    details: {
      rowBbox: mergeBoxes([cell, ...contextCells].map(({ bbox }) => bbox)),
      commissionType: finding.commissionType ?? null,
      date: finding.date ?? null,
      check: isSuggested ? finding.check : null,
      totalOfIndexes: finding.totalOf.map((part) => findings.indexOf(part)),
      likelyKind: isSuggested ? null : kind,
    },
  });
}

function sortFindings(findings, layouts) {
  const cells = layouts.flatMap(({ lines }) => lines.flatMap((line) => line.cells));
  const cellIndexes = new Map(cells.map((cell, index) => [cell, index]));
  const getIndex = ({ cell }) => cellIndexes.get(cell) ?? cells.length;
  const getGroup = ({ isSuggested }) => (isSuggested ? 0 : 1);
  return [...findings].sort(
    (first, second) => getGroup(first) - getGroup(second) || getIndex(first) - getIndex(second),
  );
}

// A page whose words name no type is read as each one, until a reading suggests something.
function readFindings(layouts, request) {
  const text = layouts
    .flatMap(({ lines }) => lines.flatMap((line) => line.phrases.map((phrase) => phrase.text)))
    .join();
  const knownType = [request.docType, proposeDocType(text)].find(
    (type) => type && type !== "other",
  );
  for (const docType of knownType ? [knownType] : ["payStub", "salesReport"]) {
    const result =
      docType === "payStub"
        ? readStubs(layouts, request.period)
        : readReport(layouts, { ...request, docType });
    if (knownType || result.findings.length > 0) return { ...result, docType };
  }
  return { findings: [], docType: "other" };
}

/**
 * @param {RecognizedPage[]} pages
 * @param {ReadingRequest} request
 * @returns {Reading}
 */
export function readPages(pages, { docType = null, period = null, options = {} } = {}) {
  const layouts = pages.map(buildLayout);
  const dates = readPageDates(layouts, options.dateOrder);
  const referenceDate = dates.periodEnd ?? period?.endDate;
  const result = readFindings(layouts, { docType, period, options, referenceDate });
  const { checks = [], fields = {} } = result;

  const knownCells = new Set(result.findings.map(({ cell }) => cell));
  const otherAmounts = layouts.flatMap((layout) => listOtherAmounts(layout, knownCells));
  const findings = sortFindings([...result.findings, ...otherAmounts], layouts);
  return createReading({
    ...fields,
    docType: docType ?? result.docType,
    periodStart: dates.periodStart ?? fields.periodStart ?? null,
    periodEnd: dates.periodEnd ?? fields.periodEnd ?? null,
    payDate: dates.payDate,
    ...result.dates,
    candidates: findings.map((finding) => convertToCandidate(finding, findings)),
    checks: checks.map(({ finding, ...check }) => ({
      ...check,
      candidateIndex: finding ? findings.indexOf(finding) : null,
    })),
  });
}
