import sourcesApi from "../../api/sourcesApi";

export async function storeSourceFile({ files, crypto }, uri, extension) {
  const path = `sources/${crypto.randomUUID()}.${extension}`;
  try {
    await files.copyFromUri(uri, path);
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
  return path;
}

function loadPages({ database }, sourceId) {
  return database.read((connection) => sourcesApi.listPages(connection, sourceId));
}

export async function loadPagesWithUris(services, sourceId) {
  const pages = await loadPages(services, sourceId);
  return Promise.all(
    pages.map(async (page) => ({ ...page, uri: await services.files.getUri(page.filePath) })),
  );
}

export async function listSourcePaths(services, sources) {
  const pageLists = await Promise.all(sources.map((source) => loadPages(services, source.id)));
  return [
    ...sources.map((source) => source.fileUri),
    ...pageLists.flat().map((page) => page.filePath),
  ];
}
