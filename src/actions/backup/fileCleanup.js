import maintenanceApi from "../../api/maintenanceApi";

// Neither function rejects: start-up deletes any unreferenced file that remains.

export async function tryDeleteFiles(files, paths) {
  await Promise.allSettled(paths.map((path) => files.deleteFile(path)));
}

// Holds the database queue, so that no restore references a file between the check and its deletion.
export function tryDeleteUnreferencedFiles({ database, files }, paths) {
  return database
    .read(async (connection) => {
      const referencedPaths = new Set(await maintenanceApi.listReferencedPaths(connection));
      const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
      await tryDeleteFiles(files, unreferencedPaths);
    })
    .catch(() => {});
}
