import { groupBy, removeDuplicates, sumBy } from "../../helpers/collections";
import { formatCount } from "../../helpers/numbers";
import { createCandidate, createReading, formatValue, sumValues } from "./createReading";
import { readGrid } from "./table/readGrid";

const PAY_STUB_CHECK = {
  isConsistent: false,
  message:
    "A pay stub is read from a photo or a PDF. If this is a sales report or a timecard, change its type.",
};

function checkGroup({ kind, figures, totals, isFiltered, coversColumn }, value, unreadableCells) {
  const [firstCell, ...otherCells] = unreadableCells.filter((cell) => (cell.kind ?? kind) === kind);
  if (firstCell) {
    const suffix = ` The same goes for ${formatCount(otherCells.length, "more cell")}.`;
    return { isConsistent: false, message: firstCell.message + (otherCells.length ? suffix : "") };
  }
  const undatedFigures = figures.filter(({ date }) => !date);
  if (undatedFigures.length > 0 && undatedFigures.length < figures.length) {
    const rowCount = formatCount(undatedFigures.length, "row");
    const [{ row }] = undatedFigures;
    const message = `This includes ${rowCount} with no date, starting at row ${row.rowNumber}.`;
    return { isConsistent: false, message };
  }
  if (totals.some((total) => Math.abs(total.value) === value)) {
    return { isConsistent: true, message: "The rows add up to the file's own total." };
  }
  const [total] = totals;
  if (totals.length !== 1 || !total.value || isFiltered || !coversColumn) return null;
  const message =
    `The rows add up to ${formatValue(kind, value)}, ` +
    `but the total in row ${total.row.rowNumber} is ${formatValue(kind, total.value)}.`;
  return { isConsistent: false, message };
}

function createKindCandidate(group, unreadableCells) {
  const { kind, figures } = group;
  const readableFigures = figures.filter(({ value }) => value !== null);
  const days = [...groupBy(readableFigures, ({ date }) => date)]
    .map(([date, dayFigures]) => ({
      date,
      value: sumValues(kind, dayFigures),
      rowNumbers: dayFigures
        .map(({ row }) => row.rowNumber)
        .filter((rowNumber, index, rowNumbers) => rowNumber !== rowNumbers[index - 1]),
    }))
    .filter(({ value }) => value !== 0)
    .sort((first, second) => ((first.date ?? "") < (second.date ?? "") ? -1 : 1));
  const value = readableFigures.length > 0 ? sumValues(kind, days) : null;
  return createCandidate({
    kind,
    value,
    text: value === null ? "" : formatValue(kind, value),
    label: removeDuplicates(figures.map(({ column }) => column.header)).join(" + "),
    details: { days, check: checkGroup(group, value, unreadableCells) },
  });
}

function readSheet({ name, rows }, request) {
  const { groups, fields } = readGrid(rows, request);
  if (fields.docType === "payStub") {
    return {
      name,
      figureCount: 0,
      reading: createReading({ docType: "payStub", checks: [PAY_STUB_CHECK] }),
    };
  }
  const candidates = groups.map((group) => createKindCandidate(group, fields.unreadableCells));
  const figureCount = sumBy(groups, ({ figures }) => figures.length);
  return { name, figureCount, reading: createReading({ ...fields, candidates }) };
}

// A sheet whose totals all appear on the main sheet is a summary of it.
function hasOwnTotals({ reading }, mainSheet) {
  return reading.candidates.some(
    ({ proposedKind, text }) =>
      !mainSheet.reading.candidates.some(
        (other) => other.proposedKind === proposedKind && other.text === text,
      ),
  );
}

/**
 * @param {Workbook} workbook
 * @param {ReadingRequest} request
 * @returns {Reading}
 */
export function readSpreadsheet({ sheets }, { docType = null, period = null, options = {} } = {}) {
  const chosenSheet = sheets.find(({ name }) => name === options.sheetName);
  const [mainSheet, ...otherSheets] = (chosenSheet ? [chosenSheet] : sheets)
    .map((sheet) => readSheet(sheet, { docType, period, options }))
    .sort((first, second) => second.figureCount - first.figureCount);
  const reading = { ...mainSheet.reading, sheetNames: sheets.map(({ name }) => name) };
  const rivalSheets = otherSheets.filter((sheet) => hasOwnTotals(sheet, mainSheet));
  if (rivalSheets.length === 0) return reading;

  const sheetQuestion = {
    option: "sheetName",
    message: "This workbook has figures on several sheets. Which one should be read?",
    choices: [mainSheet, ...rivalSheets].map(({ name }) => ({ value: name, label: name })),
  };
  return { ...reading, questions: [sheetQuestion, ...reading.questions] };
}
