import { setTimeout as sleep } from "node:timers/promises";
import { writeBackup } from "../../../src/core/backup/writeBackup";
import { CHUNK_SIZE, createBytesReader, createTestCipher } from "./backupBytes";

const CONTENT = new Uint8Array(3 * CHUNK_SIZE);
// The header, then a prefix and a ciphertext for each of four chunks.
const WRITE_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

const writeContent = ({ writeFile }) => writeFile(createBytesReader(CONTENT), CONTENT.length);

test.each(WRITE_INDEXES)(
  "a failure of write %i is reported, and no write follows",
  async (failingIndex) => {
    let writeCount = 0;
    async function write() {
      writeCount += 1;
      if (writeCount === failingIndex + 1) throw new Error("disk full");
    }
    const result = writeBackup({ write }, await createTestCipher(), {}, writeContent);
    await expect(result).rejects.toThrow("disk full");
    expect(writeCount).toBe(failingIndex + 1);
  },
);

test("no write is in progress once a failure of writeGroups is reported", async () => {
  const write = jest.fn(() => sleep(1));
  const result = writeBackup({ write }, await createTestCipher(), {}, async (payloadWriter) => {
    await writeContent(payloadWriter);
    throw new Error("cancelled");
  });
  await expect(result).rejects.toThrow("cancelled");

  write.mockClear();
  await sleep(20);
  expect(write).not.toHaveBeenCalled();
});
