import { formatCents } from "../../../helpers/money";
import { createFinding } from "../findings";
import { findMinimum } from "../layout/cells";
import { parseFigureText } from "../values/parseFigures";
import { checkGross, sumEarnings } from "./checkStub";
import { markAsTotal } from "./withdrawRepeats";

const MEMO_KINDS = ["paidCashTips", "paidOther", "paidFee"];
const MAX_SUBSET_ROWS = 8;

function findSmallestSubset(findings, targetCents) {
  const subsets = findings
    .slice(-MAX_SUBSET_ROWS)
    .reduce((sets, finding) => [...sets, ...sets.map((set) => [...set, finding])], [[]]);
  const matches = subsets.filter((set) => sumEarnings(set) === targetCents);
  return findMinimum(matches, (set) => set.length);
}

// Returns the rows that add up to `grossCents`, or null: the earnings without their memo rows, or
// with some doubtful rows.
function findGrossParts({ earnings, doubtfulRows }, grossCents) {
  const excessCents = sumEarnings(earnings) - grossCents;
  const possibleMemos = earnings.filter(
    ({ kind, row }) => MEMO_KINDS.includes(kind) || row.section !== "earnings",
  );
  const memoRows = findSmallestSubset(possibleMemos, excessCents);
  if (memoRows?.length < earnings.length)
    return earnings.filter((finding) => !memoRows.includes(finding));
  const missingRows = findSmallestSubset(doubtfulRows, -excessCents);
  return missingRows && [...earnings, ...missingRows];
}

function chooseGross(grossFindings, payRows) {
  return findMinimum(grossFindings, ({ value, label, row }) => {
    const parts = value === null ? null : findGrossParts(payRows, value);
    const isInEarnings = row.section === "earnings";
    // A bare "Total" outside the earnings could total anything, unless the arithmetic confirms it.
    if (row.rule.isBareTotal && !isInEarnings && !parts && !/current/i.test(label)) return Infinity;
    const flawsByWeight = [
      value === null,
      !parts,
      row.rule.isBareTotal,
      parts?.length < payRows.earnings.length,
      !isInEarnings,
    ];
    return flawsByWeight.reduce((rank, hasFlaw) => rank * 2 + (hasFlaw ? 1 : 0), 0);
  });
}

// Some stubs print the gross under the earnings with no label.
function findUnlabelledGross(earnings, unlabelledFigures) {
  if (earnings.length < 2) return null;
  const lastCell = earnings.at(-1).cell;
  const cell = unlabelledFigures.find(
    ({ text, pageNumber }) =>
      pageNumber === lastCell.pageNumber &&
      parseFigureText(text, "money") === sumEarnings(earnings),
  );
  return cell
    ? createFinding(cell, "paidGross", { label: "Total of the earnings", contextCells: [] })
    : null;
}

// The paidFee kind is a deduction from gross. A fee inside the gross lowers the commission instead.
function convertFeeToCommission(fee) {
  const message = "This fee comes off before the gross, so it counts against the commission.";
  Object.assign(fee, {
    kind: "paidCommission",
    commissionType: "service",
    value: -fee.value,
    check: { isConsistent: true, message },
  });
}

function withdrawMemoRow(finding) {
  finding.isSuggested = false;
  const message = `${finding.label} (${formatCents(finding.value)}) isn't part of the gross, so it isn't suggested.`;
  return { finding, isConsistent: true, message };
}

// Picks the gross, and uses it to settle which of `payFindings` are pay.
export function reconcileWithGross(payFindings, grossFindings, unlabelledFigures) {
  const earnings = payFindings.filter(
    ({ isSuggested, row }) => isSuggested && row.section !== "deductions" && !row.rule?.isTipsOut,
  );
  const doubtfulRows = payFindings.filter(
    ({ row, totalOf }) => row.isDoubtful && totalOf.length === 0,
  );
  const tableEarnings = earnings.filter(({ row }) => row.section === "earnings");
  const gross =
    chooseGross(grossFindings, { earnings, doubtfulRows }) ??
    findUnlabelledGross(tableEarnings, unlabelledFigures);
  if (!gross) return { findings: [], checks: [] };

  const parts = findGrossParts({ earnings, doubtfulRows }, gross.value) ?? earnings;
  gross.check ??= checkGross(gross, parts);
  for (const part of parts) {
    part.isSuggested = true;
    if (part.kind === "paidFee" && gross.check?.isConsistent) convertFeeToCommission(part);
  }
  // A fee above a commission row is a step of its calculation.
  const lastCommissionIndex = earnings.findLastIndex(({ kind }) => kind === "paidCommission");
  const isDeduction = ({ kind, value }, index) =>
    (kind === "paidFee" && index > lastCommissionIndex) || (kind === "paidDraw" && value < 0);
  const memoChecks = earnings
    .filter((finding, index) => !parts.includes(finding) && !isDeduction(finding, index))
    .map(withdrawMemoRow)
    // A row that repeats a part of the gross is withdrawn too, but is not outside it.
    .filter(({ finding }) => !parts.some(({ value }) => value === finding.value));

  const repeats = grossFindings.filter((other) => other !== gross && other.value === gross.value);
  for (const repeat of repeats) markAsTotal(repeat, [gross]);
  const grossChecks = gross.check ? [{ ...gross.check, finding: gross }] : [];
  return { findings: [gross, ...repeats], checks: [...grossChecks, ...memoChecks] };
}
