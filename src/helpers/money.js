const MINUS_SIGN = "−";
const UNSIGNED_AMOUNT_PATTERN = /^\$? ?(?=\.?\d)((?:\d{1,3}(?:,\d{3})+|\d*)(?:\.\d{0,2})?)$/;
const NEGATIVE_AMOUNT_PATTERN = /^\$? ?(?:\((.+)\)|[-−](.+)|(.+)[-−])$/;
// Below this, a float holds every two-decimal amount closely enough to round back to it.
const MAX_EXACT_CENTS = 1e15;

function parseUnsignedCents(text) {
  const match = UNSIGNED_AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;
  const cents = Math.round(Number(match[1].replaceAll(",", "")) * 100);
  return cents < MAX_EXACT_CENTS ? cents : null;
}

function parseNegativeCents(text) {
  const match = NEGATIVE_AMOUNT_PATTERN.exec(text.trim());
  const cents = match && parseUnsignedCents(match.slice(1).find(Boolean));
  return cents ? -cents : cents;
}

// Amounts are dollars first: "45" is 4500 cents. Returns null when `text` is not an amount.
export function parseCents(text) {
  return parseUnsignedCents(text) ?? parseNegativeCents(text);
}

export function groupThousands(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function formatCents(cents) {
  if (!Number.isInteger(cents)) {
    throw new TypeError(`formatCents: cents must be an integer, received ${cents}`);
  }
  const absoluteCents = Math.abs(cents);
  const dollarDigits = groupThousands(Math.trunc(absoluteCents / 100));
  const centDigits = String(absoluteCents % 100).padStart(2, "0");
  return `${cents < 0 ? MINUS_SIGN : ""}$${dollarDigits}.${centDigits}`;
}

export function formatSignedCents(cents) {
  return `${cents > 0 ? "+" : ""}${formatCents(cents)}`;
}

export function formatCompactCents(cents) {
  return formatCents(cents).replace(/\.00$/, "");
}

export function formatCentsForInput(cents) {
  return formatCompactCents(cents).replace(/[$,]/g, "").replace(MINUS_SIGN, "-");
}
