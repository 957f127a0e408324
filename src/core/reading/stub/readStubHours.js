import { createFinding } from "../findings";
import { parseMagnitude } from "./assignFigureRoles";

// Above the hours in a month, a figure in an "Hours/Units" column is a sales amount.
const MAX_STUB_HOURS = 744;

function createHoursFinding(cell, { label }) {
  return createFinding(cell, "paidHours", { label: label.text, contextCells: [label] });
}

// A row that pays only overtime's extra half repeats hours that the regular row already has.
function isOvertimePremium({ kind, label, rate }, regularRow) {
  if (kind !== "paidOvertime") return false;
  const paysLessThanRegular =
    rate && regularRow?.rate && parseMagnitude(rate) < parseMagnitude(regularRow.rate);
  return paysLessThanRegular || /prem|half/i.test(label.text);
}

// Suggests the hours of the paid hourly and overtime rows or, without them, the stub's total hours.
export function readStubHours(rows, payFindings) {
  const paidRows = payFindings.filter(({ isSuggested }) => isSuggested).map(({ row }) => row);
  const regularRow = paidRows.find(({ kind, hours }) => kind === "paidHourly" && hours);
  const createFindings = (sourceRows, getCell) =>
    sourceRows
      .filter(getCell)
      .map((row) => createHoursFinding(getCell(row), row))
      .filter(
        ({ value, cell }) => value !== 0 && value <= MAX_STUB_HOURS && !cell.text.includes("$"),
      );
  const getHours = (row) => row.hours;
  const filterByKind = (sourceRows, ...kinds) =>
    sourceRows.filter(({ kind }) => kinds.includes(kind));
  const listWorkedRows = (sourceRows) =>
    filterByKind(sourceRows, "paidHourly", "paidOvertime").filter(
      (row) => !isOvertimePremium(row, regularRow),
    );

  const totals = [
    ...createFindings(filterByKind(rows, "paidHours"), (row) => row.hours ?? row.amount),
    ...createFindings(filterByKind(rows, "paidGross"), getHours),
  ];
  // Commission-only stubs record hours on an unpaid hourly row or on the commission row.
  const alternatives = [
    regularRow ? createFindings(listWorkedRows(paidRows), getHours) : [],
    createFindings(listWorkedRows(rows), (row) => !row.amount && row.hours),
    totals.slice(0, 1),
    createFindings(listWorkedRows(rows), getHours),
    createFindings(
      filterByKind(paidRows, "paidCommission", "paidDraw"),
      (row) => !row.rate && row.hours,
    ).slice(0, 1),
  ];
  const suggestions = alternatives.find((findings) => findings.length > 0) ?? [];
  const repeats = totals
    .filter((total) => !suggestions.includes(total))
    .map((total) => ({ ...total, isSuggested: false, totalOf: suggestions }));
  return [...suggestions, ...repeats];
}
