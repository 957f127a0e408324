import { assertWellFormed } from "./backupErrors";
import { ROOT_TABLE_NAMES } from "./recordGroups";

// A reference resolves inside its own group unless it is marked `crossesGroups`.
export const FOREIGN_KEYS = [
  { table: "commissionTiers", field: "agreementId", parentTable: "agreements" },
  { table: "payPeriods", field: "agreementId", parentTable: "agreements", crossesGroups: true },
  { table: "sourceDocuments", field: "periodId", parentTable: "payPeriods" },
  { table: "sourcePages", field: "sourceId", parentTable: "sourceDocuments" },
  { table: "ocrCandidates", field: "sourceId", parentTable: "sourceDocuments" },
  { table: "entries", field: "periodId", parentTable: "payPeriods" },
  { table: "entries", field: "sourceId", parentTable: "sourceDocuments" },
  { table: "entries", field: "candidateId", parentTable: "ocrCandidates" },
  { table: "reports", field: "periodId", parentTable: "payPeriods" },
];

const formatRecordKey = (tableName, id) => `${tableName}:${id}`;

function checkPageNumbers(pages = []) {
  const pageKeys = new Set(pages.map((page) => `${page.pageNumber}:${page.sourceId}`));
  assertWellFormed(pageKeys.size === pages.length, "sourcePages repeats a pageNumber");
}

// Returns a function to call with each group of one backup, in order.
export function createKeyChecker() {
  const backupRecordKeys = new Set();

  function registerRecords(tables) {
    const groupRecordKeys = new Set();
    for (const [tableName, records] of Object.entries(tables)) {
      for (const record of records) {
        const recordKey = formatRecordKey(tableName, record.id);
        assertWellFormed(!backupRecordKeys.has(recordKey), `${tableName} repeats an id`);
        backupRecordKeys.add(recordKey);
        groupRecordKeys.add(recordKey);
      }
    }
    return groupRecordKeys;
  }

  return function checkKeys({ type, id, tables }) {
    const [rootRecord] = tables[ROOT_TABLE_NAMES[type]];
    assertWellFormed(rootRecord.id === id, "the group's id differs from its root record's id");
    checkPageNumbers(tables.sourcePages);

    const groupRecordKeys = registerRecords(tables);
    for (const { table, field, parentTable, crossesGroups } of FOREIGN_KEYS) {
      const recordKeys = crossesGroups ? backupRecordKeys : groupRecordKeys;
      const isResolved = (record) =>
        record[field] === null || recordKeys.has(formatRecordKey(parentTable, record[field]));
      assertWellFormed(
        (tables[table] ?? []).every(isResolved),
        `${table}.${field} references a missing record`,
      );
    }
  };
}
