import { ENTRY_KINDS } from "../../../constants/entryKinds";
import { formatShortDate } from "../../../helpers/dates";
import { formatValue, sumValues } from "../createReading";
import { createFinding } from "../findings";
import { buildGrid } from "../layout/buildGrid";
import { mergeCells } from "../layout/cells";
import { readGrid } from "../table/readGrid";
import { findSummaryRule, readSummaryFigures } from "./readSummaryFigures";

// Of the rows' sum. A smaller total is a subtotal.
const MIN_GRAND_TOTAL_SHARE = 0.8;

function createTableFinding({ row, column, date = null, value }, { kind, valueColumnIndex }, grid) {
  const { cells } = grid[row.rowNumber - 1];
  const contextCells = cells.filter(Boolean);
  const rowName = date
    ? formatShortDate(date)
    : contextCells.find(({ type }) => type === "text")?.text;
  const label =
    rowName && rowName !== column.header ? `${column.header}, ${rowName}` : column.header;
  return createFinding(cells[valueColumnIndex ?? column.index], kind, {
    label,
    contextCells,
    date,
    value,
  });
}

// Receipts are counted, so the count has no cell of its own and points at their column.
function createTicketFinding(rowFindings, header) {
  const { pageNumber } = rowFindings[0].cell;
  const cells = rowFindings
    .map(({ cell }) => cell)
    .filter((cell) => cell.pageNumber === pageNumber);
  const cell = { ...mergeCells(cells), text: String(sumValues("ticketCount", rowFindings)) };
  const check = {
    isConsistent: true,
    message: `Counted from the different numbers under ${header}.`,
  };
  return createFinding(cell, "ticketCount", { label: header, contextCells: [], check });
}

function checkTotal({ kind, value }, rowFindings) {
  const sum = sumValues(kind, rowFindings);
  if (sum === value) return { isConsistent: true, message: "The rows add up to this total." };
  const message =
    `${ENTRY_KINDS[kind].label}: the rows add up to ${formatValue(kind, sum)}, ` +
    `but the total reads ${formatValue(kind, value)}. A figure may be misread or missing.`;
  return { isConsistent: false, message };
}

// Suggests the printed total of a kind's rows where there is one, and otherwise each row.
function readGroup(group, summaryFindings, grid) {
  const { kind, figures, isFiltered, coversColumn } = group;
  const [{ column }] = figures;
  const rowFindings = figures.map((figure) => createTableFinding(figure, group, grid));
  const summaries = summaryFindings.filter((finding) => finding.kind === kind);
  if (column.role === "receipt") {
    return summaries.length > 0 && !isFiltered
      ? summaries
      : [createTicketFinding(rowFindings, column.header)];
  }

  const columnTotals = group.totals
    .filter(({ value }) => value)
    .map((total) => createTableFinding({ ...total, value: Math.abs(total.value) }, group, grid));
  const sum = sumValues(kind, rowFindings);
  const ownTotals = [
    ...summaries.filter((finding) => !finding.isSalesUndivided || coversColumn),
    ...(coversColumn ? columnTotals : []),
  ];
  // A grand total is suggested, with a failed check, even when a misread row breaks the sum.
  const largestTotal = ownTotals.find(
    ({ value }) => value && ownTotals.every((other) => other.value <= value),
  );
  const isGrandTotal =
    !isFiltered && (ownTotals.length === 1 || largestTotal?.value > sum * MIN_GRAND_TOTAL_SHARE);
  const total =
    [...columnTotals, ...summaries].find(({ value }) => value === sum) ??
    (isGrandTotal ? largestTotal : null);
  if (!total) return rowFindings;

  const parts = rowFindings.map((finding) => ({ ...finding, isSuggested: false }));
  return [{ ...total, totalOf: parts, check: checkTotal(total, parts) }, ...parts];
}

/** @returns {{findings: Finding[], fields: Partial<Reading>}} */
export function readReport(layouts, request) {
  const { docType, options } = request;
  // "Tips $412.00" under a table is not one of its rows.
  const isSummaryLine = ({ cells }, columns) =>
    cells[0].type === "text" &&
    findSummaryRule(cells[0].text, docType) &&
    (cells[2]?.type === "text" || cells.length < columns.length) &&
    cells[1]?.type === "figure" &&
    cells[2]?.type !== "figure";
  const grid = buildGrid(
    layouts.flatMap((layout) => layout.lines),
    isSummaryLine,
  );
  const hasTable = grid.some(({ cells }) => cells.length > 0);
  const { groups, figureRows, fields } = readGrid(hasTable ? grid.map(({ texts }) => texts) : [], {
    ...request,
    options: { ...options, decimalSeparator: "." },
  });

  const tableCells = new Set(figureRows.flatMap(({ rowNumber }) => grid[rowNumber - 1].cells));
  const { findings: summaryFindings, ...summaryStaff } = readSummaryFigures(
    layouts,
    request,
    tableCells,
  );
  // A summary covers the rows that were left out too.
  const isPartial = fields.excludedRows?.some(
    ({ reason }) =>
      reason === "outsidePeriod" || (reason === "otherStaff" && !summaryStaff.staffName),
  );
  const ownFindings = summaryFindings
    .filter(({ kind }) => !groups.some((group) => group.kind === kind))
    .map((finding) => ({ ...finding, isSuggested: !isPartial }));

  return {
    findings: [
      ...groups.flatMap((group) => readGroup(group, summaryFindings, grid)),
      ...ownFindings,
    ],
    fields: {
      ...fields,
      ...(fields.staffNames?.length > 0 ? {} : summaryStaff),
      isSalesUndivided:
        Boolean(fields.isSalesUndivided) || ownFindings.some((finding) => finding.isSalesUndivided),
    },
  };
}
