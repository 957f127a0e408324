import { removeDuplicates, sumBy } from "../../../helpers/collections";
import { getRoleUnit } from "../columnRoles";
import { isBlankCell } from "../values/parseFigures";
import { assignColumnRoles, findColumn, getCellText } from "./assignColumnRoles";
import { checkSalesColumn } from "./checkSalesColumn";
import { collectFigures, findIncludedColumn } from "./collectFigures";
import { createValueReader } from "./createValueReader";
import { findChosenStaffName, readRowDates, readRowStaff } from "./readRowKeys";
import { separateTotalRows } from "./separateTotalRows";
import { transposeSummary } from "./transposeSummary";

function describeUnreadableCell({ rowNumber }, { header }, text, kind) {
  const consequence = kind ? "it isn't counted" : "the row isn't counted";
  const message = `Row ${rowNumber}: "${text}" under ${header} can't be read, so ${consequence}.`;
  return { rowNumber, column: header, text, kind, message };
}

// An unquoted separator inside a value shifts every cell after it.
function describeShiftedRow({ rowNumber, cells }, columns) {
  const message = `Row ${rowNumber} has more cells than there are columns, so it isn't counted.`;
  return { rowNumber, column: columns.at(-1).header, text: cells.at(-1), kind: null, message };
}

// Pairs each row of the selected staff member with its date.
function selectRecords(detailRows, columns, request) {
  const rowStaff = readRowStaff(detailRows, columns);
  const staffNames = removeDuplicates(rowStaff).filter(Boolean);
  const staffName = findChosenStaffName(staffNames, request.options);
  const { texts, dates, sortedDates, dateOrder, questions } = readRowDates(
    detailRows,
    columns,
    request,
  );
  const dateColumn = findColumn(columns, "date") ?? { header: "Date" };

  const records = [];
  const unreadableCells = [];
  const excludedCounts = { otherStaff: 0, noStaff: 0 };
  detailRows.forEach((row, index) => {
    if (staffName && rowStaff[index] !== staffName) {
      excludedCounts[rowStaff[index] ? "otherStaff" : "noStaff"] += 1;
    } else if (row.cells.length > columns.length && row.cells.slice(columns.length).some(Boolean)) {
      unreadableCells.push(describeShiftedRow(row, columns));
    } else if (texts[index] && !dates[index]) {
      unreadableCells.push(describeUnreadableCell(row, dateColumn, texts[index], null));
    } else {
      records.push({ row, date: dates[index] });
    }
  });
  const selection = { staffNames, staffName, sortedDates, dateOrder };
  return { records, unreadableCells, excludedCounts, questions, selection };
}

// One ticket holds several items, so counts per item overlap and only the grand total is usable.
function findTicketTotal(detailRows, totalRows, { columns, figureColumns, readValue }) {
  const column = findColumn(columns, "ticketCount");
  const amountColumn = figureColumns.find((other) => other !== column);
  if (!amountColumn) return [];
  const amount = sumBy(detailRows, (row) => readValue(row, amountColumn));
  const row = totalRows.find((totalRow) => readValue(totalRow, amountColumn) === amount);
  return row ? [{ row, column, date: null, value: readValue(row, column) }] : [];
}

function createGroup(kind, figuresByKind, totalRows, { columns, readValue }) {
  const figures = figuresByKind[kind];
  const [{ column }] = figures;
  const isComputed = column.role === "receipt" || findIncludedColumn(column, columns);
  const totals = isComputed
    ? []
    : totalRows.map((row) => ({ row, column, value: readValue(row, column) }));
  const coversColumn = Object.values(figuresByKind).every((others) =>
    others === figures
      ? others.every((figure) => figure.column === column)
      : others[0]?.column !== column,
  );
  return { kind, figures, totals, coversColumn };
}

// Reads one table of findTables. `request` is a ReadingRequest with a `referenceDate`.
export function readTable(sourceTable, request) {
  const { docType, options } = request;
  const table =
    transposeSummary(sourceTable, assignColumnRoles(sourceTable, docType), docType) ?? sourceTable;
  const columns = assignColumnRoles(table, docType, options.columnRoles);
  const figureColumns = columns.filter(({ role }) => getRoleUnit(role));
  const countedColumns =
    figureColumns.length > 0 ? figureColumns : [findColumn(columns, "receipt")];
  const rows = table.rows.filter((row) =>
    countedColumns.some((column) => !isBlankCell(getCellText(row, column))),
  );

  const valueReader = createValueReader(rows, figureColumns, options);
  const schema = { columns, figureColumns, readValue: valueReader.readValue };
  const { detailRows, totalRows } = separateTotalRows(rows, schema);
  const selected = selectRecords(detailRows, columns, request);
  const { figuresByKind, ...collected } = collectFigures(selected.records, schema, request);
  const excludedCounts = { ...selected.excludedCounts, ...collected.excludedCounts };
  const isFiltered = Object.values(excludedCounts).some(Boolean);
  if (findColumn(columns, "item") && findColumn(columns, "ticketCount")) {
    figuresByKind.ticketCount = isFiltered ? [] : findTicketTotal(detailRows, totalRows, schema);
  }

  const groups = Object.keys(figuresByKind)
    .filter((kind) => figuresByKind[kind].length > 0)
    .map((kind) => ({
      ...createGroup(kind, figuresByKind, totalRows, schema),
      isFiltered,
      valueColumnIndex: table.valueColumnIndex,
    }));
  const unreadableFigures = groups.flatMap(({ kind, figures }) =>
    figures
      .filter(({ value }) => value === null)
      .map(({ row, column }) =>
        describeUnreadableCell(row, column, getCellText(row, column), kind),
      ),
  );
  return {
    ...collected,
    ...selected.selection,
    groups,
    columns,
    figureRows: rows,
    checks: checkSalesColumn(selected.records, columns),
    excludedCounts: { total: totalRows.length, ...excludedCounts },
    unreadableCells: [...selected.unreadableCells, ...unreadableFigures],
    questions: [...selected.questions, ...valueReader.questions],
  };
}
