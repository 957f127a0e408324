import { formatCents, formatSignedCents } from "../../helpers/money";

const NOT_APPLICABLE = "—";

// The three figures of a Line as text, for the screen and the report.
export function formatLineFigures({ expected, recorded, difference, missing }) {
  const absentExpected = missing.length > 0 ? "Not computable" : NOT_APPLICABLE;
  return {
    expected: expected === null ? absentExpected : formatCents(expected),
    recorded: recorded === null ? NOT_APPLICABLE : formatCents(recorded),
    difference: difference === null ? NOT_APPLICABLE : formatSignedCents(difference),
  };
}
