import { discardStagedBackup } from "../../../src/actions/backup/inspectBackup";
import { CancellationError } from "../../../src/helpers/errors";
import { seedPeriod } from "../../fakes/seedEveryTable";
import {
  captureState,
  createEmptyDevice,
  createSeededDevice,
  exportBytes,
  inspectBytes,
} from "./backupDevices";

let backupBytes;
beforeAll(async () => {
  backupBytes = await exportBytes(await createSeededDevice());
});

let device;
let originalState;
beforeEach(async () => {
  device = await createSeededDevice({ periodCount: 1 });
  originalState = await captureState(device);
});

test("summarizes the file and what each mode would do", async () => {
  for (const periodIndex of [7, 8, 9]) await seedPeriod(device, periodIndex);
  const { summary } = await inspectBytes(device, backupBytes);
  expect(summary).toEqual({
    createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
    periodCount: 3,
    agreementCount: 2,
    sourceCount: 6,
    firstDate: "2026-01-04",
    lastDate: "2026-02-14",
    addedPeriodCount: 2,
    keptPeriodCount: 1,
    addedAgreementCount: 0,
    devicePeriodCount: 4,
    deviceOnlyPeriodCount: 3,
  });
});

test("a backup of an empty device has no dates", async () => {
  const { summary } = await inspectBytes(device, await exportBytes(await createEmptyDevice()));
  expect(summary).toMatchObject({ periodCount: 0, firstDate: null, lastDate: null });
});

test("inspecting and then discarding changes nothing", async () => {
  await discardStagedBackup(device, await inspectBytes(device, backupBytes));
  expect(await captureState(device)).toEqual(originalState);
});

test("a wrong passphrase says so and changes nothing", async () => {
  const result = inspectBytes(device, backupBytes, { passphrase: "balayage on Mondays" });
  await expect(result).rejects.toThrow(/^Could not decrypt/);
  expect(await captureState(device)).toEqual(originalState);
});

test("an empty passphrase is a field error", async () => {
  await expect(inspectBytes(device, backupBytes, { passphrase: "" })).rejects.toMatchObject({
    fieldErrors: { passphrase: "Enter this backup's passphrase." },
  });
});

test.each([
  ["an empty file", () => Buffer.alloc(0), "not a Chairtally backup"],
  ["a PDF", () => Buffer.from("%PDF-1.7".padEnd(200)), "not a Chairtally backup"],
  ["half a backup", () => backupBytes.subarray(0, 10_000), "cut short"],
  ["a later version", () => Buffer.from(backupBytes).fill(2, 11, 12), "newer version"],
  ["an absurd round count", () => Buffer.from(backupBytes).fill(0xff, 12, 16), "damaged"],
])("%s has its own message", async (_description, createBytes, expectedText) => {
  await expect(inspectBytes(device, createBytes())).rejects.toThrow(expectedText);
});

test("cancelling changes nothing", async () => {
  const controller = new AbortController();
  const result = inspectBytes(device, backupBytes, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0 && controller.abort(),
  });
  await expect(result).rejects.toBeInstanceOf(CancellationError);
  expect(await captureState(device)).toEqual(originalState);
});

describe.each([
  ["long", "a long passphrase ".repeat(1000)],
  ["accented", "crème brûlée à São Paulo"],
  ["emoji", "💇‍♀️✂️💈💅🏽 chair 4"],
])("a passphrase that is %s", (_description, passphrase) => {
  test("opens its backup, in either normalization form", async () => {
    const bytes = await exportBytes(device, { passphrase: passphrase.normalize("NFC") });
    const { summary } = await inspectBytes(device, bytes, {
      passphrase: passphrase.normalize("NFD"),
    });
    expect(summary.periodCount).toBe(1);
  });

  test("is significant to its last character", async () => {
    const bytes = await exportBytes(device, { passphrase });
    const result = inspectBytes(device, bytes, { passphrase: passphrase.slice(0, -1) });
    await expect(result).rejects.toThrow("Could not decrypt");
  });
});
