import { createHash } from "node:crypto";
import { exportBackup } from "../../../src/actions/backup/exportBackup";
import { inspectBackup } from "../../../src/actions/backup/inspectBackup";
import { restoreBackup } from "../../../src/actions/backup/restoreBackup";
import maintenanceApi from "../../../src/api/maintenanceApi";
import periodsApi from "../../../src/api/periodsApi";
import { FILE_PATH_COLUMNS, selectRecords, TABLE_NAMES } from "../../../src/api/tables";
import { PASSPHRASE } from "../../core/backup/backupBytes";
import { createFastKeyCrypto } from "../../core/backup/createFastKeyCrypto";
import { createTestServices } from "../../fakes/createTestServices";
import { seedEveryTable } from "../../fakes/seedEveryTable";

export const createEmptyDevice = () => createTestServices({ crypto: createFastKeyCrypto() });

// AppServices, plus the seeded `periodIds` and `agreementIds`.
export async function createSeededDevice(seedOptions) {
  const device = await createEmptyDevice();
  return { ...device, ...(await seedEveryTable(device, seedOptions)) };
}

export function runExport(device, { passphrase = PASSPHRASE, ...options } = {}) {
  return exportBackup(device, { passphrase, passphraseConfirmation: passphrase, ...options });
}

export async function exportBytes(device, options) {
  const { path } = await runExport(device, options);
  const bytes = await device.files.readBytes(path);
  await device.files.deleteFile(path);
  return Buffer.from(bytes);
}

export async function inspectBytes(device, bytes, options) {
  device.files.contents.set("cache/picked", new Uint8Array(bytes));
  const uri = await device.files.getUri("cache/picked");
  return inspectBackup(device, { uri, passphrase: PASSPHRASE, ...options });
}

export async function restoreBytes(device, bytes, mode) {
  const stagedBackup = await inspectBytes(device, bytes);
  return restoreBackup(device, { stagedBackup, mode });
}

export async function deletePeriodAndFiles({ database, files }, periodId) {
  await database.write((connection) => periodsApi.deletePeriod(connection, periodId));
  const referencedPaths = await database.read(maintenanceApi.listReferencedPaths);
  for (const path of await files.listPaths("sources")) {
    if (!referencedPaths.includes(path)) await files.deleteFile(path);
  }
}

// Every row, with each file path replaced by the file's digest, since a restore renames files.
export async function captureState({ connection, files }) {
  const tables = {};
  for (const tableName of TABLE_NAMES) {
    tables[tableName] = await selectRecords(connection, tableName, "ORDER BY rowid");
  }
  for (const [tableName, columnName] of Object.entries(FILE_PATH_COLUMNS)) {
    for (const record of tables[tableName]) {
      const bytes = await files.readBytes(record[columnName]);
      record[columnName] = createHash("sha256").update(bytes).digest("hex");
    }
  }
  return {
    tables,
    sourceFileCount: (await files.listPaths("sources")).length,
    temporaryPaths: await files.listPaths("temp"),
  };
}
