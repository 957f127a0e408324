import { LIMITS } from "../../constants/limits";
import { UserFacingError } from "../../helpers/errors";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const IMPORT_TYPES = [
  { extension: "jpg", format: "image", mime: "image/jpeg" },
  { extension: "jpeg", format: "image", mime: "image/jpeg" },
  { extension: "png", format: "image", mime: "image/png" },
  { extension: "webp", format: "image", mime: "image/webp" },
  { extension: "heic", format: "image", mime: "image/heic" },
  { extension: "heif", format: "image", mime: "image/heif" },
  { extension: "pdf", format: "pdf", mime: "application/pdf" },
  { extension: "csv", format: "spreadsheet", mime: "text/csv" },
  { extension: "tsv", format: "spreadsheet", mime: "text/tab-separated-values" },
  { extension: "xlsx", format: "spreadsheet", mime: XLSX_MIME },
];

export function createEmptyFileError() {
  return new UserFacingError(
    "This file is empty. Save or export it again, then import that copy.",
    {
      code: "emptyFile",
    },
  );
}

export function createLockedFileError(cause) {
  return new UserFacingError(
    "This file is locked with a password. Import a copy without one, or a screenshot of it.",
    { code: "lockedFile", cause },
  );
}

export function createDamagedFileError(cause) {
  return new UserFacingError(
    "This file is damaged and can't be opened. Save or export it again, then import that copy.",
    { code: "damagedFile", cause },
  );
}

export function checkFileSize(byteCount) {
  if (byteCount === 0) throw createEmptyFileError();
  if (byteCount > LIMITS.maxImportBytes) {
    const limit = `${LIMITS.maxImportBytes / BYTES_PER_MEGABYTE} MB`;
    throw new UserFacingError(`This file is too large. The limit is ${limit}.`, {
      code: "overLimit",
    });
  }
}

// `size` is null when the picker does not report it.
export function classifyImport({ name, size }) {
  const importType = IMPORT_TYPES.find((type) => name.toLowerCase().endsWith(`.${type.extension}`));
  if (!importType) {
    throw new UserFacingError(
      "This type of file can't be read. Choose a photo, a PDF, or a CSV, TSV or XLSX spreadsheet.",
      { code: "unsupportedFile" },
    );
  }
  checkFileSize(size);
  return importType;
}

export function checkPdfPageCount(pageCount) {
  if (pageCount === 0) throw createEmptyFileError();
  if (pageCount > LIMITS.maxPdfPages) {
    throw new UserFacingError(
      `This PDF has ${pageCount} pages and the limit is ${LIMITS.maxPdfPages}. ` +
        "Save only the pages for this pay period.",
      { code: "overLimit" },
    );
  }
}
