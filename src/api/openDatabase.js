import { UserFacingError } from "../helpers/errors";
import { createDatabase, runTransaction } from "../libs/database";
import { MIGRATIONS } from "./migrations";

export async function openDatabase(connection, migrations = MIGRATIONS) {
  await connection.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;",
  );
  const [{ user_version: storedVersion }] = await connection.getAllAsync("PRAGMA user_version", []);
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      "Your records were saved by a newer version of Chairtally. Update the app to open them.",
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${migrations[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
  return createDatabase(connection);
}
