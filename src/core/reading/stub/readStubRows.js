import { isAmountLike } from "../layout/buildLabelledRows";
import { getVerticalDistance, mergeCells } from "../layout/cells";
import { getCenterX, getHorizontalGap } from "../pageGeometry";
import { findSection, findStubRule, isYearToDate } from "../vocabulary/stubLabels";
import { assignFigureRoles } from "./assignFigureRoles";
import { findColumnRole, findStubHeaders, isAmountColumn, isFigureColumn } from "./findStubHeaders";
import { joinStubRows } from "./joinStubRows";

/**
 * @typedef {object} StubRow
 * @property {Cell} label
 * @property {object|null} rule The vocabulary's rule for the label.
 * @property {string|null} section A section of the vocabulary, or "caption" for a figure that is
 *   read by the label above it.
 * @property {Cell|null} [table] The heading or column name that identifies the row's table.
 * @property {Cell} [amount] This period's.
 * @property {Cell} [hours]
 * @property {Cell} [rate]
 * @property {Cell} [basis]
 * @property {boolean} [isColumnInferred] No header says which of several amounts is this period's.
 */

// In text heights.
const MAX_HEADER_OVERHANG = 4;
const MAX_MARGIN_HEADING_GAP = 6;
const MAX_HEADING_DISTANCE = 3;
// These words head a section over labels, but a column over figures.
const TIME_SECTIONS = ["current", "yearToDate"];
const PAY_ROW_KINDS = ["paidHourly", "paidCommission"];

const isAbove = (upper, lower) => getVerticalDistance(upper, lower) > 0.5;

// A text column after the amounts starts the next of two side-by-side tables.
function cutAtNextTable(columns) {
  const amountIndex = columns.findIndex(isAmountColumn);
  const endIndex = columns.findIndex(
    (column, index) => index > amountIndex && !isFigureColumn(column),
  );
  const ownColumns = amountIndex >= 0 && endIndex >= 0 ? columns.slice(0, endIndex + 1) : columns;
  return ownColumns.filter(({ role }) => role !== "label");
}

// Returns the columns, right of the label, of the nearest header above `row`.
function findRowColumns({ label, figures }, headers) {
  const right =
    Math.max(...figures.map((figure) => figure.right)) + label.height * MAX_HEADER_OVERHANG;
  const firstFigureLeft = Math.min(...figures.map((figure) => figure.left));
  const isRightOfLabel = (column) =>
    column.left > label.left + label.height &&
    (getCenterX(column) > label.right || column.right > firstFigureLeft);
  const columnLists = headers.map((columns) =>
    cutAtNextTable(columns.filter((column) => isAbove(column, label) && isRightOfLabel(column))),
  );
  return (
    columnLists.findLast((columns) =>
      columns.some((column) => isFigureColumn(column) && column.left < right),
    ) ?? []
  );
}

function findRowHeading({ label, figures }, headings, columns) {
  const span = mergeCells([label, ...figures]);
  const isColumnName = (heading) =>
    columns.length > 1 &&
    columns.some(
      (column) =>
        getHorizontalGap(column, heading) < 0 &&
        Math.abs(getVerticalDistance(heading, column)) < 0.5,
    );
  const coversRow = (heading) => {
    if (TIME_SECTIONS.includes(heading.section)) return getHorizontalGap(heading, label) < 0;
    const isInMargin =
      heading.right < label.left &&
      label.left - heading.right < label.height * MAX_MARGIN_HEADING_GAP;
    return (
      (isInMargin && heading.isFirstInLine) ||
      (getHorizontalGap(heading, span) < 0 && !isColumnName(heading))
    );
  };
  const candidates = headings.filter((heading) => !isAbove(label, heading) && coversRow(heading));
  // Of two headings on one line, the first is over the row's label.
  return candidates.find((heading) => !isAbove(heading, candidates.at(-1))) ?? null;
}

// Adds a description column to its type column: "Commission" and "Retail".
function extendLabel({ label, precedingText }, headers) {
  if (!precedingText || findSection(precedingText.text)) return label;
  const isAdjacent = label.left - precedingText.right < label.height;
  const columns = headers.findLast(([column]) => isAbove(column, label)) ?? [];
  const isBetween = (column) =>
    isFigureColumn(column) && column.left > precedingText.right && column.right < label.left;
  const isSameTable = columns.length > 0 && !columns.some(isBetween);
  const isExtended = isAdjacent || (isSameTable && findStubRule(precedingText.text)?.kind);
  return isExtended ? mergeCells([precedingText, label]) : label;
}

// An app prints a section's total beside its heading; on paper, the total follows the rows.
function isSectionHeading({ label, figures }, index, rows) {
  const section = label && findSection(label.text);
  if (!section || figures.length === 0) return Boolean(section);
  if (figures.length > 1 || TIME_SECTIONS.includes(section)) return false;
  const isPayRow = (row) =>
    row.label &&
    row.figures.length > 0 &&
    PAY_ROW_KINDS.includes(findStubRule(row.label.text)?.kind);
  return section !== "earnings" || !rows.slice(0, index).some(isPayRow);
}

function readTableRows(rows, headers, lines) {
  const firstCells = new Set(lines.map((line) => line.cells[0]));
  const headings = rows.filter(isSectionHeading).map(({ label }) => ({
    ...label,
    section: findSection(label.text),
    isFirstInLine: firstCells.has(label),
  }));
  const closedTables = new Set();

  return rows
    .filter((row) => row.label && row.figures.length > 0)
    .map((row) => {
      const columns = findRowColumns(row, headers);
      const heading = findRowHeading(row, headings, columns);
      const label = extendLabel(row, headers);
      const rule = findStubRule(label.text);
      const roles = assignFigureRoles(row.figures, columns);

      const rateColumn = columns.find(({ role }) => role === "rate");
      const startsEarnings =
        rateColumn &&
        columns.some(({ role }) => role === "hours") &&
        (!heading ||
          (heading.section !== "mixed" &&
            getVerticalDistance(heading, rateColumn) > MAX_HEADING_DISTANCE));
      const table = startsEarnings ? rateColumn : heading;
      const section = startsEarnings ? "earnings" : (heading?.section ?? null);
      const isClosed = closedTables.has(table);
      // The earnings end at a tax or at their total, unless the total is the heading itself.
      const isTotal = rule?.kind === "paidGross" && !roles.rate && isAbove(table ?? label, label);
      if (section === "earnings" && (isTotal || rule?.isTax)) closedTables.add(table);
      return { label, rule, table, section: isClosed ? null : section, ...roles };
    });
}

// Reads figures by the label above them: a footer of totals, or a table with pay types as columns.
function readCaptionRows(rows, findCaption) {
  const createRow = (caption, figures) => ({
    label: caption,
    rule: caption && findStubRule(caption.text),
    section: "caption",
    ...figures,
  });

  return rows
    .flatMap(({ label, figures }) => {
      const plainFigures = figures.filter(({ role }) => !role || role === "hours");
      const field = { current: "amount", amount: "amount", hours: "hours" }[findColumnRole(label)];
      if (field && figures.length > 1) {
        return plainFigures.map((figure) =>
          createRow(findCaption(figure, findStubRule, { isInColumn: true }), { [field]: figure }),
        );
      }
      // Stray text, such as an address, can share the line of a footer.
      const hasOwnLabel =
        label && (figures.length < 3 || findStubRule(label.text)?.kind || isYearToDate(label.text));
      if (hasOwnLabel) return [];
      return plainFigures
        .map((figure) =>
          createRow(findCaption(figure, findStubRule), { [figure.role ?? "amount"]: figure }),
        )
        .filter(({ rule }) => !label || rule?.kind === "paidGross");
    })
    .filter(({ rule }) => rule?.kind);
}

/** @returns {StubRow[]} */
export function readStubRows(layout) {
  const headers = findStubHeaders(layout);
  const rows = joinStubRows(layout, headers);
  // Outside a table, an integer beside a label is more often an ID or a count than an amount.
  const isPlausible = ({ section, amount, rule }) =>
    section === "earnings" ||
    !amount ||
    isAmountLike(amount) ||
    (!amount.isInline && rule?.kind) ||
    rule?.kind === "paidHours";
  return [
    ...readTableRows(rows, headers, layout.lines).filter(isPlausible),
    ...readCaptionRows(rows, layout.findCaption),
  ];
}
