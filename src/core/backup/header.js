import { assertWellFormed, createBackupError } from "./backupErrors";
import { createDataView, readFully } from "./byteStreams";

/**
 * @typedef {object} BackupHeader The unencrypted start of a backup; see docs/backup-format.md.
 * @property {Uint8Array} bytes
 * @property {number} iterationCount
 * @property {number} chunkSize Plaintext bytes in every chunk but the last.
 * @property {Uint8Array} salt
 * @property {Uint8Array} noncePrefix
 */

export const FORMAT_VERSION = 1;

const MAGIC = new TextEncoder().encode("CHAIRTALLY");
const OFFSETS = { version: 10, iterationCount: 12, chunkSize: 16, salt: 20, noncePrefix: 36 };
const HEADER_SIZE = 44;
const ITERATION_COUNT = 600_000;
const MAX_ITERATION_COUNT = 6_000_000;
const MIN_CHUNK_SIZE = 1024;
const DEFAULT_CHUNK_SIZE = 1024 * 1024;
const MAX_CHUNK_SIZE = 8 * 1024 * 1024;

function decodeHeader(bytes) {
  const view = createDataView(bytes);
  const iterationCount = view.getUint32(OFFSETS.iterationCount);
  const chunkSize = view.getUint32(OFFSETS.chunkSize);
  assertWellFormed(
    iterationCount >= ITERATION_COUNT && iterationCount <= MAX_ITERATION_COUNT,
    `iterationCount ${iterationCount} is out of range`,
  );
  assertWellFormed(
    chunkSize >= MIN_CHUNK_SIZE && chunkSize <= MAX_CHUNK_SIZE,
    `chunkSize ${chunkSize} is out of range`,
  );
  return {
    bytes,
    iterationCount,
    chunkSize,
    salt: bytes.slice(OFFSETS.salt, OFFSETS.noncePrefix),
    noncePrefix: bytes.slice(OFFSETS.noncePrefix),
  };
}

export function createHeader(crypto, chunkSize = DEFAULT_CHUNK_SIZE) {
  const bytes = new Uint8Array(HEADER_SIZE);
  const view = createDataView(bytes);
  const saltAndNoncePrefix = crypto.getRandomValues(new Uint8Array(HEADER_SIZE - OFFSETS.salt));
  bytes.set(MAGIC);
  view.setUint16(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.iterationCount, ITERATION_COUNT);
  view.setUint32(OFFSETS.chunkSize, chunkSize);
  bytes.set(saltAndNoncePrefix, OFFSETS.salt);
  return decodeHeader(bytes);
}

export async function readHeader(fileReader) {
  const bytes = await readFully(fileReader, HEADER_SIZE);
  if (!MAGIC.every((byte, index) => byte === bytes[index])) throw createBackupError("notBackup");
  if (bytes.length < HEADER_SIZE) throw createBackupError("truncated");

  const version = createDataView(bytes).getUint16(OFFSETS.version);
  if (version > FORMAT_VERSION) throw createBackupError("newerVersion");
  assertWellFormed(version > 0, "version is 0");
  return decodeHeader(bytes);
}
