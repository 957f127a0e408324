import {
  deleteRecord,
  insertRecords,
  selectRecordById,
  selectRecords,
  updateRecord,
} from "./tables";

const NO_LIMIT = -1;

const periodsApi = {
  listPeriods: (connection, limit = NO_LIMIT) =>
    selectRecords(connection, "payPeriods", "ORDER BY startDate DESC, createdAt DESC LIMIT ?", [
      limit,
    ]),

  async countPeriods(connection) {
    const [row] = await connection.getAllAsync(
      "SELECT COUNT(*) AS periodCount FROM payPeriods",
      [],
    );
    return row.periodCount;
  },

  getPeriod: (connection, periodId) => selectRecordById(connection, "payPeriods", periodId),

  insertPeriod: (connection, period) => insertRecords(connection, "payPeriods", [period]),

  updatePeriod: (connection, periodId, changes) =>
    updateRecord(connection, "payPeriods", periodId, changes),

  deletePeriod: (connection, periodId) => deleteRecord(connection, "payPeriods", periodId),
};

export default periodsApi;
