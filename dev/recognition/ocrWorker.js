// Bundled by dev/vendorAssets.cjs, because Metro cannot bundle onnxruntime-web.
import { env } from "onnxruntime-web";
import { createRecognizer } from "./createRecognizer";

const VENDOR_URL = new URL("./", self.location.href).href;

env.wasm.wasmPaths = VENDOR_URL;
env.wasm.numThreads = 1;

const createCanvas = (width, height) => new OffscreenCanvas(width, height);
const loadModelFile = async (name) => (await fetch(`${VENDOR_URL}models/${name}`)).arrayBuffer();
const recognizerPromise = createRecognizer({ loadModelFile, createCanvas });

async function handleRequest({ data: bitmap, ports: [replyPort] }) {
  try {
    const recognizeCanvas = await recognizerPromise;
    const canvas = createCanvas(bitmap.width, bitmap.height);
    canvas.getContext("2d", { willReadFrequently: true }).drawImage(bitmap, 0, 0);
    replyPort.postMessage({ boxes: await recognizeCanvas(canvas) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: String(error) });
  } finally {
    bitmap.close();
  }
}

// An inference session rejects overlapping runs.
let queue = Promise.resolve();
self.onmessage = (event) => {
  queue = queue.then(() => handleRequest(event));
};
