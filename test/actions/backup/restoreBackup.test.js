import { discardStagedBackup } from "../../../src/actions/backup/inspectBackup";
import { restoreBackup } from "../../../src/actions/backup/restoreBackup";
import agreementsApi from "../../../src/api/agreementsApi";
import backupApi from "../../../src/api/backupApi";
import periodsApi from "../../../src/api/periodsApi";
import preferencesApi from "../../../src/api/preferencesApi";
import { STORAGE_KEYS } from "../../../src/constants/storageKeys";
import { createSeedGroups, encodeBackup } from "../../core/backup/backupBytes";
import { seedPeriod } from "../../fakes/seedEveryTable";
import {
  captureState,
  createEmptyDevice,
  createSeededDevice,
  exportBytes,
  inspectBytes,
  restoreBytes,
} from "./backupDevices";

let backupBytes;
let backupState;
beforeAll(async () => {
  const sourceDevice = await createSeededDevice();
  await sourceDevice.keyValueStore.setItem(STORAGE_KEYS.entitlement, '{"isPro":true}');
  backupBytes = await exportBytes(sourceDevice);
  backupState = await captureState(sourceDevice);
});

describe.each(["replace", "merge"])("%s on an empty device", (mode) => {
  let device;
  beforeEach(async () => {
    device = await createEmptyDevice();
  });

  test("restores every table in order and every file byte for byte", async () => {
    await restoreBytes(device, backupBytes, mode);
    expect(await captureState(device)).toEqual(backupState);
  });

  test("reports what it added", async () => {
    expect(await restoreBytes(device, backupBytes, mode)).toEqual({
      addedPeriodCount: 3,
      keptPeriodCount: 0,
      addedAgreementCount: 2,
    });
  });

  test("uses the free period and does not carry Pro", async () => {
    await restoreBytes(device, backupBytes, mode);
    expect([...device.keyValueStore.values.keys()]).toEqual([STORAGE_KEYS.freePeriodUsed]);
  });

  test("leaves the free period unused when the backup has no period", async () => {
    await restoreBytes(device, await encodeBackup(await createSeedGroups(0)), mode);
    expect(await device.keyValueStore.getItem(STORAGE_KEYS.freePeriodUsed)).toBeNull();
  });

  test("never uses a path from the backup", async () => {
    const groups = await createSeedGroups(1);
    const { sourceDocuments, sourcePages } = groups.at(-1).tables;
    sourceDocuments[0].fileUri = "../SQLite/records.db";
    sourceDocuments[1].fileUri = "sources/a.b/../../c";
    sourcePages[0].filePath = "file:///data/page.jpg\n";

    await restoreBytes(device, await encodeBackup(groups), mode);

    const paths = [...device.files.contents.keys()];
    expect(paths.map((path) => path.replace(/[0-9a-f-]{36}/, "UUID"))).toEqual([
      "cache/picked",
      "sources/UUID.db",
      "sources/UUID",
      "sources/UUID",
      "sources/UUID.jpg",
    ]);
    expect(paths).not.toContain(sourcePages[1].filePath);
  });

  test("stores once a photo that is both the original and its page", async () => {
    const groups = await createSeedGroups(1);
    const { sourceDocuments, sourcePages } = groups.at(-1).tables;
    sourcePages[0].filePath = sourceDocuments[0].fileUri;
    await restoreBytes(device, await encodeBackup(groups), mode);
    expect((await captureState(device)).sourceFileCount).toBe(3);
  });

  test("is refused if a staged file was deleted after inspection", async () => {
    const stagedBackup = await inspectBytes(device, backupBytes);
    await device.files.deleteFile(stagedBackup.filePaths[0]);

    await expect(restoreBackup(device, { stagedBackup, mode })).rejects.toThrow("no longer open");
    expect(await periodsApi.countPeriods(device.connection)).toBe(0);
  });

  test("is refused once a discard has started", async () => {
    const stagedBackup = await inspectBytes(device, backupBytes);
    const discard = discardStagedBackup(device, stagedBackup);
    await expect(restoreBackup(device, { stagedBackup, mode })).rejects.toThrow("no longer open");
    await discard;
  });

  test("loses no file to a discard that starts after it", async () => {
    const stagedBackup = await inspectBytes(device, backupBytes);
    await Promise.all([
      restoreBackup(device, { stagedBackup, mode }),
      discardStagedBackup(device, stagedBackup),
    ]);
    expect(await captureState(device)).toEqual(backupState);
  });
});

describe("on a device with one of the backup's periods, edited, and one of its own", () => {
  let device;
  let connection;
  let devicePeriodIds;
  beforeEach(async () => {
    device = await createSeededDevice({ periodCount: 1 });
    ({ connection } = device);
    await periodsApi.updatePeriod(connection, device.periodIds[0], { note: "edited" });
    await connection.runAsync("DELETE FROM entries WHERE kind = ?", ["hours"]);
    await preferencesApi.setPreference(connection, "staffNames", ["Dana"]);
    devicePeriodIds = [device.periodIds[0], await seedPeriod(device, 9)];
  });

  test("replace leaves exactly the backup's records and files", async () => {
    await restoreBytes(device, backupBytes, "replace");
    expect(await captureState(device)).toEqual(backupState);
  });

  test("replace runs one transaction and then truncates the write-ahead log", async () => {
    const execAsync = jest.spyOn(connection, "execAsync");
    await restoreBytes(device, backupBytes, "replace");
    expect(execAsync.mock.calls.flat()).toEqual([
      "BEGIN",
      "COMMIT",
      "PRAGMA wal_checkpoint(TRUNCATE)",
    ]);
  });

  test("merge reports what it added and kept", async () => {
    expect(await restoreBytes(device, backupBytes, "merge")).toEqual({
      addedPeriodCount: 2,
      keptPeriodCount: 1,
      addedAgreementCount: 0,
    });
  });

  test("merge leaves the device's periods exactly as they were", async () => {
    const readDevicePeriods = () =>
      Promise.all(
        devicePeriodIds.map((id) => backupApi.getGroup(connection, { type: "period", id })),
      );
    const expectedGroups = await readDevicePeriods();
    await restoreBytes(device, backupBytes, "merge");
    expect(await readDevicePeriods()).toEqual(expectedGroups);
  });

  test("merge writes files only for the periods that it adds", async () => {
    await restoreBytes(device, backupBytes, "merge");
    const { tables, sourceFileCount } = await captureState(device);
    expect(sourceFileCount).toBe(tables.sourceDocuments.length + tables.sourcePages.length);
  });

  test("merge keeps the device's preference", async () => {
    await restoreBytes(device, backupBytes, "merge");
    expect(await preferencesApi.getPreference(connection, "staffNames")).toEqual(["Dana"]);
  });

  test("a second merge changes nothing", async () => {
    await restoreBytes(device, backupBytes, "merge");
    const expectedState = await captureState(device);

    const counts = await restoreBytes(device, backupBytes, "merge");

    expect(counts).toEqual({ addedPeriodCount: 0, keptPeriodCount: 3, addedAgreementCount: 0 });
    expect(await captureState(device)).toEqual(expectedState);
  });

  test("two simultaneous replaces with one staged backup lose no file", async () => {
    const options = { stagedBackup: await inspectBytes(device, backupBytes), mode: "replace" };
    await Promise.allSettled([restoreBackup(device, options), restoreBackup(device, options)]);
    expect(await captureState(device)).toEqual(backupState);
  });

  test("merge adds a period that was deleted after inspection", async () => {
    const stagedBackup = await inspectBytes(device, backupBytes);
    await periodsApi.deletePeriod(connection, devicePeriodIds[0]);
    const counts = await restoreBackup(device, { stagedBackup, mode: "merge" });
    expect(counts).toMatchObject({ addedPeriodCount: 3, keptPeriodCount: 0 });
  });

  test("an unknown mode is refused", async () => {
    await expect(restoreBytes(device, backupBytes, "append")).rejects.toThrow(RangeError);
  });
});

test.each([
  { deviceCreatedAt: "2026-01-01T00:00:00.000Z", expectedRateCents: 1550 },
  { deviceCreatedAt: "2026-06-01T00:00:00.000Z", expectedRateCents: 2000 },
])(
  "after a merge, the later saved of two versions with one effective date wins: $deviceCreatedAt",
  async ({ deviceCreatedAt, expectedRateCents }) => {
    const device = await createEmptyDevice();
    await agreementsApi.insertAgreement(device.connection, {
      ...backupState.tables.agreements[1],
      id: "device agreement",
      createdAt: deviceCreatedAt,
      hourlyRateCents: 2000,
      tiers: [],
    });

    await restoreBytes(device, backupBytes, "merge");

    const [currentAgreement] = await agreementsApi.listAgreements(device.connection);
    expect(currentAgreement.hourlyRateCents).toBe(expectedRateCents);
  },
);
