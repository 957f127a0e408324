import maintenanceApi from "../../api/maintenanceApi";
import { STORAGE_KEYS } from "../../constants/storageKeys";
import { getTimestamp } from "../../helpers/dates";
import { CancellationError } from "../../helpers/errors";
import { sweepUnreferencedFiles } from "../storageCleanup";

export function acknowledgeOnboarding({ keyValueStore }) {
  return keyValueStore.setItem(STORAGE_KEYS.onboardingAcknowledged, "true");
}

export async function loadBackupStatus({ keyValueStore }) {
  return { lastBackupAt: await keyValueStore.getItem(STORAGE_KEYS.lastBackupAt) };
}

// `sharingMethod` is "shareFile" or "saveFile"; only the latter reports a cancellation.
export async function deliverBackup(
  { files, sharing, keyValueStore },
  { backupFile, sharingMethod },
) {
  const { path, name, mimeType } = backupFile;
  const wasSaved = await sharing[sharingMethod]({ uri: await files.getUri(path), name, mimeType });
  if (wasSaved === false) throw new CancellationError();
  await keyValueStore.setItem(STORAGE_KEYS.lastBackupAt, getTimestamp());
}

export async function deleteAllData(services) {
  await services.database.write(maintenanceApi.deleteAllRecords);
  await services.database.read(maintenanceApi.truncateWriteAheadLog);
  await sweepUnreferencedFiles(services);
}
