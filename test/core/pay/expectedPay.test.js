import { formatSentence } from "../../../src/core/pay/formatSentence";
import {
  compareEntries,
  createDailyEntries,
  createEntries,
  createEntry,
  createTiers,
  findLine,
  listIds,
  ONE_WEEK,
} from "../../fakes/payRecords";

const FLAT_40 = { tiers: createTiers({ 0: 40 }) };
const TWO_TIERS = { tiers: createTiers({ 0: 40, 200000: 50 }) };
const TICKET_FEE = {
  commissionBase: "serviceMinusFee",
  productFeeType: "flatPerTicket",
  productFeeValue: 200,
};
const RETAIL_TIERS = [
  { from: 0, to: 20_000, ratePct: 5 },
  { from: 20_000, to: null, ratePct: 10 },
];
const RETAIL_SHARE = {
  retailTierBasis: "shareOfService",
  retailTiers: [
    { from: 0, to: 10, ratePct: 5 },
    { from: 10, to: null, ratePct: 15 },
  ],
};
const HOURLY_WITH_OVERTIME = { hourlyRateCents: 1000, overtime: "weekly" };
const GREATER_OF = { ...FLAT_40, hourlyRateCents: 1000, retailRatePct: 10, payBasis: "greaterOf" };

describe("expected gross in one week", () => {
  test.each([
    [
      "$1,638.50 at 35% rounds half up",
      { tiers: createTiers({ 0: 35 }) },
      { serviceSales: 163_850 },
      57_348,
    ],
    ["32.05 hours at $15.50 round half up", { hourlyRateCents: 1550 }, { hours: 32.05 }, 49_678],
    ["a base on a tier's edge is in the upper tier", TWO_TIERS, { serviceSales: 200_000 }, 100_000],
    [
      "a base one cent below the edge is in the lower tier",
      TWO_TIERS,
      { serviceSales: 199_999 },
      80_000,
    ],
    [
      "marginal tiers pay each slice",
      { ...TWO_TIERS, tierMode: "marginal" },
      { serviceSales: 300_000 },
      130_000,
    ],
    [
      "the tier is picked after the fee",
      { ...TWO_TIERS, ...TICKET_FEE },
      { serviceSales: 200_000, ticketCount: 10 },
      79_200,
    ],
    [
      "a fee after the split comes off her share",
      { ...FLAT_40, ...TICKET_FEE, commissionBase: "serviceThenFee" },
      { serviceSales: 100_000, ticketCount: 50 },
      30_000,
    ],
    [
      "a fee is ignored when the base is service sales",
      { ...FLAT_40, ...TICKET_FEE, commissionBase: "service" },
      { serviceSales: 100_000 },
      40_000,
    ],
    [
      "actual fees are summed",
      { ...FLAT_40, commissionBase: "serviceMinusFee", productFeeType: "actual" },
      { serviceSales: 100_000, productFees: 5000 },
      38_000,
    ],
    ["refunds come off sales", FLAT_40, { serviceSales: 100_000, serviceRefunds: 10_000 }, 36_000],
    ["flat retail tiers", { retailTiers: RETAIL_TIERS }, { retailSales: 30_000 }, 3000],
    [
      "marginal retail tiers",
      { retailTiers: RETAIL_TIERS, retailTierMode: "marginal" },
      { retailSales: 30_000 },
      2000,
    ],
    [
      "retail as a share of services",
      RETAIL_SHARE,
      { retailSales: 10_000, serviceSales: 100_000 },
      1500,
    ],
    [
      "marginal per-hour edges scale by the hours",
      { tiers: createTiers({ 0: 0, 3000: 50 }), tierMode: "marginal", tierBasis: "salesPerHour" },
      { serviceSales: 100_000, hours: 20 },
      20_000,
    ],
    [
      "retail is paid on top of greater-of pay",
      GREATER_OF,
      { hours: 40, serviceSales: 95_000, retailSales: 50_000 },
      45_000,
    ],
    [
      "retail can be weighed with services",
      { ...GREATER_OF, greaterOfCounts: "serviceAndRetail" },
      { hours: 40, serviceSales: 95_000, retailSales: 50_000 },
      43_000,
    ],
    ["a bonus raises the regular rate", HOURLY_WITH_OVERTIME, { hours: 50, bonus: 10_000 }, 66_000],
    [
      "other pay stays out of the regular rate",
      HOURLY_WITH_OVERTIME,
      { hours: 50, otherPay: 10_000 },
      65_000,
    ],
    [
      "tips are added after the draw",
      { ...FLAT_40, drawMode: "againstCommission", tipsViaPayroll: true },
      { serviceSales: 100_000, draw: 80_000, tipsCard: 5000 },
      85_000,
    ],
    [
      "repayment stops at the draw",
      { ...FLAT_40, drawMode: "recoverable" },
      { serviceSales: 250_000, draw: 80_000, drawBalance: 50_000 },
      80_000,
    ],
    [
      "repayment stops at the balance",
      { ...FLAT_40, drawMode: "recoverable" },
      { serviceSales: 250_000, draw: 80_000, drawBalance: 5000 },
      95_000,
    ],
    [
      "the card fee spares cash tips",
      { tipsViaPayroll: true, cardTipFeePct: 3 },
      { tipsCard: 10_000, tipsCash: 5000 },
      14_700,
    ],
    [
      "cash tips can stay outside payroll",
      { tipsViaPayroll: true, cashTipsViaPayroll: false },
      { tipsCard: 10_000, tipsCash: 5000 },
      10_000,
    ],
    ["cash tips alone make tips computable", { tipsViaPayroll: true }, { tipsCash: 5000 }, 5000],
  ])("%s", (title, terms, valuesByKind, expectedCents) => {
    expect(compareEntries(terms, createEntries(valuesByKind), ONE_WEEK)).toMatchObject({
      isPartial: false,
      total: { expected: expectedCents },
    });
  });
});

test("sales with their own rate stay out of the tiers and bear no fee", () => {
  const terms = {
    ...TWO_TIERS,
    commissionBase: "serviceMinusFee",
    productFeeType: "percent",
    productFeeValue: 10,
  };
  const entries = [
    createEntry("serviceSales", 200_000),
    createEntry("serviceSales", 100_000, { ratePct: 20 }),
  ];
  expect(compareEntries(terms, entries).total.expected).toBe(72_000 + 20_000);
});

test("hours with their own rate stay out of the sales-per-hour divisor", () => {
  const terms = { tiers: createTiers({ 0: 30, 5000: 40 }), tierBasis: "salesPerHour" };
  const entries = [
    ...createEntries({ serviceSales: 100_000, hours: 20 }),
    createEntry("hours", 10, { rateCents: 900 }),
  ];
  expect(compareEntries(terms, entries).total.expected).toBe(40_000 + 9000);
});

test("a raise applies from its own day", () => {
  const period = { raiseDate: "2027-01-11", raiseHourlyRateCents: 1200 };
  const entries = createDailyEntries("hours", { 10: 8, 11: 5 });
  expect(compareEntries({ hourlyRateCents: 1000 }, entries, period).total.expected).toBe(
    8000 + 6000,
  );
});

test("a check with no commission needs no sales", () => {
  const comparison = compareEntries(GREATER_OF, createEntries({ hours: 10, paidGross: 10_000 }), {
    noCommission: true,
  });
  expect(comparison).toMatchObject({ status: "complete", total: { difference: 0 } });
});

test("weekly tiers follow the commission dates when it is paid late", () => {
  const period = {
    startDate: "2027-01-17",
    endDate: "2027-01-30",
    commissionStartDate: "2027-01-03",
    commissionEndDate: "2027-01-16",
  };
  const entries = createDailyEntries("serviceSales", { 5: 200_000, 12: 100_000 });
  expect(compareEntries({ ...TWO_TIERS, window: "week" }, entries, period).total.expected).toBe(
    140_000,
  );
});

test("each window is rounded on its own", () => {
  const entries = createDailyEntries("serviceSales", { 4: 1001, 5: 1001 });
  expect(
    compareEntries({ tiers: createTiers({ 0: 50 }), window: "day" }, entries).total.expected,
  ).toBe(1002);
});

test("the steps show the unrounded amount and its rounding", () => {
  const terms = {
    tiers: createTiers({ 0: 45 }),
    commissionBase: "serviceMinusFee",
    productFeeType: "percent",
    productFeeValue: 10,
  };
  const line = findLine(
    compareEntries(terms, createEntries({ serviceSales: 71_500 })),
    "serviceCommission",
  );
  expect(line.steps.map(formatSentence)).toEqual([
    "Service sales: $715.00",
    "Product fee: $715.00 × 10% = $71.50",
    "Commission base: $715.00 − $71.50 = $643.50",
    "$643.50 × 45% = $289.575",
    "Rounded to the cent: $289.58",
  ]);
});

describe("not computable", () => {
  test.each([
    [
      "no ticket count under a per-ticket fee",
      { ...FLAT_40, ...TICKET_FEE },
      { serviceSales: 100_000 },
      "ticketCount",
    ],
    [
      "a base below zero",
      FLAT_40,
      { serviceSales: 100, serviceRefunds: 200 },
      "outsideTiers:serviceSales:2027-01-03",
    ],
    [
      "a base past a closed last tier",
      { tiers: [{ fromCents: 0, toCents: 100, ratePct: 40 }] },
      { serviceSales: 100 },
      "outsideTiers:serviceSales:2027-01-03",
    ],
    [
      "an undated total under a weekly window",
      { ...TWO_TIERS, window: "week" },
      { serviceSales: 100 },
      "dates:entry-0",
    ],
    ["over 40 undated hours under overtime", HOURLY_WITH_OVERTIME, { hours: 41 }, "dates:entry-0"],
    [
      "sales per hour with zero hours",
      { ...TWO_TIERS, tierBasis: "salesPerHour" },
      { serviceSales: 100, hours: 0 },
      "zeroHours:2027-01-03",
    ],
    [
      "a retail share of zero services",
      RETAIL_SHARE,
      { retailSales: 100, serviceSales: 0 },
      "retailShare:2027-01-03",
    ],
    [
      "a draw taken only from the stub",
      { ...FLAT_40, drawMode: "againstCommission" },
      { serviceSales: 100, paidDraw: 500 },
      "draw",
    ],
    [
      "a paid bonus with no expected bonus",
      FLAT_40,
      { serviceSales: 100, paidBonus: 500 },
      "bonus",
    ],
  ])("%s", (title, terms, valuesByKind, expectedMissingId) => {
    const comparison = compareEntries(terms, createEntries({ ...valuesByKind, paidGross: 50_000 }));
    expect(comparison).toMatchObject({
      isPartial: true,
      status: "draft",
      total: { difference: null },
      missing: [{ id: expectedMissingId }],
    });
  });

  test("a week with sales needs its own ticket count", () => {
    const entries = [
      ...createDailyEntries("serviceSales", { 5: 50_000, 12: 50_000 }),
      ...createDailyEntries("ticketCount", { 5: 6 }),
    ];
    expect(
      listIds(compareEntries({ ...FLAT_40, ...TICKET_FEE, window: "week" }, entries).total.missing),
    ).toEqual(["ticketCount:2027-01-10"]);
  });

  test("a cut workweek needs the hours before the period", () => {
    const comparison = compareEntries(HOURLY_WITH_OVERTIME, createDailyEntries("hours", { 7: 8 }), {
      startDate: "2027-01-06",
    });
    expect(listIds(comparison.total.missing)).toEqual(["hoursBeforePeriod"]);
  });

  test("undated hours cannot be divided at a raise", () => {
    const period = { raiseDate: "2027-01-11", raiseHourlyRateCents: 1200 };
    expect(
      listIds(
        compareEntries({ hourlyRateCents: 1000 }, createEntries({ hours: 30 }), period).total
          .missing,
      ),
    ).toEqual(["dates:entry-0"]);
  });
});

test("40 undated hours need no dates for overtime", () => {
  expect(compareEntries(HOURLY_WITH_OVERTIME, createEntries({ hours: 40 })).isPartial).toBe(false);
});

test("an undated zero needs no dates under a weekly window", () => {
  expect(
    compareEntries({ ...TWO_TIERS, window: "week" }, createEntries({ serviceSales: 0 })).total
      .expected,
  ).toBe(0);
});

test("a partial total sums the computable lines", () => {
  expect(
    compareEntries({ ...FLAT_40, hourlyRateCents: 1000 }, createEntries({ hours: 10 })).total
      .expected,
  ).toBe(10_000);
});

test("a total with no computable line is absent, not zero", () => {
  expect(compareEntries(FLAT_40, []).total.expected).toBeNull();
});
