import { File, Paths } from "expo-file-system";
import { fileStore } from "../../phone/fileStore";
import { getContainerDirectory, resetFileSystem, writeTextFile } from "./support/fileSystem";
import { testOnIos } from "./support/platformTests";

async function existsAfterClearing(directory, relativePath) {
  const file = writeTextFile(directory, relativePath);
  await fileStore.clearCache();
  return file.exists;
}

beforeEach(resetFileSystem);

test.each([
  "temp/Pay review.pdf",
  "DocumentPicker/1.csv",
  "ImagePicker/2.heic",
  "ImageManipulator/3.jpg",
  "Print/4.pdf",
  "pdf-page.jpg",
])("deletes %s from the cache", async (relativePath) => {
  expect(await existsAfterClearing(Paths.cache, relativePath)).toBe(false);
});

testOnIos("deletes a rendered PDF page from tmp", async () => {
  expect(await existsAfterClearing(getContainerDirectory("tmp"), "pdf-page.jpg")).toBe(false);
});

testOnIos("deletes the system's copy of a picked document from tmp", async () => {
  const inboxPath = "com.chairtally.app-Inbox/stub.pdf";
  expect(await existsAfterClearing(getContainerDirectory("tmp"), inboxPath)).toBe(false);
});

test.each(["ExponentAsset-5f1c.ttf", "WebView/Default/index"])(
  "keeps %s in the cache",
  async (relativePath) => {
    expect(await existsAfterClearing(Paths.cache, relativePath)).toBe(true);
  },
);

test.each(["sources/a.jpg", "SQLite/chairtally.db"])(
  "keeps the document %s",
  async (relativePath) => {
    expect(await existsAfterClearing(Paths.document, relativePath)).toBe(true);
  },
);

test("deletes the remaining entries before reporting a failed deletion", async () => {
  writeTextFile(Paths.cache, "locked.jpg");
  const report = writeTextFile(Paths.cache, "Print/report.pdf");
  jest.spyOn(File.prototype, "delete").mockImplementationOnce(() => {
    throw new Error("Operation not permitted");
  });
  await expect(fileStore.clearCache()).rejects.toThrow("Operation not permitted");
  expect(report.exists).toBe(false);
});
