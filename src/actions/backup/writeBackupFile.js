import backupApi from "../../api/backupApi";
import maintenanceApi from "../../api/maintenanceApi";
import { createHeader } from "../../core/backup/header";
import { deriveKey } from "../../core/backup/passphrase";
import { listFilePaths } from "../../core/backup/recordGroups";
import { writeBackup } from "../../core/backup/writeBackup";
import { formatDateRange, getTimestamp } from "../../helpers/dates";
import { CancellationError, UserFacingError } from "../../helpers/errors";
import { runWithReader, runWithWriter } from "./fileHandles";

const MAX_ATTEMPT_COUNT = 3;

function createMissingFileError({ tables }, path) {
  const [{ startDate, endDate }] = tables.payPeriods;
  const page = tables.sourcePages.find(({ filePath }) => filePath === path);
  const source = tables.sourceDocuments.find(
    ({ id, fileUri }) => fileUri === path || id === page?.sourceId,
  );
  return new UserFacingError(
    `The file for “${source.displayName}” is no longer on this phone. Remove that document from the pay period ${formatDateRange(startDate, endDate)}, then export again.`,
    { code: "sourceFileMissing" },
  );
}

// Rejects if the database leaves `revision`, since the groups could then contradict each other.
async function writeSnapshot(
  { database, files },
  { fileWriter, cipher, revision, reportProgress },
) {
  const groupKeys = await database.read(backupApi.listGroupKeys);
  const referencedPaths = await database.read(maintenanceApi.listReferencedPaths);
  const storedPaths = new Set(await files.listPaths("sources"));

  const itemCount = groupKeys.length + referencedPaths.length;
  let writtenItemCount = 0;
  function reportItemWritten() {
    writtenItemCount += 1;
    return reportProgress(Math.min(writtenItemCount / itemCount, 1));
  }

  const manifest = { createdAt: getTimestamp(), groupCount: groupKeys.length };
  await writeBackup(fileWriter, cipher, manifest, async ({ writeGroup, writeFile }) => {
    for (const groupKey of groupKeys) {
      const group = await database.read((connection) => backupApi.getGroup(connection, groupKey));
      if (database.getRevision() !== revision) throw new Error(`revision ${revision} is stale`);
      await writeGroup(group);
      await reportItemWritten();

      for (const path of listFilePaths(group)) {
        if (!storedPaths.has(path)) throw createMissingFileError(group, path);
        const byteCount = await files.getSize(path);
        await runWithReader(files, path, (contentReader) => writeFile(contentReader, byteCount));
        await reportItemWritten();
      }
    }
  });
}

// Returns the file's key. The database stays usable meanwhile; a write restarts the file.
export async function writeBackupFile(services, { path, passphrase, reportProgress }) {
  const { crypto, database, files } = services;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    await reportProgress(0);
    const header = createHeader(crypto);
    const key = await deriveKey(crypto.subtle, passphrase, header);
    const cipher = { subtle: crypto.subtle, key, header };
    const revision = database.getRevision();
    try {
      await runWithWriter(files, path, (fileWriter) =>
        writeSnapshot(services, { fileWriter, cipher, revision, reportProgress }),
      );
      if (database.getRevision() === revision) return key;
    } catch (error) {
      if (error instanceof CancellationError || database.getRevision() === revision) throw error;
    }
  }
  throw new UserFacingError(
    "Your records kept changing while the backup was being made. Export it again.",
    { code: "recordsChanged" },
  );
}
