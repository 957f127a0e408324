import {
  createPlaceholders,
  deleteRecord,
  insertRecords,
  selectRecordById,
  selectRecords,
  updateRecord,
} from "./tables";

const sourcesApi = {
  listSources: (connection, periodIds) =>
    selectRecords(
      connection,
      "sourceDocuments",
      `WHERE periodId IN ${createPlaceholders(periodIds)} ORDER BY importedAt`,
      periodIds,
    ),

  listSourcesByDigest: (connection, sha256) =>
    selectRecords(connection, "sourceDocuments", "WHERE sha256 = ?", [sha256]),

  getSource: (connection, sourceId) => selectRecordById(connection, "sourceDocuments", sourceId),

  insertSource: (connection, source) => insertRecords(connection, "sourceDocuments", [source]),

  updateSource: (connection, sourceId, changes) =>
    updateRecord(connection, "sourceDocuments", sourceId, changes),

  deleteSource: (connection, sourceId) => deleteRecord(connection, "sourceDocuments", sourceId),

  listPages: (connection, sourceId) =>
    selectRecords(connection, "sourcePages", "WHERE sourceId = ? ORDER BY pageNumber", [sourceId]),

  async replacePages(connection, sourceId, pages) {
    await connection.runAsync("DELETE FROM sourcePages WHERE sourceId = ?", [sourceId]);
    await insertRecords(connection, "sourcePages", pages);
  },
};

export default sourcesApi;
