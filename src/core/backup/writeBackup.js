import { createEncryptingWriter } from "./chunks";
import { writeFileItem, writeJsonItem } from "./payloadItems";

// `writeGroups` writes `manifest.groupCount` groups, each followed by its listFilePaths() files.
// A `cipher` must never be used for a second file, because its nonces would repeat.
export async function writeBackup(fileWriter, cipher, manifest, writeGroups) {
  await fileWriter.write(cipher.header.bytes);
  const payloadWriter = createEncryptingWriter(fileWriter, cipher);
  try {
    await writeJsonItem(payloadWriter, manifest);
    await writeGroups({
      writeGroup: (group) => writeJsonItem(payloadWriter, group),
      writeFile: (contentReader, byteCount) =>
        writeFileItem(payloadWriter, contentReader, byteCount),
    });
    await payloadWriter.writeLastChunk();
  } finally {
    await payloadWriter.waitUntilIdle();
  }
}
