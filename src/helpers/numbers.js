import { groupThousands } from "./money";

const DECIMAL_PATTERN = /^(?:\d+\.?\d{0,6}|\.\d{1,6})$/;
const COUNT_PATTERN = /^(?:\d{1,3}(?:,\d{3})+|\d+)$/;

export function parseDecimal(text) {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text) : null;
}

export function parsePercent(text) {
  return parseDecimal(text.trim().replace(/%$/, ""));
}

export function parseCount(text) {
  return COUNT_PATTERN.test(text.trim()) ? Number(text.replaceAll(",", "")) : null;
}

export function formatPercent(percent) {
  return `${Number(percent.toFixed(6))}%`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${groupThousands(count)} ${count === 1 ? singular : plural}`;
}

export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
