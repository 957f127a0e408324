import { CancellationError, UserFacingError } from "../../helpers/errors";

// Native file and SQLite errors have no portable code for a full disk, which is the usual cause.
export function wrapStorageError(error, outcome) {
  if (error instanceof UserFacingError || error instanceof CancellationError) return error;
  return new UserFacingError(`${outcome} Check that this phone has free space, then try again.`, {
    code: "storageFailed",
    cause: error,
  });
}
