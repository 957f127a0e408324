import { createDataView, readFully } from "./byteStreams";

// Chunks and payload items both start with a type (uint8) and a length (big-endian uint32).
const PREFIX_SIZE = 5;

export function writeFramePrefix(writer, { type, byteCount }) {
  const prefix = new Uint8Array(PREFIX_SIZE);
  prefix[0] = type;
  createDataView(prefix).setUint32(1, byteCount);
  return writer.write(prefix);
}

// Returns null if `reader` ends before the prefix does.
export async function readFramePrefix(reader) {
  const prefix = await readFully(reader, PREFIX_SIZE);
  if (prefix.length < PREFIX_SIZE) return null;
  return { type: prefix[0], byteCount: createDataView(prefix).getUint32(1) };
}
