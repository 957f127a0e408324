import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const CLI_PATH = path.resolve(__dirname, "../../dev/cli/read.js");
const PERIOD_FLAGS = ["--from", "2027-01-03", "--to", "2027-01-16"];
const directory = fs.mkdtempSync(path.join(os.tmpdir(), "chairtally-read-"));

afterAll(() => fs.rmSync(directory, { recursive: true }));

function runRead(csvText, flags) {
  const filePath = path.join(directory, "export.csv");
  fs.writeFileSync(filePath, csvText);
  return spawnSync(process.execPath, [require.resolve("tsx/cli"), CLI_PATH, filePath, ...flags], {
    encoding: "utf8",
  });
}

test("prints the period's suggestions for all staff as JSON", () => {
  const csvText =
    "Name,Date,Hours,Cash Tips\nDana,1/13/27,7:30,20\nLuz,1/14/27,5,0\nLuz,1/20/27,5,9";
  const { stdout } = runRead(csvText, ["--type", "schedule", ...PERIOD_FLAGS]);
  expect(JSON.parse(stdout).suggestions).toEqual([
    { kind: "hours", quantity: 12.5 },
    { kind: "tipsCash", cents: 2000 },
  ]);
});

test.each([
  ["an empty file", "", [], "This file is empty"],
  [
    "dates whose order changes the figures",
    "Date,Hours\n04/01/2027,8",
    PERIOD_FLAGS,
    "--dateOrder",
  ],
  ["an unknown type", "Date,Hours\n1/13/27,8", ["--type", "invoice"], "Usage:"],
])("refuses %s on standard error", (_, csvText, flags, message) => {
  expect(runRead(csvText, flags)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining(message),
  });
});
