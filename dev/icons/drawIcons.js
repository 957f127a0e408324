// Regenerates src/assets/images. Usage: node dev/icons/drawIcons.js
const fs = require("node:fs");
const path = require("node:path");
const { createCanvas, Path2D } = require("@napi-rs/canvas");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../src/assets/images");
const IMAGE_SIZE = 1024;
const BRAND_COLOR = "#C2410C";

// SVG paths in IMAGE_SIZE coordinates: a styling chair from the front, tallied on its backrest.
const CHAIR_FILLS = [
  "M420 170H604Q704 170 700 270L692 478Q691 506 663 506H361Q333 506 332 478L324 270Q320 170 420 170Z",
  "M338 534H686Q724 534 724 572Q724 640 656 640H368Q300 640 300 572Q300 534 338 534Z",
  "M512 784Q640 784 690 832Q708 854 680 854H344Q316 854 334 832Q384 784 512 784Z",
];
const CHAIR_STROKES = [
  { path: "M222 436H282M742 436H802", width: 48 },
  { path: "M252 436V520Q252 588 320 588M772 436V520Q772 588 704 588", width: 30 },
  { path: "M512 630V790", width: 44 },
  { path: "M512 738V796", width: 80 },
];
const TALLY_STROKES = [
  { path: "M422 256V424M482 256V424M542 256V424M602 256V424", width: 26 },
  { path: "M382 394L642 286", width: 26 },
];

// Android shows only the central 61% circle of an adaptive icon, hence its smaller `markScale`.
const IMAGES = [
  { fileName: "icon.png", markScale: 1, backgroundColor: BRAND_COLOR },
  { fileName: "adaptive-icon.png", markScale: 0.68 },
  { fileName: "splash-icon.png", markScale: 1.2 },
];

function drawStrokes(context, strokes) {
  context.lineCap = "round";
  for (const stroke of strokes) {
    context.lineWidth = stroke.width;
    context.stroke(new Path2D(stroke.path));
  }
}

function drawMark(context, markScale) {
  const offset = (IMAGE_SIZE * (1 - markScale)) / 2;
  context.save();
  context.setTransform(markScale, 0, 0, markScale, offset, offset);
  context.fillStyle = "white";
  context.strokeStyle = "white";
  CHAIR_FILLS.forEach((fillPath) => context.fill(new Path2D(fillPath)));
  drawStrokes(context, CHAIR_STROKES);
  // The tally is transparent so that Android's monochrome icon, which uses only alpha, keeps it.
  context.globalCompositeOperation = "destination-out";
  drawStrokes(context, TALLY_STROKES);
  context.restore();
}

function writeImage({ fileName, markScale, backgroundColor = "transparent" }) {
  const canvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext("2d");
  drawMark(context, markScale);
  context.globalCompositeOperation = "destination-over";
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer("image/png"));
}

IMAGES.forEach(writeImage);
