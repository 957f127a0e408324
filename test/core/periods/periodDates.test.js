import { PERIOD_DEFAULTS } from "../../../src/constants/recordDefaults";
import {
  getFollowingDates,
  getScheduleDates,
  PAY_SCHEDULES,
} from "../../../src/core/periods/periodDates";

test.each([
  ["weekly", "2027-02-14", "2027-02-20"],
  ["twoWeekly", "2027-02-07", "2027-02-20"],
  ["twiceMonthly", "2027-02-16", "2027-02-28"],
  ["monthly", "2027-02-01", "2027-02-28"],
])("the %s period around Feb 17 is %s to %s", (scheduleId, startDate, endDate) => {
  expect(
    getScheduleDates(scheduleId, PAY_SCHEDULES[scheduleId].getStartDate("2027-02-17")),
  ).toMatchObject({ startDate, endDate });
});

test.each([
  ["2027-01-03", "2027-01-16", "2027-01-17", "2027-01-30"],
  ["2027-01-01", "2027-01-15", "2027-01-16", "2027-01-31"],
  ["2027-02-16", "2027-02-28", "2027-03-01", "2027-03-15"],
  ["2027-01-01", "2027-01-31", "2027-02-01", "2027-02-28"],
  ["2027-01-02", "2027-01-15", "2027-01-16", "2027-01-29"],
])("%s to %s is followed by %s to %s", (startDate, endDate, expectedStart, expectedEnd) => {
  expect(
    getFollowingDates({ ...PERIOD_DEFAULTS, startDate, endDate, payDate: endDate }),
  ).toMatchObject({ startDate: expectedStart, endDate: expectedEnd });
});

test("the following period keeps the delay before payday", () => {
  const period = {
    ...PERIOD_DEFAULTS,
    startDate: "2027-01-03",
    endDate: "2027-01-16",
    payDate: "2027-01-20",
  };
  expect(getFollowingDates(period).payDate).toBe("2027-02-03");
});
