import { groupBy, sumBy } from "../../../helpers/collections";
import { getRoleUnit } from "../columnRoles";
import { createFinding } from "../findings";
import { joinHeadings } from "../layout/buildGrid";
import { isAmountLike } from "../layout/buildLabelledRows";
import { findCellAbove } from "../layout/cells";
import { findColumnRule, selectBestColumns } from "../table/assignColumnRoles";
import { DEDUCTED_KINDS } from "../table/collectFigures";
import { findChosenStaffName } from "../table/readRowKeys";
import { parseFigureText } from "../values/parseFigures";
import { findHeadingStaffName } from "../vocabulary/reportValues";
import { findSection, isYearToDate } from "../vocabulary/stubLabels";

export function findSummaryRule(label, docType) {
  const rule = findColumnRule(label, "number", docType);
  return rule && getRoleUnit(rule.role) && !rule.isGeneric ? rule : null;
}

// Returns the figures of a row that can be its value in `unit`.
function listUsableFigures(figures, unit) {
  const isMoney = ({ text }) => text.includes("$");
  const usableRole = { hours: "hours", money: "basis" }[unit];
  const usable = figures.filter(({ role }) => !role || role === usableRole);
  if (unit !== "money") return usable.filter((figure) => !isMoney(figure));
  const isPreferred = [isMoney, isAmountLike, ({ isInline }) => !isInline].find((test) =>
    usable.some(test),
  );
  return isPreferred ? usable.filter(isPreferred) : [];
}

// Of several figures, the value is the last if it totals the others, and otherwise the first.
function chooseFigure(figures, unit) {
  const usable = listUsableFigures(figures, unit);
  const values = usable.map(({ text }) => parseFigureText(text, unit));
  const endsWithTotal =
    usable.length > 1 && Math.abs(sumBy(values, Number) - 2 * values.at(-1)) < 0.01;
  return endsWithTotal
    ? { cell: usable.at(-1) }
    : { cell: usable[0], hasRivals: usable.length > 1 };
}

// Maps each cell to the name in the last "Employee:" heading above it.
function findCellOwners(layouts) {
  const owners = new Map();
  let staffName = "";
  for (const line of layouts.flatMap((layout) => layout.lines)) {
    staffName =
      joinHeadings(line)
        .map(findHeadingStaffName)
        .find((name) => name !== null) ?? staffName;
    for (const cell of line.cells) owners.set(cell, staffName);
  }
  return owners;
}

function createSummaryFinding({ label, rule, cell, hasRivals }) {
  const kind = rule.role === "sales" ? "serviceSales" : rule.role;
  const message = `${label.text} has several figures, and this is the first. Compare it with the page.`;
  const finding = createFinding(cell, kind, {
    label: label.text,
    contextCells: [label],
    check: hasRivals ? { isConsistent: false, message } : null,
    isSalesUndivided: rule.role === "sales",
  });
  if (finding.value && DEDUCTED_KINDS.includes(kind)) finding.value = Math.abs(finding.value);
  return finding;
}

function listLabelledFigures({ rows, findCaption }, docType) {
  const findRule = (label) => findSummaryRule(label, docType);
  const headings = rows.filter(({ figures }) => figures.length === 0).map(({ label }) => label);
  const findHeadingText = (cell) => findCellAbove(cell, headings, Infinity)?.text ?? "";
  const isUnderYearHeading = (cell) => isYearToDate(findHeadingText(cell));

  return rows
    .flatMap((row) =>
      row.label
        ? [row]
        : row.figures.map((figure) => ({
            label: findCaption(figure, findRule),
            figures: [figure],
          })),
    )
    .flatMap(({ label, figures }) => {
      const rule = label && figures.length > 0 && findRule(label.text);
      if (!rule || isUnderYearHeading(label)) return [];
      const { cell, hasRivals } = chooseFigure(
        figures.filter((figure) => !isUnderYearHeading(figure)),
        getRoleUnit(rule.role),
      );
      // "Services 42" is a count; "Service sales 4200" is money.
      const isCount =
        cell && !isAmountLike(cell) && /^(total )?(services|products)$/i.test(label.text);
      if (!cell || isCount) return [];
      return [
        {
          label,
          rule,
          cell,
          hasRivals: hasRivals && findSection(findHeadingText(cell)) !== "current",
        },
      ];
    });
}

// Reads the figures of a report that stand beside or under their own label, outside `tableCells`.
export function readSummaryFigures(layouts, { docType, options }, tableCells) {
  const figures = layouts
    .flatMap((layout) => listLabelledFigures(layout, docType))
    .filter(({ cell }) => !tableCells.has(cell));
  const owners = findCellOwners(layouts);
  const figuresByStaff = groupBy(figures, ({ cell }) => owners.get(cell));
  const staffNames = [...figuresByStaff.keys()].filter(Boolean).sort();
  const staffName = findChosenStaffName(staffNames, options);
  const chosenGroups = staffName ? [figuresByStaff.get(staffName)] : [...figuresByStaff.values()];
  return {
    findings: chosenGroups.flatMap(selectBestColumns).map(createSummaryFinding),
    staffNames,
    staffName,
  };
}
