// The import actions over the real adapters, where the order of native calls matters.
import { webcrypto } from "node:crypto";
import PdfPageImage from "@dariyd/react-native-pdf-page-image";
import { Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { recognizeText } from "expo-mlkit-ocr";
import { fileStore } from "../../phone/fileStore";
import { imageNormalizer } from "../../phone/imageNormalizer";
import { ocr } from "../../phone/ocr";
import { pdfRenderer } from "../../phone/pdfRenderer";
import { recognizeImage, recognizePdf } from "../../src/actions/documents/recognizePages";
import { UserFacingError } from "../../src/helpers/errors";
import { createNativeError } from "./support/createNativeError";
import { delayFileCopies, resetFileSystem, writeTextFile } from "./support/fileSystem";

jest.mock("@dariyd/react-native-pdf-page-image", () => ({
  open: async () => ({ pageCount: 2 }),
  generate: jest.fn(),
  close: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock("expo-mlkit-ocr", () => ({ recognizeText: jest.fn() }));

const services = { crypto: webcrypto, files: fileStore, imageNormalizer, ocr, pdfRenderer };

function cacheImage(contents) {
  return { uri: writeTextFile(Paths.cache, `${contents}.jpg`, contents).uri, width: 8, height: 6 };
}

const readPageFile = async ({ filePath }) =>
  new TextDecoder().decode(await fileStore.readBytes(filePath));
const importPdf = () => recognizePdf(services, { path: "sources/a.pdf" }, { storedPaths: [] });

beforeEach(() => {
  resetFileSystem();
  delayFileCopies();
  recognizeText.mockResolvedValue({ blocks: [] });
  PdfPageImage.generate.mockImplementation(async (uri, pageIndex) =>
    cacheImage(`page${pageIndex}`),
  );
  PdfPageImage.close.mockImplementation(async () =>
    Paths.cache.list().forEach((file) => file.delete()),
  );
});

test("stores every PDF page before close deletes the rendered images", async () => {
  const pages = await importPdf();
  expect(await Promise.all(pages.map(readPageFile))).toEqual(["page0", "page1"]);
  expect(Paths.cache.list()).toEqual([]);
});

test("closes the PDF after recognition fails", async () => {
  recognizeText.mockRejectedValue(createNativeError("RECOGNITION_FAILED"));
  await expect(importPdf()).rejects.toThrow(UserFacingError);
  expect(Paths.cache.list()).toEqual([]);
});

test("recognizes and stores the normalized image, not the original photo", async () => {
  const image = { width: 8, height: 6, saveAsync: async () => cacheImage("upright"), release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  const page = await recognizeImage(services, { path: "sources/a.heic" }, { storedPaths: [] });
  expect(recognizeText).toHaveBeenLastCalledWith(await fileStore.getUri(page.filePath));
  expect(await readPageFile(page)).toBe("upright");
});
