import { groupBy } from "../../../helpers/collections";
import { formatCents } from "../../../helpers/money";
import { sumValues } from "../createReading";
import { createFinding } from "../findings";
import { findMinimum } from "../layout/cells";
import { createLabelKey, matchesLabel } from "../vocabulary/labelKeys";
import { findCommissionType, RATE_LABEL_PATTERN } from "../vocabulary/stubLabels";
import { checkGross, checkProduct, sumEarnings } from "./checkStub";
import { readStubHours } from "./readStubHours";
import { readStubRows } from "./readStubRows";

const UNPAID_SECTIONS = ["information", "yearToDate"];
const MEMO_KINDS = ["paidCashTips", "paidOther"];
const MAX_MEMO_ROWS = 8;

function getRowKind(row, index, rows) {
  const { rule, section } = row;
  if (section === "yearToDate") return null;
  // "Hourly rate" names a pay row only where it has hours.
  if (!row.hours && matchesLabel(RATE_LABEL_PATTERN, row.label.text)) return null;
  if (rule?.kind === "paidGross") {
    // Some stubs call the hourly row "Gross wages"; a total has no rate.
    const isFirstEarning = rows.findIndex((other) => other.section === "earnings") === index;
    if (isFirstEarning && row.rate && row.hours) return "paidHourly";
    return !rule.isBareTotal || ["earnings", "caption", null].includes(section)
      ? "paidGross"
      : null;
  }
  if (UNPAID_SECTIONS.includes(section)) return null;
  if (section === "deductions") {
    return rule?.kind === "paidFee" || rule?.kind === "paidDraw" || rule?.isTipsOut
      ? rule.kind
      : null;
  }
  if (section === "earnings") return rule ? rule.kind : "paidOther";
  return rule?.needsEarningsSection ? null : (rule?.kind ?? null);
}

function createAmountFinding(row) {
  const { kind, label, amount, rule, section } = row;
  const finding = createFinding(amount, kind, {
    row,
    label: label.text,
    contextCells: [label, row.hours, row.rate].filter(Boolean),
    commissionType: kind === "paidCommission" ? findCommissionType(label.text) : null,
  });
  if (!finding.value) return finding;
  const isRecovery = kind === "paidDraw" && (rule.isNegative || section === "deductions");
  if (isRecovery) finding.value = -Math.abs(finding.value);
  if (kind === "paidFee" || rule?.isTipsOut) finding.value = Math.abs(finding.value);
  if (kind !== "paidGross") finding.check = checkProduct(finding);
  return finding;
}

function markAsTotal(finding, parts) {
  Object.assign(finding, { isSuggested: false, totalOf: parts });
}

// Withdraws subtotals ("Total commission"), and figures that a summary or a second copy repeats.
function withdrawRepeats(findings) {
  const hasEarningsTable = findings.some(({ row }) => row.section === "earnings");
  for (const [kind, group] of groupBy(findings, (finding) => finding.kind)) {
    const isPrimary = ({ row, label }) =>
      !/total/i.test(label) &&
      (row.section === "earnings" || !hasEarningsTable) &&
      row.section !== "caption";
    const counted = [];
    for (const finding of [
      ...group.filter(isPrimary),
      ...group.filter((other) => !isPrimary(other)),
    ]) {
      const repeated = counted.find(({ value }) => Math.abs(value) === Math.abs(finding.value));
      const isCopy =
        repeated &&
        createLabelKey(repeated.label) === createLabelKey(finding.label) &&
        repeated.row.table !== finding.row.table;
      // Cash tips are added to gross and then taken off again.
      const isOffset = repeated && kind === "paidCashTips";
      if (repeated && (isCopy || isOffset || !isPrimary(finding))) markAsTotal(finding, [repeated]);
      else if (
        counted.length > 0 &&
        !isPrimary(finding) &&
        (/total/i.test(finding.label) || sumValues(kind, counted) === finding.value)
      )
        markAsTotal(finding, [...counted]);
      else counted.push(finding);
    }
  }
}

// Returns the smallest set of rows without which the earnings add up to `grossCents`, or null.
function findMemoRows(earnings, grossCents) {
  const excessCents = sumEarnings(earnings) - grossCents;
  const possibleMemos = earnings
    .filter(({ kind, row }) => MEMO_KINDS.includes(kind) || row.section !== "earnings")
    .slice(-MAX_MEMO_ROWS);
  const subsets = possibleMemos.reduce(
    (sets, finding) => [...sets, ...sets.map((set) => [...set, finding])],
    [[]],
  );
  const matches = subsets.filter(
    (set) => set.length < earnings.length && sumEarnings(set) === excessCents,
  );
  return findMinimum(matches, (set) => set.length);
}

function chooseGross(grossFindings, earnings) {
  const getRank = ({ value, row }) => {
    if (value === null) return 4;
    if (findMemoRows(earnings, value)) return row.rule.isBareTotal ? 1 : 0;
    return row.rule.isBareTotal ? 3 : 2;
  };
  // A bare "Total" outside the earnings could total anything, unless the arithmetic confirms it.
  const isCredible = (finding) =>
    !finding.row.rule.isBareTotal ||
    finding.row.section === "earnings" ||
    getRank(finding) === 1 ||
    /current/i.test(finding.label);
  return findMinimum(
    grossFindings.filter(isCredible),
    (finding) => getRank(finding) + (finding.row.section === "earnings" ? 0 : 0.5),
  );
}

// "Tips in" holds all tips, and "Tips out" the cash part of them.
function separateTipsOut(findings) {
  const tipsOut = findings.find(({ row }) => row.rule?.isTipsOut);
  const tipsIn = findings.find(({ kind, label }) => kind === "paidTips" && /in$/i.test(label));
  if (!tipsOut) return;
  tipsOut.isSuggested = Boolean(tipsIn?.value && tipsOut.value);
  if (!tipsOut.isSuggested) return;
  const message = `${tipsIn.label} of ${formatCents(tipsIn.value)} less ${tipsOut.label} of ${formatCents(tipsOut.value)}.`;
  Object.assign(tipsIn, {
    value: tipsIn.value - tipsOut.value,
    check: { isConsistent: true, message },
  });
  tipsIn.isSuggested = tipsIn.value !== 0;
}

function withdrawMemoRows(earnings, gross) {
  const outsideRows = (gross?.value && findMemoRows(earnings, gross.value)) || [];
  const isDeduction = ({ kind, value }) => kind === "paidFee" || (kind === "paidDraw" && value < 0);
  const memoRows = outsideRows.filter((finding) => !isDeduction(finding));
  for (const finding of memoRows) finding.isSuggested = false;
  const notices = memoRows
    .filter(({ row }) => row.section === "earnings")
    .map((finding) => ({
      finding,
      isConsistent: true,
      message: `${finding.label} (${formatCents(finding.value)}) isn't part of the gross, so it isn't suggested.`,
    }));
  return { grossParts: earnings.filter((finding) => !outsideRows.includes(finding)), notices };
}

/** @returns {{findings: Finding[], checks: (Check & {finding?: Finding})[]}} */
export function readStub(layouts) {
  const rows = layouts
    .map(readStubRows)
    .flatMap((pageRows) =>
      pageRows.map((row, index) => ({ ...row, kind: getRowKind(row, index, pageRows) })),
    )
    .filter(({ kind }) => kind);
  const amounts = rows
    .filter(({ kind, amount }) => amount && kind !== "paidHours")
    .map(createAmountFinding);
  const grossFindings = amounts.filter(({ kind }) => kind === "paidGross");
  const payFindings = amounts.filter(({ kind, value }) => kind !== "paidGross" && value !== 0);
  withdrawRepeats(payFindings);

  const earnings = payFindings.filter(
    ({ isSuggested, row }) => isSuggested && row.section !== "deductions" && !row.rule?.isTipsOut,
  );
  const gross = chooseGross(grossFindings, earnings);
  const { grossParts, notices } = withdrawMemoRows(earnings, gross);
  if (gross) gross.check ??= checkGross(gross, grossParts);
  const grossRepeats = grossFindings.filter(
    (other) => other !== gross && other.value === gross?.value,
  );
  for (const repeat of grossRepeats) markAsTotal(repeat, [gross]);
  separateTipsOut(payFindings);

  const checks = gross?.check ? [{ ...gross.check, finding: gross }, ...notices] : notices;
  if (
    !gross?.check?.isConsistent &&
    amounts.some(({ isSuggested, row }) => isSuggested && row.isColumnInferred)
  ) {
    const message =
      "No heading says which column is this period's. Compare each figure with the page.";
    checks.push({ isConsistent: false, message });
  }
  const hourFindings = readStubHours(rows, payFindings);
  return {
    findings: [...payFindings, ...hourFindings, ...(gross ? [gross] : []), ...grossRepeats],
    checks,
  };
}
