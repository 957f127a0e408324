import { addDays, addMonths, countDaysBetween, getMonthEnd, getWeekday } from "../../helpers/dates";

const DEFAULT_PAY_DELAY_DAYS = 6;

const getDayOfMonth = (date) => Number(date.slice(8));
const setDayOfMonth = (date, day) => `${date.slice(0, 8)}${String(day).padStart(2, "0")}`;
const getWeekStart = (date) => addDays(date, -getWeekday(date));

export const PAY_SCHEDULES = {
  weekly: {
    label: "Weekly",
    getStartDate: getWeekStart,
    getEndDate: (startDate) => addDays(startDate, 6),
  },
  twoWeekly: {
    label: "Every two weeks",
    getStartDate: (today) => addDays(getWeekStart(today), -7),
    getEndDate: (startDate) => addDays(startDate, 13),
  },
  twiceMonthly: {
    label: "Twice a month",
    getStartDate: (today) => setDayOfMonth(today, getDayOfMonth(today) <= 15 ? 1 : 16),
    getEndDate: (startDate) =>
      getDayOfMonth(startDate) <= 15 ? setDayOfMonth(startDate, 15) : getMonthEnd(startDate),
  },
  monthly: {
    label: "Monthly",
    getStartDate: (today) => setDayOfMonth(today, 1),
    getEndDate: (startDate) => addDays(addMonths(startDate, 1), -1),
  },
};

export function getScheduleDates(scheduleId, startDate) {
  const endDate = PAY_SCHEDULES[scheduleId].getEndDate(startDate);
  return { startDate, endDate, payDate: addDays(endDate, DEFAULT_PAY_DELAY_DAYS) };
}

function getFollowingRange(previousStart, previousEnd) {
  const { twiceMonthly, monthly } = PAY_SCHEDULES;
  const startDate = addDays(previousEnd, 1);
  const isHalfMonth =
    twiceMonthly.getStartDate(previousStart) === previousStart &&
    twiceMonthly.getEndDate(previousStart) === previousEnd;
  if (isHalfMonth) return { startDate, endDate: twiceMonthly.getEndDate(startDate) };
  if (monthly.getEndDate(previousStart) === previousEnd)
    return { startDate, endDate: monthly.getEndDate(startDate) };
  return { startDate, endDate: addDays(startDate, countDaysBetween(previousStart, previousEnd)) };
}

export function getFollowingDates(period) {
  const { startDate, endDate } = getFollowingRange(period.startDate, period.endDate);
  const commissionRange =
    period.commissionStartDate &&
    getFollowingRange(period.commissionStartDate, period.commissionEndDate);
  return {
    startDate,
    endDate,
    payDate: addDays(endDate, countDaysBetween(period.endDate, period.payDate)),
    commissionStartDate: commissionRange?.startDate ?? null,
    commissionEndDate: commissionRange?.endDate ?? null,
  };
}
