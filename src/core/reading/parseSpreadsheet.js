import * as XLSX from "@e965/xlsx";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { LIMITS } from "../../constants/limits";
import { UserFacingError } from "../../helpers/errors";
import { formatCount } from "../../helpers/numbers";
import {
  checkFileSize,
  createDamagedFileError,
  createEmptyFileError,
  createLockedFileError,
} from "./importLimits";
import { scoreHeader } from "./table/findTables";
import { formatDateParts } from "./values/parseDates";

const DELIMITERS = ["\t", ";", "|", ","];
const PREVIEW_LENGTH = 16_384;
const PREVIEW_ROWS = 30;
// The header row does not count toward the limit.
const MAX_ROWS = LIMITS.maxSpreadsheetRows + 1;
// Parsing stops here. The margin keeps blank rows at the limit from hiding the rows after them.
const MAX_PARSED_ROWS = MAX_ROWS + 1000;
const SECONDS_PER_DAY = 86_400;
const ZIP_SIGNATURE = [0x50, 0x4b];
// A password-protected workbook is an OLE container instead of a ZIP archive.
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

const hasContent = (cells) => cells.some(Boolean);

function checkRowCount({ rows }) {
  if (!rows.slice(MAX_ROWS).some(hasContent)) return;
  throw new UserFacingError(
    `This file has more than ${formatCount(LIMITS.maxSpreadsheetRows, "row")}. ` +
      "Export a shorter range of dates.",
    { code: "overLimit" },
  );
}

// Returns the delimiter that reveals the most known column names, or "" to let Papa Parse choose.
function findDelimiter(text) {
  let best = { delimiter: "", score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text.slice(0, PREVIEW_LENGTH), {
      delimiter,
      preview: PREVIEW_ROWS,
    });
    const score = Math.max(0, ...data.map((cells) => scoreHeader(cells)));
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}

function parseDelimitedText(bytes) {
  // The CR of a CRLF is trimmed with its cell, which saves copying the whole text.
  const text = legacyHookDecode(bytes, "utf-8").replace(/\r(?!\n)/g, "\n");
  if (text.includes("\0")) throw createDamagedFileError();
  const { data: rows, errors } = Papa.parse(text, {
    delimiter: findDelimiter(text),
    newline: "\n",
    delimitersToGuess: ["\t", ";"],
    preview: MAX_PARSED_ROWS,
  });
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    throw new UserFacingError(
      `This file is damaged: row ${quoteError.row + 1} has a stray quotation mark. Export it again.`,
      { code: "damagedFile" },
    );
  }
  for (const cells of rows) {
    for (let index = 0; index < cells.length; index += 1) cells[index] = cells[index].trim();
  }
  return [{ name: "", rows }];
}

function formatDuration(days) {
  const seconds = Math.round(days * SECONDS_PER_DAY);
  return XLSX.SSF.format("[h]:mm:ss", seconds / SECONDS_PER_DAY);
}

// Uses the stored value, because the displayed text can be rounded.
function formatWorkbookCell(cell, date1904) {
  if (!cell) return "";
  if (cell.t === "e") return cell.w ?? "#ERROR";
  if (cell.v === undefined || cell.t === "z") return cell.f ? `=${cell.f}` : "";
  if (cell.t !== "n") return String(cell.v).trim();
  // A fourth decimal keeps "1.125" from reading as a thousands separator.
  if (!XLSX.SSF.is_date(cell.z ?? "")) return String(cell.v).replace(/\.\d{3}$/, "$&0");

  const hasCalendarPart = /[dy]/i.test(cell.z.replace(/\[.*?\]|".*?"/g, ""));
  if (!hasCalendarPart) return formatDuration(cell.v);
  const date = XLSX.SSF.parse_date_code(cell.v, { date1904 });
  return date ? formatDateParts(date.y, date.m, date.d) : String(cell.v);
}

function openWorkbook(bytes) {
  const isOleContainer = hasSignature(bytes, OLE_SIGNATURE);
  // SheetJS reads any other bytes as text instead of rejecting them.
  if (!isOleContainer && !hasSignature(bytes, ZIP_SIGNATURE)) throw createDamagedFileError();
  try {
    const cellOptions = { cellNF: true, cellText: false, sheetStubs: true };
    return XLSX.read(bytes, {
      type: "array",
      dense: true,
      sheetRows: MAX_PARSED_ROWS,
      ...cellOptions,
    });
  } catch (error) {
    throw isOleContainer ? createLockedFileError(error) : createDamagedFileError(error);
  }
}

function parseWorkbook(bytes) {
  const { SheetNames, Sheets, Workbook } = openWorkbook(bytes);
  const date1904 = Workbook?.WBProps?.date1904;
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    if (!Sheets[name]) throw createDamagedFileError();
    const rows = Array.from(Sheets[name]["!data"] ?? [], (cells = []) =>
      Array.from(cells, (cell) => formatWorkbookCell(cell, date1904)),
    );
    return { name, rows };
  });
}

/**
 * @param {Uint8Array} bytes
 * @param {"csv"|"tsv"|"xlsx"} extension
 * @returns {Workbook}
 */
export function parseSpreadsheet(bytes, extension) {
  checkFileSize(bytes.length);
  const allSheets = extension === "xlsx" ? parseWorkbook(bytes) : parseDelimitedText(bytes);
  const sheets = allSheets.filter(({ rows }) => rows.some(hasContent));
  if (sheets.length === 0) throw createEmptyFileError();
  sheets.forEach(checkRowCount);
  return { sheets };
}
