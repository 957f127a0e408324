import backupApi from "../../api/backupApi";
import maintenanceApi from "../../api/maintenanceApi";
import { createAbsencePredicate, summarizeMerge } from "../../core/backup/merge";
import { readJsonItem } from "../../core/backup/payloadItems";
import { UserFacingError } from "../../helpers/errors";
import { markFreePeriodUsed } from "../subscription/freePeriod";
import { deleteUnreferencedFiles } from "../storageCleanup";
import { runWithReader } from "./fileHandles";
import { discardStagedBackup } from "./inspectBackup";
import { wrapStorageError } from "./wrapStorageError";

const RESTORE_MODES = ["replace", "merge"];

// No row references a staged file, so a discard, an orphan sweep or the system can have deleted it.
async function assertStillStaged(files, { recordsPath, filePaths }) {
  const storedPaths = new Set([
    ...(await files.listPaths("temp")),
    ...(await files.listPaths("sources")),
  ]);
  if (![recordsPath, ...filePaths].every((path) => storedPaths.has(path))) {
    throw new UserFacingError("This backup is no longer open. Choose the file again.", {
      code: "stagedBackupMissing",
    });
  }
}

// A replace is a merge into an emptied database.
async function applyStagedBackup(connection, files, { stagedBackup, mode }) {
  await assertStillStaged(files, stagedBackup);
  const previousPaths = await maintenanceApi.listReferencedPaths(connection);
  if (mode === "replace") await maintenanceApi.deleteAllRecords(connection);

  const deviceKeys = await backupApi.listGroupKeys(connection);
  const isAbsentFromDevice = createAbsencePredicate(deviceKeys);
  await runWithReader(files, stagedBackup.recordsPath, async (recordsReader) => {
    for (const groupKey of stagedBackup.groupKeys) {
      const group = await readJsonItem(recordsReader);
      if (isAbsentFromDevice(groupKey)) await backupApi.insertGroup(connection, group);
    }
  });
  return { previousPaths, counts: summarizeMerge(stagedBackup.groupKeys, deviceKeys) };
}

// Success discards `stagedBackup`. After a failure it stays staged, for a retry or a discard.
export async function restoreBackup(services, { stagedBackup, mode }) {
  if (!RESTORE_MODES.includes(mode)) {
    throw new RangeError(`restoreBackup: mode "${mode}" is not in RESTORE_MODES`);
  }
  const { database, files } = services;
  const { previousPaths, counts } = await database
    .write((connection) => applyStagedBackup(connection, files, { stagedBackup, mode }))
    .catch((error) => {
      throw wrapStorageError(
        error,
        "The backup could not be restored. Your records are unchanged.",
      );
    });

  // The restore is committed, so a failure from here on must not be reported as a failed restore.
  await Promise.allSettled([
    counts.addedPeriodCount > 0 && markFreePeriodUsed(services),
    mode === "replace" && database.read(maintenanceApi.truncateWriteAheadLog),
    deleteUnreferencedFiles(services, previousPaths),
    discardStagedBackup(services, stagedBackup),
  ]);
  return counts;
}
