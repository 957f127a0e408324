import { getVerticalDistance, isAbove, overlapsCell, mergeCells } from "../layout/cells";
import { getHorizontalGap } from "../pageGeometry";
import { findSection, findStubRule } from "../vocabulary/stubLabels";

// In text heights.
const MAX_MARGIN_HEADING_GAP = 6;
const MAX_HEADING_DISTANCE = 3;
// These words head a section over labels, but a column over figures.
const TIME_SECTIONS = ["current", "yearToDate"];
const PAY_ROW_KINDS = ["paidHourly", "paidCommission"];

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

function findRowHeading({ label, figures }, headings, columns) {
  const span = mergeCells([label, ...figures]);
  const isColumnName = (heading) =>
    columns.length > 1 && columns.some((column) => overlapsCell(column, heading));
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

// Returns a function from a row and its columns to the `table` and `section` of its StubRow.
export function createSectionFinder(rows, lines) {
  const firstCells = new Set(lines.map((line) => line.cells[0]));
  const headings = rows.filter(isSectionHeading).map(({ label }) => ({
    ...label,
    section: findSection(label.text),
    isFirstInLine: firstCells.has(label),
  }));

  return function findRowSection(row, columns) {
    const heading = findRowHeading(row, headings, columns);
    // A table with rate and hours columns holds earnings, unless its own heading says otherwise.
    const rateColumn = columns.find(({ role }) => role === "rate");
    if (rateColumn && columns.some(({ role }) => role === "hours")) {
      const hasOwnHeading =
        heading &&
        (heading.section === "mixed" ||
          getVerticalDistance(heading, rateColumn) <= MAX_HEADING_DISTANCE);
      if (!hasOwnHeading) return { table: rateColumn, section: "earnings" };
    }
    return { table: heading, section: heading?.section ?? null };
  };
}
