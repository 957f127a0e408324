import backupApi from "../../api/backupApi";
import maintenanceApi from "../../api/maintenanceApi";
import { createAbsencePredicate, summarizeMerge } from "../../core/backup/merge";
import { readJsonItem, writeJsonItem } from "../../core/backup/payloadItems";
import { getSafeExtension, listFilePaths, replaceFilePaths } from "../../core/backup/recordGroups";
import { UserFacingError } from "../../helpers/errors";
import { markFreePeriodUsed } from "../subscription/freePeriod";
import { createProgressReporter } from "./createProgressReporter";
import { runWithReader, runWithWriter, tryDeleteFiles } from "./fileHandles";
import { readBackupFile } from "./readBackupFile";
import { wrapStorageError } from "./wrapStorageError";

/**
 * @typedef {object} RestoreJob
 * @property {boolean} isReplace
 * @property {number} revision The database revision at the start.
 * @property {string} spoolPath Holds the groups to insert, so that the transaction neither
 *   decrypts nor keeps them all in memory.
 * @property {number} spooledGroupCount
 * @property {string[]} createdPaths The source files written so far.
 */

const RESTORE_MODES = ["replace", "merge"];

// Returns the group with the new paths of its files.
async function extractFiles({ crypto, files }, job, group, copyNextFile) {
  const newPaths = listFilePaths(group).map(
    (oldPath) => `sources/${crypto.randomUUID()}${getSafeExtension(oldPath)}`,
  );
  for (const newPath of newPaths) {
    job.createdPaths.push(newPath);
    await runWithWriter(files, newPath, copyNextFile);
  }
  return replaceFilePaths(group, newPaths);
}

// A replace extracts what a merge into an empty device would.
async function extractNewGroups(services, job, { path, key }, reportProgress) {
  const keptKeys = job.isReplace ? [] : await services.database.read(backupApi.listGroupKeys);
  const isNewGroup = createAbsencePredicate(keptKeys);
  const { groupKeys } = await runWithWriter(services.files, job.spoolPath, (spoolWriter) => {
    async function visitGroup(group, copyNextFile) {
      if (!isNewGroup(group)) return;
      await writeJsonItem(spoolWriter, await extractFiles(services, job, group, copyNextFile));
      job.spooledGroupCount += 1;
    }
    return readBackupFile(services, { path, key, reportProgress, visitGroup });
  });
  return summarizeMerge(groupKeys, keptKeys);
}

// Returns the paths of the files whose rows were deleted.
function commitSpooledGroups({ database, files }, job) {
  return database.write(async (connection) => {
    if (database.getRevision() !== job.revision) {
      throw new UserFacingError(
        "Your records changed while the backup was being read, so nothing was restored. Try again.",
        { code: "recordsChanged" },
      );
    }
    let replacedPaths = [];
    if (job.isReplace) {
      replacedPaths = await maintenanceApi.listReferencedPaths(connection);
      await maintenanceApi.deleteAllRecords(connection);
    }
    await runWithReader(files, job.spoolPath, async (spoolReader) => {
      for (let groupIndex = 0; groupIndex < job.spooledGroupCount; groupIndex += 1) {
        await backupApi.insertGroup(connection, await readJsonItem(spoolReader));
      }
    });
    return replacedPaths;
  });
}

// `stagedBackup` stays valid, so a failed restore can be retried; the caller discards it.
export async function restoreBackup(services, { stagedBackup, mode, signal, onProgress }) {
  if (!RESTORE_MODES.includes(mode)) {
    throw new RangeError(`restoreBackup: mode "${mode}" is not in RESTORE_MODES`);
  }
  const { crypto, database, files } = services;
  const reportProgress = createProgressReporter({ signal, onProgress });
  const job = {
    isReplace: mode === "replace",
    revision: database.getRevision(),
    spoolPath: `temp/${crypto.randomUUID()}`,
    spooledGroupCount: 0,
    createdPaths: [],
  };

  let counts;
  let replacedPaths;
  try {
    counts = await extractNewGroups(services, job, stagedBackup, reportProgress);
    replacedPaths = await commitSpooledGroups(services, job);
  } catch (error) {
    await tryDeleteFiles(files, [job.spoolPath, ...job.createdPaths]);
    throw wrapStorageError(error, "The backup could not be restored. Your records are unchanged.");
  }

  // The restore is committed, so a failure from here on must not be reported as a failed restore.
  await Promise.allSettled([
    tryDeleteFiles(files, [job.spoolPath, ...replacedPaths]),
    counts.addedPeriodCount > 0 && markFreePeriodUsed(services),
    job.isReplace && database.read(maintenanceApi.truncateWriteAheadLog),
  ]);
  return counts;
}
