import backupApi from "../../api/backupApi";
import { summarizeMerge, summarizeReplace } from "../../core/backup/merge";
import { writeJsonItem } from "../../core/backup/payloadItems";
import { deriveKeyForFile } from "../../core/backup/readBackup";
import { getSafeExtension, listFilePaths, replaceFilePaths } from "../../core/backup/recordGroups";
import { throwIfCancelled, ValidationError } from "../../helpers/errors";
import { deleteFiles, deleteUnreferencedFiles } from "../storageCleanup";
import { createProgressReporter } from "./createProgressReporter";
import { runWithReader, runWithWriter } from "./fileHandles";
import { readBackupFile } from "./readBackupFile";
import { wrapStorageError } from "./wrapStorageError";

/**
 * @typedef {object} RestorePreview
 * @property {number} addedPeriodCount Periods that a merge would add.
 * @property {number} keptPeriodCount Periods in both, of which a merge keeps the device's copy.
 * @property {number} addedAgreementCount Agreement versions that a merge would add.
 * @property {number} devicePeriodCount Periods that a replace would delete or overwrite.
 * @property {number} deviceOnlyPeriodCount Those of them that the backup does not hold.
 */

/**
 * @typedef {object} StagedBackup A validated backup, unpacked into files that no row references.
 * @property {BackupSummary & RestorePreview} summary
 * @property {GroupKey[]} groupKeys
 * @property {string} recordsPath Holds one JSON item for each of `groupKeys`.
 * @property {string[]} filePaths Its source files, under newly generated names.
 */

async function unpackGroup({ crypto, files }, staging, group, copyNextFile) {
  const newPaths = listFilePaths(group).map(
    (oldPath) => `sources/${crypto.randomUUID()}${getSafeExtension(oldPath)}`,
  );
  staging.filePaths.push(...newPaths);
  for (const newPath of newPaths) await runWithWriter(files, newPath, copyNextFile);
  await writeJsonItem(staging.recordsWriter, replaceFilePaths(group, newPaths));
}

async function previewRestore({ database }, groupKeys) {
  const deviceKeys = await database.read(backupApi.listGroupKeys);
  return { ...summarizeMerge(groupKeys, deviceKeys), ...summarizeReplace(groupKeys, deviceKeys) };
}

export async function inspectBackup(services, { uri, passphrase, signal, onProgress }) {
  if (passphrase === "") {
    throw new ValidationError({ passphrase: "Enter this backup's passphrase." });
  }
  const { crypto, files } = services;
  const path = `temp/${crypto.randomUUID()}`;
  const recordsPath = `temp/${crypto.randomUUID()}`;
  const filePaths = [];
  const reportProgress = createProgressReporter({ signal, onProgress });
  try {
    await reportProgress(0);
    await files.copyFromUri(uri, path);
    throwIfCancelled(signal);
    const key = await runWithReader(files, path, (fileReader) =>
      deriveKeyForFile(fileReader, crypto.subtle, passphrase),
    );
    const { summary, groupKeys } = await runWithWriter(files, recordsPath, (recordsWriter) => {
      const visitGroup = (group, copyNextFile) =>
        unpackGroup(services, { recordsWriter, filePaths }, group, copyNextFile);
      return readBackupFile(services, { path, key, reportProgress, visitGroup });
    });
    const preview = await previewRestore(services, groupKeys);
    throwIfCancelled(signal);
    return { summary: { ...summary, ...preview }, groupKeys, recordsPath, filePaths };
  } catch (error) {
    await deleteFiles(services, [recordsPath, ...filePaths]);
    throw wrapStorageError(error, "The file could not be opened.");
  } finally {
    await deleteFiles(services, [path]);
  }
}

// Safe at any time, including during and after restoreBackup(). Never rejects.
export function discardStagedBackup(services, { recordsPath, filePaths }) {
  return deleteUnreferencedFiles(services, [recordsPath, ...filePaths]);
}
