// Reads the date and the staff member of each detail row.
import { removeDuplicates } from "../../../helpers/collections";
import { formatDate } from "../../../helpers/dates";
import { isDateInRange } from "../../entries/entryDates";
import { memoize } from "../values/memoize";
import { parseDateCell } from "../values/parseDates";
import { findColumn, getCellText } from "./assignColumnRoles";

const DATE_ORDERS = ["monthFirst", "dayFirst"];

// A grouped report prints a value only on the first row of its group.
function fillGroups(texts, isGrouped) {
  if (!texts[0] || !texts.includes("") || !isGrouped(texts.filter(Boolean))) return texts;
  let groupText = "";
  return texts.map((text) => (groupText = text || groupText));
}

// Without its time of day, a date is parsed once per day instead of once per row.
function removeTimeOfDay(text) {
  const colonIndex = text.indexOf(":");
  return colonIndex > 2 ? text.slice(0, colonIndex - 2) : text;
}

function createOrderQuestion(text, readings) {
  return {
    option: "dateOrder",
    message: `The dates in this file can be read two ways. Which day is "${text.trim()}"?`,
    choices: readings.map(({ dateOrder, dates }) => ({
      value: dateOrder,
      label: formatDate(dates.get(text)),
    })),
  };
}

// Takes the order that parses more dates. Otherwise it asks, unless the US order puts more dates in
// the period or spreads them over fewer months.
function chooseDateOrder(texts, { period, options, referenceDate }) {
  const readings = (options.dateOrder ? [options.dateOrder] : DATE_ORDERS).map((dateOrder) => {
    const dates = new Map(
      texts.map((text) => [text, parseDateCell(text.trim(), { dateOrder, referenceDate })]),
    );
    const validDates = [...dates.values()].filter(Boolean);
    const isInPeriod = (date) => period && isDateInRange(date, period);
    const periodCount = validDates.filter(isInPeriod).length;
    const monthCount = new Set(validDates.map((date) => date.slice(0, 7))).size;
    return {
      dateOrder,
      dates,
      validCount: validDates.length,
      periodCount,
      monthCount,
      questions: [],
    };
  });
  const [monthFirst, dayFirst] = readings;
  if (!dayFirst || monthFirst.validCount > dayFirst.validCount) return monthFirst;
  if (dayFirst.validCount > monthFirst.validCount) return dayFirst;

  const ambiguousText = texts.find((text) => {
    const [first, second] = readings.map(({ dates }) => dates.get(text));
    return first && second && first !== second;
  });
  const monthFirstLead =
    monthFirst.periodCount - dayFirst.periodCount || dayFirst.monthCount - monthFirst.monthCount;
  if (!ambiguousText || monthFirstLead > 0) return monthFirst;
  return { ...monthFirst, questions: [createOrderQuestion(ambiguousText, readings)] };
}

// Returns `texts` and `dates` in the order of `rows`. A date is null when blank or unparsable.
export function readRowDates(rows, columns, request) {
  const dateColumn = findColumn(columns, "date");
  const texts = fillGroups(
    rows.map((row) =>
      removeTimeOfDay(getCellText(row, dateColumn) || (row.heading.dateText ?? "")),
    ),
    (filledTexts) => filledTexts.every((text, index) => text !== filledTexts[index - 1]),
  );
  const { dateOrder, dates, questions } = chooseDateOrder(removeDuplicates(texts), request);
  const sortedDates = [...dates.values()].filter(Boolean).sort();
  return { texts, dates: texts.map((text) => dates.get(text)), sortedDates, dateOrder, questions };
}

function createNameKey(name) {
  return name.toLowerCase().replace(/[\s.,]/g, "");
}

export function findChosenStaffName(staffNames, options) {
  const chosenKey = createNameKey(options.staffName ?? "");
  return staffNames.find((name) => createNameKey(name) === chosenKey) ?? null;
}

// Returns a name for each of `rows`, in its first spelling, or "" where a row has none.
export function readRowStaff(rows, columns) {
  const staffColumns = columns.filter(({ role }) => role === "staff");
  const spellings = new Map();
  const getFirstSpelling = memoize((name) => {
    const key = createNameKey(name);
    if (!spellings.has(key)) spellings.set(key, name.trim());
    return spellings.get(key);
  });

  if (staffColumns.length === 0) {
    // A single unlabelled name above a table may be the salon's.
    const hasPersonGroups = new Set(rows.map(({ heading }) => heading.personName)).size > 1;
    return rows.map(({ heading }) =>
      getFirstSpelling(heading.staffName ?? ((hasPersonGroups && heading.personName) || "")),
    );
  }
  const hasRowsPerPerson = ["date", "item", "category"].some((role) => findColumn(columns, role));
  const readName =
    staffColumns.length === 1
      ? (row) => getCellText(row, staffColumns[0])
      : (row) => staffColumns.map((column) => getCellText(row, column)).join(" ");
  return fillGroups(
    rows.map((row) => getFirstSpelling(readName(row))),
    (names) => hasRowsPerPerson && removeDuplicates(names).length === names.length,
  );
}
