// Maps records to rows. Columns come from the schema itself: a column declared BOOLEAN or JSON_TEXT
// is converted in both directions, and record keys are never interpolated into SQL.

// Parents precede children, which is a valid insertion order.
export const TABLE_NAMES = [
  "agreements",
  "commissionTiers",
  "payPeriods",
  "sourceDocuments",
  "sourcePages",
  "ocrCandidates",
  "entries",
  "reports",
  "preferences",
];

// The columns that hold a FileStore path, by table name.
export const FILE_PATH_COLUMNS = { sourceDocuments: "fileUri", sourcePages: "filePath" };

const ROWS_PER_INSERT = 200;
const columnsByTable = new Map();

export async function getColumns(connection, tableName) {
  if (!TABLE_NAMES.includes(tableName)) {
    throw new RangeError(`getColumns: tableName "${tableName}" is not in TABLE_NAMES`);
  }
  if (!columnsByTable.has(tableName)) {
    const columns = await connection.getAllAsync(`PRAGMA table_info(${tableName})`, []);
    columnsByTable.set(tableName, columns);
  }
  return columnsByTable.get(tableName);
}

function encodeValue(column, value) {
  if (value === undefined || value === null) return null;
  if (column.type === "JSON_TEXT") return JSON.stringify(value);
  return column.type === "BOOLEAN" ? Number(value) : value;
}

function decodeValue(column, value) {
  if (value === null) return null;
  if (column.type === "JSON_TEXT") return JSON.parse(value);
  return column.type === "BOOLEAN" ? value === 1 : value;
}

export function createPlaceholders(values) {
  return `(${values.map(() => "?").join(", ")})`;
}

// `clause` is constant SQL (WHERE, ORDER BY, LIMIT); every value goes in `params`.
export async function selectRecords(connection, tableName, clause = "", params = []) {
  const columns = await getColumns(connection, tableName);
  const rows = await connection.getAllAsync(`SELECT * FROM ${tableName} ${clause}`, params);
  return rows.map((row) => {
    const record = {};
    for (const column of columns) record[column.name] = decodeValue(column, row[column.name]);
    return record;
  });
}

export async function selectRecordById(connection, tableName, id) {
  const [record = null] = await selectRecords(connection, tableName, "WHERE id = ?", [id]);
  return record;
}

export async function insertRecords(connection, tableName, records) {
  const columns = await getColumns(connection, tableName);
  const columnList = columns.map((column) => `"${column.name}"`).join(", ");
  const rowPlaceholders = createPlaceholders(columns);
  for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
    const batch = records.slice(offset, offset + ROWS_PER_INSERT);
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(", ")}`,
      batch.flatMap((record) => columns.map((column) => encodeValue(column, record[column.name]))),
    );
  }
}

export async function updateRecord(connection, tableName, id, changes) {
  const columns = await getColumns(connection, tableName);
  const changedColumns = columns.filter((column) => column.name in changes);
  const assignments = changedColumns.map((column) => `"${column.name}" = ?`).join(", ");
  const values = changedColumns.map((column) => encodeValue(column, changes[column.name]));
  await connection.runAsync(`UPDATE ${tableName} SET ${assignments} WHERE id = ?`, [...values, id]);
}

export async function deleteRecord(connection, tableName, id) {
  await connection.runAsync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}
