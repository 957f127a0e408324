import { assertWellFormed } from "./backupErrors";
import { createDecryptingReader, readEncryptedChunk } from "./chunks";
import { readHeader } from "./header";
import { createKeyChecker } from "./keyConstraints";
import { deriveKey } from "./passphrase";
import { readFileItem, readJsonItem } from "./payloadItems";
import { countGroups, listFilePaths } from "./recordGroups";
import { GROUP_SCHEMA, MANIFEST_SCHEMA } from "./recordSchemas";

/**
 * @typedef {object} BackupSummary
 * @property {string} createdAt
 * @property {number} periodCount
 * @property {number} agreementCount
 * @property {number} sourceCount
 * @property {string|null} firstDate The earliest start date; null with no periods.
 * @property {string|null} lastDate The latest end date; null with no periods.
 */

const NULL_WRITER = { async write() {} };

// Checks the header and the first chunk's framing before the slow key derivation.
export async function deriveKeyForFile(fileReader, subtle, passphrase) {
  const header = await readHeader(fileReader);
  await readEncryptedChunk(fileReader, header);
  return deriveKey(subtle, passphrase, header);
}

async function visitGroupAndFiles(payloadReader, group, visitGroup) {
  let unreadFileCount = listFilePaths(group).length;
  function copyNextFile(contentWriter) {
    unreadFileCount -= 1;
    return readFileItem(payloadReader, contentWriter);
  }
  await visitGroup?.(group, copyNextFile);
  while (unreadFileCount > 0) await copyNextFile(NULL_WRITER);
}

async function readPayload(payloadReader, visitGroup) {
  const { createdAt, groupCount } = await readJsonItem(payloadReader, MANIFEST_SCHEMA);

  const checkKeys = createKeyChecker();
  const groupKeys = [];
  const periodDates = [];
  let sourceCount = 0;
  while (groupKeys.length < groupCount) {
    const group = await readJsonItem(payloadReader, GROUP_SCHEMA);
    checkKeys(group);
    await visitGroupAndFiles(payloadReader, group, visitGroup);
    groupKeys.push({ type: group.type, id: group.id });
    if (group.type === "period") {
      const [period] = group.tables.payPeriods;
      periodDates.push(period.startDate, period.endDate);
      sourceCount += group.tables.sourceDocuments.length;
    }
  }
  const trailingBytes = await payloadReader.read(1);
  assertWellFormed(trailingBytes.length === 0, "bytes follow the last group");

  periodDates.sort();
  const summary = {
    createdAt,
    periodCount: countGroups(groupKeys, "period"),
    agreementCount: countGroups(groupKeys, "agreement"),
    sourceCount,
    firstDate: periodDates[0] ?? null,
    lastDate: periodDates.at(-1) ?? null,
  };
  return { summary, groupKeys };
}

// Decrypts and validates a whole file. The optional `visitGroup(group, copyNextFile)` may copy the
// group's files in listFilePaths() order. A later group can still be invalid, so whatever it
// writes is provisional until this function resolves.
export async function readBackup(fileReader, { subtle, key }, visitGroup) {
  const header = await readHeader(fileReader);
  const payloadReader = createDecryptingReader(fileReader, { subtle, key, header });
  try {
    return await readPayload(payloadReader, visitGroup);
  } finally {
    await payloadReader.waitUntilIdle();
  }
}
