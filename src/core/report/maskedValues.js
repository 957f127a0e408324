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

function isMaskedNumber(numberText, mask) {
  if (numberText === undefined) return false;
  const hundredths = toHundredths(parseHours(numberText.replaceAll(",", "")));
  return mask.figures.some(
    ({ unit, value }) => toHundredths(unit === "money" ? value / 100 : value) === hundredths,
  );
}

export function findMaskedTokens(text, mask) {
  return [...text.matchAll(TOKEN_PATTERN)]
    .filter(([, numberText]) => isMaskedNumber(numberText, mask))
    .map(([token]) => token);
}

export function hideMaskedTokens(text, mask) {
  return text.replace(TOKEN_PATTERN, (token, numberText) =>
    isMaskedNumber(numberText, mask) ? HIDDEN_TEXT : token,
  );
}

function isCovered(bbox, redactionBoxes) {
  return redactionBoxes.some((box) =>
    listCorners(bbox).every((corner) =>
      containsPoint(padBox(box, COVER_TOLERANCE, COVER_TOLERANCE), corner),
    ),
  );
}

export function findUncoveredBoxes({ textBoxes, redactionBoxes }, mask) {
  return textBoxes.filter(
    ({ text, bbox }) => findMaskedTokens(text, mask).length > 0 && !isCovered(bbox, redactionBoxes),
  );
}
