import { readFileSync } from "node:fs";
import PdfPageImage from "@dariyd/react-native-pdf-page-image";
import { Platform } from "react-native";
import { pdfRenderer } from "../../phone/pdfRenderer";
import { createNativeError } from "./support/createNativeError";
import { testOnIos } from "./support/platformTests";

jest.mock("@dariyd/react-native-pdf-page-image", () => ({
  open: jest.fn(),
  generate: jest.fn(),
  close: jest.fn(),
}));

const PDF_URI = Platform.select({
  ios: "file:///var/mobile/Containers/Data/Application/6F2A-41C0/Documents/sources/9b1d-4e.pdf",
  android: "file:///data/user/0/com.chairtally.app/files/sources/9b1d-4e.pdf",
});

beforeEach(() => {
  jest.resetAllMocks();
  PdfPageImage.open.mockImplementation(async (uri) => ({ uri, pageCount: 3 }));
});

test("reports the page count", async () => {
  expect(await pdfRenderer.openDocument(PDF_URI)).toMatchObject({ pageCount: 3 });
});

test("renders a zero-based page as a JPEG with quality on the 1-100 scale", async () => {
  const pageImage = { uri: "file:///cache/page.jpg", width: 1836, height: 2376 };
  PdfPageImage.generate.mockResolvedValue(pageImage);
  const pdfDocument = await pdfRenderer.openDocument(PDF_URI);
  expect(await pdfDocument.renderPage(0)).toEqual(pageImage);
  expect(PdfPageImage.generate).toHaveBeenCalledWith(PDF_URI, 0, 3, {
    format: "jpeg",
    quality: 90,
    maxDimension: 2600,
  });
});

test("keeps the rendered images until close is called", async () => {
  const pdfDocument = await pdfRenderer.openDocument(PDF_URI);
  await pdfDocument.renderPage(2);
  expect(PdfPageImage.close).not.toHaveBeenCalled();
  await pdfDocument.close();
  expect(PdfPageImage.close).toHaveBeenCalledWith(PDF_URI);
});

test("rejects when the library cannot open the file", async () => {
  PdfPageImage.open.mockRejectedValue(createNativeError("INTERNAL_ERROR"));
  await expect(pdfRenderer.openDocument(PDF_URI)).rejects.toMatchObject({ code: "INTERNAL_ERROR" });
});

test.each([
  "https://example.invalid/stub.pdf",
  "file:///cache/pay stub.pdf",
  "file:///cache/pay%20stub.pdf",
])("does not pass %s to the library", async (uri) => {
  await expect(pdfRenderer.openDocument(uri)).rejects.toThrow(TypeError);
  expect(PdfPageImage.open).not.toHaveBeenCalled();
});

testOnIos("the installed library is patched to leave page rotation to PDFKit", () => {
  const swiftPath = require.resolve("@dariyd/react-native-pdf-page-image/ios/PdfPageImage.swift");
  const swiftSource = readFileSync(swiftPath, "utf8");
  expect(swiftSource).not.toContain("context.rotate");
  expect(swiftSource).toContain("swap(&width, &height)");
});
