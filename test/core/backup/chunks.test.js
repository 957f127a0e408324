import fc from "fast-check";
import { copyBytes } from "../../../src/core/backup/byteStreams";
import { createDecryptingReader, createEncryptingWriter } from "../../../src/core/backup/chunks";
import { CHUNK_SIZE, collectBytes, createBytesReader, createTestCipher } from "./backupBytes";

let cipher;
beforeEach(async () => {
  cipher = await createTestCipher();
});

const encryptSegments = (segments) =>
  collectBytes(async (fileWriter) => {
    const writer = createEncryptingWriter(fileWriter, cipher);
    for (const segment of segments) await writer.write(segment);
    await writer.writeLastChunk();
  });

const decryptBytes = (bytes) =>
  collectBytes((writer) =>
    copyBytes(createDecryptingReader(createBytesReader(bytes), cipher), writer, Infinity),
  );

test("any sequence of writes decrypts to its concatenation", async () => {
  const segmentArrays = fc.array(fc.uint8Array({ maxLength: 3 * CHUNK_SIZE, size: "max" }));
  const property = fc.asyncProperty(segmentArrays, async (segments) => {
    const plaintext = await decryptBytes(await encryptSegments(segments));
    expect(plaintext.equals(Buffer.concat(segments))).toBe(true);
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});

test.each([0, CHUNK_SIZE - 1, CHUNK_SIZE, CHUNK_SIZE + 1, 2 * CHUNK_SIZE])(
  "a payload of %i bytes round-trips",
  async (byteCount) => {
    const payload = Buffer.alloc(byteCount, "chunk");
    expect(await decryptBytes(await encryptSegments([payload]))).toEqual(payload);
  },
);

test("every chunk has its own nonce", async () => {
  const encrypt = jest.spyOn(cipher.subtle, "encrypt");
  await encryptSegments([new Uint8Array(5 * CHUNK_SIZE)]);
  const nonces = encrypt.mock.calls.map(([{ iv }]) => iv.join());
  expect(new Set(nonces).size).toBe(5);
});

test("an intermediate chunk cannot be relabelled as the last", async () => {
  const bytes = await encryptSegments([new Uint8Array(2 * CHUNK_SIZE)]);
  const firstChunk = bytes.subarray(0, bytes.length / 2);
  firstChunk[0] = 1;
  await expect(decryptBytes(firstChunk)).rejects.toMatchObject({ code: "decryptionFailed" });
});

test("chunks are bound to the header's bytes", async () => {
  const bytes = await encryptSegments([Uint8Array.of(1)]);
  cipher.header.bytes[11] ^= 1;
  await expect(decryptBytes(bytes)).rejects.toMatchObject({ code: "decryptionFailed" });
});

test("a plain Error from decrypt, as on a phone, is a decryption failure", async () => {
  const bytes = await encryptSegments([Uint8Array.of(1)]);
  jest.spyOn(cipher.subtle, "decrypt").mockRejectedValue(new Error("Cipher.final failed"));
  await expect(decryptBytes(bytes)).rejects.toThrow("Could not decrypt");
});
