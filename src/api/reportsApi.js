import { insertRecords, selectRecords } from "./tables";

const reportsApi = {
  async getReport(connection, periodId) {
    const [report = null] = await selectRecords(connection, "reports", "WHERE periodId = ?", [
      periodId,
    ]);
    return report;
  },

  async saveReport(connection, report) {
    await connection.runAsync("DELETE FROM reports WHERE periodId = ?", [report.periodId]);
    await insertRecords(connection, "reports", [report]);
  },
};

export default reportsApi;
