import { openPdf } from "../recognition/openPdf";

const JPEG_QUALITY = 0.95;

const createCanvas = (width, height) =>
  Object.assign(document.createElement("canvas"), { width, height });

async function loadPlatform() {
  const assetBase = `${window.location.origin}/vendor/pdfjs`;
  const pdfjs = await import(/* @metro-ignore */ `${assetBase}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${assetBase}/pdf.worker.min.mjs`;
  return { pdfjs, assetBase, createCanvas };
}

/** @type {PdfRenderer} */
const pdfRenderer = {
  async openDocument(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    const pdf = await openPdf(bytes, await loadPlatform());
    const imageUris = [];

    return {
      pageCount: pdf.pageCount,
      async renderPage(pageIndex) {
        const canvas = await pdf.renderCanvas(pageIndex);
        const blob = await new Promise((resolve) =>
          canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY),
        );
        imageUris.push(URL.createObjectURL(blob));
        return { uri: imageUris.at(-1), width: canvas.width, height: canvas.height };
      },
      async close() {
        imageUris.forEach((imageUri) => URL.revokeObjectURL(imageUri));
        await pdf.close();
      },
    };
  },
};

export default pdfRenderer;
