// Joins the parts of a stub row that are printed on several lines.
import {
  findMinimum,
  getVerticalDistance,
  isAbove,
  MAX_WRAP_DISTANCE,
  mergeWrappedCells,
  overlapsCell,
} from "../layout/cells";
import { getHorizontalGap } from "../pageGeometry";
import { findSection, findStubRule } from "../vocabulary/stubLabels";
import { findColumnRole, splitHeaderCell } from "./findStubHeaders";

// In text heights.
const MAX_DETAIL_DISTANCE = 3.6;
const MAX_INDENT = 2;
// The lines of a wrapped label are at most this share of the row spacing apart.
const WRAP_SPACING_RATIO = 0.87;

function findOwnKind(label) {
  const rule = findStubRule(label.text);
  return rule?.needsEarningsSection ? null : (rule?.kind ?? null);
}

function isHeading({ label }) {
  return findSection(label.text) !== null || splitHeaderCell(label)[0].role === "label";
}

// Returns Infinity unless one label starts under the other.
function getLabelDistance(first, second) {
  const isAligned = Math.abs(first.left - second.left) < first.height * MAX_INDENT;
  return isAligned ? Math.abs(getVerticalDistance(first, second)) : Infinity;
}

// Returns the row whose label wraps onto `fragment`, a label without figures, or null.
function findWrappedRow(fragment, figureRows) {
  const row = findMinimum(figureRows, ({ label }) => {
    const distance = getLabelDistance(label, fragment);
    if (distance >= MAX_WRAP_DISTANCE) return Infinity;
    const completesLabel = !findOwnKind(label) && findOwnKind(mergeWrappedCells([label, fragment]));
    return completesLabel ? distance * WRAP_SPACING_RATIO : distance;
  });
  if (!row || !findOwnKind(fragment) || !findOwnKind(row.label)) return row;

  // Two complete labels at the table's usual spacing are two rows, one of them blank.
  const rowSpacings = figureRows
    .filter((other) => other !== row)
    .flatMap(({ label }) => [
      getLabelDistance(label, fragment),
      getLabelDistance(label, row.label),
    ]);
  const isTight =
    getLabelDistance(row.label, fragment) < Math.min(...rowSpacings) * WRAP_SPACING_RATIO;
  return isTight ? row : null;
}

function joinWrappedLabels(rows, headers) {
  const figureRows = rows.filter((row) => row.label && row.figures.length > 0);
  const headerColumns = headers.filter((columns) => columns.length > 1).flat();
  const isFragment = (row) =>
    row.label &&
    row.figures.length === 0 &&
    !isHeading(row) &&
    !headerColumns.some((column) => overlapsCell(column, row.label));

  for (const fragmentRow of rows.filter(isFragment)) {
    const row = findWrappedRow(fragmentRow.label, figureRows);
    if (!row) continue;
    row.label = mergeWrappedCells([row.label, fragmentRow.label]);
    fragmentRow.label = null;
  }
}

// Apps print a row's hours, rate or amount under its label, as "40 hrs" or "Hours: 40".
function joinDetailLines(rows, findCaption) {
  const parentRows = [];
  for (const row of rows) {
    const labelRole = findColumnRole(row.label);
    const isParent = row.label && !labelRole;
    if (isParent) parentRows.push({ row, lastCell: row.label });
    if (isParent || row.figures.length === 0) continue;

    const firstCell = row.label ?? row.figures[0];
    const parent = parentRows.findLast(({ row: { label } }) => label.left < firstCell.right);
    const distance = parent ? getVerticalDistance(parent.lastCell, firstCell) : Infinity;
    const isBelowLabel = parent && isAbove(parent.row.label, firstCell);
    if (distance > MAX_DETAIL_DISTANCE || !isBelowLabel || !findOwnKind(parent.row.label)) continue;
    if (isHeading(parent.row)) continue;

    const captions = row.figures.map((figure) => (row.label ? null : findCaption(figure)));
    const isForeignCaption = (caption) =>
      caption &&
      caption.centerY < firstCell.centerY &&
      !findColumnRole(caption) &&
      getHorizontalGap(caption, parent.row.label) >= 0;
    const hasAmount = ({ figures }) => figures.some(({ role }) => !role);
    const isSecondAmount = !labelRole && hasAmount(row) && hasAmount(parent.row);
    if (isSecondAmount || captions.some(isForeignCaption)) continue;

    parent.lastCell = firstCell;
    row.figures.splice(0).forEach((figure, index) => {
      figure.role ??= labelRole ?? findColumnRole(captions[index]);
      parent.row.figures.push(figure);
    });
    row.label = null;
  }
}

/** @returns {LabelledRow[]} */
export function joinStubRows({ rows: pageRows, findCaption }, headers) {
  const rows = pageRows.map((row) => ({ ...row, figures: [...row.figures] }));
  joinDetailLines(rows, findCaption);
  joinWrappedLabels(rows, headers);
  return rows.filter((row) => row.label || row.figures.length > 0);
}
