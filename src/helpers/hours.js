import Fraction from "fraction.js";
import { parseDecimal } from "./numbers";

// The least common multiple of 3,600 and 10^6. Clock durations and six-digit decimals are both
// integer multiples of this unit, so the exact value is recoverable from a stored float.
const UNITS_PER_HOUR = 9_000_000;
const UNITS_PER_SECOND = UNITS_PER_HOUR / 3600;
const UNITS_PER_MILLIHOUR = UNITS_PER_HOUR / 1000;
const CLOCK_DURATION_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;

const convertToUnits = (hours) => Math.round(hours * UNITS_PER_HOUR);
const padTwoDigits = (value) => String(value).padStart(2, "0");

// Accepts "37.5", "37:30" and "37:30:00". Returns null for any other `text`.
export function parseHours(text) {
  const clockMatch = CLOCK_DURATION_PATTERN.exec(text.trim());
  if (!clockMatch) return parseDecimal(text);
  const [, hours, minutes, seconds = 0] = clockMatch;
  return (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) / 3600;
}

export function convertHoursToFraction(hours) {
  return new Fraction(convertToUnits(hours), UNITS_PER_HOUR);
}

export function sumHours(hourValues) {
  return hourValues.reduce((units, hours) => units + convertToUnits(hours), 0) / UNITS_PER_HOUR;
}

// Uses clock notation ("7:20") where a short decimal would not be exact.
export function formatHours(hours) {
  if (hours < 0) return `−${formatHours(-hours)}`;
  const units = convertToUnits(hours);
  const needsClockNotation = units % UNITS_PER_MILLIHOUR !== 0 && units % UNITS_PER_SECOND === 0;
  if (!needsClockNotation) return String(Number(hours.toFixed(6)));

  const totalSeconds = units / UNITS_PER_SECOND;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  const secondsSuffix = seconds === 0 ? "" : `:${padTwoDigits(seconds)}`;
  return `${Math.floor(totalSeconds / 3600)}:${padTwoDigits(minutes)}${secondsSuffix}`;
}
