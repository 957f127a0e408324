import { insertRecords, selectRecords, updateRecord } from "./tables";

const candidatesApi = {
  listCandidates: (connection, sourceId) =>
    selectRecords(connection, "ocrCandidates", "WHERE sourceId = ? ORDER BY sortIndex", [sourceId]),

  async countPendingSuggestions(connection, sourceId) {
    const [{ pendingCount }] = await connection.getAllAsync(
      `SELECT COUNT(*) AS pendingCount FROM ocrCandidates
       WHERE sourceId = ? AND state = 'pending' AND proposedKind IS NOT NULL`,
      [sourceId],
    );
    return pendingCount;
  },

  async replaceCandidates(connection, sourceId, candidates) {
    await connection.runAsync("DELETE FROM ocrCandidates WHERE sourceId = ?", [sourceId]);
    await insertRecords(connection, "ocrCandidates", candidates);
  },

  setCandidateState: (connection, candidateId, state) =>
    updateRecord(connection, "ocrCandidates", candidateId, { state }),
};

export default candidatesApi;
