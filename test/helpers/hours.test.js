import fc from "fast-check";
import { convertHoursToFraction, formatHours, parseHours, sumHours } from "../../src/helpers/hours";
import { PROPERTY_OPTIONS } from "../fakes/payRecords";

test.each(["37.5", "37:30", "37:30:00", " 37.50 "])("parseHours reads %j as 37.5", (text) => {
  expect(parseHours(text)).toBe(37.5);
});

test.each(["", "7:60", "7:5", "-8", "eight", "7,5"])("parseHours returns null for %j", (text) => {
  expect(parseHours(text)).toBeNull();
});

test("7:20 is exactly 22/3 hours", () => {
  expect(convertHoursToFraction(parseHours("7:20")).toFraction()).toBe("22/3");
});

test("sumHours has no floating-point error", () => {
  expect(sumHours([0.1, 0.2])).toBe(0.3);
});

test("formatHours keeps every whole-second duration exact", () => {
  fc.assert(
    fc.property(fc.nat(360_000), (seconds) => {
      expect(parseHours(formatHours(seconds / 3600))).toBe(seconds / 3600);
    }),
    PROPERTY_OPTIONS,
  );
});
