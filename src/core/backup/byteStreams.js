/** @typedef {{read: (maxByteCount: number) => Promise<Uint8Array>}} ByteReader Empty at the end. */
/** @typedef {{write: (bytes: Uint8Array) => Promise<void>}} ByteWriter */

const MAX_READ_SIZE = 1024 * 1024;

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

// Returns the number of bytes copied, which is below `byteCount` only if `reader` ended.
export async function copyBytes(reader, writer, byteCount) {
  let copiedByteCount = 0;
  while (copiedByteCount < byteCount) {
    const bytes = await reader.read(Math.min(byteCount - copiedByteCount, MAX_READ_SIZE));
    if (bytes.length === 0) break;
    await writer.write(bytes);
    copiedByteCount += bytes.length;
  }
  return copiedByteCount;
}

// The result is shorter than `byteCount` only if `reader` ended.
export async function readFully(reader, byteCount) {
  const firstBytes = await reader.read(byteCount);
  if (firstBytes.length === byteCount) return firstBytes;

  const buffer = new Uint8Array(byteCount);
  let offset = 0;
  function appendBytes(bytes) {
    buffer.set(bytes, offset);
    offset += bytes.length;
  }
  appendBytes(firstBytes);
  await copyBytes(reader, { write: appendBytes }, byteCount - offset);
  return buffer.subarray(0, offset);
}
