import { FILE_PATH_COLUMNS, TABLE_NAMES } from "./tables";

const maintenanceApi = {
  async listReferencedPaths(connection) {
    const sql = Object.entries(FILE_PATH_COLUMNS)
      .map(([tableName, columnName]) => `SELECT ${columnName} AS path FROM ${tableName}`)
      .join(" UNION ");
    const rows = await connection.getAllAsync(sql, []);
    return rows.map((row) => row.path);
  },

  async deleteAllRecords(connection) {
    for (const tableName of TABLE_NAMES.toReversed()) {
      await connection.runAsync(`DELETE FROM ${tableName}`, []);
    }
  },

  // Deleted rows stay readable in the -wal file until it is truncated. Call outside a transaction.
  truncateWriteAheadLog: (connection) => connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)"),
};

export default maintenanceApi;
