import backupApi from "../../api/backupApi";
import { summarizeMerge, summarizeReplace } from "../../core/backup/merge";
import { deriveKeyForFile } from "../../core/backup/readBackup";
import { throwIfCancelled, ValidationError } from "../../helpers/errors";
import { createProgressReporter } from "./createProgressReporter";
import { runWithReader, tryDeleteFiles } from "./fileHandles";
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
 * @typedef {object} StagedBackup A validated copy of the picked file, still encrypted.
 * @property {string} path
 * @property {CryptoKey} key
 * @property {BackupSummary & RestorePreview} summary
 */

export async function inspectBackup(services, { uri, passphrase, signal, onProgress }) {
  if (passphrase === "") {
    throw new ValidationError({ passphrase: "Enter this backup's passphrase." });
  }
  const { crypto, database, files } = services;
  const path = `temp/${crypto.randomUUID()}`;
  const reportProgress = createProgressReporter({ signal, onProgress });
  try {
    await reportProgress(0);
    await files.copyFromUri(uri, path);
    throwIfCancelled(signal);
    const key = await runWithReader(files, path, (fileReader) =>
      deriveKeyForFile(fileReader, crypto.subtle, passphrase),
    );
    const { summary, groupKeys } = await readBackupFile(services, { path, key, reportProgress });
    const deviceKeys = await database.read(backupApi.listGroupKeys);
    return {
      path,
      key,
      summary: {
        ...summary,
        ...summarizeMerge(groupKeys, deviceKeys),
        ...summarizeReplace(groupKeys, deviceKeys),
      },
    };
  } catch (error) {
    await tryDeleteFiles(files, [path]);
    throw wrapStorageError(error, "The file could not be opened.");
  }
}

export function discardStagedBackup({ files }, stagedBackup) {
  return tryDeleteFiles(files, [stagedBackup.path]);
}
