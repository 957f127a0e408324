import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { sharing } from "../../phone/sharing";
import { createNativeError } from "./support/createNativeError";
import {
  delayFileCopies,
  getContainerDirectory,
  resetFileSystem,
  writeTextFile,
} from "./support/fileSystem";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const pickedDirectory = getContainerDirectory("external");
let backup;

function readSavedFiles() {
  return Object.fromEntries(pickedDirectory.list().map((file) => [file.name, file.textSync()]));
}

beforeEach(() => {
  resetFileSystem();
  delayFileCopies();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(pickedDirectory);
  const { uri, name } = writeTextFile(Paths.cache, "temp/backup.chairtally", "new");
  backup = { uri, name, mimeType: "application/octet-stream" };
});

test("shareFile passes the file URI and MIME type to the share sheet", async () => {
  await sharing.shareFile(backup);
  expect(shareAsync).toHaveBeenCalledWith(backup.uri, {
    mimeType: "application/octet-stream",
    dialogTitle: "backup.chairtally",
  });
});

test("saveFile resolves true after the copy completes", async () => {
  expect(await sharing.saveFile(backup)).toBe(true);
  expect(readSavedFiles()).toEqual({ "backup.chairtally": "new" });
});

test("saveFile numbers the copy instead of overwriting earlier files", async () => {
  writeTextFile(pickedDirectory, "backup.chairtally", "first");
  writeTextFile(pickedDirectory, "backup-2.chairtally", "second");
  await sharing.saveFile(backup);
  expect(readSavedFiles()).toEqual({
    "backup.chairtally": "first",
    "backup-2.chairtally": "second",
    "backup-3.chairtally": "new",
  });
});

test("saveFile leaves the source at its URI when a numbered copy fails", async () => {
  writeTextFile(pickedDirectory, "backup.chairtally");
  File.prototype.copy.mockRejectedValue(new Error("No space left on device"));
  await expect(sharing.saveFile(backup)).rejects.toThrow("No space left on device");
  expect(new File(backup.uri).exists).toBe(true);
});

test("saveFile resolves false when the directory picker is cancelled", async () => {
  const code = Platform.select({
    ios: "ERR_FILE_PICKING_CANCELLED",
    android: "ERR_PICKER_CANCELLED",
  });
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError(code));
  expect(await sharing.saveFile(backup)).toBe(false);
  expect(readSavedFiles()).toEqual({});
});

test("saveFile rejects when the directory picker fails", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError("ERR_UNEXPECTED"));
  await expect(sharing.saveFile(backup)).rejects.toMatchObject({ code: "ERR_UNEXPECTED" });
});
