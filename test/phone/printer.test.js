import { printToFileAsync } from "expo-print";
import { printer } from "../../phone/printer";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 2 })),
}));

test("resolves to the URI of the cached PDF", async () => {
  expect(await printer.printToPdf("<p>Report</p>")).toBe("file:///cache/Print/1.pdf");
});

test("prints US Letter with half-inch margins at a fixed text size", async () => {
  await printer.printToPdf("<p>Report</p>");
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>Report</p>",
    width: 612,
    height: 792,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});
