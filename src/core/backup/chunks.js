import { assertWellFormed, createBackupError } from "./backupErrors";
import { createDataView, readFully } from "./byteStreams";
import { readFramePrefix, writeFramePrefix } from "./framePrefix";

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
  const buffer = new Uint8Array(header.chunkSize);
  let bufferedByteCount = 0;
  let chunkIndex = 0;

  async function writeChunk(type, plaintext) {
    const params = createGcmParams(header, chunkIndex, type);
    const ciphertext = new Uint8Array(await subtle.encrypt(params, key, plaintext));
    await writeFramePrefix(fileWriter, { type, byteCount: plaintext.length });
    await fileWriter.write(ciphertext);
    chunkIndex += 1;
    bufferedByteCount = 0;
  }

  return {
    async write(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        if (bufferedByteCount === buffer.length) await writeChunk(CHUNK_TYPES.intermediate, buffer);
        const segment = bytes.subarray(offset, offset + buffer.length - bufferedByteCount);
        buffer.set(segment, bufferedByteCount);
        bufferedByteCount += segment.length;
        offset += segment.length;
      }
    },
    writeLastChunk: () => writeChunk(CHUNK_TYPES.last, buffer.slice(0, bufferedByteCount)),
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
  return { type, ciphertext };
}

// A ByteReader that returns only authenticated bytes, and ends only after the last chunk.
export function createDecryptingReader(fileReader, { subtle, key, header }) {
  let unreadBytes = new Uint8Array();
  let chunkIndex = 0;
  let hasReadLastChunk = false;

  async function decryptChunk({ type, ciphertext }) {
    try {
      const params = createGcmParams(header, chunkIndex, type);
      return new Uint8Array(await subtle.decrypt(params, key, ciphertext));
    } catch (error) {
      // Once one chunk has decrypted, the passphrase is known to be correct.
      throw createBackupError(chunkIndex === 0 ? "decryptionFailed" : "corrupted", error);
    }
  }

  async function loadNextChunk() {
    const chunk = await readEncryptedChunk(fileReader, header);
    unreadBytes = await decryptChunk(chunk);
    chunkIndex += 1;
    hasReadLastChunk = chunk.type === CHUNK_TYPES.last;
    if (hasReadLastChunk) {
      const trailingBytes = await fileReader.read(1);
      assertWellFormed(trailingBytes.length === 0, "bytes follow the last chunk");
    }
  }

  return {
    async read(maxByteCount) {
      if (unreadBytes.length === 0 && !hasReadLastChunk) await loadNextChunk();
      const bytes = unreadBytes.subarray(0, maxByteCount);
      unreadBytes = unreadBytes.subarray(bytes.length);
      return bytes;
    },
  };
}
