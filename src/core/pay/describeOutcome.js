import { formatCents } from "../../helpers/money";
import { formatCount } from "../../helpers/numbers";
import { formatList, lowercaseFirst } from "../../helpers/text";

const MAX_LISTED_INPUTS = 3;

function describeMissing({ missing }) {
  if (missing.length === 1 && missing[0].kind === "paidGross") {
    return { headline: "Add your pay stub to compare", summary: "Waiting for your pay stub" };
  }
  const inputs =
    missing.length > MAX_LISTED_INPUTS
      ? `${missing.length} more figures`
      : formatList(
          missing.map(({ kind, label }) =>
            kind === "paidGross" ? "your pay stub" : lowercaseFirst(label),
          ),
        );
  return { headline: "Not enough to compare yet", summary: `Needs ${inputs}` };
}

function describeDifference({ total, outcome }) {
  const summary = `${formatCents(Math.abs(total.difference))} ${outcome} than expected`;
  return { headline: `Recorded pay is ${summary}`, summary };
}

const DESCRIBERS_BY_OUTCOME = {
  noAgreement: () => ({
    headline: "Add your pay terms to see expected pay",
    summary: "Needs your pay terms",
  }),
  incomplete: describeMissing,
  less: describeDifference,
  more: describeDifference,
  linesDiffer: () => ({
    headline: "The totals are equal, but some lines differ",
    summary: "Equal totals, lines differ",
  }),
  needsCheck: ({ notices }) => ({
    headline: `The totals are equal, with ${formatCount(notices.length, "thing")} to check`,
    summary: `Equal totals, ${formatCount(notices.length, "thing")} to check`,
  }),
  totalMatches: () => ({
    headline: "The totals are equal; not every line was checked",
    summary: "Totals are equal",
  }),
  matches: () => ({ headline: "Recorded pay matches expected pay", summary: "Matches" }),
};

// Returns {headline, summary}: the answer as a sentence, and its short form for a list row.
export function describeOutcome(comparison) {
  return DESCRIBERS_BY_OUTCOME[comparison.outcome](comparison);
}
