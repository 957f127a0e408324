import { webcrypto } from "node:crypto";
import { createHeader } from "../../../src/core/backup/header";
import { decodeBackup, encodeBackup, HEADER_SIZE } from "./backupBytes";
import { createFastKeyCrypto } from "./createFastKeyCrypto";

test.each(["salt", "noncePrefix"])("each header has a new %s", (fieldName) => {
  expect(createHeader(webcrypto)[fieldName]).not.toEqual(createHeader(webcrypto)[fieldName]);
});

test.each([
  { field: "version", offset: 10, size: 2, value: 2, code: "newerVersion" },
  { field: "version", offset: 10, size: 2, value: 0, code: "corrupted" },
  { field: "iteration count", offset: 12, size: 4, value: 599_999, code: "corrupted" },
  { field: "iteration count", offset: 12, size: 4, value: 0xffffffff, code: "corrupted" },
  { field: "chunk size", offset: 16, size: 4, value: 0, code: "corrupted" },
  { field: "chunk size", offset: 16, size: 4, value: 0xffffffff, code: "corrupted" },
  { field: "chunk length", offset: HEADER_SIZE + 1, size: 4, value: 0xffffffff, code: "corrupted" },
])("$field $value is refused before key derivation", async ({ offset, size, value, code }) => {
  const bytes = await encodeBackup([]);
  bytes.writeUIntBE(value, offset, size);
  const { subtle } = createFastKeyCrypto();
  const deriveKey = jest.spyOn(subtle, "deriveKey");

  await expect(decodeBackup(bytes, { subtle })).rejects.toMatchObject({ code });
  expect(deriveKey).not.toHaveBeenCalled();
});
