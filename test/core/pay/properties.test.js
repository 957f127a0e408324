import fc from "fast-check";
import { ENTRY_KINDS } from "../../../src/constants/entryKinds";
import { explainDifferences } from "../../../src/core/pay/explanations/explainDifferences";
import { forecastPeriod } from "../../../src/core/pay/forecast";
import { formatSentence } from "../../../src/core/pay/formatSentence";
import { listLineSteps } from "../../../src/core/report/masking";
import { sumBy } from "../../../src/helpers/collections";
import { addDays } from "../../../src/helpers/dates";
import {
  compareEntries,
  createEntries,
  createEntry,
  createRecords,
  createTiers,
  PROPERTY_OPTIONS,
  TWO_WEEKS,
} from "../../fakes/payRecords";

const centsArbitrary = fc.nat(1_000_000);
const basisPointsArbitrary = fc.integer({ min: 1, max: 10_000 });
const tiersArbitrary = fc
  .tuple(
    basisPointsArbitrary,
    fc.array(fc.tuple(centsArbitrary, basisPointsArbitrary), { maxLength: 4 }),
  )
  .map(([firstRate, laterTiers]) =>
    createTiers(
      Object.fromEntries(
        [[0, firstRate], ...laterTiers].map(([start, rate]) => [start, rate / 100]),
      ),
    ),
  );

const termsArbitrary = fc.record({
  hourlyRateCents: fc.nat(3000),
  tiers: tiersArbitrary,
  tierMode: fc.constantFrom("flat", "marginal"),
  tierBasis: fc.constantFrom("sales", "sales", "salesPerHour"),
  commissionBase: fc.constantFrom("service", "serviceMinusFee", "serviceThenFee"),
  productFeeType: fc.constantFrom("none", "percent", "flatPerTicket", "actual"),
  productFeeValue: fc.nat(20),
  retailRatePct: fc.nat(20),
  payBasis: fc.constantFrom("hourlyPlusCommission", "greaterOf"),
  greaterOfCounts: fc.constantFrom("service", "serviceAndRetail"),
  window: fc.constantFrom("period", "week", "day"),
  workweekStart: fc.nat(6),
  overtime: fc.constantFrom("none", "weekly"),
  drawMode: fc.constantFrom("none", "againstCommission", "recoverable"),
  tipsViaPayroll: fc.boolean(),
});

const entryArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.keys(ENTRY_KINDS), "hours", "serviceSales"),
    fc.nat(3000),
    fc.nat(13),
  )
  .map(([kind, size, dayOffset]) => {
    const { unit, side } = ENTRY_KINDS[kind];
    const date = side === "work" ? addDays(TWO_WEEKS.startDate, dayOffset) : null;
    return createEntry(kind, { money: size * 37, hours: size / 60, count: size % 9 }[unit], {
      date,
    });
  });

// The zeros keep most generated periods computable.
const ZERO_ENTRIES = createEntries({
  hours: 0,
  serviceSales: 0,
  retailSales: 0,
  ticketCount: 0,
  productFees: 0,
  tipsCard: 0,
  tipsCash: 0,
  draw: 0,
  drawBalance: 0,
  hoursBeforePeriod: 0,
  bonus: 0,
  otherPay: 0,
  paidGross: 0,
});
const entriesArbitrary = fc
  .array(entryArbitrary, { minLength: 8, maxLength: 25 })
  .map((entries) => [...ZERO_ENTRIES, ...entries]);

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

const calculateCommission = (terms, serviceSales) =>
  compareEntries(terms, createEntries({ serviceSales })).total.expected;
const toBasisPoints = (tier) => Math.round(tier.ratePct * 100);
const divideHalfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));
const listFigures = ({ lines, total }) =>
  [...lines, total].map(({ id, expected, recorded, difference }) => [
    id,
    expected,
    recorded,
    difference,
  ]);

test("flat tiers pay the containing tier's rate on the whole base", () => {
  assertProperty(tiersArbitrary, centsArbitrary, (tiers, salesCents) => {
    const tier = tiers.findLast(({ fromCents }) => fromCents <= salesCents);
    expect(calculateCommission({ tiers }, salesCents)).toBe(
      divideHalfUp(salesCents * toBasisPoints(tier), 10_000),
    );
  });
});

test("marginal tiers sum the slices and round once", () => {
  assertProperty(tiersArbitrary, centsArbitrary, (tiers, salesCents) => {
    const getSliceCents = ({ fromCents, toCents }) =>
      Math.max(0, Math.min(salesCents, toCents ?? Infinity) - fromCents);
    const scaledCents = sumBy(tiers, (tier) => getSliceCents(tier) * toBasisPoints(tier));
    expect(calculateCommission({ tiers, tierMode: "marginal" }, salesCents)).toBe(
      divideHalfUp(scaledCents, 10_000),
    );
  });
});

test("hourly pay on clock durations is exact and rounds half up once", () => {
  assertProperty(
    fc.array(fc.nat(720), { minLength: 1 }),
    fc.integer({ min: 1, max: 9999 }),
    (shiftMinutes, hourlyRateCents) => {
      const entries = shiftMinutes.map((minutes) => createEntry("hours", minutes / 60));
      const totalMinutes = sumBy(shiftMinutes, (minutes) => minutes);
      expect(compareEntries({ hourlyRateCents }, entries).total.expected).toBe(
        divideHalfUp(totalMinutes * hourlyRateCents, 60),
      );
    },
  );
});

test("the order of entries changes no figure", () => {
  const permutationsArbitrary = entriesArbitrary.chain((entries) =>
    fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
  );
  assertProperty(termsArbitrary, permutationsArbitrary, (terms, [entries, shuffledEntries]) => {
    expect(listFigures(compareEntries(terms, shuffledEntries))).toEqual(
      listFigures(compareEntries(terms, entries)),
    );
  });
});

test("unconfirmed entries change nothing", () => {
  assertProperty(
    termsArbitrary,
    entriesArbitrary,
    fc.array(entryArbitrary),
    (terms, entries, extraEntries) => {
      const unconfirmedEntries = extraEntries.map((entry) => ({ ...entry, confirmed: false }));
      expect(compareEntries(terms, [...entries, ...unconfirmedEntries])).toEqual(
        compareEntries(terms, entries),
      );
    },
  );
});

test("a full total is the sum of the lines shown above gross", () => {
  assertProperty(termsArbitrary, entriesArbitrary, (terms, entries) => {
    const { lines, total, isPartial } = compareEntries(terms, entries);
    fc.pre(!isPartial);
    const grossLines = lines.filter(({ id }) => !["productFee", "notItemized"].includes(id));
    expect(sumBy(grossLines, ({ expected }) => expected)).toBe(total.expected);
  });
});

test("every step, explanation and forecast formats as finite text", () => {
  assertProperty(termsArbitrary, entriesArbitrary, (terms, entries) => {
    const records = createRecords({ terms, entries });
    const steps = records.comparison.lines
      .flatMap((line) => [line, ...line.parts])
      .flatMap(listLineSteps);
    const sentences = [...steps, ...explainDifferences(records).map(({ sentence }) => sentence)];
    expect(
      [...sentences.map(formatSentence), ...forecastPeriod(records, "2027-01-08")].join(),
    ).not.toMatch(/NaN|Infinity|undefined|null/);
  });
});
