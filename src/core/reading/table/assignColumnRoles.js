import { groupBy, removeDuplicates, sumBy } from "../../../helpers/collections";
import { getRoleUnit } from "../columnRoles";
import { startsWithDate } from "../values/parseDates";
import { isBlankCell, parseCellValue } from "../values/parseFigures";
import { createLabelKey } from "../vocabulary/labelKeys";
import { findReportRules, REPORT_LABEL_RULES } from "../vocabulary/reportLabels";
import { findRowStatus, findSaleTypeRule } from "../vocabulary/reportValues";

const CONTENT_SAMPLE_SIZE = 40;
const DISPLAYED_SAMPLE_SIZE = 3;
const MIN_DOLLARS_PER_SERVICE = 5;
const NUMBER_PATTERN = /^(USD)?[^a-z\d]*\d[^a-z]*(USD)?$/i;

function sampleColumn(rows, index) {
  const values = [];
  for (const { cells } of rows) {
    if (cells[index] && !isBlankCell(cells[index])) values.push(cells[index]);
    if (values.length === CONTENT_SAMPLE_SIZE) break;
  }
  return values;
}

export function detectContent(values) {
  if (values.length === 0) return "empty";
  const isTypical = (predicate) => values.filter(predicate).length >= values.length / 2;
  if (isTypical(startsWithDate)) return "date";
  const isNumber = (value) => NUMBER_PATTERN.test(value) || parseCellValue(value, "hours") !== null;
  if (!isTypical(isNumber)) return "text";
  return isTypical((value) => value.includes("$")) ? "money" : "number";
}

export function findColumnRule(header, content, docType) {
  const rules = findReportRules(header).filter((rule) => (rule.docType ?? docType) === docType);
  const fittingRule = rules.find((rule) => rule.contents.includes(content));
  if (fittingRule || content !== "text") return fittingRule ?? null;
  // A figure column full of text keeps its role, so that its cells are reported as unreadable.
  return rules.find((rule) => getRoleUnit(rule.role) && !rule.isGeneric) ?? null;
}

// Returns the members of `columns`, each with a `rule`, that are used.
export function selectBestColumns(columns) {
  const getRank = (column) =>
    column.holdsSaleTypes ? -1 : REPORT_LABEL_RULES.indexOf(column.rule);
  const bestColumns = [...groupBy(columns, (column) => column.rule.role).values()].flatMap(
    (rivals) => {
      const best = rivals.reduce((first, next) => (getRank(next) < getRank(first) ? next : first));
      return best.rule.isPart ? rivals.filter((column) => column.rule.isPart) : [best];
    },
  );

  const findRuleByRole = (role) => bestColumns.find(({ rule }) => rule.role === role)?.rule;
  const serviceRule = findRuleByRole("serviceSales") ?? findRuleByRole("sales");
  const isRedundant = {
    sales: findRuleByRole("serviceSales"),
    ticketCount: findRuleByRole("receipt"),
    serviceRefunds: serviceRule?.isNet,
    retailRefunds: (findRuleByRole("retailSales") ?? serviceRule)?.isNet,
  };
  return bestColumns.filter(({ rule }) => !isRedundant[rule.role]);
}

function describeColumn({ headers, rows }, index, docType) {
  const values = sampleColumn(rows, index);
  const content = detectContent(values);
  const saleKinds = content === "text" ? values.map((value) => findSaleTypeRule(value)?.kind) : [];
  const holdsSaleTypes =
    saleKinds.includes("serviceSales") && saleKinds.filter(Boolean).length > values.length / 2;
  const holdsStatuses =
    /type$/i.test(headers[index]) &&
    !saleKinds.includes("serviceSales") &&
    values.some(findRowStatus);
  const effectiveHeader =
    (holdsSaleTypes && "Type") || (holdsStatuses && "Status") || headers[index];
  const rule = findColumnRule(effectiveHeader, content, docType);
  return { index, header: headers[index], values, rule, holdsSaleTypes };
}

// "Services" and "Products" are counts where services are integers far below the total sales.
function removeCountColumns(columns) {
  const sumCents = ({ values }) => sumBy(values, (value) => parseCellValue(value, "money"));
  const isServiceCount = (column) =>
    column.rule.role === "serviceSales" &&
    column.rule.mayBeCount &&
    column.values.every((value) => /^\d+$/.test(value)) &&
    columns.some(
      (other) =>
        other.rule.role === "sales" && sumCents(other) > sumCents(column) * MIN_DOLLARS_PER_SERVICE,
    );
  return columns.some(isServiceCount) ? columns.filter(({ rule }) => !rule.mayBeCount) : columns;
}

// In a sales report, "Name" is a staff member only where each row sums up one person.
function findStaffSummaryColumn(columns, usedColumns) {
  const roles = usedColumns.map(({ rule }) => rule.role);
  const hasOtherKey = ["staff", "receipt", "date", "item"].some((role) => roles.includes(role));
  if (hasOtherKey || !roles.includes("serviceSales")) return null;
  return columns.find(({ header }) => createLabelKey(header) === "name");
}

// `chosenRoles` maps column indexes to the user's roles, which replace the detected ones.
export function assignColumnRoles(table, docType, chosenRoles = {}) {
  const columns = table.headers.map((_, index) => describeColumn(table, index, docType));
  const usedColumns = selectBestColumns(
    removeCountColumns(columns.filter((column) => column.rule)),
  );
  const staffSummaryColumn = findStaffSummaryColumn(columns, usedColumns);
  const getRoleGroup = (role) => (role === "sales" ? "serviceSales" : role);
  const chosenGroups = Object.values(chosenRoles).map(getRoleGroup);

  return columns.map((column) => {
    const { index, header, values, rule } = column;
    const fallbackRole = column === staffSummaryColumn ? "staff" : "ignore";
    const detectedRole = usedColumns.includes(column) ? rule.role : fallbackRole;
    const isReplaced = chosenGroups.includes(getRoleGroup(detectedRole));
    return {
      index,
      header: header || `Column ${index + 1}`,
      sampleValues: removeDuplicates(values).slice(0, DISPLAYED_SAMPLE_SIZE),
      role: chosenRoles[index] ?? (isReplaced ? "ignore" : detectedRole),
      includesCash: !chosenRoles[index] && Boolean(rule?.includesCash),
    };
  });
}

export function findColumn(columns, role) {
  return columns.find((column) => column.role === role);
}

export function getCellText(row, column) {
  return column ? (row.cells[column.index] ?? "") : "";
}
