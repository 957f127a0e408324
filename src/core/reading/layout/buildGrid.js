import { getHorizontalGap } from "../pageGeometry";
import { scoreHeader } from "../table/findTables";
import { normalizeFigureText } from "../values/parseFigures";
import { findSaleTypeRule, TOTAL_PATTERN } from "../vocabulary/reportValues";
import { alignCells, getColumnDistance } from "./alignCells";
import { findMinimum, getVerticalDistance, MAX_WRAP_DISTANCE, mergeCells } from "./cells";

const MAX_HEADER_LINES = 3;
const MIN_HEADER_SCORE = 2;

const isTextLine = (line) =>
  line.cells.length > 0 && line.cells.every(({ type }) => type === "text");
const getTexts = (cells) => cells.map((cell) => cell.text);

// Returns null when a cell spans several others, as a title does.
function stackHeaderLines(lines) {
  const stacks = [];
  for (const line of lines) {
    const usedStacks = new Set();
    for (const cell of line.cells) {
      const overlapped = stacks.filter(
        (stack) => getHorizontalGap(stack.at(-1), cell) < 0 && !line.cells.includes(stack[0]),
      );
      if (overlapped.length > 1 || usedStacks.has(overlapped[0])) return null;
      if (overlapped.length === 0) stacks.push([cell]);
      else usedStacks.add(overlapped[0]);
      overlapped[0]?.push(cell);
    }
  }
  return stacks.map(mergeCells).sort((first, second) => first.left - second.left);
}

// Repeated names ("Qty", "Sales") are told apart by the group above them. Returns null otherwise.
function prefixGroupNames([groupLine, nameLine, ...otherLines]) {
  const names = getTexts(nameLine?.cells ?? []);
  const isRepeated = ({ text }) => names.indexOf(text) !== names.lastIndexOf(text);
  const groups = groupLine.cells.filter(({ text }) => findSaleTypeRule(text));
  const repeatedCount = nameLine?.cells.filter(isRepeated).length ?? 0;
  if (otherLines.length > 0 || groups.length < 2 || repeatedCount <= groupLine.cells.length)
    return null;
  return nameLine.cells.map((cell) => {
    const group = findMinimum(groupLine.cells, (other) => getColumnDistance(cell, other));
    return isRepeated(cell) ? { ...cell, text: `${group.text} ${cell.text}` } : cell;
  });
}

// Returns the best header that starts at lines[startIndex], wrapped over up to MAX_HEADER_LINES.
function findHeader(lines, startIndex) {
  let best = { columns: null, lineCount: 0, score: 0 };
  for (let lineCount = 1; lineCount <= MAX_HEADER_LINES; lineCount += 1) {
    const headerLines = lines.slice(startIndex, startIndex + lineCount);
    if (headerLines.length < lineCount || !headerLines.every(isTextLine)) break;
    const [upper, lower] = headerLines.slice(-2).map((line) => line.cells[0]);
    if (lower && getVerticalDistance(upper, lower) > MAX_WRAP_DISTANCE) break;
    const columns = prefixGroupNames(headerLines) ?? stackHeaderLines(headerLines);
    const score = columns ? scoreHeader(getTexts(columns)) : 0;
    // Half of a wrapped header can be a known name by itself ("Service" above "Count").
    const isWrapped = lineCount > 1 && headerLines.every((line) => line.cells.length > 1);
    if (score >= MIN_HEADER_SCORE && (score > best.score || isWrapped))
      best = { columns, lineCount, score };
  }
  return best;
}

// Keeps a phrase whole ("Shampoo 8.5 oz") unless it runs across columns.
function splitAtColumns(phrase, columns) {
  const columnCount = columns.filter((column) => getHorizontalGap(column, phrase) < 0).length;
  const isSplit = columnCount > 1 || phrase.cells.every(({ type }) => type === "figure");
  return isSplit || phrase.cells.length === 1 ? phrase.cells : [{ ...phrase, type: "text" }];
}

function alignLine(line, columns) {
  const cells = line.phrases.flatMap((phrase) => splitAtColumns(phrase, columns));
  const assignment = alignCells(cells, columns).map(
    (column, index) =>
      column ?? findMinimum(columns, (other) => getColumnDistance(cells[index], other)),
  );
  return columns.map((column) => {
    const columnCells = cells.filter((_, index) => assignment[index] === column);
    if (columnCells.length === 0) return null;
    return columnCells.length === 1 ? columnCells[0] : { ...mergeCells(columnCells), type: "text" };
  });
}

// Joins each "Label:" phrase to the phrase after it.
export const joinHeadings = (line) =>
  getTexts(line.phrases).join("\n").replaceAll(":\n", ": ").split("\n");

const formatCell = (cell) =>
  cell?.type === "figure" ? normalizeFigureText(cell.text) : (cell?.text ?? "");

// A timecard app lists "Mon, Jan 4 … 7.5 hrs" with no header, so the line gets one.
function convertShiftLine(line) {
  const [firstCell] = line.cells;
  const hoursCell = line.cells.findLast(({ role }) => role === "hours");
  if (!hoursCell || (firstCell.type !== "date" && !TOTAL_PATTERN.test(firstCell.text))) return [];
  const cells = [firstCell, hoursCell];
  return [
    { texts: ["Date", "Hours"], cells: [] },
    { texts: cells.map(formatCell), cells },
  ];
}

/**
 * Arranges the lines of a printed report as spreadsheet rows. Lines for which `isSummaryLine` holds
 * stay out of the tables.
 *
 * @returns {{texts: string[], cells: (Cell|null)[]}[]} `cells` is empty outside a table's body.
 */
export function buildGrid(lines, isSummaryLine) {
  const grid = [];
  let columns = null;
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    const header = findHeader(lines, index);
    const isTitle = line.cells.length === 1 && findHeader(lines, index + 1).score >= header.score;
    const nextCells = lines[index + header.lineCount]?.cells ?? [];
    if (header.columns && !isTitle) {
      // Labels over nothing but figures are tiles, which are read by their captions.
      columns = nextCells.every(({ type }) => type === "figure") ? null : header.columns;
      if (columns) grid.push({ texts: getTexts(columns), cells: [] });
      index += header.lineCount - 1;
    } else if (!line.cells.some(({ type, isInline }) => type === "figure" && !isInline)) {
      grid.push(...joinHeadings(line).map((text) => ({ texts: [text], cells: [] })));
    } else if (columns && !isSummaryLine(line, columns)) {
      const cells = alignLine(line, columns);
      grid.push({ texts: cells.map(formatCell), cells });
    } else if (!columns) {
      grid.push(...convertShiftLine(line));
    }
  }
  return grid;
}
