import { ENTRY_KINDS } from "../../constants/entryKinds";
import { AGREEMENT_DEFAULTS } from "../../constants/recordDefaults";
import { removeDuplicates, sumBy } from "../../helpers/collections";
import { formatShortDate } from "../../helpers/dates";
import { formatCents } from "../../helpers/money";
import { capitalizeFirst, formatList } from "../../helpers/text";
import { listPayrollTipKinds } from "../agreement/terms";
import { listCrossChecks, swapCrossCheck } from "../entries/crossChecks";
import { describeOrigin } from "../entries/describeEntry";
import {
  getAllowedRange,
  hasCommonDays,
  isDailyEntry,
  isEntryInRange,
} from "../entries/entryDates";
import {
  filterByKind,
  formatValue,
  getEntryValue,
  sumEntryValues,
  sumKind,
} from "../entries/entryValues";
import { calculateExpectedPay, selectAddends, sumComputableCents } from "./calculateExpectedPay";
import { listWorkweeks, STRAIGHT_TIME_HOURS } from "./lines/overtime";
import { createAddEntryFix, FIXES } from "./missingInputs";

// Stubs print hours with two decimals, so 7:20 appears as 7.33.
const STUB_HOURS_TOLERANCE = 0.005;

// A logged day with `presentKind` normally has `absentKind` too.
const DAILY_LOG_PAIRS = [
  { presentKind: "hours", absentKind: "serviceSales" },
  { presentKind: "serviceSales", absentKind: "hours" },
  { presentKind: "serviceSales", absentKind: "ticketCount" },
];

const getKindName = (kind) => ENTRY_KINDS[kind].label.toLowerCase();

function checkTipsOutsidePayroll({ agreement, entries }) {
  if (listPayrollTipKinds(agreement).length > 0 || !sumKind(entries, "paidTips")) return [];
  const message =
    "The stub pays tips, but your terms keep tips outside payroll. They are in recorded pay and not in expected pay.";
  return [{ id: "tipsOutsidePayroll", message, fix: FIXES.editAgreement }];
}

function checkDailyLogGaps({ period, entries }, { expectedPay }) {
  const usedKinds = new Set(
    expectedPay.lines.flatMap((line) => line.entries).map((entry) => entry.kind),
  );
  return DAILY_LOG_PAIRS.filter(({ absentKind }) => usedKinds.has(absentKind)).flatMap(
    ({ presentKind, absentKind }) => {
      const loggedEntries = filterByKind(entries, presentKind).filter(
        (entry) =>
          isDailyEntry(entry) &&
          getEntryValue(entry) > 0 &&
          entry.rateCents === null &&
          entry.ratePct === null &&
          isEntryInRange(entry, getAllowedRange(period, absentKind)),
      );
      const counterparts = filterByKind(entries, absentKind);
      const gapDates = removeDuplicates(loggedEntries.map((entry) => entry.date))
        .filter((date) => !counterparts.some((entry) => hasCommonDays(entry, { date })))
        .sort();
      if (gapDates.length === 0) return [];

      const subject = `${formatList(gapDates.map(formatShortDate))} ${gapDates.length === 1 ? "has" : "have"}`;
      return {
        id: `dayWithout:${absentKind}`,
        message: `${subject} ${getKindName(presentKind)} and no ${getKindName(absentKind)}.`,
        fix: createAddEntryFix(absentKind, { date: gapDates[0], throughDate: null }),
      };
    },
  );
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

function checkNewerAgreement({ agreement, period }, { agreements }) {
  const newerAgreement = agreements.find(
    ({ effectiveFrom }) =>
      effectiveFrom > agreement.effectiveFrom &&
      effectiveFrom > period.startDate &&
      effectiveFrom <= period.endDate,
  );
  if (!newerAgreement) return [];
  const isRaiseApplied =
    period.raiseDate === newerAgreement.effectiveFrom &&
    period.raiseHourlyRateCents === newerAgreement.hourlyRateCents;
  if (isRaiseApplied && differsOnlyInHourlyRate(agreement, newerAgreement)) return [];

  const message = `Newer pay terms start on ${formatShortDate(newerAgreement.effectiveFrom)}, inside this period. The earlier terms are used here.`;
  return [{ id: "newerAgreement", message, fix: FIXES.editPeriod }];
}

function describePayImpact(context, expectedPay, swappedEntries) {
  const swappedPay = calculateExpectedPay({
    ...context,
    entries: swappedEntries,
  });
  const listComputableIds = ({ lines }) =>
    lines
      .filter((line) => line.cents !== null)
      .map((line) => line.id)
      .join();
  if (listComputableIds(swappedPay) !== listComputableIds(expectedPay)) return "";
  const changeCents =
    sumComputableCents(swappedPay.addends) - sumComputableCents(expectedPay.addends);
  if (changeCents === 0) return "";
  return ` Counting it instead would ${changeCents > 0 ? "raise" : "lower"} expected pay by ${formatCents(Math.abs(changeCents))}.`;
}

function checkCrossChecks(context, { allEntries, sources, expectedPay }) {
  return listCrossChecks(allEntries).flatMap((crossCheck) => {
    const { kind, excludedEntries, countedEntries, uncoveredEntries } = crossCheck;
    if (
      countedEntries.length === 0 ||
      sumEntryValues(excludedEntries) === sumEntryValues(countedEntries)
    )
      return [];

    const describeSide = (sideEntries) =>
      `${describeOrigin(sideEntries[0], sources)} has ${formatValue(kind, sumEntryValues(sideEntries))}`;
    const remainder =
      uncoveredEntries.length > 0
        ? ` Its ${formatValue(kind, sumEntryValues(uncoveredEntries))} on other days counts either way.`
        : "";
    const impact = describePayImpact(context, expectedPay, swapCrossCheck(allEntries, crossCheck));
    return {
      id: `crossCheck:${kind}:${excludedEntries[0].originId}`,
      message: `${ENTRY_KINDS[kind].label}: ${describeSide(countedEntries)}, which is counted. ${capitalizeFirst(describeSide(excludedEntries))}.${impact}${remainder}`,
      fix: {
        type: "countCrossCheck",
        label: `Count ${describeOrigin(excludedEntries[0], sources)} instead`,
        entryId: excludedEntries[0].id,
      },
    };
  });
}

function checkStubHours({ entries }) {
  const loggedHours = sumKind(entries, "hours");
  const stubHours = sumKind(entries, "paidHours");
  if (
    loggedHours === null ||
    stubHours === null ||
    Math.abs(loggedHours - stubHours) <= STUB_HOURS_TOLERANCE
  )
    return [];
  const message = `The stub shows ${formatValue("hours", stubHours)}, and your records show ${formatValue("hours", loggedHours)}.`;
  return [{ id: "stubHours", message, fix: FIXES.viewEntries }];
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

const CHECKS = [
  checkTipsOutsidePayroll,
  checkDailyLogGaps,
  checkOvertimeTerm,
  checkNewerAgreement,
  checkCrossChecks,
  checkStubHours,
  checkDrawOffset,
];

// `records` is {expectedPay, allEntries, agreements, sources}.
export function findNotices(context, records) {
  return CHECKS.flatMap((runCheck) => runCheck(context, records));
}
