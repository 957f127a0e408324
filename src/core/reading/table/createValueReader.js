import { getRoleUnit } from "../columnRoles";
import { memoize } from "../values/memoize";
import { isBlankCell, parseCellValue } from "../values/parseFigures";
import { getCellText } from "./assignColumnRoles";

const EVIDENCE_SAMPLE_SIZE = 200;
const DECIMAL_COMMA_PATTERN = /,(\d{1,2}|\d{4,})\D*$|\.\d{3},\d/;
const DECIMAL_POINT_PATTERN = /\.(\d{1,2}|\d{4,})\D*$|,\d{3}\.\d/;
// US spelling makes "1,250" dollars and "7.125" hours plain; their opposites are ambiguous.
const AMBIGUOUS_PATTERNS = {
  money: /^\D*[1-9]\d{0,2}\.\d{3}\D*$/,
  count: /^[1-9]\d{0,2}\.\d{3}$/,
  hours: /^\d{1,2},\d{3}$/,
};

function detectDecimalSeparator(rows, figureColumns) {
  let commaCount = 0;
  let pointCount = 0;
  let ambiguousCell = null;
  for (const row of rows) {
    for (const column of figureColumns) {
      const text = getCellText(row, column);
      if (DECIMAL_POINT_PATTERN.test(text)) pointCount += 1;
      else if (DECIMAL_COMMA_PATTERN.test(text)) commaCount += 1;
      else if (AMBIGUOUS_PATTERNS[getRoleUnit(column.role)].test(text))
        ambiguousCell ??= { row, text };
    }
    if (commaCount + pointCount >= EVIDENCE_SAMPLE_SIZE) break;
  }
  return {
    decimalSeparator: commaCount > pointCount ? "," : ".",
    ambiguousCell: commaCount + pointCount === 0 ? ambiguousCell : null,
  };
}

function createSeparatorQuestion({ row, text }) {
  return {
    option: "decimalSeparator",
    message: `Row ${row.rowNumber} has "${text}". Which mark comes before the decimals in this file?`,
    choices: [
      { value: ".", label: "A point, as in 1,234.50" },
      { value: ",", label: "A comma, as in 1.234,50" },
    ],
  };
}

// `readValue(row, column)` returns 0 for a blank cell and null for an unparsable one.
export function createValueReader(rows, figureColumns, options) {
  const { decimalSeparator, ambiguousCell } = options.decimalSeparator
    ? options
    : detectDecimalSeparator(rows, figureColumns);
  const parsers = [];
  for (const { index, role } of figureColumns) {
    parsers[index] = memoize((text) =>
      isBlankCell(text) ? 0 : parseCellValue(text, getRoleUnit(role), decimalSeparator),
    );
  }
  return {
    readValue: (row, column) => parsers[column.index](getCellText(row, column)),
    questions: ambiguousCell ? [createSeparatorQuestion(ambiguousCell)] : [],
  };
}
