import { REMARKS } from "../../../src/core/pay/buildLines";
import {
  compareEntries,
  createAgreement,
  createDailyEntries,
  createEntries,
  createEntry,
  createRecords,
  createTiers,
  findLine,
  listIds,
  ONE_WEEK,
} from "../../fakes/payRecords";

const TERMS = { hourlyRateCents: 1000, tiers: createTiers({ 0: 40 }) };
// $300 of hourly pay and $400 of commission.
const WORK = { hours: 30, serviceSales: 100_000 };
const CORRECT_STUB = { paidHourly: 30_000, paidCommission: 40_000, paidGross: 70_000 };

const compareStub = (figures, terms = {}) =>
  compareEntries({ ...TERMS, ...terms }, createEntries({ ...WORK, ...figures }), ONE_WEEK);

describe("the outcome", () => {
  test.each([
    ["matches", CORRECT_STUB],
    ["less", { paidGross: 69_999 }],
    ["more", { paidGross: 70_001 }],
    ["totalMatches", { paidGross: 70_000 }],
    ["linesDiffer", { paidHourly: 35_000, paidCommission: 35_000, paidGross: 70_000 }],
    ["needsCheck", { ...CORRECT_STUB, paidHours: 29 }],
    ["incomplete", { paidHourly: 30_000, paidCommission: 40_000 }],
  ])("is %s for the stub %j", (expectedOutcome, figures) => {
    expect(compareStub(figures).outcome).toBe(expectedOutcome);
  });
});

test("a line absent from a stub that adds up is recorded as zero", () => {
  const line = findLine(
    compareStub({ paidHourly: 30_000, paidGross: 30_000 }),
    "serviceCommission",
  );
  expect(line).toMatchObject({ recorded: 0, difference: -40_000, remark: REMARKS.notOnStub });
});

test("the rest of a stub that does not add up is not itemized", () => {
  const comparison = compareStub({ paidHourly: 30_000, paidGross: 65_000 });
  expect(comparison.lines.map(({ id, recorded }) => [id, recorded])).toEqual([
    ["hourly", 30_000],
    ["serviceCommission", null],
    ["notItemized", 35_000],
  ]);
});

test("a line whose rate is zero is hidden", () => {
  expect(listIds(compareStub({ retailSales: 5000 }).lines)).toEqual([
    "hourly",
    "serviceCommission",
  ]);
});

test("pay on a line whose rate is zero is not in the agreement", () => {
  const line = findLine(compareStub(CORRECT_STUB, { hourlyRateCents: 0 }), "hourly");
  expect(line).toMatchObject({ expected: 0, recorded: 30_000, remark: REMARKS.notInAgreement });
});

test("untagged commission is compared with both lines together, never apportioned", () => {
  const comparison = compareStub(
    { retailSales: 10_000, paidCommission: 41_000 },
    { retailRatePct: 10 },
  );
  expect(findLine(comparison, "serviceCommission+retailCommission")).toMatchObject({
    label: "Commission",
    difference: 0,
    parts: [{ recorded: null }, { recorded: null }],
  });
});

test("tagged commission is compared on its own line", () => {
  const entries = [
    ...createEntries({ ...WORK, retailSales: 10_000 }),
    createEntry("paidCommission", 900, { commissionType: "retail" }),
  ];
  expect(
    findLine(compareEntries({ ...TERMS, retailRatePct: 10 }, entries), "retailCommission")
      .difference,
  ).toBe(-100);
});

test("subtotals that share a line merge", () => {
  const terms = { payBasis: "greaterOf", overtime: "weekly", retailRatePct: 10 };
  const comparison = compareStub({ hours: 45, retailSales: 100, paidCommission: 100 }, terms);
  expect(listIds(comparison.lines)).toEqual(["hourly+overtime+serviceCommission+retailCommission"]);
});

test("a subtotal with an unconfirmed part shows no difference", () => {
  const comparison = compareStub({ hours: 45, paidHourly: 40_000 }, { overtime: "weekly" });
  expect(findLine(comparison, "hourly+overtime")).toMatchObject({
    difference: null,
    remark: REMARKS.partlyRecorded,
  });
});

test("a draw shortfall is not a difference", () => {
  const comparison = compareStub(
    { draw: 90_000, paidDraw: 90_000, paidGross: 90_000 },
    { drawMode: "againstCommission" },
  );
  expect(findLine(comparison, "drawShortfall")).toMatchObject({
    expected: 20_000,
    difference: null,
  });
});

test("a missing bonus offers the stub's figure", () => {
  expect(compareStub({ ...CORRECT_STUB, paidBonus: 2500 }).missing).toMatchObject([
    { kind: "bonus", stubValue: 2500 },
  ]);
});

test("tips copied from the stub are not checked, even under a card fee", () => {
  const entries = [
    createEntry("paidTips", 9700),
    createEntry("tipsCard", 9700, { copiedFromStub: true }),
  ];
  const line = findLine(
    compareEntries({ tipsViaPayroll: true, cardTipFeePct: 3 }, entries),
    "tips",
  );
  expect(line).toMatchObject({ expected: 9700, difference: null, remark: REMARKS.notChecked });
});

test("the effective hourly rate is given with and without payroll tips", () => {
  const comparison = compareStub({ paidTips: 15_000, paidGross: 90_000 }, { tipsViaPayroll: true });
  expect(comparison).toMatchObject({
    effectiveHourlyCents: 3000,
    effectiveHourlyWithoutTipsCents: 2500,
  });
});

describe("things to check", () => {
  test.each([
    ["tipsOutsidePayroll", { paidTips: 100 }],
    ["overtimeNotInTerms", { hours: 41 }],
    ["overtimeNotInTerms", { paidOvertime: 100 }],
    ["stubHours", { paidHours: 29.5 }],
    ["drawOffset", { paidDraw: -100 }],
  ])("%s is raised by %j", (expectedNoticeId, figures) => {
    expect(listIds(compareStub(figures).notices)).toEqual([expectedNoticeId]);
  });

  test("tips paid outside the agreement add no tips line", () => {
    expect(findLine(compareStub({ paidTips: 100 }), "tips")).toBeUndefined();
  });

  test("stub hours that are hers rounded to two decimals agree", () => {
    expect(compareStub({ hours: 22 / 3, paidHours: 7.33 }).notices).toEqual([]);
  });

  test("a logged day with hours and no sales is named", () => {
    const entries = [
      ...createDailyEntries("hours", { 4: 8, 5: 8 }),
      ...createDailyEntries("serviceSales", { 4: 100 }),
    ];
    expect(compareEntries(TERMS, entries).notices).toMatchObject([
      { message: "Jan 5 has hours and no service sales." },
    ]);
  });

  test("a version that starts inside the period is named", () => {
    const otherAgreements = [
      createAgreement({ ...TERMS, id: "newer", effectiveFrom: "2027-01-10", retailRatePct: 5 }),
    ];
    const { comparison } = createRecords({ terms: TERMS, entries: [], otherAgreements });
    expect(listIds(comparison.notices)).toEqual(["newerAgreement"]);
  });

  test("applying that version's raise clears the notice", () => {
    const otherAgreements = [
      createAgreement({
        ...TERMS,
        id: "newer",
        effectiveFrom: "2027-01-10",
        hourlyRateCents: 1100,
      }),
    ];
    const period = { raiseDate: "2027-01-10", raiseHourlyRateCents: 1100 };
    expect(
      createRecords({ terms: TERMS, entries: [], otherAgreements, period }).comparison.notices,
    ).toEqual([]);
  });
});
