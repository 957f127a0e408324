import maintenanceApi from "../api/maintenanceApi";

// The rows are already gone, so a file that cannot be deleted now is swept at the next launch.
export async function deleteFiles({ files }, paths) {
  await Promise.allSettled(paths.map((path) => files.deleteFile(path)));
}

// The cache can hold copies of the deleted documents, and reports made from them.
export async function purgeDeletedData(services, paths) {
  await Promise.allSettled([
    deleteFiles(services, paths),
    services.files.clearCache(),
    services.database.read(maintenanceApi.truncateWriteAheadLog),
  ]);
}

export async function sweepUnreferencedFiles({ database, files }) {
  const referencedPaths = new Set(await database.read(maintenanceApi.listReferencedPaths));
  for (const path of await files.listPaths("sources")) {
    if (!referencedPaths.has(path)) await files.deleteFile(path);
  }
  await files.clearCache();
}

// Holds the database queue, so that no restore references a file between the check and the
// deletion. Never rejects: start-up deletes any unreferenced file that remains.
export function deleteUnreferencedFiles(services, paths) {
  return services.database
    .read(async (connection) => {
      const referencedPaths = new Set(await maintenanceApi.listReferencedPaths(connection));
      const unreferencedPaths = paths.filter((path) => !referencedPaths.has(path));
      await deleteFiles(services, unreferencedPaths);
    })
    .catch(() => {});
}
