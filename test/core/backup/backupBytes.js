import backupApi from "../../../src/api/backupApi";
import { createHeader } from "../../../src/core/backup/header";
import { deriveKey } from "../../../src/core/backup/passphrase";
import { deriveKeyForFile, readBackup } from "../../../src/core/backup/readBackup";
import { listFilePaths } from "../../../src/core/backup/recordGroups";
import { writeBackup } from "../../../src/core/backup/writeBackup";
import { createTestServices } from "../../fakes/createTestServices";
import { seedEveryTable } from "../../fakes/seedEveryTable";
import { createFastKeyCrypto } from "./createFastKeyCrypto";

export const PASSPHRASE = "balayage on Tuesdays";
export const HEADER_SIZE = 44;
export const CHUNK_SIZE = 1024;
const FRAME_SIZE = 5 + CHUNK_SIZE + 16;
const FILE_CONTENT = Uint8Array.of(1, 2, 3);

export function createBytesReader(bytes, maxReadSize = Infinity) {
  let offset = 0;
  return {
    async read(byteCount) {
      const segment = bytes.subarray(offset, offset + Math.min(byteCount, maxReadSize));
      offset += segment.length;
      return segment;
    },
  };
}

export async function createTestCipher() {
  const crypto = createFastKeyCrypto();
  const header = createHeader(crypto, CHUNK_SIZE);
  return { subtle: crypto.subtle, header, key: await deriveKey(crypto.subtle, PASSPHRASE, header) };
}

export async function collectBytes(writeTo) {
  const segments = [];
  await writeTo({ write: (bytes) => segments.push(Buffer.from(bytes)) });
  return Buffer.concat(segments);
}

export async function createSeedGroups(periodCount) {
  const services = await createTestServices();
  await seedEveryTable(services, { periodCount });
  const groupKeys = await backupApi.listGroupKeys(services.connection);
  return Promise.all(groupKeys.map((key) => backupApi.getGroup(services.connection, key)));
}

// Encrypts any groups, valid or not, in the smallest chunks that the format allows.
export async function encodeBackup(groups, { groupCount = groups.length, maxFileCount } = {}) {
  const cipher = await createTestCipher();
  async function writeGroups({ writeGroup, writeFile }) {
    for (const group of groups) {
      await writeGroup(group);
      const fileCount = listFilePaths(group).slice(0, maxFileCount).length;
      for (let fileIndex = 0; fileIndex < fileCount; fileIndex += 1) {
        await writeFile(createBytesReader(FILE_CONTENT), FILE_CONTENT.length);
      }
    }
  }
  const manifest = { createdAt: "2026-03-01T12:00:00.000Z", groupCount };
  return collectBytes((writer) => writeBackup(writer, cipher, manifest, writeGroups));
}

export async function decodeBackup(bytes, options = {}) {
  const { subtle = createFastKeyCrypto().subtle, maxReadSize, visitGroup } = options;
  const key = await deriveKeyForFile(createBytesReader(bytes, maxReadSize), subtle, PASSPHRASE);
  return readBackup(createBytesReader(bytes, maxReadSize), { subtle, key }, visitGroup);
}

export function splitChunks(bytes) {
  const chunks = [];
  for (let offset = HEADER_SIZE; offset < bytes.length; offset += FRAME_SIZE) {
    chunks.push(bytes.subarray(offset, offset + FRAME_SIZE));
  }
  return chunks;
}

export function replaceChunks(bytes, chunks) {
  return Buffer.concat([bytes.subarray(0, HEADER_SIZE), ...chunks]);
}

export function flipByte(bytes, offset) {
  const copy = Buffer.from(bytes);
  copy[offset] ^= 1;
  return copy;
}
