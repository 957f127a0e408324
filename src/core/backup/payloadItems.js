import { assertWellFormed, createBackupError } from "./backupErrors";
import { copyBytes, readFully } from "./byteStreams";
import { readFramePrefix, writeFramePrefix } from "./framePrefix";

const ITEM_TYPES = { json: 1, file: 2 };
const MAX_JSON_ITEM_SIZE = 128 * 1024 * 1024;

export async function writeJsonItem(writer, value) {
  const bytes = new TextEncoder().encode(JSON.stringify(value));
  await writeFramePrefix(writer, { type: ITEM_TYPES.json, byteCount: bytes.length });
  await writer.write(bytes);
}

export async function writeFileItem(writer, contentReader, byteCount) {
  await writeFramePrefix(writer, { type: ITEM_TYPES.file, byteCount });
  const copiedByteCount = await copyBytes(contentReader, writer, byteCount);
  if (copiedByteCount !== byteCount) {
    throw new Error(`contentReader ended after ${copiedByteCount} of ${byteCount} bytes`);
  }
}

async function readItemSize(reader, expectedType) {
  const prefix = await readFramePrefix(reader);
  assertWellFormed(prefix?.type === expectedType, `an item of type ${expectedType} is missing`);
  return prefix.byteCount;
}

// Returns the value as written, once the Zod `schema` accepts it.
export async function readJsonItem(reader, schema) {
  const byteCount = await readItemSize(reader, ITEM_TYPES.json);
  assertWellFormed(byteCount <= MAX_JSON_ITEM_SIZE, `JSON item length ${byteCount} is too large`);
  const bytes = await readFully(reader, byteCount);
  assertWellFormed(bytes.length === byteCount, "the payload ends inside a JSON item");
  try {
    const value = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
    schema?.parse(value);
    return value;
  } catch (error) {
    throw createBackupError("corrupted", error);
  }
}

export async function readFileItem(reader, contentWriter) {
  const byteCount = await readItemSize(reader, ITEM_TYPES.file);
  const copiedByteCount = await copyBytes(reader, contentWriter, byteCount);
  assertWellFormed(copiedByteCount === byteCount, "the payload ends inside a file item");
}
