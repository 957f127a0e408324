import { readBackup } from "../../core/backup/readBackup";
import { runWithReader } from "./fileHandles";

export async function readBackupFile({ files, crypto }, { path, key, reportProgress, visitGroup }) {
  const byteCount = await files.getSize(path);
  let offset = 0;
  const contents = await runWithReader(files, path, (fileReader) => {
    async function readAndReport(maxByteCount) {
      const bytes = await fileReader.read(maxByteCount);
      offset += bytes.length;
      await reportProgress(offset / byteCount);
      return bytes;
    }
    return readBackup({ read: readAndReport }, { subtle: crypto.subtle, key }, visitGroup);
  });
  return { ...contents, byteCount };
}
