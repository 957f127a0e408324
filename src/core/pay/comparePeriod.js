import { PAY_LINES } from "../../constants/payLines";
import { convertHoursToFraction } from "../../helpers/hours";
import { listPayrollTipKinds } from "../agreement/terms";
import { isCounted, sumEntryValues, sumKind } from "../entries/entryValues";
import { getStubValue } from "../entries/stubCopies";
import { divideAndRound } from "./arithmetic";
import { buildLines, buildTotal } from "./buildLines";
import { calculateExpectedPay } from "./calculateExpectedPay";
import { createBlocker, findMissingKinds, FIXES, mergeMissing } from "./missingInputs";
import { findNotices } from "./notices/findNotices";
import { collectRecordedPay, selectRecordedEntries } from "./recordedPay";

const MISSING_AGREEMENT = createBlocker(
  "agreement",
  "Pay terms",
  "No pay terms cover this period yet.",
  {
    ...FIXES.editAgreement,
    label: "Set up pay terms",
  },
);

function addStubValue(missing, entries) {
  const isForWholePeriod = missing.id === missing.kind;
  const stubValue = isForWholePeriod ? getStubValue(entries, missing.kind) : null;
  return stubValue === null ? missing : { ...missing, stubValue };
}

function determineOutcome(total, lines, notices) {
  if (total.difference === null) return "incomplete";
  if (total.difference !== 0) return total.difference < 0 ? "less" : "more";
  if (lines.some((line) => line.difference !== null && line.difference !== 0)) return "linesDiffer";
  if (notices.length > 0) return "needsCheck";
  const isVerified = (line) => line.difference === 0 || PAY_LINES[line.id]?.isInformation;
  return lines.every(isVerified) ? "matches" : "totalMatches";
}

export function calculateHourlyCents(cents, hours) {
  return cents !== null && hours > 0 ? divideAndRound(cents, convertHoursToFraction(hours)) : null;
}

function calculateEffectiveRates(entries, recordedPay, expectsPayrollTips) {
  const hours = sumKind(entries, "hours");
  const { grossCents, unitemizedCents } = recordedPay;
  const tipEntries = selectRecordedEntries(recordedPay, ["tips", "cashTips"]);
  const areTipsKnown = tipEntries.length > 0 || unitemizedCents === 0 || !expectsPayrollTips;
  const centsWithoutTips =
    grossCents !== null && areTipsKnown ? grossCents - sumEntryValues(tipEntries) : null;
  return {
    hours,
    effectiveHourlyCents: calculateHourlyCents(grossCents, hours),
    effectiveHourlyWithoutTipsCents: calculateHourlyCents(centsWithoutTips, hours),
  };
}

function compareWithoutAgreement(entries) {
  const recordedPay = collectRecordedPay(entries, []);
  return {
    lines: [],
    total: buildTotal({ addends: [], missing: [MISSING_AGREEMENT] }, recordedPay),
    outcome: "noAgreement",
    missing: [MISSING_AGREEMENT],
    notices: [],
    ...calculateEffectiveRates(entries, recordedPay, true),
  };
}

function compareWithAgreement(context, records) {
  const { agreement, period, entries } = context;
  const expectedPay = calculateExpectedPay(context);
  const recordedPay = collectRecordedPay(
    entries,
    expectedPay.lines.map((line) => line.id),
  );
  const expectsPayrollTips = listPayrollTipKinds(agreement).length > 0;

  const lines = buildLines({ period, expectedPay, recordedPay }).filter(
    (line) => line.id !== "tips" || expectsPayrollTips,
  );
  const { addends } = expectedPay;
  const total = buildTotal(
    { addends, missing: mergeMissing(addends.map((addend) => addend.missing)) },
    recordedPay,
  );
  const notices = findNotices(context, { ...records, expectedPay });
  const missing = mergeMissing([
    ...lines.map((line) => line.missing),
    findMissingKinds(entries, ["paidGross"]),
  ]);
  return {
    lines,
    total,
    outcome: determineOutcome(total, lines, notices),
    missing: missing.map((missingInput) => addStubValue(missingInput, entries)),
    notices,
    ...calculateEffectiveRates(entries, recordedPay, expectsPayrollTips),
  };
}

export function comparePeriod({ agreement, period, entries, agreements = [], sources = [] }) {
  const countedEntries = entries.filter(isCounted);
  const comparison = agreement
    ? compareWithAgreement(
        { agreement, period, entries: countedEntries },
        { allEntries: entries, agreements, sources },
      )
    : compareWithoutAgreement(countedEntries);
  const derivedStatus = comparison.missing.length === 0 ? "complete" : "draft";
  return {
    ...comparison,
    isPartial: comparison.total.missing.length > 0,
    status: period.status === "reported" ? "reported" : derivedStatus,
  };
}
