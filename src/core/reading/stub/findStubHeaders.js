import { findMinimum, getVerticalDistance, mergeCells, sliceCell } from "../layout/cells";
import { getCenterX, getHorizontalGap } from "../pageGeometry";
import { createLabelKey } from "../vocabulary/labelKeys";
import { isYearToDate, STUB_COLUMN_RULES } from "../vocabulary/stubLabels";

// In text heights.
const MAX_HEADER_LINE_DISTANCE = 2.6;
const MAX_HEADER_KEY_LENGTH = 24;
const COLUMN_NAME_PATTERN = new RegExp(
  STUB_COLUMN_RULES.map(({ pattern }) => `(${pattern.source})`).join("|"),
  "g",
);
const GROUP_ROLES = ["current", "yearToDate"];

export const isAmountColumn = ({ role }) => role === "amount" || role === "current";
export const isFigureColumn = ({ role }) => role !== "label" && role !== "unknown";

// Returns one column per column name in `cell`.
export function splitHeaderCell(cell) {
  const key = createLabelKey(cell.text);
  const matches = [...key.matchAll(COLUMN_NAME_PATTERN)];
  // One stray character is a misread footnote mark or currency sign.
  const strayCount = key.length - matches.map(([name]) => name).join("").length;
  if (matches.length === 0 || strayCount > 1) {
    const isYear = key.length <= MAX_HEADER_KEY_LENGTH && isYearToDate(cell.text);
    return [{ ...cell, role: isYear ? "yearToDate" : "unknown" }];
  }
  return matches.map((match) => ({
    ...sliceCell(cell, match.index / key.length, (match.index + match[0].length) / key.length),
    role: STUB_COLUMN_RULES[match.slice(1).findIndex(Boolean)].role,
  }));
}

// Returns the role of a label that is only a column name ("Hours", "This period").
export function findColumnRole(label) {
  const columns = label ? splitHeaderCell(label) : [];
  const isTotal = /total|gross|earn|work/i.test(label?.text);
  return columns.length === 1 && isFigureColumn(columns[0]) && !isTotal ? columns[0].role : null;
}

// A group header such as "Year to date" spans a run of columns that ends with an amount.
function applyGroupHeaders(columns, groupHeaders) {
  const runs = [[]];
  for (const column of columns.filter(isFigureColumn)) {
    runs.at(-1).push(column);
    if (column.role === "amount") runs.push([]);
  }
  const yearColumns = groupHeaders
    .filter(({ role }) => role === "yearToDate")
    .flatMap((header) =>
      findMinimum(runs.slice(0, -1), (run) => getHorizontalGap(mergeCells(run), header)),
    );
  return columns.map((column) =>
    yearColumns.includes(column) && column.role !== "rate"
      ? { ...column, role: "yearToDate" }
      : column,
  );
}

// Combines two header lines: wrapped names ("YTD" over "Hours") and group headers.
function mergeHeaderLines(upperCells, lowerCells) {
  const overlaps = (first, second) => getHorizontalGap(first, second) < 0;
  const lowerColumns = lowerCells.flatMap(splitHeaderCell);
  const stackedColumns = lowerCells.flatMap((cell) => {
    const upperCell = upperCells.find((other) => overlaps(other, cell));
    const merged = upperCell
      ? splitHeaderCell({ ...cell, text: `${upperCell.text} ${cell.text}` })
      : [];
    const yearColumn = merged.find(({ role }) => role === "yearToDate");
    if (yearColumn) return [{ ...cell, role: "yearToDate" }];
    return merged.length === 1 && isFigureColumn(merged[0]) ? merged : splitHeaderCell(cell);
  });

  if (!stackedColumns.some(isFigureColumn)) return stackedColumns;

  const countAmounts = (columns) => columns.slice(1).filter(isAmountColumn).length;
  const upperColumns = upperCells.flatMap(splitHeaderCell);
  const hasUnassignedGroup =
    countAmounts(lowerColumns) >= 2 &&
    countAmounts(stackedColumns) === countAmounts(lowerColumns) &&
    upperColumns.some(({ role }) => role === "yearToDate");
  if (hasUnassignedGroup) return applyGroupHeaders(lowerColumns, upperColumns);

  const isGroupHeader = ({ role }) => GROUP_ROLES.includes(role) && countAmounts(lowerColumns) >= 2;
  const singleLineColumns = upperColumns.filter(
    (column) =>
      isFigureColumn(column) &&
      !isGroupHeader(column) &&
      !(column.role === "amount" && countAmounts(stackedColumns) > 0) &&
      !lowerCells.some((cell) => overlaps(cell, column)),
  );
  return [...stackedColumns, ...singleLineColumns].sort(
    (first, second) => first.left - second.left,
  );
}

function isTableHeader(columns, rows) {
  const figureColumns = columns.filter(isFigureColumn);
  if (figureColumns.length === 0) return false;
  if (columns.length === 1 && !GROUP_ROLES.includes(columns[0].role)) return false;

  // Labels above figures that have no row label are captions.
  const span = mergeCells(figureColumns);
  const firstRow = findMinimum(rows, ({ figures }) => {
    const isUnder = figures.some(
      (figure) => figure.centerY > span.centerY && getHorizontalGap(figure, span) < 0,
    );
    return isUnder ? figures[0].centerY : Infinity;
  });
  return Boolean(firstRow?.label) || figureColumns.length >= Math.max(3, columns.length - 1);
}

// Returns the column list of each table header on a page, from top to bottom.
export function findStubHeaders({ lines, rows }) {
  const freeTexts = new Set(rows.filter((row) => row.figures.length === 0).map((row) => row.label));
  const textLines = lines
    .map((line) => line.cells.filter((cell) => freeTexts.has(cell)))
    .filter((cells) => cells.length > 0);
  const figures = rows.flatMap((row) => row.figures);

  return textLines
    .map((cells, index) => {
      const span = mergeCells(cells);
      const isDirectlyAbove = (cell) =>
        getVerticalDistance(cell, span) < MAX_HEADER_LINE_DISTANCE &&
        !figures.some(
          (figure) =>
            getHorizontalGap(figure, cell) < 0 &&
            figure.centerY > cell.centerY &&
            figure.centerY < span.centerY + span.height / 2,
        );
      const upperCells = textLines
        .slice(Math.max(0, index - 2), index)
        .flat()
        .filter(isDirectlyAbove);
      // A lone text under a header's first column is a row label or a section heading.
      const isRowLabel =
        cells.length === 1 && !upperCells.some((cell) => cell.right < getCenterX(span));
      return mergeHeaderLines(isRowLabel ? [] : upperCells.reverse(), cells);
    })
    .filter((columns) => isTableHeader(columns, rows));
}
