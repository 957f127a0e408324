import { Paths } from "expo-file-system";
import { fileStore } from "../../phone/fileStore";
import {
  delayFileCopies,
  getContainerDirectory,
  resetFileSystem,
  writeTextFile,
} from "./support/fileSystem";

async function writeChunks(path, ...chunks) {
  const writer = await fileStore.openWriter(path);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

const readByteValues = async (path) => [...(await fileStore.readBytes(path))];

beforeEach(resetFileSystem);

test("resolves sources under the document directory and temp under the cache", async () => {
  expect(await fileStore.getUri("sources/a.jpg")).toBe(`${Paths.document.uri}sources/a.jpg`);
  expect(await fileStore.getUri("temp/a.jpg")).toBe(`${Paths.cache.uri}temp/a.jpg`);
});

test("percent-encodes a file name in its URI", async () => {
  expect(await fileStore.getUri("temp/Pay review.pdf")).toMatch(/\/Pay%20review\.pdf$/);
});

test.each(["a.jpg", "sources/", "sources/..", "sources/../SQLite/chairtally.db", "SQLite/a.db"])(
  "rejects the path %s",
  async (path) => {
    await expect(fileStore.deleteFile(path)).rejects.toThrow(TypeError);
  },
);

test("copyFromUri resolves after the copy completes", async () => {
  delayFileCopies();
  await fileStore.copyFromUri(writeTextFile(Paths.cache, "picked.csv", "AB").uri, "sources/a.csv");
  expect(await readByteValues("sources/a.csv")).toEqual([65, 66]);
});

test("copyFromUri replaces an existing file", async () => {
  await writeChunks("temp/report.pdf", [1, 2, 3]);
  await fileStore.copyFromUri(writeTextFile(Paths.cache, "new.pdf", "A").uri, "temp/report.pdf");
  expect(await readByteValues("temp/report.pdf")).toEqual([65]);
});

test("resolves a path against the current document directory", async () => {
  await writeChunks("sources/a.jpg", [7]);
  const movedDirectory = getContainerDirectory("moved");
  writeTextFile(movedDirectory, "sources/a.jpg", "A");
  jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory);
  expect(await readByteValues("sources/a.jpg")).toEqual([65]);
});

test("a writer appends each chunk", async () => {
  await writeChunks("temp/backup", [1, 2], [3]);
  expect(await readByteValues("temp/backup")).toEqual([1, 2, 3]);
});

test("openWriter truncates an existing file", async () => {
  await writeChunks("temp/backup", [1, 2, 3]);
  await writeChunks("temp/backup", [9]);
  expect(await fileStore.getSize("temp/backup")).toBe(1);
});

test("a reader returns a short chunk, then an empty one, at the end of the file", async () => {
  await writeChunks("temp/backup", [1, 2, 3]);
  const reader = await fileStore.openReader("temp/backup");
  const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];
  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test("closing a reader closes its native handle", async () => {
  await writeChunks("temp/backup", [1]);
  const reader = await fileStore.openReader("temp/backup");
  await reader.close();
  await expect(reader.read(1)).rejects.toThrow("closed");
});

test("closing a writer closes its native handle", async () => {
  const writer = await fileStore.openWriter("temp/backup");
  await writer.close();
  await expect(writer.write(Uint8Array.of(1))).rejects.toThrow("closed");
});

test.each(["getSize", "readBytes", "openReader"])(
  "%s rejects for a missing file",
  async (method) => {
    await expect(fileStore[method]("sources/missing.jpg")).rejects.toThrow(/exist/);
  },
);

test("deleteFile removes only the named file", async () => {
  await writeChunks("sources/a.jpg", [1]);
  await writeChunks("sources/b.jpg", [2]);
  await fileStore.deleteFile("sources/a.jpg");
  expect(await fileStore.listPaths("sources")).toEqual(["sources/b.jpg"]);
});

test("deleteFile ignores a missing file", async () => {
  await expect(fileStore.deleteFile("sources/missing.jpg")).resolves.toBeUndefined();
});

test("listPaths is empty before the directory exists", async () => {
  expect(await fileStore.listPaths("sources")).toEqual([]);
});
