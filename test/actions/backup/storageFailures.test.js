import { restoreBackup } from "../../../src/actions/backup/restoreBackup";
import maintenanceApi from "../../../src/api/maintenanceApi";
import { UserFacingError } from "../../../src/helpers/errors";
import { createSeedGroups, encodeBackup } from "../../core/backup/backupBytes";
import { seedAgreements, seedPeriod } from "../../fakes/seedEveryTable";
import {
  captureState,
  createEmptyDevice,
  createSeededDevice,
  exportBytes,
  inspectBytes,
  runExport,
} from "./backupDevices";
import { injectFaults } from "./injectFaults";

let backupBytes;
let backupState;
let multiChunkBytes;
beforeAll(async () => {
  const sourceDevice = await createSeededDevice({ periodCount: 2, loggedEntryCount: 20 });
  backupBytes = await exportBytes(sourceDevice);
  backupState = await captureState(sourceDevice);
  multiChunkBytes = await encodeBackup(await createSeedGroups(1));
});

// Holds one period that the backup lacks.
async function createTargetDevice() {
  const device = await createEmptyDevice();
  await seedAgreements(device);
  await seedPeriod(device, 5);
  return { ...device, stagedBackup: await inspectBytes(device, backupBytes) };
}

const runRestore = (device, mode) =>
  restoreBackup(device, { stagedBackup: device.stagedBackup, mode });

describe.each([
  ["export", (device) => runExport(device)],
  ["inspection", (device) => inspectBytes(device, multiChunkBytes)],
  ["replace", (device) => runRestore(device, "replace")],
  ["merge", (device) => runRestore(device, "merge")],
])("%s", (_name, runAction) => {
  test.each([
    ["a failure", false],
    ["a full disk", true],
  ])("%s at any step changes nothing and closes every file", async (_description, isDiskFull) => {
    const referenceDevice = await createTargetDevice();
    const referenceRun = injectFaults(referenceDevice);
    await runAction(referenceDevice);
    expect(referenceRun.callCount).toBeGreaterThan(15);

    for (let callIndex = 0; callIndex < referenceRun.callCount; callIndex += 1) {
      const device = await createTargetDevice();
      const expectedState = await captureState(device);
      const faults = injectFaults(device, { failingCallIndex: callIndex, isDiskFull });

      await expect(runAction(device)).rejects.toBeInstanceOf(UserFacingError);

      faults.isEnabled = false;
      expect(await captureState(device)).toEqual(expectedState);
      expect(device.keyValueStore.values.size).toBe(0);
      expect(faults.openHandleCount).toBe(0);
    }
  });
});

describe("a replace that fills SQLite", () => {
  let device;
  let originalState;
  beforeEach(async () => {
    device = await createTargetDevice();
    originalState = await captureState(device);
    // SQLite raises a limit below the current page count to that count.
    await device.connection.execAsync("PRAGMA max_page_count = 1");
    await expect(runRestore(device, "replace")).rejects.toMatchObject({
      code: "storageFailed",
      cause: { message: "database or disk is full" },
    });
  });

  test("leaves the old data whole", async () => {
    expect(await captureState(device)).toEqual(originalState);
  });

  test("can be retried once there is space", async () => {
    await device.connection.execAsync("PRAGMA max_page_count = 100000");
    await runRestore(device, "replace");
    expect((await captureState(device)).tables).toEqual(backupState.tables);
  });
});

test.each([
  ["files", "deleteFile"],
  ["keyValueStore", "setItem"],
  ["database", "read"],
])("a replace succeeds when %s.%s fails after the commit", async (serviceName, methodName) => {
  const device = await createTargetDevice();
  const method = jest.spyOn(device[serviceName], methodName).mockRejectedValue(new Error("failed"));

  await runRestore(device, "replace");

  expect(method).toHaveBeenCalled();
  expect((await captureState(device)).tables).toEqual(backupState.tables);
});

test("both the old and the new files exist at the commit, so a crash loses neither", async () => {
  const device = await createTargetDevice();
  const oldPaths = await maintenanceApi.listReferencedPaths(device.connection);
  let pathsAtCommit;
  device.database.subscribe(() => {
    pathsAtCommit = device.files.listPaths("sources");
  });

  await runRestore(device, "replace");

  const newPaths = await maintenanceApi.listReferencedPaths(device.connection);
  expect(new Set(await pathsAtCommit)).toEqual(new Set([...oldPaths, ...newPaths]));
});
