import { assertWellFormed, createBackupError } from "./backupErrors";
import { createDataView, readFully } from "./byteStreams";
import { readFramePrefix, writeFramePrefix } from "./framePrefix";
import { createPrefetcher, deferRejection } from "./pipelining";

/** @typedef {{subtle: SubtleCrypto, key: CryptoKey, header: BackupHeader}} Cipher */

const CHUNK_TYPES = { intermediate: 0, last: 1 };
const TAG_SIZE = 16;

function createGcmParams(header, chunkIndex, chunkType) {
  const indexBytes = new Uint8Array(4);
  createDataView(indexBytes).setUint32(0, chunkIndex);
  return {
    name: "AES-GCM",
    iv: Uint8Array.of(...header.noncePrefix, ...indexBytes),
    additionalData: Uint8Array.of(...header.bytes, ...indexBytes, chunkType),
  };
}

// A ByteWriter. The output is complete only after writeLastChunk().
export function createEncryptingWriter(fileWriter, { subtle, key, header }) {
  let buffer = new Uint8Array(header.chunkSize);
  let spareBuffer = new Uint8Array(header.chunkSize);
  let bufferedByteCount = 0;
  let chunkIndex = 0;
  let pendingWrite = Promise.resolve();

  async function writeFrame(prefix, pendingCiphertext, previousWrite) {
    const [ciphertext] = await Promise.all([pendingCiphertext, previousWrite]);
    await writeFramePrefix(fileWriter, prefix);
    await fileWriter.write(new Uint8Array(ciphertext));
  }

  // Waits only for the previous chunk, so the next one fills while this one is encrypted.
  async function flushBuffer(type) {
    const plaintext = buffer.subarray(0, bufferedByteCount);
    const params = createGcmParams(header, chunkIndex, type);
    const prefix = { type, byteCount: plaintext.length };
    const previousWrite = pendingWrite;
    pendingWrite = deferRejection(
      writeFrame(prefix, subtle.encrypt(params, key, plaintext), previousWrite),
    );
    await previousWrite;
    [buffer, spareBuffer] = [spareBuffer, buffer];
    bufferedByteCount = 0;
    chunkIndex += 1;
  }

  return {
    async write(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        if (bufferedByteCount === buffer.length) await flushBuffer(CHUNK_TYPES.intermediate);
        const segment = bytes.subarray(offset, offset + buffer.length - bufferedByteCount);
        buffer.set(segment, bufferedByteCount);
        bufferedByteCount += segment.length;
        offset += segment.length;
      }
    },
    async writeLastChunk() {
      await flushBuffer(CHUNK_TYPES.last);
      await pendingWrite;
    },
    waitUntilIdle: () => Promise.allSettled([pendingWrite]),
  };
}

export async function readEncryptedChunk(fileReader, { chunkSize }) {
  const prefix = await readFramePrefix(fileReader);
  if (!prefix) throw createBackupError("truncated");
  const { type, byteCount } = prefix;
  assertWellFormed(
    (type === CHUNK_TYPES.intermediate && byteCount === chunkSize) ||
      (type === CHUNK_TYPES.last && byteCount <= chunkSize),
    `chunk type ${type} with length ${byteCount} is invalid for chunkSize ${chunkSize}`,
  );

  const ciphertext = await readFully(fileReader, byteCount + TAG_SIZE);
  if (ciphertext.length < byteCount + TAG_SIZE) throw createBackupError("truncated");
  if (type === CHUNK_TYPES.last) {
    const trailingBytes = await fileReader.read(1);
    assertWellFormed(trailingBytes.length === 0, "bytes follow the last chunk");
  }
  return { type, ciphertext };
}

const isLastChunk = (chunk) => chunk.type === CHUNK_TYPES.last;

// A ByteReader that returns only authenticated bytes, and ends only after the last chunk.
export function createDecryptingReader(fileReader, { subtle, key, header }) {
  let unreadBytes = new Uint8Array();
  let chunkIndex = 0;
  let hasReadLastChunk = false;
  const encryptedChunks = createPrefetcher(
    () => readEncryptedChunk(fileReader, header),
    isLastChunk,
  );
  const decryptedChunks = createPrefetcher(decryptNextChunk, isLastChunk);

  async function decryptNextChunk() {
    const { type, ciphertext } = await encryptedChunks.takeItem();
    const params = createGcmParams(header, chunkIndex, type);
    try {
      const plaintext = new Uint8Array(await subtle.decrypt(params, key, ciphertext));
      chunkIndex += 1;
      return { type, plaintext };
    } catch (error) {
      // Once one chunk has decrypted, the passphrase is known to be correct.
      throw createBackupError(chunkIndex === 0 ? "decryptionFailed" : "corrupted", error);
    }
  }

  return {
    async read(maxByteCount) {
      if (unreadBytes.length === 0 && !hasReadLastChunk) {
        const chunk = await decryptedChunks.takeItem();
        unreadBytes = chunk.plaintext;
        hasReadLastChunk = isLastChunk(chunk);
      }
      const bytes = unreadBytes.subarray(0, maxByteCount);
      unreadBytes = unreadBytes.subarray(bytes.length);
      return bytes;
    },
    async waitUntilIdle() {
      await decryptedChunks.waitUntilIdle();
      await encryptedChunks.waitUntilIdle();
    },
  };
}
