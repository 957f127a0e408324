// The fixtures were written by release 1.0.0. Every later release must open them whole.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { inspectBackup } from "../../src/actions/backup/inspectBackup";
import { restoreBackup } from "../../src/actions/backup/restoreBackup";
import { loadHistory } from "../../src/actions/periods/loadPeriods";
import { loadReportRecords } from "../../src/actions/report/reportActions";
import { FILE_PATH_COLUMNS, selectRecords } from "../../src/api/tables";
import { buildReportDocument } from "../../src/core/report/buildReportDocument";
import { createTestServices } from "../fakes/createTestServices";
import expectedRecordsByTable from "../fixtures/format1/records.json";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/format1");

const readFixture = (relativePath) =>
  new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, relativePath)));

async function openDatabaseFixture() {
  const services = await createTestServices({ databaseBytes: readFixture("chairtally.db") });
  for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, "sources"))) {
    services.files.contents.set(`sources/${fileName}`, readFixture(`sources/${fileName}`));
  }
  return services;
}

async function restoreBackupFixture() {
  const services = await createTestServices();
  const uri = services.files.addCachedFile("backup", readFixture("backup.chairtally"));
  const stagedBackup = await inspectBackup(services, { uri, passphrase: "format one fixture" });
  await restoreBackup(services, { stagedBackup, mode: "replace" });
  return services;
}

// A restore renames files, so each path is compared by its file's contents.
function replacePathsWithContents(tableName, records, readBytes) {
  const pathColumn = FILE_PATH_COLUMNS[tableName];
  if (!pathColumn) return records;
  return records.map((record) => ({
    ...record,
    [pathColumn]: Buffer.from(readBytes(record[pathColumn])).toString("base64"),
  }));
}

describe.each([
  ["database", openDatabaseFixture],
  ["backup", restoreBackupFixture],
])("the format 1 %s", (fixtureName, openFixture) => {
  let services;
  beforeAll(async () => {
    services = await openFixture();
  });

  test.each(Object.keys(expectedRecordsByTable))(
    "has every record and file of %s",
    async (tableName) => {
      const records = await selectRecords(services.connection, tableName, "ORDER BY id");
      expect(
        replacePathsWithContents(tableName, records, (filePath) =>
          services.files.contents.get(filePath),
        ),
      ).toMatchObject(
        replacePathsWithContents(tableName, expectedRecordsByTable[tableName], readFixture),
      );
    },
  );

  test("gives the same comparisons", async () => {
    const { rows } = await loadHistory(services, { rowCount: 10 });
    expect(
      rows.map(({ comparison: { status, total } }) => [status, total.expected, total.difference]),
    ).toEqual([
      ["draft", null, null],
      ["complete", 118_400, 0],
      ["reported", 235_435, -8750],
    ]);
  });

  test("reopens the saved report", async () => {
    const records = await loadReportRecords(services, {
      periodId: expectedRecordsByTable.reports[0].periodId,
    });
    expect(buildReportDocument(records, records.report)).toMatchObject({
      inquiryText: "Hi Renée,\n\nCould you look at my commission?",
      evidence: [
        { title: "Evidence 1: Pay stub, page 1" },
        { title: "Evidence 2: Sales report, my figures" },
      ],
    });
  });
});
