import { openDatabaseAsync } from "expo-sqlite";

export function openSqlConnection() {
  return openDatabaseAsync("chairtally.db");
}
