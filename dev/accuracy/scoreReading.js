// Labels give hours to two decimals.
const QUANTITY_TOLERANCE = 0.005;
const DATE_FIELDS = ["periodStart", "periodEnd", "payDate"];

function matchesFigure(candidate, { kind, cents, quantity, commissionType }) {
  if (candidate.proposedKind !== kind) return false;
  if (commissionType && candidate.details.commissionType !== commissionType) return false;
  if (cents !== undefined) return candidate.parsedCents === cents;
  return Math.abs(candidate.parsedQuantity - quantity) <= QUANTITY_TOLERANCE;
}

// Compares a Reading with one entry of a labels.json.
export function scoreReading(reading, labels) {
  const extra = reading.candidates.filter(({ proposedKind }) => proposedKind);
  const missed = labels.expect.filter((figure) => {
    const index = extra.findIndex((candidate) => matchesFigure(candidate, figure));
    if (index >= 0) extra.splice(index, 1);
    return index < 0;
  });
  const isTrap = ({ parsedCents }) =>
    parsedCents !== null &&
    labels.traps.some(({ cents }) => Math.abs(cents) === Math.abs(parsedCents));
  return {
    missed,
    extra,
    traps: extra.filter(isTrap),
    dateCount: DATE_FIELDS.filter((field) => labels[field]).length,
    wrongDateFields: DATE_FIELDS.filter((field) => reading[field] !== labels[field]),
  };
}
