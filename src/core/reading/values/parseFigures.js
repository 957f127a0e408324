import { parseHours } from "../../../helpers/hours";
import { parseCents } from "../../../helpers/money";
import { parseCount } from "../../../helpers/numbers";

const BLANK_PATTERN = /^\$?\s*[-–—]*$/;
const EXPONENT_PATTERN = /^-?\d(\.\d+)?e[-+]\d+$/i;
const SUBCENT_PATTERN = /(\.\d\d)(\d+)/;
const WORDED_DURATION_PATTERN =
  /^(?:([\d.:]+) ?h(?:ours?|rs?)?\.?)?,? ?(?:(\d+) ?m(?:in(?:ute)?s?)?)?$/i;

// Faint separators are recognized as spaces: "1 415 25".
export const SPACED_FIGURE_PATTERN = /^(-?\$?\d{1,3}(?:[ ,]\d{3})*) (\d\d|\d\d00)$/;

export function isBlankCell(text) {
  return BLANK_PATTERN.test(text);
}

// Rounds half away from zero on the decimal digits, since exports carry float noise.
function parseRoundedCents(text) {
  const cents = parseCents(text.replace(SUBCENT_PATTERN, "$1"));
  const roundsUp = cents !== null && SUBCENT_PATTERN.exec(text)?.[2][0] >= "5";
  if (!roundsUp) return cents;
  return /[-−(]/.test(text) ? cents - 1 : cents + 1;
}

function parseMoney(text) {
  const unsignedText = text.replace(/USD|US(?=\$)|^\+/i, "");
  return parseRoundedCents(unsignedText.replace(/[–—]/, "-"));
}

function parseDuration(text) {
  const decimalText = text.replace(/,(?=\d{3}\b)/g, "");
  if (/^\d*\.\d{7,}$/.test(decimalText)) return Number(decimalText);
  const [, hoursText, minutesText] = WORDED_DURATION_PATTERN.exec(text) ?? [];
  if (!hoursText && !minutesText) return parseHours(decimalText);
  const hours = parseHours(hoursText ?? "0");
  return hours === null ? null : hours + Number(minutesText ?? 0) / 60;
}

const PARSERS_BY_UNIT = {
  money: parseMoney,
  hours: parseDuration,
  count: (text) => parseCount(text.replace(/\.0+$/, "")),
};

// Returns cents for the "money" unit, a quantity for the others, and null for unparsable `text`.
export function parseCellValue(text, unit, decimalSeparator = ".") {
  const plainCents = unit === "money" && decimalSeparator === "." ? parseCents(text) : null;
  if (plainCents !== null) return plainCents;
  const ungroupedText = text
    .normalize("NFKC")
    .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, "")
    .replace(EXPONENT_PATTERN, (number) => Number(number).toFixed(6));
  const swapSeparator = (separator) => (separator === "," ? "." : ",");
  return PARSERS_BY_UNIT[unit](
    decimalSeparator === "." ? ungroupedText : ungroupedText.replace(/[.,]/g, swapSeparator),
  );
}

// Normalizes the symbols and separators of a recognized figure. A letter among the digits is never
// replaced, so such a figure stays unparsable, unless the whole figure is zero.
export function normalizeFigureText(text) {
  const compactText = text
    .replace(SPACED_FIGURE_PATTERN, "$1.$2")
    .replace(/[\s*]/g, "")
    .replace(/^([-−(]?)S/, "$1$$");
  const balancedText = /^[^(]*\)$|^\([^)]*$/.test(compactText)
    ? compactText.replace(/[()]/, "")
    : compactText;
  return balancedText
    .replace(/^\$?[O0]\.[O0]+$/i, "0.00")
    .replace(/\.(?=\d{3}[.,]\d)/g, ",")
    .replace(/,(?=\d\d\D*$)/, ".");
}

export function parseFigureText(text, unit) {
  const figureText = normalizeFigureText(text);
  // On a page, "1.350" is more likely a misread "1,350" than a fraction of a cent.
  if (unit === "money" && /\.(?!\d\d00\b)\d{3}/.test(figureText)) return null;
  return parseCellValue(figureText, unit);
}
