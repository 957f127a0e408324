import { groupBy } from "../../../helpers/collections";
import { addDays } from "../../../helpers/dates";
import { convertHoursToFraction } from "../../../helpers/hours";
import { filterByKind, sumEntryValues } from "../../entries/entryValues";
import { sumFractions } from "../arithmetic";
import { toHourlyRateFigure, toHoursFigure, toMoneyFigure } from "../figures";
import { createMissingDates, findMissingKinds } from "../missingInputs";
import { findUnassignableEntries, splitIntoWindows } from "../windows";

export function selectRegularHours(entries) {
  return filterByKind(entries, "hours").filter((entry) => entry.rateCents === null);
}

function getRateCents({ agreement, period }, entry) {
  if (entry.rateCents !== null) return entry.rateCents;
  const isAfterRaise =
    period.raiseDate !== null && (entry.date ?? period.startDate) >= period.raiseDate;
  return isAfterRaise ? period.raiseHourlyRateCents : agreement.hourlyRateCents;
}

function findHoursSpanningRaise({ period, entries }) {
  if (period.raiseDate === null || period.raiseDate <= period.startDate) return [];
  return findUnassignableEntries(selectRegularHours(entries), [
    { startDate: period.startDate, endDate: addDays(period.raiseDate, -1) },
    { startDate: period.raiseDate, endDate: period.endDate },
  ]);
}

/** @type {LineRule} */
export const hourlyRule = {
  id: "hourly",

  isApplicable: ({ agreement, period, entries }) =>
    agreement.hourlyRateCents > 0 ||
    period.raiseHourlyRateCents > 0 ||
    entries.some((entry) => entry.rateCents > 0),

  listInputKinds: () => ["hours"],

  findMissing: (context) => [
    ...findMissingKinds(context.entries, ["hours"]),
    ...findHoursSpanningRaise(context).map(createMissingDates),
  ],

  listWindows({ agreement, period }) {
    const unit =
      agreement.payBasis === "greaterOf" && !period.noCommission ? agreement.window : "period";
    return splitIntoWindows(period, unit, agreement.workweekStart);
  },

  calculateWindow(context, entries) {
    const entriesByRate = groupBy(entries, (entry) => getRateCents(context, entry));
    const rateGroups = [...entriesByRate].map(([rateCents, rateEntries]) => {
      const hours = sumEntryValues(rateEntries);
      return { rateCents, hours, amount: convertHoursToFraction(hours).mul(rateCents) };
    });
    return {
      amount: sumFractions(rateGroups.map(({ amount }) => amount)),
      steps: rateGroups.map(({ rateCents, hours, amount }) => [
        toHoursFigure(hours),
        " hours × ",
        toHourlyRateFigure(rateCents),
        " = ",
        toMoneyFigure(amount),
      ]),
      listEntryAmounts: () =>
        entries.map((entry) =>
          convertHoursToFraction(entry.quantity).mul(getRateCents(context, entry)),
        ),
    };
  },
};
