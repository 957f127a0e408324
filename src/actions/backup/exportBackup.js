import { validateNewPassphrase } from "../../core/backup/passphrase";
import { getToday } from "../../helpers/dates";
import { CancellationError, throwIfInvalid, UserFacingError } from "../../helpers/errors";
import { deleteFiles } from "../storageCleanup";
import { createProgressReporter } from "./createProgressReporter";
import { readBackupFile } from "./readBackupFile";
import { wrapStorageError } from "./wrapStorageError";
import { writeBackupFile } from "./writeBackupFile";

const MIME_TYPE = "application/octet-stream";

// Runs an import's validation, so a file that would not restore is never offered.
async function verifyBackupFile(services, options) {
  try {
    return await readBackupFile(services, options);
  } catch (error) {
    if (error instanceof CancellationError) throw error;
    throw new UserFacingError(
      "The backup did not read back correctly, so it was not kept. Your records are unchanged. Export it again.",
      { code: "verificationFailed", cause: error },
    );
  }
}

export async function exportBackup(
  services,
  { passphrase, passphraseConfirmation, signal, onProgress },
) {
  throwIfInvalid(validateNewPassphrase({ passphrase, passphraseConfirmation }));
  const name = `chairtally-backup-${getToday()}.chairtally`;
  const path = `temp/${name}`;
  const reportProgress = createProgressReporter({ signal, onProgress });
  try {
    const key = await writeBackupFile(services, {
      path,
      passphrase,
      reportProgress: (fraction) => reportProgress(fraction / 2),
    });
    const { summary, byteCount } = await verifyBackupFile(services, {
      path,
      key,
      reportProgress: (fraction) => reportProgress((1 + fraction) / 2),
    });
    const { periodCount, sourceCount } = summary;
    return { path, name, mimeType: MIME_TYPE, byteCount, periodCount, sourceCount };
  } catch (error) {
    await deleteFiles(services, [path]);
    throw wrapStorageError(error, "The backup could not be saved.");
  }
}
