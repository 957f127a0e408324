import { createCanvas, loadImage } from "@napi-rs/canvas";

const RENDER_SCALE = 2;
const BLACK_THRESHOLD = 24;
const WHITE_THRESHOLD = 240;
// JPEG compression blurs the edges of a box, so its outer part is not sampled.
const EDGE_INSET_FRACTION = 0.15;

export async function decodeImage(source) {
  const image = await loadImage(source);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext("2d").drawImage(image, 0, 0);
  return canvas;
}

// Returns each page as {canvas, text, sizeInPoints}.
export async function renderPdf(buffer) {
  const pdfjs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await pdfjs.getDocument({ data: new Uint8Array(buffer), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = createCanvas(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    const { items } = await page.getTextContent();
    pages.push({
      canvas,
      sizeInPoints: page.view.slice(2),
      text: items
        .map(({ str }) => str)
        .join(" ")
        .replace(/\s+/g, " "),
    });
  }
  return pages;
}

// Decodes every image object in the file. It throws on one that is not a plain JPEG stream.
export function extractPdfImages(buffer) {
  const imageObjects = buffer
    .toString("latin1")
    .matchAll(/\/Subtype \/Image.*?stream\r?\n(.*?)endstream/gs);
  return Promise.all(
    [...imageObjects].map(([, stream]) => decodeImage(Buffer.from(stream, "latin1"))),
  );
}

// Crops a printed page to its evidence image, which is outlined by a light border.
export function cropToEvidence(canvas) {
  const { data, width, height } = canvas
    .getContext("2d")
    .getImageData(0, 0, canvas.width, canvas.height);
  const listInkedColumns = (y) =>
    Array.from({ length: width }, (unused, x) => x).filter(
      (x) => data[(y * width + x) * 4] < WHITE_THRESHOLD,
    );
  const borderRows = Array.from({ length: height }, (unused, y) => y).filter(
    (y) => listInkedColumns(y).length > width * 0.85,
  );
  const columns = listInkedColumns(borderRows[0]);
  const cropped = createCanvas(columns.at(-1) - columns[0], borderRows.at(-1) - borderRows[0]);
  cropped.getContext("2d").drawImage(canvas, -columns[0], -borderRows[0]);
  return cropped;
}

export function isRegionSolid(canvas, { x, y, w, h }) {
  const inset = h * canvas.height * EDGE_INSET_FRACTION;
  const rectangle = [
    x * canvas.width + inset,
    y * canvas.height + inset,
    w * canvas.width - 2 * inset,
    h * canvas.height - 2 * inset,
  ];
  const { data } = canvas.getContext("2d").getImageData(...rectangle.map(Math.round));
  return (
    data.length > 0 && data.every((value, index) => index % 4 === 3 || value < BLACK_THRESHOLD)
  );
}
