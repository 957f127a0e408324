import fc from "fast-check";
import {
  formatCents,
  formatCentsForInput,
  formatSignedCents,
  parseCents,
} from "../../src/helpers/money";
import { PROPERTY_OPTIONS } from "../fakes/payRecords";

test.each([
  ["45", 4500],
  [".47", 47],
  ["12.5", 1250],
  ["$1,234.50", 123_450],
  ["$ 452.43", 45_243],
  ["-110.7", -11_070],
  ["-$6.00", -600],
  ["(900.23)", -90_023],
  ["900.23-", -90_023],
  ["-0", 0],
])("parseCents reads %j as %i cents", (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(["", "$", ".", "-", "12a", "1.234", "1,23", "1.2.3", "--5", "1e3", "\uFFFD45.00"])(
  "parseCents returns null for %j",
  (text) => {
    expect(parseCents(text)).toBeNull();
  },
);

test.each([formatCents, formatCentsForInput])("parseCents inverts %p", (format) => {
  fc.assert(
    fc.property(fc.integer(), (cents) => {
      expect(parseCents(format(cents))).toBe(cents);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [14_250, "+$142.50"],
  [-5, "−$0.05"],
  [0, "$0.00"],
])("formatSignedCents formats %i as %s", (cents, expectedText) => {
  expect(formatSignedCents(cents)).toBe(expectedText);
});

test("formatCents rejects an absent amount", () => {
  expect(() => formatCents(null)).toThrow("cents must be an integer");
});
