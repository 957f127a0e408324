// Real files in the browser's origin-private file system.
const objectUrlsByPath = new Map();

async function getDirectory(name) {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function getFileHandle(path, options) {
  const [directoryName, fileName] = path.split("/");
  return (await getDirectory(directoryName)).getFileHandle(fileName, options);
}

const getFile = async (path) => (await getFileHandle(path)).getFile();

function revokeObjectUrl(path) {
  URL.revokeObjectURL(objectUrlsByPath.get(path));
  objectUrlsByPath.delete(path);
}

async function openWritable(path) {
  revokeObjectUrl(path);
  return (await getFileHandle(path, { create: true })).createWritable();
}

/** @type {FileStore} */
const fileStore = {
  async copyFromUri(uri, path) {
    await (await fetch(uri)).body.pipeTo(await openWritable(path));
  },
  async getUri(path) {
    if (!objectUrlsByPath.has(path))
      objectUrlsByPath.set(path, URL.createObjectURL(await getFile(path)));
    return objectUrlsByPath.get(path);
  },
  getSize: async (path) => (await getFile(path)).size,
  readBytes: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
  async openReader(path) {
    const file = await getFile(path);
    let offset = 0;
    return {
      async read(byteCount) {
        const slice = file.slice(offset, offset + byteCount);
        offset += slice.size;
        return new Uint8Array(await slice.arrayBuffer());
      },
      async close() {},
    };
  },
  openWriter: openWritable,
  async deleteFile(path) {
    const [directoryName, fileName] = path.split("/");
    revokeObjectUrl(path);
    try {
      await (await getDirectory(directoryName)).removeEntry(fileName);
    } catch (error) {
      if (error.name !== "NotFoundError") throw error;
    }
  },
  async listPaths(directoryName) {
    return Array.fromAsync(
      (await getDirectory(directoryName)).keys(),
      (fileName) => `${directoryName}/${fileName}`,
    );
  },
  async clearCache() {
    await Promise.all((await fileStore.listPaths("temp")).map(fileStore.deleteFile));
  },
};

export default fileStore;
