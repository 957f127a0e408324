import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { restoreBackup } from "../../../src/actions/backup/restoreBackup";
import preferencesApi from "../../../src/api/preferencesApi";
import { createTestServices } from "../../fakes/createTestServices";
import { seedEveryTable } from "../../fakes/seedEveryTable";
import { exportBytes, inspectBytes } from "./backupDevices";

// A reader that follows docs/backup-format.md and shares no code with the app.

const PASSPHRASE = "cre\u0300me bru\u0302le\u0301e ✂️";
const VERSION_1_BASE64 = [
  "Q0hBSVJUQUxMWQABAAknwAAQAAAG3z1msMdgJyRTisV2XZAQyqeiIBP02+cBAAAAqICQShP4O2p0GyDjKyEcGKFj",
  "SXs3P9QWBXRJtOY65LKbabWfqV5cyOBz4Tmw9yyMR5K1NQ39WrMCmDCpqqYKmdH1YKa8lvwr+xBrkM+j/UsWisJD",
  "YZ8CZqWgYNrZcJWl4CZYgiqjgEKOHAbaYwJPlIXmiFCzXg1fyEl7Z19wR9pewBO/vG0jFRnPUGa/IRq/RXOfDc2f",
  "GebpTUQZK+kl7Cjk3rfEvs+j+WrXXfQjVHbX5RBlIrpQyPc=",
].join("");

function splitFrames(bytes, trailerSize) {
  const frames = [];
  let offset = 0;
  while (offset < bytes.length) {
    const endOffset = offset + 5 + bytes.readUInt32BE(offset + 1) + trailerSize;
    frames.push({ type: bytes[offset], content: bytes.subarray(offset + 5, endOffset) });
    offset = endOffset;
  }
  return frames;
}

function decryptPayload(bytes) {
  const header = bytes.subarray(0, 44);
  const salt = header.subarray(20, 36);
  const key = pbkdf2Sync(PASSPHRASE.normalize("NFC"), salt, 600_000, 32, "sha256");
  const plaintexts = splitFrames(bytes.subarray(44), 16).map(({ type, content }, index) => {
    const indexBytes = Buffer.alloc(4);
    indexBytes.writeUInt32BE(index);
    const nonce = Buffer.concat([header.subarray(36), indexBytes]);
    const decipher = createDecipheriv("aes-256-gcm", key, nonce);
    decipher.setAAD(Buffer.concat([header, indexBytes, Buffer.of(type)]));
    decipher.setAuthTag(content.subarray(-16));
    return Buffer.concat([decipher.update(content.subarray(0, -16)), decipher.final()]);
  });
  return Buffer.concat(plaintexts);
}

let device;
let bytes;
let items;
beforeAll(async () => {
  device = await createTestServices();
  await seedEveryTable(device, { periodCount: 1, imageByteCount: 500_000 });
  bytes = await exportBytes(device, { passphrase: PASSPHRASE });
  items = splitFrames(decryptPayload(bytes), 0);
});

test("the header holds the documented values", () => {
  expect({
    magic: bytes.toString("ascii", 0, 10),
    version: bytes.readUInt16BE(10),
    iterationCount: bytes.readUInt32BE(12),
    chunkSize: bytes.readUInt32BE(16),
  }).toEqual({ magic: "CHAIRTALLY", version: 1, iterationCount: 600_000, chunkSize: 1_048_576 });
});

test("the payload is a manifest followed by its groups", () => {
  const [manifest, ...groups] = items
    .filter(({ type }) => type === 1)
    .map(({ content }) => JSON.parse(content));
  expect(manifest).toEqual({ createdAt: expect.any(String), groupCount: 5 });
  expect(groups.map(({ type }) => type)).toEqual([
    "agreement",
    "agreement",
    "preference",
    "preference",
    "period",
  ]);
});

test("a period is followed by its originals and then its pages", () => {
  const [periodItem, ...fileItems] = items.slice(5);
  const { sourceDocuments, sourcePages } = JSON.parse(periodItem.content).tables;
  const paths = [
    ...sourceDocuments.map(({ fileUri }) => fileUri),
    ...sourcePages.map(({ filePath }) => filePath),
  ];
  const matches = fileItems.map(({ content }, index) =>
    content.equals(device.files.contents.get(paths[index])),
  );
  expect(matches).toEqual([true, true, true, true]);
});

test("a fixed version 1 file restores", async () => {
  const emptyDevice = await createTestServices();
  const fixedBytes = Buffer.from(VERSION_1_BASE64, "base64");
  const stagedBackup = await inspectBytes(emptyDevice, fixedBytes, { passphrase: PASSPHRASE });
  await restoreBackup(emptyDevice, { stagedBackup, mode: "replace" });
  expect(await preferencesApi.getPreference(emptyDevice.connection, "staffNames")).toEqual(["Zoë"]);
});
