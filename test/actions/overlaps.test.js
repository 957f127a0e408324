import { deleteSource } from "../../src/actions/documents/sourceActions";
import {
  addZeroEntry,
  copyStubFigure,
  countCrossCheck,
  reopenOverlap,
} from "../../src/actions/entries/entryActions";
import { CancellationError } from "../../src/helpers/errors";
import { createAnswerMock, createPeriodFixture } from "../fakes/createPeriodFixture";

const TIMECARD = "Date,Hours\n2027-01-04,7\n2027-01-05,6";
const FIRST_STUB = "Earnings|Current\nRegular|400.00\nBonus|50.00\nGross Pay|450.00";
const SECOND_STUB = "Earnings|Current\nRegular|420.00\nGross Pay|420.00";

let fixture;
beforeEach(async () => {
  fixture = await createPeriodFixture();
});

describe("a timecard of 7 and 6 hours beside a log of 8 hours on the first day", () => {
  beforeEach(() => fixture.typeFigures({ hours: "8" }, { date: "2027-01-04" }));
  const importTimecard = (labelText) =>
    fixture.importAndConfirm("timecard.csv", TIMECARD, createAnswerMock(labelText));

  test.each([
    ["count both", 21],
    ["count your daily log", 8],
    ["count each day once", 14],
    ["count the timecard", 13],
  ])('"%s" gives %i hours', async (labelText, expectedHours) => {
    await importTimecard(labelText);
    expect(await fixture.sumCounted("hours")).toBe(expectedHours);
  });

  test("the answer also applies to days that she logs later", async () => {
    await importTimecard("count the timecard");
    await fixture.typeFigures({ hours: "9" }, { date: "2027-01-05" });
    expect(await fixture.sumCounted("hours")).toBe(13);
  });

  test("dismissing the question saves nothing", async () => {
    const askQuestion = () => Promise.reject(new CancellationError());
    await expect(fixture.importAndConfirm("timecard.csv", TIMECARD, askQuestion)).rejects.toThrow(
      CancellationError,
    );
    expect(await fixture.loadEntries()).toHaveLength(1);
  });

  test("removing the counted record restores the cross-check", async () => {
    const source = await importTimecard("count the timecard");
    await deleteSource(fixture.services, { periodId: fixture.periodId, sourceId: source.id });
    expect(await fixture.sumCounted("hours")).toBe(8);
  });

  test("the cross-check can be counted instead", async () => {
    await importTimecard("count the timecard");
    const [loggedEntry] = await fixture.loadEntries();
    await countCrossCheck(fixture.services, {
      periodId: fixture.periodId,
      entryId: loggedEntry.id,
    });
    expect(await fixture.sumCounted("hours")).toBe(8);
  });

  test("a mistaken answer can be changed", async () => {
    await importTimecard("count both");
    const [loggedEntry] = await fixture.loadEntries();
    await reopenOverlap(fixture.services, {
      periodId: fixture.periodId,
      entryId: loggedEntry.id,
      askQuestion: createAnswerMock("count the timecard"),
    });
    expect(await fixture.sumCounted("hours")).toBe(13);
  });

  test("a typed total beside both records is asked about once", async () => {
    await importTimecard("count your daily log");
    const askQuestion = createAnswerMock("count your typed total");
    await fixture.typeFigures({ hours: "15" }, { askQuestion });
    expect([askQuestion.mock.calls.length, await fixture.sumCounted("hours")]).toEqual([1, 15]);
  });
});

test.each(["count your daily log", "count the timecard"])(
  'a shift that two records put on different days counts once with "%s"',
  async (labelText) => {
    for (const date of ["2027-01-04", "2027-01-05", "2027-01-08"])
      await fixture.typeFigures({ hours: "8" }, { date });
    await fixture.importAndConfirm(
      "timecard.csv",
      "Date,Hours\n2027-01-04,8\n2027-01-06,8\n2027-01-09,8",
      createAnswerMock(labelText),
    );
    expect(await fixture.sumCounted("hours")).toBe(24);
  },
);

test("records of different days both count, with no question", async () => {
  await fixture.typeFigures({ hours: "8" }, { date: "2027-01-06" });
  await fixture.importAndConfirm("timecard.csv", TIMECARD);
  expect(await fixture.sumCounted("hours")).toBe(21);
});

test('a real figure supersedes "I had none"', async () => {
  await addZeroEntry(fixture.services, {
    periodId: fixture.periodId,
    kind: "hours",
    date: null,
    throughDate: null,
  });
  await fixture.typeFigures({ hours: "8" }, { date: "2027-01-06" });
  expect(await fixture.loadEntries()).toMatchObject([{ quantity: 8 }]);
});

describe("a second stub", () => {
  beforeEach(() => fixture.importAndConfirm("first.png", FIRST_STUB));

  test("is asked about once", async () => {
    const askQuestion = createAnswerMock("Another check");
    await fixture.importAndConfirm("second.png", SECOND_STUB, askQuestion);
    expect(askQuestion).toHaveBeenCalledTimes(1);
  });

  test("adds to the first as another check", async () => {
    await fixture.importAndConfirm("second.png", SECOND_STUB, createAnswerMock("Another check"));
    expect(await fixture.sumCounted("paidGross")).toBe(87_000);
  });

  test("replaces the whole first stub, including lines that it lacks", async () => {
    await fixture.importAndConfirm("second.png", SECOND_STUB, createAnswerMock("replaces"));
    expect([await fixture.sumCounted("paidGross"), await fixture.sumCounted("paidBonus")]).toEqual([
      42_000,
      null,
    ]);
  });

  test("replaces only its counterpart when it is one typed figure", async () => {
    await fixture.typeFigures({ paidGross: "455" }, { askQuestion: createAnswerMock("replaces") });
    expect([await fixture.sumCounted("paidGross"), await fixture.sumCounted("paidBonus")]).toEqual([
      45_500, 5000,
    ]);
  });
});

test("a stub typed twice is asked about", async () => {
  await fixture.typeFigures({ paidGross: "400", paidHourly: "400" });
  await fixture.typeFigures(
    { paidGross: "410", paidHourly: "410" },
    { askQuestion: createAnswerMock("replaces") },
  );
  expect(await fixture.sumCounted("paidGross")).toBe(41_000);
});

test("a third stub is asked about once, and replaces only the check that she names", async () => {
  await fixture.typeFigures({ paidGross: "400", paidHours: "40" });
  await fixture.typeFigures(
    { paidGross: "220", paidBonus: "220" },
    { askQuestion: createAnswerMock("Another check") },
  );
  const askQuestion = createAnswerMock("the one with $400.00 of gross pay");
  await fixture.typeFigures({ paidGross: "500", paidHours: "40" }, { askQuestion });
  expect([askQuestion.mock.calls.length, await fixture.sumCounted("paidGross")]).toEqual([
    1, 72_000,
  ]);
});

describe("a figure copied from the stub", () => {
  beforeEach(async () => {
    await fixture.typeFigures({ paidGross: "500", paidTips: "100" });
    await copyStubFigure(fixture.services, {
      periodId: fixture.periodId,
      kind: "tipsCard",
      value: 10_000,
    });
  });

  test("follows a corrected stub", async () => {
    await fixture.typeFigures(
      { paidGross: "410", paidTips: "10" },
      { askQuestion: createAnswerMock("replaces") },
    );
    expect(await fixture.sumCounted("tipsCard")).toBe(1000);
  });

  test("is removed when the stub no longer has it", async () => {
    await fixture.typeFigures(
      { paidGross: "400", paidHourly: "400" },
      { askQuestion: createAnswerMock("replaces") },
    );
    expect(await fixture.sumCounted("tipsCard")).toBeNull();
  });
});
