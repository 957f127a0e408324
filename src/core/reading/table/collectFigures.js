import { sumBy } from "../../../helpers/collections";
import { getAllowedRange, isDateInRange } from "../../entries/entryDates";
import { REPORT_KINDS } from "../columnRoles";
import { memoize } from "../values/memoize";
import { AFFIRMATIVE_PATTERN, findRowStatus } from "../vocabulary/reportValues";
import { findColumn, getCellText } from "./assignColumnRoles";
import { createSalesSplitter } from "./createSalesSplitter";

/** @typedef {{row: object, column: Column, date: string|null, value: number|null}} TableFigure */

// Reports print these with either sign; entries hold them as positive amounts.
export const DEDUCTED_KINDS = ["productFees", "serviceRefunds", "retailRefunds"];
// Above this share of receipts on several days, the numbering restarts each day.
const MAX_REUSED_RECEIPT_SHARE = 0.3;

// Returns a function from a row to "void", "refund", "notWorked" or null. A refunded sale is void
// only where no negative row or refunds column takes it off again.
function createStatusReader(columns, isRefundVoid) {
  const readers = columns
    .filter(({ role }) => role === "status")
    .map((column) => {
      const flagStatus = findRowStatus(column.header);
      const findStatus = memoize((text) => {
        const status = AFFIRMATIVE_PATTERN.test(text) ? flagStatus : findRowStatus(text);
        if (status === "refunded") return isRefundVoid() ? "void" : null;
        return status === "sale" ? null : status;
      });
      return (row) => findStatus(getCellText(row, column));
    });
  return (row) => readers.reduce((status, readStatus) => status ?? readStatus(row), null);
}

function isInPeriod(date, kind, period) {
  return !period || !date || isDateInRange(date, getAllowedRange(period, kind));
}

// Gives the value 1 to the first row of each receipt and 0 to its other rows.
function countDistinctReceipts(figures) {
  const firstDates = new Map();
  const laterDayFigures = new Map();
  for (const figure of figures) {
    const receipt = getCellText(figure.row, figure.column);
    const firstDate = firstDates.get(receipt);
    if (firstDate === undefined) {
      firstDates.set(receipt, figure.date);
      figure.value = 1;
    } else if (firstDate !== figure.date) {
      laterDayFigures.set(`${figure.date} ${receipt}`, figure);
    }
  }
  if (laterDayFigures.size > Math.max(2, firstDates.size * MAX_REUSED_RECEIPT_SHARE)) {
    for (const figure of laterDayFigures.values()) figure.value = 1;
  }
}

// Maps a column to another one whose amounts it includes: all tips include cash tips, and all
// sales include retail.
export function findIncludedColumn(column, columns) {
  if (column.role === "sales") return findColumn(columns, "retailSales");
  return column.includesCash ? findColumn(columns, "tipsCash") : undefined;
}

// `records` are {row, date}. Returns the TableFigures of each kind and the excluded rows' counts.
export function collectFigures(records, { columns, figureColumns, readValue }, request) {
  const { period } = request;
  const figuresByKind = Object.fromEntries(REPORT_KINDS.map((kind) => [kind, []]));
  const excludedCounts = { void: 0, outsidePeriod: 0, notSales: 0, notWorked: 0 };
  const hasNegativeRow = () =>
    records.some(({ row }) => figureColumns.some((column) => readValue(row, column) < 0));
  const readStatus = createStatusReader(
    columns,
    () => !hasNegativeRow() && !findColumn(columns, "serviceRefunds"),
  );
  const { getSaleKind, describeSplit } = createSalesSplitter(columns, request);
  const salesColumn = findColumn(columns, "sales");
  const receiptColumn = findColumn(columns, "receipt");
  const includedColumns = columns.map((column) => findIncludedColumn(column, columns));

  function readOwnValue(row, column) {
    const value = readValue(row, column);
    const includedColumn = includedColumns[column.index];
    if (!includedColumn || !value) return value;
    const includedValue = readValue(row, includedColumn);
    return includedValue === null ? null : value - includedValue;
  }

  // Returns the reason for excluding the row, or null.
  function collectRow({ row, date }) {
    const status = readStatus(row);
    if (status === "void" || status === "notWorked") return status;
    const saleKind = salesColumn && getSaleKind(row);
    let isCounted = false;
    for (const column of figureColumns) {
      const kind = column.role === "sales" ? saleKind : column.role;
      if (!kind || !isInPeriod(date, kind, period)) continue;
      isCounted = true;
      const cellValue = readOwnValue(row, column);
      const isUnsignedRefund =
        status === "refund" && cellValue > 0 && !DEDUCTED_KINDS.includes(kind);
      const value = isUnsignedRefund ? -cellValue : cellValue;
      if (value !== 0) figuresByKind[kind].push({ row, column, date, value });
    }
    if (saleKind === null) return "notSales";
    if (getCellText(row, receiptColumn) && isInPeriod(date, "ticketCount", period)) {
      isCounted = true;
      figuresByKind.ticketCount.push({ row, column: receiptColumn, date, value: 0 });
    }
    return isCounted ? null : "outsidePeriod";
  }

  for (const record of records) {
    const reason = collectRow(record);
    if (reason) excludedCounts[reason] += 1;
  }
  countDistinctReceipts(figuresByKind.ticketCount.filter(({ column }) => column === receiptColumn));
  for (const figures of DEDUCTED_KINDS.map((kind) => figuresByKind[kind])) {
    const isNegated = sumBy(figures, ({ value }) => value) < 0;
    for (const figure of figures) if (isNegated && figure.value) figure.value = -figure.value;
  }
  return { figuresByKind, excludedCounts, ...describeSplit() };
}
