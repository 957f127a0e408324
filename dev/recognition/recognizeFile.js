// Runs the browser entry's recognizer and PDF renderer in Node.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { env } from "onnxruntime-web";
import { setPlatform } from "ppu-ocv/canvas-web";
import { checkPdfPageCount, createDamagedFileError } from "../../src/core/reading/importLimits";
import { convertToPageFractions, MAX_PAGE_SIDE_PIXELS } from "../../src/core/reading/pageGeometry";
import { createRecognizer } from "./createRecognizer";
import { openPdf } from "./openPdf";
import { MODELS_DIRECTORY, PDFJS_DIRECTORY } from "./packageDirectories.cjs";

env.wasm.numThreads = 2;
setPlatform({ createCanvas, isCanvas: (value) => typeof value?.getContext === "function" });

let recognizerPromise = null;

async function loadModelFile(name) {
  return new Uint8Array(await readFile(path.join(MODELS_DIRECTORY, name))).buffer;
}

export async function recognizePage(canvas, pageNumber) {
  recognizerPromise ??= createRecognizer({ loadModelFile, createCanvas });
  const recognizeCanvas = await recognizerPromise;
  const textBoxes = convertToPageFractions(await recognizeCanvas(canvas), canvas);
  return { pageNumber, width: canvas.width, height: canvas.height, textBoxes };
}

async function recognizeImage(bytes) {
  const image = await loadImage(bytes).catch((error) => {
    throw createDamagedFileError(error);
  });
  const scale = Math.min(1, MAX_PAGE_SIDE_PIXELS / Math.max(image.width, image.height));
  const canvas = createCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return [await recognizePage(canvas, 1)];
}

async function recognizePdf(bytes) {
  const pdfjs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const platform = { pdfjs, assetBase: PDFJS_DIRECTORY, createCanvas };
  const pdf = await openPdf(new Uint8Array(bytes), platform);
  try {
    checkPdfPageCount(pdf.pageCount);
    const pages = [];
    for (let pageIndex = 0; pageIndex < pdf.pageCount; pageIndex += 1) {
      pages.push(await recognizePage(await pdf.renderCanvas(pageIndex), pageIndex + 1));
    }
    return pages;
  } finally {
    await pdf.close();
  }
}

export function recognizeFile(bytes, format) {
  return format === "pdf" ? recognizePdf(bytes) : recognizeImage(bytes);
}
