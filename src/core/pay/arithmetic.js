import Fraction from "fraction.js";

export const ZERO = new Fraction(0);

// Percentages are typed with at most six decimal digits, so this scale is exact.
const PERCENT_SCALE = 1_000_000;

function convertPercentToFraction(percent) {
  return new Fraction(Math.round(percent * PERCENT_SCALE), 100 * PERCENT_SCALE);
}

export function applyPercent(amount, percent) {
  return convertPercentToFraction(percent).mul(amount);
}

export function sumFractions(values) {
  return values.reduce((total, value) => total.add(value), ZERO);
}

export function roundHalfUp(amount) {
  return Number(new Fraction(1, 2).add(amount).floor());
}

export function divideAndRound(dividend, divisor) {
  return roundHalfUp(new Fraction(dividend).div(divisor));
}
