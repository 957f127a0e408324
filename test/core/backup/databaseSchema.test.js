import { SCHEMA_VERSION } from "../../../src/api/migrations";
import { FILE_PATH_COLUMNS, getColumns, selectRecords } from "../../../src/api/tables";
import { AGREEMENT_QUESTIONS } from "../../../src/constants/agreementChoices";
import { FORMAT_VERSION } from "../../../src/core/backup/header";
import { FOREIGN_KEYS } from "../../../src/core/backup/keyConstraints";
import { FILE_FIELDS } from "../../../src/core/backup/recordGroups";
import { GROUP_SCHEMA } from "../../../src/core/backup/recordSchemas";
import { createTestServices } from "../../fakes/createTestServices";
import { seedEveryTable } from "../../fakes/seedEveryTable";

// After a schema change, update recordSchemas.js, seedEveryTable.js and docs/backup-format.md.

const TABLE_SCHEMAS = Object.assign(
  {},
  ...GROUP_SCHEMA.options.map((groupSchema) => groupSchema.shape.tables.shape),
);
const BACKUP_TABLE_NAMES = Object.keys(TABLE_SCHEMAS);
const EMPTY_JSON_VALUES = ["null", "false", "0", '""', "[]", "{}"];

let connection;
beforeAll(async () => {
  const services = await createTestServices();
  await seedEveryTable(services);
  ({ connection } = services);
});

test("the backup's version equals the database's", () => {
  expect(FORMAT_VERSION).toBe(SCHEMA_VERSION);
});

test("the backup holds every table", async () => {
  const rows = await connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = ?", [
    "table",
  ]);
  expect(new Set(BACKUP_TABLE_NAMES)).toEqual(new Set(rows.map((row) => row.name)));
});

test("the backup holds the file of every path column", () => {
  expect(FILE_FIELDS).toEqual(FILE_PATH_COLUMNS);
});

test("the backup accepts every stored choice of the Agreement form", () => {
  const { agreements, commissionTiers } = TABLE_SCHEMAS;
  const fieldSchemas = { ...agreements.element.shape, ...commissionTiers.element.shape };
  const refusedChoices = Object.entries(AGREEMENT_QUESTIONS)
    .filter(([fieldName]) => fieldName in fieldSchemas)
    .flatMap(([fieldName, { choices }]) =>
      choices.filter(({ value }) => !fieldSchemas[fieldName].safeParse(value).success),
    );
  expect(refusedChoices).toEqual([]);
});

describe.each(BACKUP_TABLE_NAMES)("%s", (tableName) => {
  test("the backup validates exactly its columns, with their nullability", async () => {
    const columns = await getColumns(connection, tableName);
    const fields = Object.entries(TABLE_SCHEMAS[tableName].element.shape);
    expect(
      Object.fromEntries(fields.map(([name, schema]) => [name, schema.safeParse(null).success])),
    ).toEqual(Object.fromEntries(columns.map((column) => [column.name, !column.notnull])));
  });

  test("the backup checks exactly its foreign keys", async () => {
    const rows = await connection.getAllAsync(`PRAGMA foreign_key_list(${tableName})`, []);
    const foreignKeys = FOREIGN_KEYS.filter(({ table }) => table === tableName);
    expect(new Map(foreignKeys.map(({ field, parentTable }) => [field, parentTable]))).toEqual(
      new Map(rows.map((row) => [row.from, row.table])),
    );
  });

  test("seedEveryTable fills every column", async () => {
    const records = await selectRecords(connection, tableName);
    const emptyColumns = (await getColumns(connection, tableName)).filter(({ name }) =>
      records.every((record) => EMPTY_JSON_VALUES.includes(JSON.stringify(record[name]))),
    );
    expect(emptyColumns.map(({ name }) => name)).toEqual([]);
  });
});
