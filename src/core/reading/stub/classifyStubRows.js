import { matchesLabel } from "../vocabulary/labelKeys";
import { HOURS_LABEL_PATTERN, RATE_LABEL_PATTERN } from "../vocabulary/stubLabels";
import { findColumnRole } from "./findStubHeaders";

const GROSS_SECTIONS = ["earnings", "caption", null];
const DEDUCTED_KINDS = ["paidFee", "paidDraw"];

function getGrossRowKind(row, rows) {
  // Some stubs call the hourly row "Gross wages"; a total has no rate.
  const isFirstEarning = rows.find(({ section }) => section === "earnings") === row;
  if (isFirstEarning && row.rate && row.hours) return "paidHourly";
  return !row.rule.isBareTotal || GROSS_SECTIONS.includes(row.section) ? "paidGross" : null;
}

function getRowKind(row, rows) {
  const { label, rule, section, hours, rate, basis } = row;
  if (section === "yearToDate") return null;
  // "Hourly rate" names a pay row only where it has hours.
  if (!hours && matchesLabel(RATE_LABEL_PATTERN, label.text)) return null;
  if (rule?.kind === "paidGross") return getGrossRowKind(row, rows);
  if ((rule?.isSales || rule?.needsEarningsSection) && rate && basis) return "paidCommission";
  if (section === "earnings" && !findColumnRole(label)) return rule ? rule.kind : "paidOther";
  return rule?.needsEarningsSection ? null : (rule?.kind ?? null);
}

function isInUnpaidSection({ section, kind, rule }) {
  if (section === "deductions") return !DEDUCTED_KINDS.includes(kind) && !rule?.isTipsOut;
  return section === "information";
}

// "Regular hours 72.50" is a pay row in a table, but hours in a list that has "Regular pay" too.
function holdsOnlyHours(row, rows) {
  const namesHours = ({ label }) => matchesLabel(HOURS_LABEL_PATTERN, label.text);
  if (!row.amount || row.hours || row.amount.text.includes("$") || !namesHours(row)) return false;
  return rows.some(
    (other) =>
      other.amount &&
      ((other.kind === row.kind && !namesHours(other)) ||
        (other.kind !== "paidGross" && other.amount.text.includes("$"))),
  );
}

// Returns the StubRows of one page that have an entry `kind`. A row that `isDoubtful` has a pay
// label in a section that holds no pay.
export function classifyStubRows(pageRows) {
  const rows = pageRows
    .map((row) => ({ ...row, kind: getRowKind(row, pageRows) }))
    .filter(({ kind }) => kind);
  return rows.map((row) => ({
    ...row,
    ...(holdsOnlyHours(row, rows) && { hours: row.amount, amount: undefined }),
    isDoubtful: row.kind !== "paidGross" && isInUnpaidSection(row),
  }));
}
