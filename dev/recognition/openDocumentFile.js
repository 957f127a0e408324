import { readFile, stat } from "node:fs/promises";
import { classifyImport } from "../../src/core/reading/importLimits";
import { parseSpreadsheet } from "../../src/core/reading/parseSpreadsheet";
import { readPages } from "../../src/core/reading/readPages";
import { readSpreadsheet } from "../../src/core/reading/readSpreadsheet";
import { UserFacingError } from "../../src/helpers/errors";

export async function recognizePages(bytes, format) {
  const { recognizeFile } = await import("./recognizeFile");
  return recognizeFile(bytes, format);
}

// Loads a file as Import does. Resolves to a function from a ReadingRequest to a Reading.
export async function openDocumentFile(filePath, recognize = recognizePages) {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new UserFacingError(`There is no file at ${filePath}.`);
  const { format, extension } = classifyImport({ name: filePath, size: stats.size });
  const bytes = await readFile(filePath);
  if (format === "spreadsheet") {
    const workbook = parseSpreadsheet(bytes, extension);
    return (request) => readSpreadsheet(workbook, request);
  }
  const pages = await recognize(bytes, format);
  if (pages.every(({ textBoxes }) => textBoxes.length === 0))
    throw new UserFacingError("No text found");
  return (request) => readPages(pages, request);
}
