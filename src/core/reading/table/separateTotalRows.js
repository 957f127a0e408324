import { sumBy } from "../../../helpers/collections";
import { getRoleUnit } from "../columnRoles";
import { memoize } from "../values/memoize";
import { findReportRules } from "../vocabulary/reportLabels";
import { POSSIBLE_TOTAL_PATTERN, TOTAL_PATTERN } from "../vocabulary/reportValues";
import { findColumn, getCellText } from "./assignColumnRoles";

// From the finest to the coarsest. A detail row fills the finest level that its table has.
const KEY_ROLE_LEVELS = [["item", "receipt"], ["date"], ["staff", "category"]];
const GRAND_TOTAL_TOLERANCE = 0.3;
const TIME_OF_DAY_PATTERN = /\d:\d\d/;

// A summary line under the table, such as "Service sales, 140".
const namesFigure = (text) =>
  /^\D+$/.test(text) && findReportRules(text).some(({ role }) => getRoleUnit(role));

function createKeyTest(columns) {
  const keyColumns = KEY_ROLE_LEVELS.map((roles) =>
    columns.filter(({ role }) => roles.includes(role)),
  ).find((levelColumns) => levelColumns.length > 0);
  if (!keyColumns) return () => true;
  const unusedColumns = columns.filter(({ role }) => role === "ignore");
  return (row) =>
    keyColumns.some((column) => getCellText(row, column)) ||
    unusedColumns.some((column) => TIME_OF_DAY_PATTERN.test(getCellText(row, column)));
}

function createMarkerTest(columns) {
  const dateColumn = findColumn(columns, "date");
  const nameColumns = columns.filter(({ role }) => role === "item" || role === "category");
  const labelColumns = [...nameColumns, ...columns.filter(({ role }) => role === "staff")];
  const isPossibleTotal = memoize((text) => POSSIBLE_TOTAL_PATTERN.test(text));

  return (row) => {
    const dateText = getCellText(row, dateColumn);
    if (namesFigure(dateText)) return true;
    const isCandidate =
      !dateText ||
      POSSIBLE_TOTAL_PATTERN.test(dateText) ||
      labelColumns.some((column) => isPossibleTotal(getCellText(row, column)));
    if (!isCandidate) return false;

    return row.cells.some((text, index) => {
      if (!POSSIBLE_TOTAL_PATTERN.test(text)) return false;
      if (TOTAL_PATTERN.test(text) || /totals?:?$/i.test(text)) return true;
      if (dateColumn) return index === dateColumn.index || !/\d/.test(dateText);
      const isName = nameColumns.some((column) => column.index === index);
      return isName ? /^totals? ?(service|retail|product|sale)/i.test(text) : index === 0;
    });
  };
}

// Rounding, voids or a misread row can keep a grand total from matching exactly.
function endsWithTotal(amounts) {
  const [lastAmount, ...otherAmounts] = amounts.toReversed();
  const sum = sumBy(otherAmounts, Number);
  const isLargest = otherAmounts.every((amount) => amount < lastAmount);
  return isLargest && Math.abs(lastAmount - sum) <= sum * GRAND_TOTAL_TOLERANCE;
}

// A row without a key is a total when it equals the sum of a block of rows that it adjoins.
function findUnmarkedTotals(rows, markedRows, hasKey, readAmount) {
  const blockEdges = new Set([0]);
  const keylessRows = [];
  let runningSum = 0;
  for (const row of rows) {
    const isMarked = markedRows.has(row);
    if (!isMarked && hasKey(row)) {
      runningSum += readAmount(row);
      continue;
    }
    blockEdges.add(Math.round(runningSum));
    if (!isMarked) keylessRows.push({ row, runningSum });
  }
  blockEdges.add(Math.round(runningSum));

  const isBlockSum = ({ row, runningSum: edge }) =>
    [-1, 1].some((direction) => blockEdges.has(Math.round(edge + direction * readAmount(row))));
  const totals = keylessRows.filter(isBlockSum).map(({ row }) => row);
  const nonzeroTotals = totals.filter((row) => readAmount(row) !== 0);
  const nonzeroCount = keylessRows.filter(({ row }) => readAmount(row) !== 0).length;
  // Where most keyless rows are not sums, they are detail rows and a match is a coincidence.
  if (nonzeroTotals.length > nonzeroCount / 2) return totals;

  const unmarkedRows = rows.filter((row) => !markedRows.has(row));
  const lastRow = unmarkedRows.at(-1);
  return !hasKey(lastRow) && endsWithTotal(unmarkedRows.map(readAmount)) ? [lastRow] : [];
}

export function separateTotalRows(rows, { columns, figureColumns, readValue }) {
  const totalRows = new Set(rows.filter(createMarkerTest(columns)));
  const hasKey = createKeyTest(columns);
  // Ticket counts overlap between rows, so they do not add up to their total.
  const additiveColumn = figureColumns.find(({ role }) => role !== "ticketCount");

  if (additiveColumn && rows.some((row) => !hasKey(row) && !totalRows.has(row))) {
    const scale = additiveColumn.role === "hours" ? 100 : 1;
    const readAmount = (row) => readValue(row, additiveColumn) * scale;
    findUnmarkedTotals(rows, totalRows, hasKey, readAmount).forEach((row) => totalRows.add(row));
  }
  if (totalRows.size === 0 || rows.length === 1) return { detailRows: rows, totalRows: [] };
  return {
    detailRows: rows.filter((row) => !totalRows.has(row)),
    totalRows: rows.filter((row) => totalRows.has(row)),
  };
}
