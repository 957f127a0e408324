import { createDamagedFileError, createLockedFileError } from "../../src/core/reading/importLimits";
import { MAX_PAGE_SIDE_PIXELS } from "../../src/core/reading/pageGeometry";

// `assetBase` is the URL or directory that holds pdf.js's fonts, character maps and decoders.
export async function openPdf(bytes, { pdfjs, assetBase, createCanvas }) {
  const loadingTask = pdfjs.getDocument({
    data: bytes,
    standardFontDataUrl: `${assetBase}/standard_fonts/`,
    cMapUrl: `${assetBase}/cmaps/`,
    wasmUrl: `${assetBase}/wasm/`,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  const pdf = await loadingTask.promise.catch(async (error) => {
    await loadingTask.destroy();
    const isLocked = error.name === "PasswordException";
    throw isLocked ? createLockedFileError(error) : createDamagedFileError(error);
  });

  async function renderCanvas(pageIndex) {
    const page = await pdf.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: MAX_PAGE_SIDE_PIXELS / Math.max(width, height) });
    const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return canvas;
  }

  return { pageCount: pdf.numPages, renderCanvas, close: () => loadingTask.destroy() };
}
