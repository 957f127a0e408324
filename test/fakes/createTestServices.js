import { webcrypto } from "node:crypto";
import { openDatabase } from "../../src/api/openDatabase";
import { createMemoryFileStore } from "./createMemoryFileStore";
import { createSqlConnection } from "./createSqlConnection";

function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

// The AppServices that actions need, plus the raw `connection` for inspection and fault injection.
export async function createTestServices({ databaseBytes, ...overrides } = {}) {
  const connection = await createSqlConnection(databaseBytes);
  return {
    connection,
    database: await openDatabase(connection),
    files: createMemoryFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    crypto: webcrypto,
    ...overrides,
  };
}
