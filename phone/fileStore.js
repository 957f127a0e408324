import { Directory, File, FileMode, Paths } from "expo-file-system";
import { clearCache } from "./clearCache";

const PATH_PATTERN = /^(sources|temp)\/([^./][^/]*)$/;

function getDirectory(directoryName) {
  return new Directory(directoryName === "sources" ? Paths.document : Paths.cache, directoryName);
}

function getFile(path) {
  const match = PATH_PATTERN.exec(path);
  if (!match) throw new TypeError('path must be "sources/<name>" or "temp/<name>"');
  const [, directoryName, fileName] = match;
  return new File(getDirectory(directoryName), fileName);
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore = {
  async copyFromUri(uri, path) {
    await new File(uri).copy(prepareDestination(path), { overwrite: true });
  },
  getUri: async (path) => getFile(path).uri,
  async getSize(path) {
    const file = getFile(path);
    // `size` does not throw for a missing file.
    if (!file.exists) throw new Error(`No file exists at path "${path}"`);
    return file.size;
  },
  readBytes: async (path) => getFile(path).bytes(),
  async openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return {
      read: async (byteCount) => handle.readBytes(byteCount),
      close: async () => handle.close(),
    };
  },
  async openWriter(path) {
    const file = prepareDestination(path);
    // On iOS, open() requires an existing file.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.Truncate);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async listPaths(directoryName) {
    const directory = getDirectory(directoryName);
    return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
  },
  clearCache,
};
