// Signs that the terms in use may not be the terms that she was paid under.
import { AGREEMENT_DEFAULTS } from "../../../constants/recordDefaults";
import { sumBy } from "../../../helpers/collections";
import { formatShortDate } from "../../../helpers/dates";
import { formatCents } from "../../../helpers/money";
import { listPayrollTipKinds } from "../../agreement/terms";
import { sumKind } from "../../entries/entryValues";
import { selectAddends } from "../calculateExpectedPay";
import { listWorkweeks, STRAIGHT_TIME_HOURS } from "../lines/overtime";
import { FIXES } from "../missingInputs";

function checkTipsOutsidePayroll({ agreement, entries }) {
  if (listPayrollTipKinds(agreement).length > 0 || !sumKind(entries, "paidTips")) return [];
  const message =
    "The stub pays tips, but your terms keep tips outside payroll. They are in recorded pay and not in expected pay.";
  return [{ id: "tipsOutsidePayroll", message, fix: FIXES.editAgreement }];
}

function checkOvertimeTerm(context) {
  const { agreement, entries } = context;
  if (agreement.overtime !== "none") return [];
  const { workweeks } = listWorkweeks(context);
  const hasLongWeek =
    workweeks.some(({ overtimeHours }) => overtimeHours > 0) ||
    sumKind(entries, "hours") > STRAIGHT_TIME_HOURS * workweeks.length;
  const stubPaysOvertime = Boolean(sumKind(entries, "paidOvertime"));
  if (!hasLongWeek && !stubPaysOvertime) return [];

  const cause = stubPaysOvertime ? "The stub pays overtime" : "A workweek has more than 40 hours";
  return [
    {
      id: "overtimeNotInTerms",
      message: `${cause}, and your terms have no overtime.`,
      fix: FIXES.editAgreement,
    },
  ];
}

function differsOnlyInHourlyRate(first, second) {
  return Object.keys(AGREEMENT_DEFAULTS).every(
    (term) =>
      term === "hourlyRateCents" || JSON.stringify(first[term]) === JSON.stringify(second[term]),
  );
}

function createRaiseFix({ effectiveFrom, hourlyRateCents }) {
  return {
    type: "changePeriod",
    label: `Use ${formatCents(hourlyRateCents)} an hour from ${formatShortDate(effectiveFrom)}`,
    changes: { raiseDate: effectiveFrom, raiseHourlyRateCents: hourlyRateCents },
  };
}

function checkNewerAgreement({ agreement, period }, { agreements }) {
  const newerAgreement = agreements.find(
    ({ effectiveFrom }) =>
      effectiveFrom > agreement.effectiveFrom &&
      effectiveFrom > period.startDate &&
      effectiveFrom <= period.endDate,
  );
  if (!newerAgreement) return [];
  const { effectiveFrom, hourlyRateCents } = newerAgreement;
  const isRaiseApplied =
    period.raiseDate === effectiveFrom && period.raiseHourlyRateCents === hourlyRateCents;
  const hasUnusedRate = !isRaiseApplied && hourlyRateCents !== agreement.hourlyRateCents;
  if (!hasUnusedRate && differsOnlyInHourlyRate(agreement, newerAgreement)) return [];

  const message = `Newer pay terms start on ${formatShortDate(effectiveFrom)}, inside this period. The earlier terms are used here.`;
  const fix =
    hasUnusedRate && hourlyRateCents > 0 ? createRaiseFix(newerAgreement) : FIXES.editPeriod;
  return [{ id: "newerAgreement", message, fix }];
}

function checkSalesWithoutCommission({ period, entries }) {
  if (
    !period.noCommission ||
    !["serviceSales", "retailSales"].some((kind) => sumKind(entries, kind))
  )
    return [];
  const message =
    "This period has sales, but its check is marked as paying no commission. To check them, enter them in the period whose check pays for them.";
  return [{ id: "salesWithoutCommission", message, fix: FIXES.viewEntries }];
}

function checkDrawOffset({ entries }, { expectedPay }) {
  const paidDrawCents = sumKind(entries, "paidDraw");
  const recoveredCents = sumBy(selectAddends(expectedPay, ["drawRecovered"]), (line) => line.cents);
  if (paidDrawCents === null || paidDrawCents >= recoveredCents) return [];
  const message = `The stub takes back ${formatCents(-paidDrawCents)} of draw. If that draw came on an earlier check for these dates, add that check too.`;
  return [
    { id: "drawOffset", message, fix: { type: "typeStub", label: "Type in the other check" } },
  ];
}

export const TERM_CHECKS = [
  checkTipsOutsidePayroll,
  checkOvertimeTerm,
  checkNewerAgreement,
  checkSalesWithoutCommission,
  checkDrawOffset,
];
