import { formatCents } from "../../../helpers/money";
import { createFinding } from "../findings";
import { findCommissionType } from "../vocabulary/stubLabels";
import { checkProduct } from "./checkStub";
import { classifyStubRows } from "./classifyStubRows";
import { readStubHours } from "./readStubHours";
import { readStubRows } from "./readStubRows";
import { reconcileWithGross } from "./reconcileWithGross";
import { withdrawRepeats } from "./withdrawRepeats";

const INFERRED_COLUMN_CHECK = {
  isConsistent: false,
  message: "No heading says which column is this period's. Compare each figure with the page.",
};

function createAmountFinding(row) {
  const { kind, label, amount, rule, section } = row;
  const finding = createFinding(amount, kind, {
    row,
    label: label.text,
    contextCells: [label, row.hours, row.rate].filter(Boolean),
    commissionType: kind === "paidCommission" ? findCommissionType(label.text) : null,
    isSuggested: !row.isDoubtful,
  });
  if (!finding.value) return finding;
  const isRecovery = kind === "paidDraw" && (rule.isNegative || section === "deductions");
  if (isRecovery) finding.value = -Math.abs(finding.value);
  if (kind === "paidFee" || rule?.isTipsOut) finding.value = Math.abs(finding.value);
  if (kind !== "paidGross") finding.check = checkProduct(finding);
  return finding;
}

// "Tips in" holds all tips, and "Tips out" the cash part of them.
function separateTipsOut(findings) {
  const tipsOut = findings.find(({ row }) => row.rule?.isTipsOut);
  if (!tipsOut) return;
  const tipsIn = findings.find(({ kind, label }) => kind === "paidTips" && /in$/i.test(label));
  tipsOut.isSuggested = Boolean(tipsIn?.value && tipsOut.value);
  if (!tipsOut.isSuggested) return;

  const [total, cashPart] = [tipsIn, tipsOut].map(
    ({ label, value }) => `${label} (${formatCents(value)})`,
  );
  tipsIn.check = { isConsistent: true, message: `This is ${total} less ${cashPart}.` };
  tipsIn.value -= tipsOut.value;
  tipsIn.isSuggested = tipsIn.value !== 0;
}

/** @returns {{findings: Finding[], checks: (Check & {finding?: Finding})[]}} */
export function readStub(layouts) {
  const rows = layouts.map(readStubRows).flatMap(classifyStubRows);
  const amounts = rows
    .filter(({ kind, amount }) => amount && kind !== "paidHours")
    .map(createAmountFinding);
  const grossFindings = amounts.filter(({ kind }) => kind === "paidGross");
  const payFindings = amounts.filter(({ kind, value }) => kind !== "paidGross" && value !== 0);
  const unlabelledFigures = layouts.flatMap((layout) =>
    layout.rows.flatMap((row) => (row.label ? [] : row.figures)),
  );

  withdrawRepeats(payFindings);
  const { findings, checks } = reconcileWithGross(payFindings, grossFindings, unlabelledFigures);
  separateTipsOut(payFindings);

  const isColumnUncertain =
    !checks.some(({ isConsistent }) => isConsistent) &&
    payFindings.some(({ isSuggested, row }) => isSuggested && row.isColumnInferred);
  const hourFindings = readStubHours(
    rows.filter(({ isDoubtful }) => !isDoubtful),
    payFindings,
  );
  return {
    findings: [...payFindings, ...hourFindings, ...findings],
    checks: isColumnUncertain ? [...checks, INFERRED_COLUMN_CHECK] : checks,
  };
}
