import { confirmCandidate } from "../../src/actions/documents/candidateActions";
import { stageDocument } from "../../src/actions/documents/importDocument";
import { rereadSource, rotatePage } from "../../src/actions/documents/sourceActions";
import { deletePeriod } from "../../src/actions/periods/periodActions";
import { loadReportRecords, saveRedactions } from "../../src/actions/report/reportActions";
import { sweepUnreferencedFiles } from "../../src/actions/storageCleanup";
import { selectRecords, TABLE_NAMES } from "../../src/api/tables";
import { findOpenQuestion, toCandidateForm } from "../../src/core/documents/candidates";
import { createPeriodFixture } from "../fakes/createPeriodFixture";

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
