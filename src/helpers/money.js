const MINUS_SIGN = "−";
const UNSIGNED_AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;
const NEGATIVE_AMOUNT_PATTERN = /^(?:\((.+)\)|[-−](.+)|(.+)[-−])$/;

// Amounts are dollars first: "45" is 4500 cents. Returns null when `text` is not an amount.
export function parseCents(text) {
  const signedText = text.replace("$", "").trim();
  const negativeMatch = NEGATIVE_AMOUNT_PATTERN.exec(signedText);
  const unsignedText = negativeMatch ? negativeMatch.slice(1).find(Boolean).trim() : signedText;
  const match = UNSIGNED_AMOUNT_PATTERN.exec(unsignedText);
  if (!match || !/\d/.test(unsignedText)) return null;

  const [, dollarDigits, centDigits = ""] = match;
  const cents = Number(dollarDigits.replaceAll(",", "") + centDigits.padEnd(2, "0"));
  if (!Number.isSafeInteger(cents)) return null;
  return negativeMatch && cents !== 0 ? -cents : cents;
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
