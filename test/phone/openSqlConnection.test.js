import { openDatabaseAsync } from "expo-sqlite";
import { openSqlConnection } from "../../phone/openSqlConnection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

// A different name or directory would orphan the records of every existing installation.
test("opens chairtally.db in the default directory", async () => {
  const database = {};
  openDatabaseAsync.mockResolvedValue(database);
  expect(await openSqlConnection()).toBe(database);
  expect(openDatabaseAsync).toHaveBeenCalledWith("chairtally.db");
});
