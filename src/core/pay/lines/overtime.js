import { convertHoursToFraction, sumHours } from "../../../helpers/hours";
import { clampNumber } from "../../../helpers/numbers";
import { hasSeparateCommissionDates, isDateInRange } from "../../entries/entryDates";
import { filterByKind, sumEntryValues } from "../../entries/entryValues";
import { sumFractions, ZERO } from "../arithmetic";
import { createComputedLine, createUncomputableLine, roundWindow } from "../calculateLine";
import { toHourlyRateFigure, toHoursFigure, toMoneyFigure } from "../figures";
import { createMissingDates, findMissingKinds, mergeMissing } from "../missingInputs";
import {
  countDaysIntoWorkweek,
  findUnassignableEntries,
  formatWindow,
  selectWindowEntries,
  splitIntoWindows,
} from "../windows";
import { LINE_RULES } from "./rules";

const LINE_ID = "overtime";
export const STRAIGHT_TIME_HOURS = 40;

// Each workweek with its hours in this period and the part of them after the week's 40th.
export function listWorkweeks({ agreement, period, entries }) {
  const ranges = splitIntoWindows(period, "week", agreement.workweekStart);
  const hourEntries = filterByKind(entries, "hours");
  const unassignable = findUnassignableEntries(hourEntries, ranges);
  const assignable = hourEntries.filter((entry) => !unassignable.includes(entry));
  const earlierHours = startsMidWorkweek({ agreement, period })
    ? sumEntryValues(filterByKind(entries, "hoursBeforePeriod"))
    : 0;

  const workweeks = ranges.map((range, index) => {
    const hours = sumEntryValues(selectWindowEntries(assignable, range, ranges));
    const priorHours = index === 0 ? earlierHours : 0;
    const overtimeHours = clampNumber(
      sumHours([priorHours, hours, -STRAIGHT_TIME_HOURS]),
      0,
      hours,
    );
    return { ...range, hours, priorHours, overtimeHours };
  });
  const canExceedStraightTime =
    sumHours([earlierHours, sumEntryValues(hourEntries)]) > STRAIGHT_TIME_HOURS;
  return { workweeks, undatedEntries: canExceedStraightTime ? unassignable : [] };
}

function startsMidWorkweek({ agreement, period }) {
  return countDaysIntoWorkweek(period.startDate, agreement.workweekStart) > 0;
}

function createHoursStep(workweek) {
  const priorSegments =
    workweek.priorHours > 0
      ? [" after ", toHoursFigure(workweek.priorHours), " earlier that week"]
      : [];
  return [
    toHoursFigure(workweek.hours),
    " hours",
    ...priorSegments,
    ", of which ",
    toHoursFigure(workweek.overtimeHours),
    " are overtime",
  ];
}

function calculatePremium(straightTimePay, hours, overtimeHours) {
  const regularRate = straightTimePay.div(convertHoursToFraction(hours));
  const amount = regularRate.div(2).mul(convertHoursToFraction(overtimeHours));
  const rateFigure = toHourlyRateFigure(regularRate);
  return {
    amount,
    steps: [
      [
        "Regular rate: ",
        toMoneyFigure(straightTimePay),
        " ÷ ",
        toHoursFigure(hours),
        " hours = ",
        rateFigure,
      ],
      [toHoursFigure(overtimeHours), " hours × half of ", rateFigure, " = ", toMoneyFigure(amount)],
    ],
  };
}

// The unrounded part of `line` that was earned in `workweek`, as a WindowResult.
function calculateWeekShare(context, line, workweek, workweeks) {
  if (line.windows.length > 1) {
    const weekWindows = line.windows.filter(({ startDate }) => isDateInRange(startDate, workweek));
    return { amount: sumFractions(weekWindows.map(({ amount }) => amount)) };
  }
  const undatedEntries = findUnassignableEntries(line.entries, workweeks);
  if (undatedEntries.length > 0) return { missing: undatedEntries.map(createMissingDates) };
  const rule = LINE_RULES.find(({ id }) => id === line.id);
  return rule.calculateWindow(
    context,
    selectWindowEntries(line.entries, workweek, workweeks),
    workweek,
  );
}

function calculateByWeek(context, workweeks, straightTimeLines) {
  return workweeks.map((workweek) => {
    const hoursStep = createHoursStep(workweek);
    if (workweek.overtimeHours === 0) return { range: workweek, amount: ZERO, steps: [hoursStep] };

    const shares = straightTimeLines.map((line) =>
      calculateWeekShare(context, line, workweek, workweeks),
    );
    const missing = shares.flatMap((share) => share.missing ?? []);
    if (missing.length > 0) return { missing };

    const weekPay = sumFractions(shares.map(({ amount }) => amount));
    const { amount, steps } = calculatePremium(weekPay, workweek.hours, workweek.overtimeHours);
    return { range: workweek, amount, steps: [hoursStep, ...steps] };
  });
}

function calculateByPeriod({ period }, workweeks, straightTimeLines) {
  const { amount, steps } = calculatePremium(
    sumFractions(straightTimeLines.map((line) => line.amount)),
    sumHours(workweeks.map(({ hours }) => hours)),
    sumHours(workweeks.map(({ overtimeHours }) => overtimeHours)),
  );
  const weekSteps = workweeks.map((workweek) => [
    `${formatWindow(workweek)}: `,
    ...createHoursStep(workweek),
  ]);
  return [{ range: period, amount, steps: [...weekSteps, ...steps] }];
}

function calculateResults(context, straightTimeLines) {
  const { agreement, period, entries } = context;
  const { workweeks, undatedEntries } = listWorkweeks(context);
  const missingHours = [
    ...findMissingKinds(
      entries,
      startsMidWorkweek(context) ? ["hours", "hoursBeforePeriod"] : ["hours"],
    ),
    ...undatedEntries.map(createMissingDates),
  ];
  if (missingHours.length > 0) return [{ missing: missingHours }];

  if (workweeks.every(({ overtimeHours }) => overtimeHours === 0)) {
    return [{ range: period, amount: ZERO, steps: [["No workweek has overtime hours"]] }];
  }
  const missingPay = straightTimeLines.flatMap((line) => line.missing);
  if (missingPay.length > 0) return [{ missing: missingPay }];

  const hasCommission = straightTimeLines.some((line) => !["hourly", "bonus"].includes(line.id));
  const isSettledByPeriod = agreement.window === "period" || hasSeparateCommissionDates(period);
  return workweeks.length === 1 || (hasCommission && isSettledByPeriod)
    ? calculateByPeriod(context, workweeks, straightTimeLines)
    : calculateByWeek(context, workweeks, straightTimeLines);
}

// `straightTimeLines` are hourly pay, commission and bonus, after any greater-of weighing.
export function calculateOvertime(context, straightTimeLines) {
  const entries = context.entries.filter(
    ({ kind }) => kind === "hours" || kind === "hoursBeforePeriod",
  );
  const results = calculateResults(context, straightTimeLines);
  const missing = mergeMissing(results.map((result) => result.missing ?? []));
  if (missing.length > 0) return createUncomputableLine(LINE_ID, missing, entries);

  const windows = results.map((result) => roundWindow(LINE_ID, result.range, result));
  return createComputedLine(LINE_ID, windows, entries);
}
