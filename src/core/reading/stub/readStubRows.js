import { isAmountLike } from "../layout/buildLabelledRows";
import { isAbove, mergeCells } from "../layout/cells";
import { getCenterX } from "../pageGeometry";
import { findSection, findStubRule, isYearToDate } from "../vocabulary/stubLabels";
import { assignFigureRoles } from "./assignFigureRoles";
import { createSectionFinder } from "./createSectionFinder";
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

function readTableRows(rows, headers, lines) {
  const findRowSection = createSectionFinder(rows, lines);
  const closedTables = new Set();

  return rows
    .filter((row) => row.label && row.figures.length > 0)
    .map((row) => {
      const columns = findRowColumns(row, headers);
      const { table, section } = findRowSection(row, columns);
      const label = extendLabel(row, headers);
      const rule = findStubRule(label.text);
      const roles = assignFigureRoles(row.figures, columns);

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
