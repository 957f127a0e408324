import maintenanceApi from "../../api/maintenanceApi";
import { deleteFiles } from "../settings/storageCleanup";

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
