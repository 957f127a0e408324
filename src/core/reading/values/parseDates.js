import { addDays, countDaysBetween, isIsoDate } from "../../../helpers/dates";

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?" +
  "|sep(?:t(?:ember)?)?|[o0]ct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?";
const WEEKDAY = "(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?";
const DAY = "\\d{1,2}(?:st|nd|rd|th)?";
const FULL_YEAR = "(?:19|20)\\d\\d";
const NOT_IN_NUMBER = "(?<![\\d$]|\\d[.,])";

const DATE_SOURCES = [
  `${NOT_IN_NUMBER}${FULL_YEAR}[-/.]\\d{1,2}[-/.]\\d{1,2}`,
  ...["/", "-", "\\."].map(
    (separator) => `\\d{1,2}${separator}\\d{1,2}${separator}(?:${FULL_YEAR}|\\d\\d(?!\\d))`,
  ),
  `${NOT_IN_NUMBER}${DAY}[- ]?${MONTH}(?:[-, ]*${FULL_YEAR}|[- ]\\d\\d(?![\\d:,]))`,
  `${MONTH}[- ]?${DAY}(?:[-,. ]*${FULL_YEAR}|(?![\\d:]|\\.\\d))`,
  `${NOT_IN_NUMBER}${DAY}[- ]${MONTH}(?![a-z])`,
  `${NOT_IN_NUMBER}\\d{1,2}/\\d{1,2}(?![\\d/])`,
];
export const DATE_SOURCE = `(?:\\b${WEEKDAY}[.,]? ?)?(?:${DATE_SOURCES.join("|")})`;

// "Jan 3 - 16, 2027"
export const SHORT_RANGE_SOURCE = `${MONTH} ?\\d\\d? ?[-–—] ?\\d\\d?, ?${FULL_YEAR}`;
export const RANGE_WORD_PATTERN = /^\s*([-–—~]|to|through|thru)?\s*$/i;

const DATE_PATTERN = new RegExp(DATE_SOURCE, "gi");
const LEADING_DATE_PATTERN = new RegExp(`^${DATE_SOURCE}`, "i");
const MONTH_PATTERN = new RegExp(MONTH, "i");
const DATE_NUMBER_PATTERN = new RegExp(
  `^${FULL_YEAR}(?=\\D)|${FULL_YEAR}$|\\d\\d??(?=${FULL_YEAR}$)|\\d\\d?`,
  "g",
);
const COMPACT_DATE_PATTERN = /^(20\d\d)(\d\d)(\d\d)$/;
const SERIAL_DATE_PATTERN = /^[45]\d{4}(\.\d+)?$/;
const SERIAL_DATE_EPOCH = "1899-12-30";

export function formatDateParts(year, month, day) {
  return [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

// `dateText` matches DATE_SOURCE. `year` is null when it has none.
export function splitDate(dateText, dateOrder = "monthFirst") {
  const monthName = MONTH_PATTERN.exec(dateText)?.[0].toLowerCase().replace("0", "o");
  const numbers = dateText.replace(MONTH_PATTERN, " ").match(DATE_NUMBER_PATTERN).map(Number);
  if (numbers[0] > 99) return { year: numbers[0], month: numbers[1], day: numbers[2] };

  if (monthName) numbers.unshift(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
  const [first, second, year = null] = numbers;
  const [month, day] = monthName || dateOrder === "monthFirst" ? [first, second] : [second, first];
  return { year: year !== null && year < 100 ? 2000 + year : year, month, day };
}

// A date without a year takes the year that puts it nearest to `referenceDate`, if there is one.
export function resolveDate({ year, month, day }, referenceDate = null) {
  if (year !== null) return [formatDateParts(year, month, day)].find(isIsoDate) ?? null;
  if (!referenceDate) return null;
  const referenceYear = Number(referenceDate.slice(0, 4));
  const isNearReference = (date) => Math.abs(countDaysBetween(referenceDate, date)) <= 183;
  const dates = [0, -1, 1].map((offset) => formatDateParts(referenceYear + offset, month, day));
  return dates.filter(isIsoDate).find(isNearReference) ?? null;
}

export function expandShortRanges(text) {
  return text.replace(new RegExp(SHORT_RANGE_SOURCE, "gi"), (range) =>
    range.replace(/[-–—] ?/, ` - ${MONTH_PATTERN.exec(range)[0]} `),
  );
}

export function findDateMatches(text) {
  return [...text.matchAll(DATE_PATTERN)];
}

export function startsWithDate(text) {
  return LEADING_DATE_PATTERN.test(text);
}

// Parses a cell of a date column. Any text after the date, such as a time of day, is ignored.
export function parseDateCell(text, { dateOrder, referenceDate }) {
  if (SERIAL_DATE_PATTERN.test(text)) return addDays(SERIAL_DATE_EPOCH, Math.floor(Number(text)));
  const match = LEADING_DATE_PATTERN.exec(text.replace(COMPACT_DATE_PATTERN, "$1-$2-$3"));
  return match ? resolveDate(splitDate(match[0], dateOrder), referenceDate) : null;
}
