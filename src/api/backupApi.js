import { ROOT_TABLE_NAMES } from "../core/backup/recordGroups";
import { insertRecords, selectRecords, TABLE_NAMES } from "./tables";

const IS_ROOT = "id = ?";
const IN_PERIOD = "periodId = ?";
const IN_PERIOD_SOURCE = "sourceId IN (SELECT id FROM sourceDocuments WHERE periodId = ?)";

// By group type, then table name. The one parameter is the group's id.
const GROUP_CONDITIONS = {
  agreement: { agreements: IS_ROOT, commissionTiers: "agreementId = ?" },
  preference: { preferences: IS_ROOT },
  period: {
    payPeriods: IS_ROOT,
    sourceDocuments: IN_PERIOD,
    sourcePages: IN_PERIOD_SOURCE,
    ocrCandidates: IN_PERIOD_SOURCE,
    entries: IN_PERIOD,
    reports: IN_PERIOD,
  },
};

// Rows are read in rowid order because the app's lists use it to break ties.
const backupApi = {
  async listGroupKeys(connection) {
    const groupKeys = [];
    for (const [type, tableName] of Object.entries(ROOT_TABLE_NAMES)) {
      const rows = await connection.getAllAsync(`SELECT id FROM ${tableName} ORDER BY rowid`, []);
      groupKeys.push(...rows.map(({ id }) => ({ type, id })));
    }
    return groupKeys;
  },

  async getGroup(connection, { type, id }) {
    const tables = {};
    for (const [tableName, condition] of Object.entries(GROUP_CONDITIONS[type])) {
      const clause = `WHERE ${condition} ORDER BY rowid`;
      tables[tableName] = await selectRecords(connection, tableName, clause, [id]);
    }
    return { type, id, tables };
  },

  async insertGroup(connection, { tables }) {
    for (const tableName of TABLE_NAMES) {
      await insertRecords(connection, tableName, tables[tableName] ?? []);
    }
  },
};

export default backupApi;
