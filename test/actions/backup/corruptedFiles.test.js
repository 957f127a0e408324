import {
  createSeedGroups,
  encodeBackup,
  flipByte,
  replaceChunks,
  splitChunks,
} from "../../core/backup/backupBytes";
import { captureState, createEmptyDevice, createSeededDevice, inspectBytes } from "./backupDevices";

const MAGIC_SIZE = 10;

let groups;
let bytes;
let chunks;
beforeAll(async () => {
  groups = await createSeedGroups(1);
  bytes = await encodeBackup(groups);
  chunks = splitChunks(bytes);
});

// Asserts that the device is unchanged, and returns the distinct outcomes in alphabetical order.
async function collectOutcomes(variants) {
  const device = await createSeededDevice({ periodCount: 1 });
  const expectedState = await captureState(device);
  const outcomes = new Set();
  for (const variant of variants) {
    await inspectBytes(device, variant).then(
      () => outcomes.add("accepted"),
      (error) => outcomes.add(error.code),
    );
  }
  expect(await captureState(device)).toEqual(expectedState);
  return [...outcomes].sort();
}

// Every byte of the header and of each chunk's prefix and tag, and a sample of the ciphertext.
function listTestOffsets() {
  const boundaries = [...chunks.map((chunk) => chunk.byteOffset - bytes.byteOffset), bytes.length];
  const isNearBoundary = (offset) => boundaries.some((other) => Math.abs(offset - other) <= 20);
  return [...bytes.keys()].filter(
    (offset) => offset < boundaries[0] || isNearBoundary(offset) || offset % 37 === 0,
  );
}

test("the unmodified file is accepted", async () => {
  const { summary } = await inspectBytes(await createEmptyDevice(), bytes);
  expect(summary.periodCount).toBe(1);
});

test("a flipped byte is refused in every part of the file", async () => {
  const variants = listTestOffsets().map((offset) => flipByte(bytes, offset));
  const outcomes = await collectOutcomes(variants);
  expect(["corrupted", "decryptionFailed", "newerVersion", "notBackup", "truncated"]).toEqual(
    expect.arrayContaining(outcomes),
  );
});

test("a cut is reported as such in every part of the file", async () => {
  const lengths = listTestOffsets().filter((offset) => offset >= MAGIC_SIZE);
  const variants = lengths.map((length) => bytes.subarray(0, length));
  expect(await collectOutcomes(variants)).toEqual(["truncated"]);
});

test("any dropped chunk is refused", async () => {
  const variants = chunks.map((_, index) => replaceChunks(bytes, chunks.toSpliced(index, 1)));
  expect(await collectOutcomes(variants)).toEqual(["corrupted", "decryptionFailed", "truncated"]);
});

test("any repeated chunk is refused", async () => {
  const variants = chunks.map((chunk, index) =>
    replaceChunks(bytes, chunks.toSpliced(index, 0, chunk)),
  );
  expect(await collectOutcomes(variants)).toEqual(["corrupted"]);
});

test("any two swapped chunks are refused", async () => {
  const variants = chunks.flatMap((chunk, index) =>
    chunks
      .slice(0, index)
      .map((earlierChunk, earlierIndex) =>
        replaceChunks(bytes, chunks.with(index, earlierChunk).with(earlierIndex, chunk)),
      ),
  );
  expect(await collectOutcomes(variants)).toEqual(["corrupted", "decryptionFailed"]);
});

test("any chunk from another backup with the same passphrase is refused", async () => {
  const otherChunks = splitChunks(await encodeBackup(groups));
  const variants = otherChunks.map((chunk, index) =>
    replaceChunks(bytes, chunks.with(index, chunk)),
  );
  expect(await collectOutcomes(variants)).toEqual(["corrupted", "decryptionFailed"]);
});

test("an appended byte is refused", async () => {
  expect(await collectOutcomes([Buffer.concat([bytes, Buffer.of(0)])])).toEqual(["corrupted"]);
});
