import { removeDuplicates } from "../../../helpers/collections";
import { getRoleUnit } from "../columnRoles";
import { detectContent, findColumn, findColumnRule } from "./assignColumnRoles";

const MAX_SUMMARY_ROWS = 80;
const MAIN_ROLES = ["serviceSales", "sales", "hours"];

// A summary names its figures down a column ("Service sales", "Tips"). Returns it as a table with
// one column per row, so that the header rules apply to those names, or null for any other table.
export function transposeSummary({ rows }, columns, docType) {
  const hasRowKey = ["date", "receipt", "staff", "status"].some((role) =>
    findColumn(columns, role),
  );
  if (hasRowKey || rows.length > MAX_SUMMARY_ROWS) return null;

  const labelIndex = columns.findIndex((column) => column.sampleValues.length > 0);
  const holdsFigure = (text) => text && ["money", "number"].includes(detectContent([text]));
  const figureColumns = columns.filter(
    ({ index }) => index > labelIndex && rows.some(({ cells }) => holdsFigure(cells[index])),
  );
  const valueColumn = figureColumns.length === 1 ? figureColumns[0] : findColumn(columns, "sales");
  if (!valueColumn) return null;

  const figureRows = rows.filter(({ cells }) => cells[labelIndex] && cells[valueColumn.index]);
  const headers = figureRows.map(({ cells }) => cells[labelIndex]);
  const rules = headers
    .map((header) => findColumnRule(header, "number", docType))
    .filter((rule) => rule && !rule.isGeneric && !rule.isPart && getRoleUnit(rule.role));
  const isSummary =
    rules.length >= 2 &&
    removeDuplicates(rules).length === rules.length &&
    rules.some(({ role }) => MAIN_ROLES.includes(role));
  if (!isSummary) return null;

  return {
    headers,
    valueColumnIndex: valueColumn.index,
    rows: figureRows.map((row, rowIndex) => ({
      ...row,
      cells: headers.map((_, index) => (index === rowIndex ? row.cells[valueColumn.index] : "")),
    })),
  };
}
