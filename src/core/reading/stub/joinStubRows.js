// Joins the parts of a stub row that are printed on several lines.
import {
  findMinimum,
  getVerticalDistance,
  MAX_WRAP_DISTANCE,
  mergeWrappedCells,
} from "../layout/cells";
import { getHorizontalGap } from "../pageGeometry";
import { findSection, findStubRule } from "../vocabulary/stubLabels";
import { findColumnRole, splitHeaderCell } from "./findStubHeaders";

// In text heights.
const MAX_DETAIL_DISTANCE = 3.6;
const MAX_INDENT = 2;

function findOwnKind(label) {
  const rule = findStubRule(label.text);
  return rule?.needsEarningsSection ? null : (rule?.kind ?? null);
}

function isHeading({ label }) {
  return findSection(label.text) !== null || splitHeaderCell(label)[0].role === "label";
}

function joinWrappedLabels(rows, headers) {
  const figureRows = rows.filter((row) => row.label && row.figures.length > 0);
  const isInHeader = ({ label }) =>
    headers.some(
      (columns) =>
        columns.length > 1 &&
        columns.some(
          (column) => column.centerY === label.centerY && getHorizontalGap(column, label) < 0,
        ),
    );
  const fragments = rows.filter(
    (row) => row.figures.length === 0 && !isHeading(row) && !isInHeader(row),
  );

  for (const fragment of fragments) {
    const getDistance = ({ label }) =>
      Math.abs(label.left - fragment.label.left) < label.height * MAX_INDENT
        ? Math.abs(getVerticalDistance(label, fragment.label))
        : Infinity;
    const joinLabels = ({ label }) => mergeWrappedCells([label, fragment.label]);
    const completesLabel = (row) => !findOwnKind(row.label) && findOwnKind(joinLabels(row));
    const nearRows = figureRows.filter((row) => getDistance(row) < MAX_WRAP_DISTANCE);
    const row = findMinimum(
      nearRows,
      (other) => getDistance(other) * (completesLabel(other) ? 0.85 : 1),
    );
    if (!row) continue;

    // Two complete labels at the table's usual spacing are two rows, one of them blank.
    const rowSpacing = Math.min(
      ...figureRows
        .filter((other) => other !== row && getDistance(other) < Infinity)
        .map((other) =>
          Math.min(getDistance(other), Math.abs(getVerticalDistance(other.label, row.label))),
        ),
    );
    const isTight = getDistance(row) < rowSpacing * 0.88;
    const areBothComplete = findOwnKind(fragment.label) && findOwnKind(row.label);
    if (isTight || !areBothComplete) {
      row.label = joinLabels(row);
      fragment.label = null;
    }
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
    const isBelowLabel = parent && getVerticalDistance(parent.row.label, firstCell) > 0.5;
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
  joinWrappedLabels(
    rows.filter((row) => row.label),
    headers,
  );
  return rows.filter((row) => row.label || row.figures.length > 0);
}
