// Gaps in her records, and records that disagree.
import { ENTRY_KINDS } from "../../../constants/entryKinds";
import { removeDuplicates } from "../../../helpers/collections";
import { formatShortDate } from "../../../helpers/dates";
import { formatCents } from "../../../helpers/money";
import { capitalizeFirst, formatShortList } from "../../../helpers/text";
import { listCrossChecks, swapCrossCheck } from "../../entries/crossChecks";
import { describeOrigin } from "../../entries/describeEntry";
import {
  getAllowedRange,
  hasCommonDays,
  isDailyEntry,
  isEntryInRange,
} from "../../entries/entryDates";
import {
  filterByKind,
  formatValue,
  getEntryValue,
  sumEntryValues,
  sumKind,
} from "../../entries/entryValues";
import { calculateExpectedPay, sumComputableCents } from "../calculateExpectedPay";
import { createAddEntryFix, FIXES } from "../missingInputs";

// Stubs print hours with two decimals, so 7:20 appears as 7.33.
const STUB_HOURS_TOLERANCE = 0.005;

// A logged day with `presentKind` normally has `absentKind` too.
const DAILY_LOG_PAIRS = [
  { presentKind: "hours", absentKind: "serviceSales" },
  { presentKind: "serviceSales", absentKind: "hours" },
  { presentKind: "serviceSales", absentKind: "ticketCount" },
];

const getKindName = (kind) => ENTRY_KINDS[kind].label.toLowerCase();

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

      const subject = `${formatShortList(gapDates.map(formatShortDate))} ${gapDates.length === 1 ? "has" : "have"}`;
      return {
        id: `dayWithout:${absentKind}`,
        message: `${subject} ${getKindName(presentKind)} and no ${getKindName(absentKind)}.`,
        fix: createAddEntryFix(absentKind, { date: gapDates[0], throughDate: null }),
      };
    },
  );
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

function describeDifferingDays({ excludedEntries, countedEntries }) {
  const bothSides = [...excludedEntries, ...countedEntries];
  if (!bothSides.every(isDailyEntry)) return "";
  const sumDay = (sideEntries, date) =>
    sumEntryValues(sideEntries.filter((entry) => entry.date === date));
  const dates = removeDuplicates(bothSides.map(({ date }) => date)).filter(
    (date) => sumDay(excludedEntries, date) !== sumDay(countedEntries, date),
  );
  return ` They differ on ${formatShortList(dates.sort().map(formatShortDate))}.`;
}

function checkCrossChecks(context, { allEntries, sources, expectedPay }) {
  return listCrossChecks(allEntries, context.period.overlapDecisions).flatMap((crossCheck) => {
    const { kind, excludedEntries, countedEntries } = crossCheck;
    if (
      countedEntries.length === 0 ||
      sumEntryValues(excludedEntries) === sumEntryValues(countedEntries)
    )
      return [];

    const describeSide = (sideEntries) =>
      `${describeOrigin(sideEntries[0], sources)} has ${formatValue(kind, sumEntryValues(sideEntries))}`;
    const impact = describePayImpact(context, expectedPay, swapCrossCheck(allEntries, crossCheck));
    return {
      id: `crossCheck:${kind}:${excludedEntries[0].originId}`,
      message: `${ENTRY_KINDS[kind].label}: ${describeSide(countedEntries)}, which is counted. ${capitalizeFirst(describeSide(excludedEntries))}.${describeDifferingDays(crossCheck)}${impact}`,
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

export const ENTRY_CHECKS = [checkDailyLogGaps, checkCrossChecks, checkStubHours];
