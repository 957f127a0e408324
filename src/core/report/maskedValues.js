// Finds the values of masked fields in her own wording and on document pages.
import { parseHours } from "../../helpers/hours";
import { containsPoint, listCorners, padBox } from "../documents/boundingBoxes";
import { HIDDEN_TEXT } from "./masking";

const MONTH_PATTERN = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const DATE_PATTERN = `\\b${MONTH_PATTERN}\\.? \\d{1,2}(?![\\d%]|\\.\\d)|\\d{1,4}[/-]\\d{1,2}[/-]\\d{1,4}`;
const NUMBER_PATTERN = "\\d+:\\d\\d|(?:\\d{1,3}(?:,\\d{3})+|\\d+)(?:\\.\\d+)?|\\.\\d+";
// Dates are matched first, so that a day of the month is not taken for a value.
const TOKEN_PATTERN = new RegExp(`${DATE_PATTERN}|\\$?(${NUMBER_PATTERN})%?`, "gi");
// A recognizer's box is a little larger than its text.
const COVER_TOLERANCE = 0.003;

// Values are compared in hundredths, since documents print 7:20 as 7.33.
const toHundredths = (number) => Math.round(Math.abs(number) * 100);

const parseHundredths = (numberText = "") =>
  toHundredths(parseHours(numberText.replaceAll(",", "")));

// Returns the non-zero values of `figures` and of the numbers in `texts`, in hundredths.
export function collectMaskedNumbers(figures, texts) {
  const figureValues = figures.map(({ unit, value }) =>
    toHundredths(unit === "money" ? value / 100 : value),
  );
  const textValues = [...texts.join(" ").matchAll(TOKEN_PATTERN)].map(([, numberText]) =>
    parseHundredths(numberText),
  );
  return new Set([...figureValues, ...textValues].filter((hundredths) => hundredths !== 0));
}

export function findMaskedTokens(text, maskedNumbers) {
  return [...text.matchAll(TOKEN_PATTERN)]
    .filter(([, numberText]) => maskedNumbers.has(parseHundredths(numberText)))
    .map(([token]) => token);
}

export function hideMaskedTokens(text, maskedNumbers) {
  return text.replace(TOKEN_PATTERN, (token, numberText) =>
    maskedNumbers.has(parseHundredths(numberText)) ? HIDDEN_TEXT : token,
  );
}

function isCovered(bbox, redactionBoxes) {
  return redactionBoxes.some((box) =>
    listCorners(bbox).every((corner) =>
      containsPoint(padBox(box, COVER_TOLERANCE, COVER_TOLERANCE), corner),
    ),
  );
}

export function findUncoveredBoxes({ textBoxes, redactionBoxes }, maskedNumbers) {
  return textBoxes.filter(
    ({ text, bbox }) =>
      findMaskedTokens(text, maskedNumbers).length > 0 && !isCovered(bbox, redactionBoxes),
  );
}
