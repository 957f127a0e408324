import { LIMITS } from "../constants/limits";
import { formatCompactCents, parseCents } from "../helpers/money";
import { parsePercent } from "../helpers/numbers";

/** @typedef {{value: number}|{error: string}} ParseResult */

export function parsePercentField(text, subject = "the rate") {
  const value = parsePercent(text);
  return value !== null && value <= 100
    ? { value }
    : { error: `Enter ${subject} as a percent from 0 to 100.` };
}

function parsePositiveCents(text, subject, maxCents) {
  const value = parseCents(text);
  if (value === null || value <= 0) return { error: `Enter ${subject} as an amount above $0.` };
  return value <= maxCents
    ? { value }
    : { error: `Enter ${subject} as ${formatCompactCents(maxCents)} or less.` };
}

export const parseAmountField = (text, subject) =>
  parsePositiveCents(text, subject, LIMITS.maxAmountCents);
export const parseHourlyRateField = (text) =>
  parsePositiveCents(text, "the hourly rate", LIMITS.maxHourlyRateCents);

// Collects each field's error, so that a form shows all of them at once.
export function createFieldReader() {
  const fieldErrors = {};
  function readField(fieldName, { value = null, error }) {
    if (error) fieldErrors[fieldName] = error;
    return value;
  }
  return { fieldErrors, readField };
}
