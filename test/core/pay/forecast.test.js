import { forecastPeriod } from "../../../src/core/pay/forecast";
import {
  createDailyEntries,
  createEntries,
  createRecords,
  createTiers,
} from "../../fakes/payRecords";

const TWO_TIERS = { tiers: createTiers({ 0: 40, 200000: 50 }) };
const PERCENT_FEE = {
  commissionBase: "serviceMinusFee",
  productFeeType: "percent",
  productFeeValue: 20,
};
const GREATER_OF = { hourlyRateCents: 1200, tiers: createTiers({ 0: 50 }), payBasis: "greaterOf" };

const forecastEntries = (terms, entries) =>
  forecastPeriod(createRecords({ terms, entries }), "2027-01-12");

test("reaching a flat tier is worth the higher rate on all sales", () => {
  expect(forecastEntries(TWO_TIERS, createEntries({ serviceSales: 180_000 }))).toEqual([
    "$200.00 more in services reaches the 50% tier and adds $280.00 of commission.",
  ]);
});

test("the distance to the next tier allows for a percent fee", () => {
  expect(
    forecastEntries({ ...TWO_TIERS, ...PERCENT_FEE }, createEntries({ serviceSales: 180_000 }))[0],
  ).toMatch(/^\$700\.00 more/);
});

test("a weekly tier counts only the current week", () => {
  const entries = createDailyEntries("serviceSales", { 5: 250_000, 11: 50_000 });
  expect(forecastEntries({ ...TWO_TIERS, window: "week" }, entries)[0]).toMatch(
    /^Jan 10 – Jan 16: \$1,500\.00 more/,
  );
});

test("the top tier has no forecast", () => {
  expect(forecastEntries(TWO_TIERS, createEntries({ serviceSales: 200_000 }))).toEqual([]);
});

test("greater-of pay names the sales at which commission overtakes hourly pay", () => {
  expect(forecastEntries(GREATER_OF, createEntries({ hours: 32, serviceSales: 70_000 }))).toEqual([
    "Commission overtakes your hourly pay so far at $768.01 in services, $68.01 from here.",
  ]);
});

test("greater-of pay says when commission is already ahead", () => {
  expect(forecastEntries(GREATER_OF, createEntries({ hours: 32, serviceSales: 80_000 }))).toEqual([
    "Commission is $16.00 ahead of your hourly pay so far.",
  ]);
});
