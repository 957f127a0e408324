import { deleteRecord, insertRecords, selectRecordById } from "./tables";

const preferencesApi = {
  async getPreference(connection, id) {
    const record = await selectRecordById(connection, "preferences", id);
    return record ? record.value : null;
  },

  async setPreference(connection, id, value) {
    await deleteRecord(connection, "preferences", id);
    await insertRecords(connection, "preferences", [{ id, value }]);
  },
};

export default preferencesApi;
