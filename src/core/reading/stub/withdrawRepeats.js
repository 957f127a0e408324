import { groupBy } from "../../../helpers/collections";
import { sumValues } from "../createReading";
import { createLabelKey } from "../vocabulary/labelKeys";

const isLabelledTotal = ({ label }) => /total/i.test(label);

export function markAsTotal(finding, parts) {
  Object.assign(finding, { isSuggested: false, totalOf: parts });
}

// Returns the members of `counted` that `finding` repeats or totals.
function findCoveredFindings(finding, counted, isPrimary) {
  const { kind, value, label, row } = finding;
  const repeated = counted.find((other) => Math.abs(other.value) === Math.abs(value));
  if (!isPrimary) {
    if (repeated) return [repeated];
    return isLabelledTotal(finding) || sumValues(kind, counted) === value ? [...counted] : [];
  }
  if (!repeated) return [];
  const isSecondCopy =
    createLabelKey(repeated.label) === createLabelKey(label) && repeated.row.table !== row.table;
  // Cash tips are added to gross and then taken off again.
  return isSecondCopy || kind === "paidCashTips" ? [repeated] : [];
}

// Withdraws subtotals ("Total commission"), and figures that a summary or a second copy repeats.
export function withdrawRepeats(findings) {
  const hasEarningsTable = findings.some(({ row }) => row.section === "earnings");
  const isPrimary = (finding) =>
    !isLabelledTotal(finding) &&
    (hasEarningsTable
      ? finding.row.section === "earnings"
      : finding.row.section !== "caption" && !finding.row.isDoubtful);

  for (const group of groupBy(findings, ({ kind }) => kind).values()) {
    const counted = [];
    for (const finding of [
      ...group.filter(isPrimary),
      ...group.filter((other) => !isPrimary(other)),
    ]) {
      const covered = findCoveredFindings(finding, counted, isPrimary(finding));
      if (covered.length > 0) markAsTotal(finding, covered);
      else if (finding.isSuggested) counted.push(finding);
    }
  }
}
