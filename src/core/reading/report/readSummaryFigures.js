import { ENTRY_KINDS } from "../../../constants/entryKinds";
import { getRoleUnit } from "../columnRoles";
import { createFinding } from "../findings";
import { isAmountLike } from "../layout/buildLabelledRows";
import { findCellAbove } from "../layout/cells";
import { findColumnRule, selectBestColumns } from "../table/assignColumnRoles";
import { DEDUCTED_KINDS } from "../table/collectFigures";
import { isYearToDate } from "../vocabulary/stubLabels";

export function findSummaryRule(label, docType) {
  const rule = findColumnRule(label, "number", docType);
  return rule && getRoleUnit(rule.role) && !rule.isGeneric ? rule : null;
}

function chooseFigure(figures, unit) {
  const isMoney = ({ text }) => text.includes("$");
  const usable = figures.filter(
    ({ role }) =>
      !role || (role === "hours" && unit === "hours") || (role === "basis" && unit === "money"),
  );
  if (unit !== "money") return usable.find((figure) => !isMoney(figure));
  return (
    usable.find(isMoney) ?? usable.find(isAmountLike) ?? usable.find(({ isInline }) => !isInline)
  );
}

function listLabelledFigures({ rows, findCaption }, docType) {
  const findRule = (label) => findSummaryRule(label, docType);
  const headings = rows.filter(({ figures }) => figures.length === 0).map(({ label }) => label);
  const isUnderYearHeading = (cell) =>
    isYearToDate(findCellAbove(cell, headings, Infinity)?.text ?? "");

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
      const cell = chooseFigure(
        figures.filter((figure) => !isUnderYearHeading(figure)),
        getRoleUnit(rule.role),
      );
      // "Services 42" is a count; "Service sales 4200" is money.
      const isCount =
        cell && !isAmountLike(cell) && /^(total )?(services|products)$/i.test(label.text);
      return cell && !isCount ? [{ label, rule, cell }] : [];
    });
}

// Reads the figures of a report that stand beside or under their own label, outside `tableCells`.
export function readSummaryFigures(layouts, docType, tableCells) {
  const figures = layouts
    .flatMap((layout) => listLabelledFigures(layout, docType))
    .filter(({ cell }) => !tableCells.has(cell));
  return selectBestColumns(figures).map(({ label, rule, cell }) => {
    const kind = rule.role in ENTRY_KINDS ? rule.role : "serviceSales";
    const finding = createFinding(cell, kind, {
      label: label.text,
      contextCells: [label],
      isSalesUndivided: rule.role === "sales",
    });
    if (finding.value && DEDUCTED_KINDS.includes(kind)) finding.value = Math.abs(finding.value);
    return finding;
  });
}
