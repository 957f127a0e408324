import { splitEntry } from "../../src/actions/entries/entryActions";
import { loadPeriodRecords } from "../../src/actions/periods/loadPeriods";
import { updatePeriod } from "../../src/actions/periods/periodActions";
import { createAnswerMock, createPeriodFixture, PERIOD_FORM } from "../fakes/createPeriodFixture";

let fixture;
beforeEach(async () => {
  fixture = await createPeriodFixture();
});

test.each([
  [{ hours: "25" }, "2027-01-04", "Enter 24 hours or less."],
  [{ hours: "7.5.2" }, null, "Enter hours, like 37.5 or 37:30."],
  [{ ticketCount: "2.5" }, null, "Enter a whole number."],
  [{ serviceSales: "-5" }, null, "Enter this amount without a minus sign."],
  [{ serviceSales: "1000000.01" }, null, "Enter $1,000,000.00 or less."],
  [{ serviceSales: "5" }, "2027-01-17", "That day is outside this period (Jan 3 – Jan 16, 2027)."],
  [{ serviceSales: " " }, null, "Enter at least one figure."],
])("%j dated %s is refused", async (textsByKind, date, expectedMessage) => {
  await expect(fixture.typeFigures(textsByKind, { date })).rejects.toThrow(expectedMessage);
});

test("one invalid figure on a sheet saves none of them", async () => {
  await expect(fixture.typeFigures({ hours: "8", serviceSales: "abc" })).rejects.toHaveProperty(
    "fieldErrors.serviceSales",
  );
  expect(await fixture.loadEntries()).toEqual([]);
});

test("commission dates bound sales instead of the period's dates", async () => {
  const form = {
    ...PERIOD_FORM,
    commissionStartDate: "2026-12-01",
    commissionEndDate: "2026-12-31",
  };
  await updatePeriod(fixture.services, { periodId: fixture.periodId, form });
  await fixture.typeFigures({ serviceSales: "5" }, { date: "2026-12-15" });
  await expect(fixture.typeFigures({ serviceSales: "5" }, { date: "2027-01-04" })).rejects.toThrow(
    "commission dates",
  );
});

test("shortening a period deletes only the out-of-range entries, once she agrees", async () => {
  await fixture.typeFigures({ hours: "8" }, { date: "2027-01-04" });
  await fixture.typeFigures({ hours: "5" }, { date: "2027-01-12" });
  await updatePeriod(fixture.services, {
    periodId: fixture.periodId,
    form: { ...PERIOD_FORM, endDate: "2027-01-09" },
    askQuestion: createAnswerMock("Delete 1 entry"),
  });
  expect(await fixture.sumCounted("hours")).toBe(8);
});

test("a split whose parts do not add up to the total is refused", async () => {
  await fixture.typeFigures({ hours: "70" });
  const [total] = await fixture.loadEntries();
  const rows = [
    { name: "week", kind: "hours", text: "45", date: "2027-01-03", throughDate: "2027-01-09" },
  ];
  await expect(
    splitEntry(fixture.services, { periodId: fixture.periodId, entryId: total.id, rows }),
  ).rejects.toThrow("add up to 45 hours");
});

test("SQL in a note is stored as text", async () => {
  const note = "'); DROP TABLE entries; --";
  await updatePeriod(fixture.services, {
    periodId: fixture.periodId,
    form: { ...PERIOD_FORM, note },
  });
  expect((await loadPeriodRecords(fixture.services, fixture)).period.note).toBe(note);
});
