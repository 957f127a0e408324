import { UserFacingError } from "../../helpers/errors";

const MESSAGES_BY_CODE = {
  notBackup: "This file is not a Chairtally backup. Choose a file that you exported from the app.",
  newerVersion:
    "This backup was made by a newer version of Chairtally. Update the app, then try again.",
  truncated:
    "This backup is cut short. It may not have finished copying or downloading, so get the file again.",
  decryptionFailed:
    "Could not decrypt. Check the passphrase and try again. If it is right, the file is damaged.",
  corrupted: "This backup is damaged and can't be opened. Try another copy of it.",
};

export function createBackupError(code, cause) {
  return new UserFacingError(MESSAGES_BY_CODE[code], { code, cause });
}

// `violation` is for developers. It names fields and never holds record values.
export function assertWellFormed(condition, violation) {
  if (!condition) throw createBackupError("corrupted", new Error(violation));
}
