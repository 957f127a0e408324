import { mergeBoxes } from "../../documents/boundingBoxes";
import { getHorizontalGap } from "../pageGeometry";

/**
 * @typedef {object} Cell A run of text. Lengths are pixels of the straightened page.
 * @property {string} text
 * @property {"text"|"figure"|"date"|"time"} type
 * @property {string|null} [role] The stub column role that a figure's own words give it ("40 hrs").
 * @property {boolean} [isInline] A figure that follows words in the same phrase.
 * @property {number} left
 * @property {number} right
 * @property {number} centerY
 * @property {number} height
 * @property {BoundingBox} bbox On the original page.
 * @property {number} pageNumber
 */

// In text heights, between the centers of two lines of one wrapped text.
export const MAX_WRAP_DISTANCE = 1.75;
const MAX_SAME_LINE_DISTANCE = 0.5;

export function mergeCells(cells) {
  if (cells.length === 1) return cells[0];
  return {
    ...cells[0],
    text: cells.map((cell) => cell.text).join(" "),
    left: Math.min(...cells.map((cell) => cell.left)),
    right: Math.max(...cells.map((cell) => cell.right)),
    centerY: (cells[0].centerY + cells.at(-1).centerY) / 2,
    height: Math.max(...cells.map((cell) => cell.height)),
    bbox: mergeBoxes(cells.map((cell) => cell.bbox)),
  };
}

export function mergeWrappedCells(cells) {
  return mergeCells([...cells].sort((first, second) => first.centerY - second.centerY));
}

// In text heights; positive when `lower` is below `upper`.
export function getVerticalDistance(upper, lower) {
  return (2 * (lower.centerY - upper.centerY)) / (upper.height + lower.height);
}

export function isAbove(upper, lower) {
  return getVerticalDistance(upper, lower) > MAX_SAME_LINE_DISTANCE;
}

export function overlapsCell(first, second) {
  return getHorizontalGap(first, second) < 0 && !isAbove(first, second) && !isAbove(second, first);
}

export function findMinimum(items, getCost) {
  let best = { item: null, cost: Infinity };
  for (const item of items) {
    const cost = getCost(item);
    if (cost < best.cost) best = { item, cost };
  }
  return best.item;
}

function findNeighbor(cell, cells, direction, maxDistance) {
  return findMinimum(cells, (other) => {
    const distance = direction * getVerticalDistance(cell, other);
    const isNeighbor =
      distance > MAX_SAME_LINE_DISTANCE &&
      distance <= maxDistance &&
      getHorizontalGap(cell, other) < 0;
    return isNeighbor ? distance : Infinity;
  });
}

export const findCellAbove = (cell, cells, maxDistance) =>
  findNeighbor(cell, cells, -1, maxDistance);
export const findCellBelow = (cell, cells, maxDistance) =>
  findNeighbor(cell, cells, 1, maxDistance);

// Estimates the part of `cell` between two fractions of its width.
export function sliceCell(cell, startFraction, endFraction) {
  const width = cell.right - cell.left;
  const { x, w } = cell.bbox;
  return {
    ...cell,
    left: cell.left + width * startFraction,
    right: cell.left + width * endFraction,
    bbox: { ...cell.bbox, x: x + w * startFraction, w: w * (endFraction - startFraction) },
  };
}
