import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { selectRecords } from "../../src/api/tables";
import { exportBytes } from "../actions/backup/backupDevices";
import { flipByte } from "../core/backup/backupBytes";
import { createTestServices } from "../fakes/createTestServices";
import { seedEveryTable } from "../fakes/seedEveryTable";

const PROJECT_DIRECTORY = resolve(__dirname, "../..");
const PASSPHRASE = " crème brûlée ✂️ ";

let device;
let backupBytes;
beforeAll(async () => {
  device = await createTestServices();
  await seedEveryTable(device, { periodCount: 2, imageByteCount: 250_000 });
  backupBytes = await exportBytes(device, { passphrase: PASSPHRASE });
});

let workingDirectory;
let outputDirectory;
beforeEach(() => {
  workingDirectory = fs.mkdtempSync(join(tmpdir(), "open-backup-"));
  outputDirectory = join(workingDirectory, "output");
});
afterEach(() => fs.rmSync(workingDirectory, { recursive: true }));

function runOpenBackup({
  bytes = backupBytes,
  input = `${PASSPHRASE}\n`,
  commandArguments = ["my backup.chairtally", "output"],
} = {}) {
  fs.writeFileSync(join(workingDirectory, "my backup.chairtally"), bytes);
  return spawnSync(
    "npm",
    ["--prefix", PROJECT_DIRECTORY, "run", "-s", "open-backup", "--", ...commandArguments],
    { cwd: workingDirectory, input, encoding: "utf8" },
  );
}

function expectRefusal(result, expectedText) {
  expect(result).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining(expectedText),
  });
}

test("unpacks a period's records beside its files", async () => {
  expect(runOpenBackup().status).toBe(0);

  const periodDirectory = join(outputDirectory, "period-0001-2026-01-04");
  const tables = JSON.parse(fs.readFileSync(join(periodDirectory, "records.json")));
  const [source] = await selectRecords(device.connection, "sourceDocuments", "ORDER BY rowid");
  const fileBytes = fs.readFileSync(join(periodDirectory, "file-1.pdf"));
  expect(tables.sourceDocuments[0]).toEqual({ ...source, fileUri: "file-1.pdf" });
  expect(fileBytes.equals(await device.files.readBytes(source.fileUri))).toBe(true);
});

test("prints a JSON summary, given a passphrase with no line ending", () => {
  const { stdout } = runOpenBackup({ input: PASSPHRASE });
  expect(JSON.parse(stdout)).toMatchObject({ periodCount: 2, agreementCount: 2, sourceCount: 4 });
});

test("refuses a wrong passphrase", () => {
  expectRefusal(runOpenBackup({ input: PASSPHRASE.trim() }), "Could not decrypt");
});

test("writes nothing when the last chunk is corrupted", () => {
  expectRefusal(runOpenBackup({ bytes: flipByte(backupBytes, backupBytes.length - 1) }), "damaged");
  expect(fs.existsSync(outputDirectory)).toBe(false);
});

test("refuses an output directory that is not empty", () => {
  fs.mkdirSync(outputDirectory);
  fs.writeFileSync(join(outputDirectory, "notes.txt"), "");
  expectRefusal(runOpenBackup(), "is not empty");
  expect(fs.readdirSync(outputDirectory)).toEqual(["notes.txt"]);
});

test.each([{ commandArguments: [] }, { input: "" }])("prints its usage for %j", (options) => {
  expectRefusal(runOpenBackup(options), "Usage:");
});
