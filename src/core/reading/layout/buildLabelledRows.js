import { RANGE_WORD_PATTERN } from "../values/parseDates";
import {
  findCellAbove,
  findCellBelow,
  findMinimum,
  getVerticalDistance,
  MAX_WRAP_DISTANCE,
  mergeCells,
  mergeWrappedCells,
} from "./cells";

/**
 * @typedef {object} LabelledRow A label with the figures to its right. A line of side-by-side
 *   tables has one per table.
 * @property {Cell|null} label
 * @property {Cell[]} figures
 * @property {Cell|null} precedingText The text before the label, if no figure lies between them.
 */

// In text heights.
const MAX_CAPTION_DISTANCE = 3.6;
const MAX_COLUMN_CAPTION_DISTANCE = 10;
const MAX_BASELINE_OFFSET = 1.1;
const MAX_LABEL_GAP = 1.5;

const MAX_BELOW_GAP_RATIO = 0.7;

export const isAmountLike = (figure) => /\$|[.,:] ?\w/.test(figure.text);

function splitLine({ phrases }) {
  const rows = [];
  for (const phrase of phrases) {
    for (const cell of phrase.cells) {
      const row = rows.at(-1);
      if (cell.type === "figure") {
        if (row) row.figures.push(cell);
        else rows.push({ label: null, figures: [cell], precedingText: null });
      } else if (cell.type === "text" && !RANGE_WORD_PATTERN.test(cell.text)) {
        const hasValue = row?.figures.some((figure) => !figure.role);
        const isAdjacent =
          row?.label &&
          (phrase.left <= row.label.left ||
            cell.left - row.label.right < cell.height * MAX_LABEL_GAP);
        const continuesLabel = isAdjacent && !hasValue && row.figures.length > 0;
        const precedingText = row?.figures.length === 0 ? row.label : null;
        if (continuesLabel) row.label = mergeCells([row.label, cell]);
        else rows.push({ label: cell, figures: [], precedingText });
      }
    }
  }
  return rows;
}

// Joins figures to a label that is printed slightly above or below their line.
function attachOffsetFigures(rows) {
  for (const figureRow of rows.filter((row) => !row.label)) {
    const [figure] = figureRow.figures;
    const labelRow = findMinimum(rows, ({ label, figures }) => {
      if (!label || label.right > figure.left || figures.at(-1)?.right > figure.left)
        return Infinity;
      const offset = Math.abs(getVerticalDistance(label, figure));
      const hasValue = figures.some((other) => !other.role);
      const cost = hasValue ? offset * 1.25 : offset;
      return cost < MAX_BASELINE_OFFSET ? cost : Infinity;
    });
    labelRow?.figures.push(...figureRow.figures.splice(0));
  }
  return rows.filter((row) => row.label || row.figures.length > 0);
}

/** @returns {LabelledRow[]} Includes the labels that have no figures. */
export function buildLabelledRows(lines) {
  return attachOffsetFigures(lines.flatMap(splitLine));
}

// Returns a function that finds the label printed above a cell, or under it as on a dashboard tile.
export function createCaptionFinder(lines, rows) {
  const cells = lines.flatMap((line) => line.cells);
  const freeTexts = new Set(rows.filter((row) => row.figures.length === 0).map((row) => row.label));

  function findWrappedText(cell, text, findNextCell) {
    if (!freeTexts.has(text)) return null;
    const nextText = findNextCell(text, cells, MAX_WRAP_DISTANCE);
    const texts = freeTexts.has(nextText) ? [text, nextText] : [text];
    const gap = Math.abs(cell.centerY - text.centerY) - (cell.height + text.height) / 2;
    return { nearestText: text, wrappedText: mergeWrappedCells(texts), gap };
  }

  function findAdjacentText(cell) {
    const [above, below] = [findCellAbove, findCellBelow].map((findCell) =>
      findWrappedText(cell, findCell(cell, cells, MAX_CAPTION_DISTANCE), findCell),
    );
    // A label is above its figure unless the text below is clearly nearer.
    const maxGapBelow = Math.min(
      cell.height * MAX_LABEL_GAP,
      (above?.gap ?? Infinity) * MAX_BELOW_GAP_RATIO,
    );
    return below?.gap < maxGapBelow ? below : above;
  }

  // `isKnownLabel` decides whether a second line of text is part of the caption. With `isInColumn`,
  // other figures may lie between the cell and its caption.
  return function findCaption(cell, isKnownLabel, { isInColumn = false } = {}) {
    const caption = isInColumn
      ? findWrappedText(
          cell,
          findCellAbove(cell, freeTexts, MAX_COLUMN_CAPTION_DISTANCE),
          findCellAbove,
        )
      : findAdjacentText(cell);
    if (!caption) return null;
    return isKnownLabel?.(caption.wrappedText.text) ? caption.wrappedText : caption.nearestText;
  };
}
