import {
  createPlaceholders,
  deleteRecord,
  insertRecords,
  selectRecords,
  updateRecord,
} from "./tables";

const entriesApi = {
  listEntries: (connection, periodIds) =>
    selectRecords(
      connection,
      "entries",
      `WHERE periodId IN ${createPlaceholders(periodIds)} ORDER BY date, rowid`,
      periodIds,
    ),

  insertEntries: (connection, entries) => insertRecords(connection, "entries", entries),

  updateEntry: (connection, entryId, changes) =>
    updateRecord(connection, "entries", entryId, changes),

  deleteEntry: (connection, entryId) => deleteRecord(connection, "entries", entryId),
};

export default entriesApi;
