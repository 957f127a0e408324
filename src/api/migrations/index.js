import agreements from "./format1/agreements";
import documents from "./format1/documents";
import entries from "./format1/entries";
import periods from "./format1/periods";
import preferences from "./format1/preferences";
import reports from "./format1/reports";

// MIGRATIONS[n] upgrades user_version n to n + 1. Append only: a released script never changes.
export const MIGRATIONS = [
  [agreements, periods, documents, entries, reports, preferences].join(""),
];

export const SCHEMA_VERSION = MIGRATIONS.length;
