import { readFileItem, readJsonItem, writeFileItem } from "../../../src/core/backup/payloadItems";
import { collectBytes, createBytesReader } from "./backupBytes";

const createReader = (bytes) => createBytesReader(Uint8Array.from(bytes));

test.each([
  ["invalid JSON", [1, 0, 0, 0, 1, 0x7b]],
  ["invalid UTF-8", [1, 0, 0, 0, 3, 0x22, 0xff, 0x22]],
  ["a length past the payload's end", [1, 0, 0, 0, 2, 0x31]],
  ["another item type", [2, 0, 0, 0, 1, 0x31]],
])("a JSON item with %s is refused", async (_description, bytes) => {
  await expect(readJsonItem(createReader(bytes))).rejects.toMatchObject({ code: "corrupted" });
});

test("an absurd JSON length is refused after reading only the prefix", async () => {
  const reader = createReader([1, 0xff, 0xff, 0xff, 0xff]);
  const read = jest.spyOn(reader, "read");
  await expect(readJsonItem(reader)).rejects.toMatchObject({ code: "corrupted" });
  expect(read.mock.calls).toEqual([[5]]);
});

test("a file item with a length past the payload's end is refused", async () => {
  const reader = createReader([2, 0xff, 0xff, 0xff, 0xff, 7]);
  const result = collectBytes((writer) => readFileItem(reader, writer));
  await expect(result).rejects.toMatchObject({ code: "corrupted" });
});

test("writing a file that is shorter than its size fails", async () => {
  const result = collectBytes((writer) => writeFileItem(writer, createReader([7]), 2));
  await expect(result).rejects.toThrow("ended after 1 of 2 bytes");
});
