import { checkPdfPageCount } from "../../core/reading/importLimits";
import { convertToPageFractions, MAX_PAGE_SIDE_PIXELS } from "../../core/reading/pageGeometry";
import { raceWithSignal, throwIfCancelled, attachUserMessage } from "../../helpers/errors";
import { storeSourceFile } from "./sourceFiles";

const UNREADABLE_PDF =
  "This PDF couldn't be opened. It may be damaged or locked with a password. A screenshot of it works too.";
const UNREADABLE_IMAGE = "This picture couldn't be opened. The file may be damaged.";
const RECOGNITION_FAILED = "Text recognition didn't work on this document.";

// `job` is {signal, onProgress, storedPaths}. Each stored file is appended to `storedPaths`, so that
// the caller can delete them after a failure.
async function storeAndRecognize(services, image, job) {
  throwIfCancelled(job.signal);
  const filePath = await storeSourceFile(services, image.uri, "jpg");
  job.storedPaths.push(filePath);
  const recognition = attachUserMessage(
    services.ocr.recognize(await services.files.getUri(filePath)),
    RECOGNITION_FAILED,
  );
  const pixelBoxes = await raceWithSignal(recognition, job.signal);
  const { width, height } = image;
  return {
    id: services.crypto.randomUUID(),
    filePath,
    width,
    height,
    textBoxes: convertToPageFractions(pixelBoxes, image),
  };
}

export async function recognizeImage(services, { path, rotationDegrees = 0 }, job) {
  const uri = await services.files.getUri(path);
  const image = await attachUserMessage(
    services.imageNormalizer.normalizeImage(uri, {
      maxSidePixels: MAX_PAGE_SIDE_PIXELS,
      rotationDegrees,
    }),
    UNREADABLE_IMAGE,
  );
  return storeAndRecognize(services, image, job);
}

export async function recognizePdf(services, { path }, job) {
  const pdf = await attachUserMessage(
    services.pdfRenderer.openDocument(await services.files.getUri(path)),
    UNREADABLE_PDF,
  );
  try {
    checkPdfPageCount(pdf.pageCount);
    const pages = [];
    for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex += 1) {
      job.onProgress?.({ pageNumber: pageIndex + 1, pageCount: pdf.pageCount });
      const image = await attachUserMessage(pdf.renderPage(pageIndex), UNREADABLE_PDF);
      pages.push(await storeAndRecognize(services, image, job));
    }
    return pages;
  } finally {
    await pdf.close();
  }
}

export function joinRecognizedText(pages) {
  return pages.flatMap((page) => page.textBoxes.map((box) => box.text)).join(" ");
}
