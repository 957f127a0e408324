import preferencesApi from "../../../src/api/preferencesApi";
import { getToday } from "../../../src/helpers/dates";
import { CancellationError } from "../../../src/helpers/errors";
import { flipByte } from "../../core/backup/backupBytes";
import { seedPeriod } from "../../fakes/seedEveryTable";
import {
  captureState,
  createEmptyDevice,
  createSeededDevice,
  deletePeriodAndFiles,
  exportBytes,
  restoreBytes,
  runExport,
} from "./backupDevices";

const SOURCE_FILE_COUNT = 12;

let device;
beforeEach(async () => {
  device = await createSeededDevice();
});

// Calls `callback(callIndex, path)` before each file is opened for reading.
function interceptOpenReader(callback) {
  const { openReader } = device.files;
  let callCount = 0;
  device.files.openReader = async (path) => {
    callCount += 1;
    await callback(callCount - 1, path);
    return openReader(path);
  };
}

async function expectExportToMatchDevice() {
  const otherDevice = await createEmptyDevice();
  await restoreBytes(otherDevice, await exportBytes(device), "replace");
  expect(await captureState(otherDevice)).toEqual(await captureState(device));
}

test("describes the file that it wrote", async () => {
  const name = `chairtally-backup-${getToday()}.chairtally`;
  expect(await runExport(device)).toEqual({
    path: `temp/${name}`,
    name,
    mimeType: "application/octet-stream",
    byteCount: await device.files.getSize(`temp/${name}`),
    periodCount: 3,
    sourceCount: 6,
  });
});

test("the file holds no readable record or document text", async () => {
  const text = (await exportBytes(device)).toString("latin1");
  expect(text).not.toMatch(/amountCents|Gross Pay|Date,Service|sources\//);
});

test("an invalid passphrase pair is refused by field", async () => {
  const result = runExport(device, { passphrase: "too short", passphraseConfirmation: "other" });
  await expect(result).rejects.toMatchObject({
    fieldErrors: { passphrase: expect.any(String), passphraseConfirmation: expect.any(String) },
  });
});

test("progress rises from 0 to 1", async () => {
  const fractions = [];
  await runExport(device, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1]);
});

test.each([0, 0.25, 0.5, 1])("cancelling at progress %d leaves no file", async (threshold) => {
  const controller = new AbortController();
  const result = runExport(device, {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= threshold && controller.abort(),
  });
  await expect(result).rejects.toBeInstanceOf(CancellationError);
  expect(await device.files.listPaths("temp")).toEqual([]);
});

test("a file that does not read back is deleted instead of offered", async () => {
  const { contents } = device.files;
  interceptOpenReader((_callIndex, path) => {
    if (path.startsWith("temp/")) contents.set(path, flipByte(contents.get(path), 500));
  });
  await expect(runExport(device)).rejects.toMatchObject({ code: "verificationFailed" });
  expect(await device.files.listPaths("temp")).toEqual([]);
});

test("a missing page image names its document and period", async () => {
  await device.files.deleteFile((await device.files.listPaths("sources")).at(-1));
  await expect(runExport(device)).rejects.toThrow(/Pay stub 2026-02-20\.pdf.*Feb 1 – Feb 14, 2026/);
});

describe.each([0, 5, SOURCE_FILE_COUNT - 1])("when source file %i is opened", (fileIndex) => {
  test.each([0, 1, 2])("deleting period %i gives a backup without it", async (periodIndex) => {
    interceptOpenReader(async (callIndex) => {
      if (callIndex === fileIndex)
        await deletePeriodAndFiles(device, device.periodIds[periodIndex]);
    });
    await expectExportToMatchDevice();
  });

  test("adding a period gives a backup with it", async () => {
    interceptOpenReader(async (callIndex) => {
      if (callIndex === fileIndex) await seedPeriod(device, 3);
    });
    await expectExportToMatchDevice();
  });
});

test("continual writes end the export with an error", async () => {
  interceptOpenReader((callIndex) =>
    device.database.write((connection) =>
      preferencesApi.setPreference(connection, "counter", callIndex),
    ),
  );
  await expect(runExport(device)).rejects.toMatchObject({ code: "recordsChanged" });
});
