import { Directory } from "expo-file-system";
import { fileStore } from "../../phone/fileStore";
import { sharing } from "../../phone/sharing";
import { exportBackup } from "../../src/actions/backup/exportBackup";
import { inspectBackup } from "../../src/actions/backup/inspectBackup";
import { deliverBackup } from "../../src/actions/settings/settingsActions";
import { createTestServices } from "../fakes/createTestServices";
import { seedEveryTable } from "../fakes/seedEveryTable";
import { delayFileCopies, getContainerDirectory, resetFileSystem } from "./support/fileSystem";

jest.mock("expo-sharing", () => ({}));

const passphrase = "salon ledger 2027";

async function readFiles(paths) {
  const contents = await Promise.all(paths.map(fileStore.readBytes));
  return contents.map((bytes) => bytes.join()).sort();
}

test("a backup saved through the phone's file services reopens with its source files", async () => {
  resetFileSystem();
  delayFileCopies();
  const pickedDirectory = getContainerDirectory("external");
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(pickedDirectory);
  const services = await createTestServices({ files: fileStore, sharing });
  await seedEveryTable(services);
  const originalFiles = await readFiles(await fileStore.listPaths("sources"));

  const backupFile = await exportBackup(services, {
    passphrase,
    passphraseConfirmation: passphrase,
  });
  await deliverBackup(services, { backupFile, sharingMethod: "saveFile" });
  await fileStore.clearCache();
  const [{ uri }] = pickedDirectory.list();
  const { filePaths } = await inspectBackup(services, { uri, passphrase });

  expect(originalFiles).not.toHaveLength(0);
  expect(await readFiles(filePaths)).toEqual(originalFiles);
});
