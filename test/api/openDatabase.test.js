import { MIGRATIONS, SCHEMA_VERSION } from "../../src/api/migrations";
import { openDatabase } from "../../src/api/openDatabase";
import { createTestServices } from "../fakes/createTestServices";

let connection;
beforeEach(async () => {
  ({ connection } = await createTestServices());
});

const readPragma = async (name) => (await connection.getAllAsync(`PRAGMA ${name}`, []))[0][name];

test.each(["foreign_keys", "secure_delete"])("%s is on", async (name) => {
  expect(await readPragma(name)).toBe(1);
});

test("reopening runs only the new migrations", async () => {
  await openDatabase(connection, [...MIGRATIONS, "CREATE TABLE added (id TEXT);"]);
  expect(await readPragma("user_version")).toBe(SCHEMA_VERSION + 1);
});

test("a failed migration rolls back", async () => {
  await expect(
    openDatabase(connection, [...MIGRATIONS, "DROP TABLE reports; NOT SQL;"]),
  ).rejects.toThrow("syntax error");
  expect(await connection.getAllAsync("SELECT * FROM reports", [])).toEqual([]);
});

test("a database from a newer release is refused", async () => {
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await expect(openDatabase(connection)).rejects.toThrow("newer version");
});
