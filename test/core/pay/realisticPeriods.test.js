// Whole periods with their stubs. Each stub's figures are derived in the comment above it.
import {
  compareEntries,
  createDailyEntries,
  createEntries,
  createEntry,
  createTiers,
  ONE_WEEK,
} from "../../fakes/payRecords";

const SHORTFALL_CENTS = 10_000;
const GREATER_OF = { hourlyRateCents: 1400, tiers: createTiers({ 0: 45 }), payBasis: "greaterOf" };
const HOURLY_WITH_OVERTIME = { hourlyRateCents: 1600, overtime: "weekly" };
const DRAW_TERMS = { tiers: createTiers({ 0: 45 }), drawMode: "againstCommission" };

// 30 hours and $1,400 in the first week; 32 hours and $800 in the second.
const TWO_UNEVEN_WEEKS = [
  ...createDailyEntries("hours", { 5: 8, 6: 7.5, 7: 8, 9: 6.5, 12: 8, 13: 8, 14: 8, 16: 8 }),
  ...createDailyEntries("serviceSales", {
    5: 42_000,
    6: 18_000,
    7: 39_000,
    9: 41_000,
    12: 15_000,
    13: 31_000,
    14: 12_000,
    16: 22_000,
  }),
];
// 45 hours in the first week and 35 in the second.
const LONG_FIRST_WEEK = createDailyEntries("hours", {
  4: 9,
  5: 9,
  6: 9,
  7: 9,
  8: 9,
  11: 7,
  12: 7,
  13: 7,
  14: 7,
  15: 7,
});

const SCENARIOS = [
  {
    name: "greater-of pay settled by week",
    terms: { ...GREATER_OF, window: "week" },
    work: TWO_UNEVEN_WEEKS,
    // $630 of commission beats $420; then $448 of hourly pay beats $360.
    stub: { paidCommission: 63_000, paidHourly: 44_800, paidGross: 107_800 },
  },
  {
    name: "greater-of pay settled by day",
    terms: { ...GREATER_OF, window: "day" },
    work: TWO_UNEVEN_WEEKS,
    // Commission days: 189 + 175.50 + 184.50 + 139.50. Hourly days: 105 + 112 + 112 + 112.
    stub: { paidCommission: 68_850, paidHourly: 44_100, paidGross: 112_950 },
  },
  {
    name: "weekly productivity tiers",
    terms: {
      hourlyRateCents: 1200,
      tiers: createTiers({ 0: 0, 2500: 10, 4500: 20 }),
      tierBasis: "salesPerHour",
      window: "week",
    },
    work: TWO_UNEVEN_WEEKS,
    // $46.67 an hour earns 20% of $1,400; exactly $25 an hour earns 10% of $800.
    stub: { paidCommission: 36_000, paidHourly: 74_400, paidGross: 110_400 },
  },
  {
    name: "workweeks cut by a half-month period",
    terms: HOURLY_WITH_OVERTIME,
    period: { startDate: "2027-01-01", endDate: "2027-01-15" },
    work: [
      createEntry("hoursBeforePeriod", 30),
      ...createDailyEntries("hours", { 1: 8, 2: 8, 5: 10, 6: 10, 14: 9 }),
    ],
    // 45 hours at $16, of which 6 fall after the cut week's 40th.
    stub: { paidHourly: 72_000, paidOvertime: 4800, paidGross: 76_800 },
  },
  {
    name: "overtime printed as the extra half",
    terms: HOURLY_WITH_OVERTIME,
    work: LONG_FIRST_WEEK,
    // 80 × $16 and 5 × $8.
    stub: { paidHourly: 128_000, paidOvertime: 4000, paidGross: 132_000 },
  },
  {
    name: "overtime printed as time and a half",
    terms: HOURLY_WITH_OVERTIME,
    work: LONG_FIRST_WEEK,
    // 75 × $16 and 5 × $24.
    stub: { paidHourly: 120_000, paidOvertime: 12_000, paidGross: 132_000 },
  },
  {
    name: "overtime with commission settled by period",
    terms: { ...HOURLY_WITH_OVERTIME, tiers: createTiers({ 0: 10 }) },
    work: [...LONG_FIRST_WEEK, createEntry("serviceSales", 320_000)],
    // ($1,280 + $320) ÷ 80 is a regular rate of $20, so 5 × $10.
    stub: { paidCommission: 32_000, paidHourly: 128_000, paidOvertime: 5000, paidGross: 165_000 },
  },
  {
    name: "commission topped up to hourly pay",
    terms: GREATER_OF,
    work: createEntries({ hours: 70, serviceSales: 180_000 }),
    // $980 of hourly pay beats $810.
    stub: { paidDraw: 17_000, paidCommission: 81_000, paidGross: 98_000 },
  },
  {
    name: "hourly pay topped up to commission",
    terms: GREATER_OF,
    work: createEntries({ hours: 70, serviceSales: 300_000 }),
    // $1,350 of commission beats $980.
    stub: { paidCommission: 37_000, paidHourly: 98_000, paidGross: 135_000 },
  },
  {
    name: "a draw that exceeds earnings",
    terms: DRAW_TERMS,
    work: createEntries({ serviceSales: 100_000, draw: 80_000 }),
    // The $800 draw beats $450.
    stub: { paidDraw: 80_000, paidGross: 80_000 },
  },
  {
    name: "a draw on an earlier check",
    terms: DRAW_TERMS,
    work: createEntries({ serviceSales: 400_000, draw: 80_000 }),
    earlierStub: { paidDraw: 80_000, paidGross: 80_000 },
    // $1,800 of commission, less the $800 already paid.
    stub: { paidCommission: 180_000, paidDraw: -80_000, paidGross: 100_000 },
  },
  {
    name: "cash tips counted in gross",
    terms: { hourlyRateCents: 1500, tipsViaPayroll: true, cashTipsViaPayroll: false },
    work: createEntries({ hours: 60, tipsCard: 41_000, tipsCash: 9000 }),
    // $900 and $410, plus the $120 of cash tips that the stub reports.
    stub: { paidTips: 41_000, paidHourly: 90_000, paidCashTips: 12_000, paidGross: 143_000 },
  },
  {
    name: "a paid holiday in a full week",
    terms: HOURLY_WITH_OVERTIME,
    period: ONE_WEEK,
    work: createEntries({ hours: 38, otherPay: 12_800 }),
    // 38 × $16; the holiday's 8 hours cause no overtime.
    stub: { paidOther: 12_800, paidHourly: 60_800, paidGross: 73_600 },
  },
  {
    name: "a second check for commission",
    terms: { hourlyRateCents: 1200, tiers: createTiers({ 0: 20 }), retailRatePct: 10 },
    work: [...TWO_UNEVEN_WEEKS, createEntry("retailSales", 25_000)],
    earlierStub: { paidHourly: 74_400, paidGross: 74_400 },
    // $440 on services and $25 on retail, printed as one figure.
    stub: { paidCommission: 46_500, paidGross: 46_500 },
  },
  {
    name: "a product fee deducted below gross",
    terms: {
      tiers: createTiers({ 0: 50 }),
      commissionBase: "serviceThenFee",
      productFeeType: "percent",
      productFeeValue: 6,
    },
    work: createEntries({ serviceSales: 300_000 }),
    // Gross is the $1,500 before the $180 fee.
    stub: { paidCommission: 150_000, paidFee: 18_000, paidGross: 150_000 },
  },
];

const listLineDifferences = ({ lines }) =>
  lines.map(({ difference }) => difference).filter(Boolean);

describe.each(SCENARIOS)("$name", ({ terms, period, work, earlierStub = {}, stub }) => {
  const compareWithStub = (figures) =>
    compareEntries(
      terms,
      [...work, ...createEntries(earlierStub), ...createEntries(figures)],
      period,
    );

  test("correct pay has no difference", () => {
    const comparison = compareWithStub(stub);
    expect(comparison).toMatchObject({ total: { difference: 0 }, notices: [] });
    expect(listLineDifferences(comparison)).toEqual([]);
  });

  test("$100 less on the stub's first line is found, on one line and in the total", () => {
    const [[firstKind, firstCents]] = Object.entries(stub);
    const comparison = compareWithStub({
      ...stub,
      [firstKind]: firstCents - SHORTFALL_CENTS,
      paidGross: stub.paidGross - SHORTFALL_CENTS,
    });
    expect(comparison.total.difference).toBe(-SHORTFALL_CENTS);
    expect(listLineDifferences(comparison)).toEqual([-SHORTFALL_CENTS]);
  });
});
