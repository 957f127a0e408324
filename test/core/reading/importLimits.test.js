import { LIMITS } from "../../../src/constants/limits";
import { checkPdfPageCount, classifyImport } from "../../../src/core/reading/importLimits";

test.each([
  ["IMG_0042.JPG", { format: "image", mime: "image/jpeg", extension: "jpg" }],
  ["stub.1.pdf", { format: "pdf", mime: "application/pdf", extension: "pdf" }],
  ["sales.csv", { format: "spreadsheet", mime: "text/csv", extension: "csv" }],
])("classifies %s", (name, expected) => {
  expect(classifyImport({ name, size: null })).toEqual(expected);
});

test.each([
  [{ name: "notes.docx", size: 10 }, /type of file/],
  [{ name: "stub.pdf", size: 0 }, /empty/],
  [{ name: "stub.pdf", size: LIMITS.maxImportBytes + 1 }, /50 MB/],
])("refuses %j", (file, message) => {
  expect(() => classifyImport(file)).toThrow(message);
});

test("refuses a PDF only past the page limit", () => {
  expect(() => checkPdfPageCount(LIMITS.maxPdfPages)).not.toThrow();
  expect(() => checkPdfPageCount(LIMITS.maxPdfPages + 1)).toThrow(/31 pages/);
});
