// Finds the values of masked fields in her own wording and on document pages.
import { parseHours } from "../../helpers/hours";
import { containsPoint, listCorners, padBox } from "../documents/boundingBoxes";
import { getEntryValue } from "../entries/entryValues";
import { describeTerms } from "../agreement/describeTerms";
import { toEntryFigure, toHoursFigure, toMoneyFigure } from "../pay/figures";
import { HIDDEN_TEXT, listLineSteps } from "./masking";

const MONTH_PATTERN = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const DATE_PATTERN = `\\b${MONTH_PATTERN}\\.? \\d{1,2}(?![\\d%]|\\.\\d)|\\d{1,4}[/-]\\d{1,2}[/-]\\d{1,4}`;
const NUMBER_PATTERN = "\\d+:\\d\\d|(?:\\d{1,3}(?:,\\d{3})+|\\d+)(?:\\.\\d+)?|\\.\\d+";
// Dates are matched first, so that a day of the month is not taken for a value.
const TOKEN_PATTERN = new RegExp(`${DATE_PATTERN}|\\$?(${NUMBER_PATTERN})%?`, "gi");
// A recognizer's box is a little larger than its text.
const COVER_TOLERANCE = 0.003;

// Values are compared in hundredths, since documents print 7:20 as 7.33.
const toHundredths = (number) => Math.round(Math.abs(number) * 100);

function listLineFigures(line) {
  const amounts = [line.expected, line.recorded].filter((cents) => cents !== null);
  return [
    ...amounts.map((cents) => toMoneyFigure(cents, line.field)),
    ...listLineSteps(line).flat(),
    ...line.parts.flatMap(listLineFigures),
  ];
}

// Returns a Map from a value in hundredths to the masked field that it discloses.
export function collectMaskedValues({ agreement, entries, comparison }, maskedFields) {
  const figures = [
    ...[...comparison.lines, comparison.total].flatMap(listLineFigures),
    ...describeTerms(agreement).flat(),
    ...entries.map((entry) => toEntryFigure(entry.kind, getEntryValue(entry))),
    toHoursFigure(comparison.hours),
  ];
  return new Map(
    figures
      .filter(({ field, value }) => maskedFields.includes(field) && value !== 0)
      .map(({ unit, value, field }) => [
        toHundredths(unit === "money" ? value / 100 : value),
        field,
      ]),
  );
}

function getDisclosedField(numberText, maskedValues) {
  return numberText && maskedValues.get(toHundredths(parseHours(numberText.replaceAll(",", ""))));
}

export function findMaskedTokens(text, maskedValues) {
  return [...text.matchAll(TOKEN_PATTERN)]
    .filter(([, numberText]) => getDisclosedField(numberText, maskedValues))
    .map(([token]) => token);
}

export function hideMaskedTokens(text, maskedValues) {
  return text.replace(TOKEN_PATTERN, (token, numberText) =>
    getDisclosedField(numberText, maskedValues) ? HIDDEN_TEXT : token,
  );
}

function isCovered(bbox, redactionBoxes) {
  return redactionBoxes.some((box) =>
    listCorners(bbox).every((corner) =>
      containsPoint(padBox(box, COVER_TOLERANCE, COVER_TOLERANCE), corner),
    ),
  );
}

export function findUncoveredBoxes({ textBoxes, redactionBoxes }, maskedValues) {
  return textBoxes.filter(
    ({ text, bbox }) =>
      findMaskedTokens(text, maskedValues).length > 0 && !isCovered(bbox, redactionBoxes),
  );
}
