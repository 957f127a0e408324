import { PaddleOcrService } from "ppu-paddle-ocr/web";
import { estimateTilt } from "../../src/core/reading/layout/straightenBoxes";
import { mergeBoxes } from "../../src/core/documents/boundingBoxes";
import { rotatePoint } from "../../src/core/reading/pageGeometry";

const MAX_UNCORRECTED_TILT_RADIANS = Math.PI / 180;

// Rotates `bbox` about the center of `source` and returns its axis-aligned bounds in `target`.
function rotateBoundingBox({ x, y, w, h }, radians, source, target) {
  const corners = [x, x + w].flatMap((cornerX) =>
    [y, y + h].map((cornerY) =>
      rotatePoint({ x: cornerX - source.width / 2, y: cornerY - source.height / 2 }, radians),
    ),
  );
  const bounds = mergeBoxes(corners.map((corner) => ({ ...corner, w: 0, h: 0 })));
  return { ...bounds, x: bounds.x + target.width / 2, y: bounds.y + target.height / 2 };
}

function rotateCanvas(canvas, radians, createCanvas) {
  const pageBox = { x: 0, y: 0, w: canvas.width, h: canvas.height };
  const { w, h } = rotateBoundingBox(pageBox, radians, canvas, canvas);
  const rotatedCanvas = createCanvas(Math.ceil(w), Math.ceil(h));
  const context = rotatedCanvas.getContext("2d");
  context.fillStyle = "gray";
  context.fillRect(0, 0, rotatedCanvas.width, rotatedCanvas.height);
  context.translate(rotatedCanvas.width / 2, rotatedCanvas.height / 2);
  context.rotate(radians);
  context.drawImage(canvas, -canvas.width / 2, -canvas.height / 2);
  return rotatedCanvas;
}

const convertBox = ({ x, y, width, height }) => ({ x, y, w: width, h: height });

// `loadModelFile` must resolve to an ArrayBuffer: for any other type the library uses its CDN.
export async function createRecognizer({ loadModelFile, createCanvas }) {
  const service = new PaddleOcrService({
    model: {
      detection: await loadModelFile("ch_PP-OCRv4_det_infer.onnx"),
      recognition: await loadModelFile("ch_PP-OCRv4_rec_infer.onnx"),
      charactersDictionary: await loadModelFile("ppocr_keys_v1.txt"),
    },
    session: { executionProviders: ["wasm"] },
    detection: { maxSideLength: 1280 },
    recognition: { strategy: "per-box", recBatchSize: 1, rotateVerticalCrops: false },
  });
  await service.initialize();

  // The detector's boxes are axis-aligned, so a tilted page is recognized from a rotated copy.
  return async function recognizeCanvas(canvas) {
    const { boxes } = await service.detect(canvas, { maxSideLength: 736 });
    const estimatedTilt = estimateTilt(boxes.map(convertBox));
    const tilt = Math.abs(estimatedTilt) > MAX_UNCORRECTED_TILT_RADIANS ? estimatedTilt : 0;
    const uprightCanvas = tilt === 0 ? canvas : rotateCanvas(canvas, -tilt, createCanvas);
    const { results } = await service.recognize(uprightCanvas, { flatten: true, noCache: true });
    return results.map(({ text, box }) => ({
      text,
      bbox: rotateBoundingBox(convertBox(box), tilt, uprightCanvas, canvas),
    }));
  };
}
