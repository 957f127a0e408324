import { sumBy } from "../../../helpers/collections";
import { formatHours } from "../../../helpers/hours";
import { formatCents } from "../../../helpers/money";
import { normalizeFigureText, parseFigureText } from "../values/parseFigures";
import { parseMagnitude } from "./assignFigureRoles";

// An overtime row may print the base rate instead of its own.
const OVERTIME_MULTIPLIERS = [1, 1.5, 2, 0.5];

function describeProduct({ hours, rate, basis }) {
  const rateValue = parseMagnitude(rate);
  const rateText = normalizeFigureText(rate.text).replace("$", "");
  if (rateText.includes("%") || rateValue < 1) {
    const basisCents = parseFigureText((basis ?? hours)?.text ?? "", "money");
    if (!basisCents || (!basis && rateText.includes("%") && !/[$,]/.test(hours.text))) return null;
    const cents = basisCents * (rateText.includes("%") ? rateValue / 100 : rateValue);
    return { text: `${formatCents(basisCents)} × ${rateText}`, cents, toleranceCents: 1 };
  }
  const hourCount = hours && parseFigureText(hours.text, "hours");
  if (!hourCount) return null;
  // The printed rate and hours are each rounded to two decimals.
  const toleranceCents = 1 + (hourCount + rateValue) / 2;
  const text = `${formatHours(hourCount)} h × $${rateText}`;
  return { text, cents: hourCount * rateValue * 100, toleranceCents };
}

// Compares an earnings Finding with its row's rate × hours, or rate × sales.
export function checkProduct({ row, kind, value, label }) {
  const product = row.rate && parseMagnitude(row.rate) > 0 ? describeProduct(row) : null;
  if (!product) return null;
  const multiplier = (kind === "paidOvertime" ? OVERTIME_MULTIPLIERS : [1]).find(
    (factor) => Math.abs(product.cents * factor - Math.abs(value)) <= product.toleranceCents,
  );
  const factorText = multiplier && multiplier !== 1 ? ` × ${multiplier}` : "";
  const productCents = Math.round(product.cents * (multiplier ?? 1));
  if (!multiplier) {
    const message = `${label}: ${product.text} is ${formatCents(productCents)}, but the amount reads ${formatCents(value)}.`;
    return { isConsistent: false, message };
  }
  const isExact = Math.abs(productCents - Math.abs(value)) <= 1;
  const result = isExact
    ? "gives this amount"
    : `is ${formatCents(productCents)}, within rounding of this amount`;
  return { isConsistent: true, message: `${product.text}${factorText} ${result}.` };
}

export function sumEarnings(earnings) {
  return sumBy(earnings, ({ kind, value }) => (kind === "paidFee" ? -value : value));
}

export function checkGross(gross, earnings) {
  if (earnings.length === 0 || earnings.some(({ value }) => value === null)) return null;
  const sum = sumEarnings(earnings);
  if (sum === gross.value) {
    return {
      isConsistent: true,
      message: `The earnings add up to the gross of ${formatCents(sum)}.`,
    };
  }
  const message =
    `The earnings add up to ${formatCents(sum)}, but the gross reads ${formatCents(gross.value)}. ` +
    "A figure may be misread or missing.";
  return { isConsistent: false, message };
}
