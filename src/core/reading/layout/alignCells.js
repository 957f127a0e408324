import { getCenterX, getHorizontalGap } from "../pageGeometry";

// In text heights. A cell that is farther than this from every free column gets none.
const MAX_COLUMN_DISTANCE = 12;
const CENTER_DISTANCE_WEIGHT = 0.1;

export function getColumnDistance(cell, column) {
  const centerDistance = Math.abs(getCenterX(cell) - getCenterX(column));
  const gap = Math.max(0, getHorizontalGap(cell, column));
  return (gap + centerDistance * CENTER_DISTANCE_WEIGHT) / cell.height;
}

// Returns a column, or null, for each of `cells`. Both lists run from left to right, and the result
// is the order-preserving assignment with the least total distance.
export function alignCells(cells, columns) {
  let previousRow = Array(columns.length + 1).fill({ cost: 0, assignment: [] });
  const extend = ({ cost, assignment }, addedCost, column) => ({
    cost: cost + addedCost,
    assignment: [...assignment, column],
  });

  for (const cell of cells) {
    const row = [extend(previousRow[0], MAX_COLUMN_DISTANCE, null)];
    for (const [index, column] of columns.entries()) {
      const alternatives = [
        row[index],
        extend(previousRow[index], getColumnDistance(cell, column), column),
        extend(previousRow[index + 1], MAX_COLUMN_DISTANCE, null),
      ];
      row.push(alternatives.reduce((best, other) => (other.cost < best.cost ? other : best)));
    }
    previousRow = row;
  }
  return previousRow.at(-1).assignment;
}
