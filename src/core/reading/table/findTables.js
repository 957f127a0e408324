import { removeDuplicates } from "../../../helpers/collections";
import { getRoleUnit } from "../columnRoles";
import { memoize } from "../values/memoize";
import { startsWithDate } from "../values/parseDates";
import { isBlankCell } from "../values/parseFigures";
import { createLabelKey, matchesLabel } from "../vocabulary/labelKeys";
import { findReportRules } from "../vocabulary/reportLabels";
import {
  findHeadingStaffName,
  findSaleTypeRule,
  SALON_TERM_PATTERN,
} from "../vocabulary/reportValues";

const VALUE_PATTERN = /^(?:USD)?[^a-z\d]*\d/i;
const PERSON_NAME_PATTERN = /^[A-Z][^\s\d:]+(,? [A-Z][^\s\d:]*){1,2}$/;

const isValueCell = (text) => VALUE_PATTERN.test(text);

// The catch-all date rule matches any text, so it is no evidence of a header.
const findHeaderRules = (text) =>
  findReportRules(text).filter((rule) => !(rule.role === "date" && rule.isGeneric));

// Returns the number of known column names in `cells`, or 0 if they cannot be a header.
export function scoreHeader(cells, findRules = findHeaderRules) {
  if (cells.some(isValueCell)) return 0;
  const matches = cells.map((text) => findRules(text)).filter((rules) => rules.length > 0);
  const namesFigure = ([rule]) => getRoleUnit(rule.role) !== null;
  const isHeader = matches.length >= 3 || matches.some(namesFigure);
  return isHeader && cells.filter(Boolean).length >= 2 ? matches.length : 0;
}

// Applies a row without figures ("Employee: Ana Ruiz", "Products") to the rows under it.
function applyHeading(heading, texts, isAboveFirstTable) {
  const staffName = [texts.slice(0, 2).join(texts[0].endsWith(":") ? " " : ": "), ...texts]
    .map(findHeadingStaffName)
    .findLast((name) => name !== null);
  if (staffName !== undefined) return { ...heading, staffName };
  if (texts.length > 1) return heading;

  const [text] = texts;
  const saleTypeRule = findSaleTypeRule(text);
  if (saleTypeRule) return { ...heading, saleTypeRule };
  if (startsWithDate(text) && !isAboveFirstTable) return { ...heading, dateText: text };
  const isPersonName = PERSON_NAME_PATTERN.test(text) && !matchesLabel(SALON_TERM_PATTERN, text);
  return isPersonName ? { ...heading, personName: text } : heading;
}

// With no known column name, the header is the last row of text above the first row of figures.
function findUnknownHeaderIndex(grid) {
  const countFilled = (cells) => cells.filter(Boolean).length;
  const width = Math.max(...grid.slice(0, 100).map(countFilled));
  const isWide = (cells) => countFilled(cells) > width / 2;
  const bodyIndex = grid.findIndex((cells) => isWide(cells) && cells.some(isValueCell));
  return grid.slice(0, Math.max(bodyIndex, 0)).findLastIndex(isWide);
}

// Repeated names ("Qty", "Sales") are told apart by the merged cells of the row above them.
function prefixGroupNames(names, groupNames = []) {
  if (groupNames.filter((name) => findSaleTypeRule(name)).length < 2) return names;
  return names.map((name, index) => {
    const isRepeated = names.indexOf(name) !== names.lastIndexOf(name);
    const groupName = groupNames.slice(0, index + 1).findLast(Boolean);
    return name && isRepeated && groupName
      ? `${groupName} ${name}`
      : name || (groupNames[index] ?? "");
  });
}

function splitTables(grid, isHeaderRow, initialTable = null) {
  const tablesByHeader = new Map(initialTable ? [["", initialTable]] : []);
  const titleRows = [];
  let table = initialTable;
  let heading = {};

  grid.forEach((cells, index) => {
    const hasValue = cells.some(isValueCell);
    if (!hasValue && isHeaderRow(cells, index, table)) {
      const headerKey = cells.map(createLabelKey).join().replace(/,+$/, "");
      if (!tablesByHeader.has(headerKey))
        tablesByHeader.set(headerKey, {
          headers: prefixGroupNames(cells, grid[index - 1]),
          rows: [],
        });
      table = tablesByHeader.get(headerKey);
      return;
    }
    const texts =
      hasValue && cells[0] && cells[1] ? cells : cells.filter((text) => !isBlankCell(text));
    if (texts.length === 0) return;
    if (!table || texts.length <= 2) heading = applyHeading(heading, texts, !table);
    if (
      table &&
      (texts.length > 1 || (hasValue && (cells.length > 1 || table.headers.length === 1)))
    ) {
      table.rows.push({ rowNumber: index + 1, cells, heading });
    } else {
      titleRows.push(texts);
    }
  });
  const tables = [...tablesByHeader.values()].filter(({ rows }) => rows.length > 0);
  return { tables, titleRows };
}

/**
 * Splits `grid`, rows of trimmed cell texts, at its header rows. Rows under a repeated header join
 * the same table.
 *
 * @returns {{tables: {headers: string[], rows: {rowNumber: number, cells: string[],
 *   heading: object}[]}[], titleRows: string[][]}}
 */
export function findTables(grid) {
  const findRules = memoize(findHeaderRules);
  // Inside a table, one known name can be a cell value ("Service") in a row without figures.
  const isHeaderRow = (cells, _, table) =>
    scoreHeader(removeDuplicates(cells), findRules) >= (table?.rows.length ? 2 : 1);
  const result = splitTables(grid, isHeaderRow);
  if (result.tables.length > 0 || !grid.some((cells) => cells.some(isValueCell))) return result;

  const headerIndex = findUnknownHeaderIndex(grid);
  if (headerIndex >= 0) return splitTables(grid, (_, index) => index === headerIndex);
  const width = grid.reduce((maximum, cells) => Math.max(maximum, cells.length), 0);
  const { tables } = splitTables(grid, () => false, { headers: Array(width).fill(""), rows: [] });
  return { tables, titleRows: result.titleRows };
}
