import { removeDuplicates } from "../../helpers/collections";

/** @typedef {{type: "agreement"|"preference"|"period", id: string}} GroupKey */

/**
 * @typedef {GroupKey & {tables: Record<string, object[]>}} RecordGroup A root record and the
 *   records that it owns: the unit that is held in memory, validated and merged.
 */

// In backup order: an agreement precedes the periods that reference it.
export const ROOT_TABLE_NAMES = {
  agreement: "agreements",
  preference: "preferences",
  period: "payPeriods",
};

// In the order in which a group's files follow it.
export const FILE_FIELDS = { sourceDocuments: "fileUri", sourcePages: "filePath" };

export function countGroups(groupKeys, type) {
  return groupKeys.filter((groupKey) => groupKey.type === type).length;
}

export function listFilePaths({ tables }) {
  return removeDuplicates(
    Object.entries(FILE_FIELDS).flatMap(([tableName, fieldName]) =>
      (tables[tableName] ?? []).map((record) => record[fieldName]),
    ),
  );
}

// `newPaths` is parallel to listFilePaths(group).
export function replaceFilePaths(group, newPaths) {
  const newPathsByOldPath = new Map(
    listFilePaths(group).map((oldPath, index) => [oldPath, newPaths[index]]),
  );
  const tables = { ...group.tables };
  for (const [tableName, fieldName] of Object.entries(FILE_FIELDS)) {
    if (!tables[tableName]) continue;
    tables[tableName] = tables[tableName].map((record) => ({
      ...record,
      [fieldName]: newPathsByOldPath.get(record[fieldName]),
    }));
  }
  return { ...group, tables };
}

// A path inside a backup is untrusted. Only a short alphanumeric extension is carried over,
// because viewers and the share sheet infer a file's type from it.
export function getSafeExtension(untrustedPath) {
  return /\.[A-Za-z0-9]{1,5}$/.exec(untrustedPath)?.[0] ?? "";
}
