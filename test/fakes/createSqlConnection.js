import initSqlJs from "sql.js";

// Real SQLite in memory, behind the SqlConnection interface.
export async function createSqlConnection(databaseBytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(databaseBytes);
  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      sqlite.run(sql, params);
      return { changes: sqlite.getRowsModified() };
    },
    async getAllAsync(sql, params) {
      const rows = [];
      sqlite.each(sql, params, (row) => rows.push(row));
      return rows;
    },
    // sql.js reopens the database on export, which resets the connection's pragmas.
    exportBytes: () => sqlite.export(),
  };
}
