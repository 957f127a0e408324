import { explainDifferences } from "../../../src/core/pay/explanations/explainDifferences";
import { formatSentence } from "../../../src/core/pay/formatSentence";
import {
  createAgreement,
  createDailyEntries,
  createEntries,
  createEntry,
  createRecords,
  createTiers,
} from "../../fakes/payRecords";

const HOURLY = { hourlyRateCents: 1500 };
const FLAT_45 = { tiers: createTiers({ 0: 45 }) };
const MARGINAL = { tiers: createTiers({ 0: 40, 200000: 50 }), tierMode: "marginal" };
const PERCENT_FEE = {
  commissionBase: "serviceMinusFee",
  productFeeType: "percent",
  productFeeValue: 10,
};
const GREATER_OF = { ...FLAT_45, ...PERCENT_FEE, hourlyRateCents: 1200, payBasis: "greaterOf" };

function listSentences(setup, type) {
  return explainDifferences(createRecords(setup))
    .filter((explanation) => explanation.type === type)
    .map(({ sentence }) => formatSentence(sentence));
}

const MATCH_CASES = [
  {
    phrase: "the commission alone",
    terms: GREATER_OF,
    work: createEntries({ hours: 32, serviceSales: 71_500 }),
    paid: ["paidGross", 28_958],
  },
  {
    phrase: "the hourly pay alone",
    terms: GREATER_OF,
    work: createDailyEntries("serviceSales", { 4: 90_000, 5: 90_000, 6: 90_000 }).concat(
      createEntry("hours", 32),
    ),
    paid: ["paidHourly", 38_400],
  },
  {
    phrase: "each entry rounded to the cent",
    terms: FLAT_45,
    work: createDailyEntries("serviceSales", { 4: 4510, 5: 4510, 6: 4510, 7: 4510 }),
    paid: ["paidCommission", 8120],
  },
  {
    phrase: "the total hours rounded to two decimals",
    terms: HOURLY,
    work: createEntries({ hours: 22 / 3 }),
    paid: ["paidHourly", 10_995],
  },
  {
    phrase: "each entry's hours rounded to two decimals",
    terms: HOURLY,
    work: createDailyEntries("hours", { 4: 22 / 3, 5: 22 / 3, 6: 22 / 3 }),
    paid: ["paidHourly", 32_985],
  },
  {
    phrase: "each tier paying its own rate on service sales",
    terms: { ...MARGINAL, tierMode: "flat" },
    work: createEntries({ serviceSales: 300_000 }),
    paid: ["paidCommission", 130_000],
  },
  {
    phrase: "the 40% tier's rate on all service sales",
    terms: MARGINAL,
    work: createEntries({ serviceSales: 300_000 }),
    paid: ["paidCommission", 120_000],
  },
  {
    phrase: "pay settled week by week",
    terms: MARGINAL,
    work: createDailyEntries("serviceSales", { 4: 150_000, 5: 100_000, 11: 100_000 }),
    paid: ["paidCommission", 145_000],
  },
  {
    phrase: "the product fee taken after the split",
    terms: { ...FLAT_45, ...PERCENT_FEE },
    work: createEntries({ serviceSales: 100_000 }),
    paid: ["paidCommission", 35_000],
  },
  {
    phrase: "the earlier terms from Jun 1, 2026",
    terms: HOURLY,
    otherAgreements: [createAgreement({ effectiveFrom: "2026-06-01", hourlyRateCents: 1400 })],
    work: createEntries({ hours: 10 }),
    paid: ["paidHourly", 14_000],
  },
  {
    phrase: "6.5 hours left out (Jan 5)",
    terms: HOURLY,
    work: createDailyEntries("hours", { 4: 8, 5: 6.5 }),
    paid: ["paidHourly", 12_000],
  },
  {
    phrase: "8 hours left out (any one of 4 days)",
    terms: HOURLY,
    work: createDailyEntries("hours", { 4: 8, 5: 8, 6: 8, 7: 8 }),
    paid: ["paidHourly", 36_000],
  },
  {
    phrase: "one day's work left out (Jan 5)",
    terms: { ...HOURLY, ...FLAT_45 },
    work: [
      ...createDailyEntries("hours", { 4: 8, 5: 6 }),
      ...createDailyEntries("serviceSales", { 4: 40_000, 5: 30_000 }),
    ],
    paid: ["paidGross", 30_000],
  },
  {
    phrase: "the stub's 28 hours",
    terms: HOURLY,
    work: createEntries({ hours: 30, paidHours: 28 }),
    paid: ["paidHourly", 42_000],
  },
  {
    phrase: "the other record's $900.00 of service sales",
    terms: FLAT_45,
    work: [
      createEntry("serviceSales", 100_000),
      createEntry("serviceSales", 90_000, { originId: "report", crossCheckOf: ["typedLog"] }),
    ],
    paid: ["paidCommission", 40_500],
  },
];

describe.each(MATCH_CASES)("$phrase", ({ phrase, work, paid: [paidKind, paidCents], ...setup }) => {
  const listMatches = (cents) =>
    listSentences({ ...setup, entries: [...work, createEntry(paidKind, cents)] }, "match");

  test("is the one remark when it matches to the cent", () => {
    expect(listMatches(paidCents)).toEqual([expect.stringContaining(phrase)]);
  });

  test("is not offered when it misses by a cent", () => {
    expect(listMatches(paidCents + 1)).toEqual([]);
  });
});

test("recorded commission is stated as a share of her sales", () => {
  const entries = createEntries({ serviceSales: 300_000, paidCommission: 120_000 });
  expect(listSentences({ terms: MARGINAL, entries }, "impliedRate")).toEqual([
    "$1,200.00 is 40.0% of your $3,000.00 in service sales.",
  ]);
});

test("recorded hourly pay is stated as a rate on her hours", () => {
  const entries = createEntries({ hours: 30, paidHourly: 42_000 });
  expect(listSentences({ terms: HOURLY, entries }, "impliedRate")).toEqual([
    "$420.00 is $14.00 an hour for your 30 hours.",
  ]);
});

test("pay with no difference has no explanation", () => {
  const entries = createEntries({ hours: 10, paidHourly: 15_000, paidGross: 15_000 });
  expect(explainDifferences(createRecords({ terms: HOURLY, entries }))).toEqual([]);
});

test("a bonus that the stub pays is not offered as left out", () => {
  const entries = createEntries({ hours: 30, bonus: 10_000, paidBonus: 10_000, paidGross: 45_000 });
  expect(listSentences({ terms: HOURLY, entries }, "match")).toEqual([]);
});

test("greater-of pay printed as hourly pay plus a top-up implies no rate", () => {
  const entries = createEntries({
    hours: 32,
    serviceSales: 200_000,
    paidHourly: 38_400,
    paidCommission: 30_000,
  });
  expect(listSentences({ terms: GREATER_OF, entries }, "impliedRate")).toEqual([]);
});
