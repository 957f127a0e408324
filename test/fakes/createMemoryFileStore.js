const URI_PREFIX = "memory://";

// `contents` maps a path to its bytes. Paths outside "sources/" stand for the device's cache.
export function createMemoryFileStore() {
  const contents = new Map();

  function getBytes(path) {
    if (!contents.has(path)) throw new Error(`No file exists at path "${path}"`);
    return contents.get(path);
  }

  return {
    contents,
    addCachedFile(name, bytes) {
      contents.set(`cache/${name}`, Uint8Array.from(bytes));
      return `${URI_PREFIX}cache/${name}`;
    },
    async copyFromUri(uri, path) {
      contents.set(path, getBytes(uri.replace(URI_PREFIX, "")).slice());
    },
    getUri: async (path) => `${URI_PREFIX}${path}`,
    getSize: async (path) => getBytes(path).length,
    readBytes: async (path) => getBytes(path).slice(),
    async openReader(path) {
      const bytes = getBytes(path);
      let offset = 0;
      return {
        async read(byteCount) {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        },
        async close() {},
      };
    },
    async openWriter(path) {
      const chunks = [];
      contents.set(path, new Uint8Array());
      return {
        async write(bytes) {
          chunks.push(Buffer.from(bytes));
        },
        async close() {
          contents.set(path, new Uint8Array(Buffer.concat(chunks)));
        },
      };
    },
    async deleteFile(path) {
      contents.delete(path);
    },
    listPaths: async (directory) =>
      [...contents.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async clearCache() {
      for (const path of contents.keys()) {
        if (!path.startsWith("sources/")) contents.delete(path);
      }
    },
  };
}
