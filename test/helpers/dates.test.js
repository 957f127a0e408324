import { addDays, countDaysBetween, formatDateRange, isIsoDate } from "../../src/helpers/dates";

test.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["2027-1-3", false],
  [null, false],
])("isIsoDate(%j) is %s", (value, isValid) => {
  expect(isIsoDate(value)).toBe(isValid);
});

test("addDays crosses a year boundary", () => {
  expect(addDays("2026-12-27", 13)).toBe("2027-01-09");
});

test("countDaysBetween counts calendar days across a daylight-saving date", () => {
  expect(countDaysBetween("2027-03-13", "2027-03-15")).toBe(2);
});

test("formatDateRange names both years when they differ", () => {
  expect(formatDateRange("2026-12-27", "2027-01-09")).toBe("Dec 27, 2026 – Jan 9, 2027");
});
