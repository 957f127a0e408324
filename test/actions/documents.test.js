import { confirmCandidate } from "../../src/actions/documents/candidateActions";
import { stageDocument } from "../../src/actions/documents/importDocument";
import { rereadSource, rotatePage } from "../../src/actions/documents/sourceActions";
import { loadComparedPeriod } from "../../src/actions/periods/loadPeriods";
import { deletePeriod, updatePeriod } from "../../src/actions/periods/periodActions";
import { loadReportRecords, saveRedactions } from "../../src/actions/report/reportActions";
import { sweepUnreferencedFiles } from "../../src/actions/storageCleanup";
import { selectRecords, TABLE_NAMES } from "../../src/api/tables";
import { findOpenQuestion, toCandidateForm } from "../../src/core/documents/candidates";
import { findDisclosures } from "../../src/core/report/findDisclosures";
import { createPeriodFixture, PERIOD_FORM } from "../fakes/createPeriodFixture";

const STUB =
  "Earnings|Hours|Current\nRegular|40.00|400.00\nOvertime|2.00|30.00\nGross Pay|42.00|430.00";
const createTeamTimecard = (hours) =>
  `Employee,Date,Hours\nDana,2027-01-04,${hours}\nMarco,2027-01-04,5`;

let fixture;
beforeEach(async () => {
  fixture = await createPeriodFixture();
});

test("a document is not read without her authorization", async () => {
  await expect(
    stageDocument(fixture.services, { pickedFile: { name: "stub.png" }, isAuthorized: false }),
  ).rejects.toThrow("authorized");
});

test("a picked file's name is never part of a stored path", async () => {
  const { source } = await fixture.importFile("../../escape.png", STUB);
  expect(source.fileUri).toMatch(/^sources\/[0-9a-f-]{36}\.png$/);
});

test("a total cannot be confirmed beside its own rows", async () => {
  const { services, periodId } = fixture;
  const { candidates } = await fixture.importFile("stub.png", STUB);
  function confirmHours(text) {
    const candidate = candidates.find((other) => other.text === text);
    return confirmCandidate(services, {
      periodId,
      candidate,
      form: { ...toCandidateForm(candidate), kind: "paidHours", value: text },
    });
  }
  await confirmHours("40.00");
  await expect(confirmHours("42.00")).rejects.toThrow("can't both count");
});

test("a file with several people asks who she is", async () => {
  const { source } = await fixture.importFile("team.csv", createTeamTimecard(8));
  expect(findOpenQuestion(source.details)).toMatchObject({ option: "staffName" });
});

test("the name that she picked is used for the next file", async () => {
  const { source } = await fixture.importFile("first.csv", createTeamTimecard(8));
  await rereadSource(fixture.services, {
    periodId: fixture.periodId,
    sourceId: source.id,
    options: { staffName: "Dana" },
  });
  const { candidates } = await fixture.importFile("second.csv", createTeamTimecard(7));
  expect(candidates).toMatchObject([{ proposedKind: "hours", parsedQuantity: 7 }]);
});

test("turning a page turns its redactions with it", async () => {
  const { services, periodId } = fixture;
  const { source, pages } = await fixture.importFile("stub.png", STUB);
  await saveRedactions(services, {
    periodId,
    pages,
    redactions: [{ sourceId: source.id, pageNumber: 1, bbox: { x: 0, y: 0, w: 0.5, h: 0.25 } }],
  });
  await rotatePage(services, { periodId, sourceId: source.id, pageNumber: 1 });
  expect((await loadReportRecords(services, { periodId })).report.redactions).toMatchObject([
    { bbox: { x: 0.75, y: 0, w: 0.25, h: 0.5 } },
  ]);
});

test("deleting a period leaves no row in any table", async () => {
  const { services, periodId } = fixture;
  await fixture.importAndConfirm("stub.png", STUB);
  await saveRedactions(services, { periodId, pages: [], redactions: [] });
  await deletePeriod(services, { periodId });
  const recordLists = await Promise.all(
    TABLE_NAMES.map((tableName) => selectRecords(services.connection, tableName)),
  );
  expect(recordLists.flat()).toEqual([]);
});

test("the start-up sweep keeps exactly the referenced files", async () => {
  const { contents } = fixture.services.files;
  const { source, pages } = await fixture.importFile("stub.png", STUB);
  contents.set("sources/orphan.jpg", new Uint8Array(1)).set("temp/report.pdf", new Uint8Array(1));
  await sweepUnreferencedFiles(fixture.services);
  expect([...contents.keys()]).toEqual([source.fileUri, pages[0].filePath]);
});

describe("with hourly terms", () => {
  beforeEach(() => fixture.saveHourlyTerms("10", "2027-01-01"));
  const loadNotices = async () =>
    (await loadComparedPeriod(fixture.services, fixture)).comparison.notices;

  test("extending a period points out an export that has rows for the added days", async () => {
    await fixture.importAndConfirm("hours.csv", "Date,Hours\n2027-01-04,8\n2027-01-18,8");
    const { agreementId } = (await loadComparedPeriod(fixture.services, fixture)).period;
    await updatePeriod(fixture.services, {
      periodId: fixture.periodId,
      form: { ...PERIOD_FORM, agreementId, endDate: "2027-01-23" },
    });
    expect(await loadNotices()).toMatchObject([
      { message: expect.stringContaining("rows for the added days") },
    ]);
  });

  test("a confirmed stub from another period is pointed out in the comparison", async () => {
    await fixture.importAndConfirm(
      "stub.png",
      "Period Ending: 12/26/2026\nEarnings|Current\nGross Pay|430.00",
    );
    expect(await loadNotices()).toMatchObject([
      { message: expect.stringContaining("ends on Dec 26, 2026") },
    ]);
  });

  test.each([
    ["hourlyRate", "17.25"],
    ["gross", "690.00"],
    ["gross", "4,140.00"],
  ])("masking %s finds a stub's own unconfirmed %s", async (field, expectedText) => {
    const { source } = await fixture.importFile(
      "stub.png",
      "Earnings|Rate|Current|YTD\nRegular|17.25|600.00|\nGross Pay||690.00|4,140.00",
    );
    const records = await loadReportRecords(fixture.services, fixture);
    const report = { ...records.report, includedSourceIds: [source.id], maskedFields: [field] };
    expect(findDisclosures(records, report).message).toContain(expectedText);
  });
});
