import * as XLSX from "@e965/xlsx";
import { LIMITS } from "../../../src/constants/limits";
import { parseSpreadsheet } from "../../../src/core/reading/parseSpreadsheet";
import { readSpreadsheet } from "../../../src/core/reading/readSpreadsheet";
import { listSuggestions } from "./listSuggestions";

const encodeText = (text) => new TextEncoder().encode(text);

function createWorkbookBytes(rowsBySheet) {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(XLSX.write(workbook, { type: "array", bookType: "xlsx" }));
}

function createLockedWorkbookBytes() {
  const container = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(container, "/EncryptedPackage", [1, 2, 3]);
  return new Uint8Array(XLSX.CFB.write(container, { type: "array" }));
}

test.each([
  ["UTF-8", Buffer.from("Zoë,Hours\nA,8")],
  ["UTF-8 with a byte order mark", Buffer.from("\uFEFFZoë,Hours\nA,8")],
  ["UTF-16 LE", Buffer.from("\uFEFFZoë\tHours\nA\t8", "utf16le")],
  ["UTF-16 BE", Buffer.from("\uFEFFZoë;Hours\nA;8", "utf16le").swap16()],
])("decodes %s", (_, bytes) => {
  expect(parseSpreadsheet(new Uint8Array(bytes), "csv").sheets[0].rows).toEqual([
    ["Zoë", "Hours"],
    ["A", "8"],
  ]);
});

test("takes workbook dates, durations and amounts from their stored values", () => {
  const cells = [
    { t: "n", v: 46400.5, z: "d/m/yy h:mm" },
    { t: "n", v: 38.5 / 24, z: "[h]:mm" },
    { t: "n", v: 1234.5, z: "$#,##0" },
  ];
  const { sheets } = parseSpreadsheet(createWorkbookBytes({ Sheet1: [cells] }), "xlsx");
  expect(sheets[0].rows).toEqual([["2027-01-13", "38:30:00", "1234.5"]]);
});

describe("a workbook with figures on two sheets", () => {
  const createRows = (hours) => [
    ["Date", "Hours"],
    ["1/13/27", hours],
  ];
  const bytes = createWorkbookBytes({
    Notes: [["Exported today"]],
    Dana: createRows(8),
    Luz: createRows(5),
  });

  test("asks which one to read", () => {
    expect(readSpreadsheet(parseSpreadsheet(bytes, "xlsx")).questions).toMatchObject([
      { option: "sheetName", choices: [{ value: "Dana" }, { value: "Luz" }] },
    ]);
  });

  test("reads the chosen one", () => {
    const reading = readSpreadsheet(parseSpreadsheet(bytes, "xlsx"), {
      options: { sheetName: "Luz" },
    });
    expect(listSuggestions(reading)).toEqual(["hours 5"]);
  });
});

test.each([
  ["a blank file", "csv", () => encodeText(" \n,,\n"), /empty/],
  ["an unclosed quote", "csv", () => encodeText('Item,Sales\n"Cut,60'), /row 2/],
  ["binary data", "csv", () => new Uint8Array([80, 75, 3, 4, 0, 0]), /damaged/],
  [
    "too many rows",
    "csv",
    () => encodeText("1\n".repeat(LIMITS.maxSpreadsheetRows + 2)),
    /100,000 rows/,
  ],
  ["text named as a workbook", "xlsx", () => encodeText("Item,Sales"), /damaged/],
  [
    "a truncated workbook",
    "xlsx",
    () => createWorkbookBytes({ Sheet1: [[1]] }).slice(0, 900),
    /damaged/,
  ],
  ["a locked workbook", "xlsx", createLockedWorkbookBytes, /password/],
])("refuses %s", (_, extension, createBytes, message) => {
  expect(() => parseSpreadsheet(createBytes(), extension)).toThrow(message);
});
