import { removeDuplicates, sumBy } from "../../../helpers/collections";
import { formatCount } from "../../../helpers/numbers";
import { readDocumentDates } from "../readDocumentDates";
import { proposeDocType } from "../vocabulary/documentLabels";
import { namesBothSaleTypes } from "./createSalesSplitter";
import { findTables } from "./findTables";
import { readTable } from "./readTable";

const MAX_TITLE_ROWS = 20;
const EXCLUSION_REASONS = {
  total: "totals and subtotals",
  void: "voided or cancelled",
  outsidePeriod: "outside this period's dates",
  otherStaff: "someone else's",
  noStaff: "no staff name",
  notSales: "neither a service nor retail",
  notWorked: "breaks and time off",
  otherTable: "in another table",
};

function describeExcludedRows(countsByTable) {
  return Object.entries(EXCLUSION_REASONS)
    .map(([reason, description]) => {
      const count = sumBy(countsByTable, (counts) => counts[reason] ?? 0);
      return { reason, count, message: `${formatCount(count, "row")} left out: ${description}.` };
    })
    .filter(({ count }) => count > 0);
}

// A smaller table often sums up a larger one, so each kind comes from the first table that has it.
function mergeTableResults(results) {
  const usedResults = [];
  const groups = [];
  let otherTable = 0;
  for (const result of results) {
    const newGroups = result.groups.filter(
      ({ kind }) => !groups.some((group) => group.kind === kind),
    );
    // A table without names beside one with several people covers the whole salon.
    const isSalonWide =
      !result.staffName && usedResults.some((used) => used.staffName && used.staffNames.length > 1);
    const isUndatedSummary =
      result.sortedDates.length === 0 &&
      usedResults.some((used) => used.excludedCounts.outsidePeriod);
    if (usedResults.length === 0 || (newGroups.length > 0 && !isSalonWide && !isUndatedSummary)) {
      usedResults.push(result);
      groups.push(...newGroups);
    } else {
      otherTable += result.figureRows.length;
    }
  }

  const [{ columns, staffName, isSalesUndivided, retailChoices, questions }] = usedResults;
  const excludedCounts = usedResults.map((result) => result.excludedCounts);
  const fields = {
    columns: columns.map(({ includesCash, ...column }) => column),
    staffName,
    staffNames: removeDuplicates(usedResults.flatMap((result) => result.staffNames)).sort(),
    isSalesUndivided,
    retailChoices,
    questions,
    checks: usedResults.flatMap((result) => result.checks),
    excludedRows: describeExcludedRows([...excludedCounts, { otherTable }]),
    unreadableCells: usedResults.flatMap((result) => result.unreadableCells),
  };
  return { groups, fields };
}

/**
 * The table reader that pages and spreadsheets share. `grid` is rows of trimmed cell texts.
 *
 * @returns {{groups: {kind: string, figures: TableFigure[], totals: TableFigure[],
 *   isFiltered: boolean, coversColumn: boolean}[], figureRows: object[], fields: Partial<Reading>}}
 *   One group per kind. `totals` are the cells of the total rows, `isFiltered` says that detail rows
 *   were excluded, and `coversColumn` that the kind has exactly one column to itself.
 */
export function readGrid(grid, { docType, period, options, referenceDate }) {
  const { tables, titleRows } = findTables(grid);
  if (tables.length === 0) return { groups: [], figureRows: [], fields: {} };
  tables.sort((first, second) => second.rows.length - first.rows.length);

  const titles = titleRows.slice(0, MAX_TITLE_ROWS).map((texts) => ({ text: texts.join(" ") }));
  const proposedType = proposeDocType(
    [...titles.map(({ text }) => text), ...tables[0].headers].join(),
  );
  const knownType = [docType, proposedType].find((type) => type && type !== "other");
  const request = {
    docType: knownType ?? "salesReport",
    period,
    namesBothSaleTypes: namesBothSaleTypes(tables.flatMap(({ headers }) => headers)),
    referenceDate: referenceDate ?? readDocumentDates(titles).periodEnd ?? period?.endDate,
  };
  const results = tables.map((table, index) =>
    readTable(table, {
      ...request,
      options: index === 0 ? options : { ...options, columnRoles: {} },
    }),
  );

  const { groups, fields } = mergeTableResults(results);
  const [{ sortedDates, dateOrder }] = results;
  const dates = readDocumentDates(titles, dateOrder);
  dates.periodStart ??= sortedDates[0] ?? null;
  dates.periodEnd ??= sortedDates.at(-1) ?? null;
  const figureRows = results.flatMap((result) => result.figureRows);
  return {
    groups,
    figureRows,
    fields: { ...fields, ...dates, docType: docType ?? request.docType },
  };
}
