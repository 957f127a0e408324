// Regenerates src/assets/images. Usage: node dev/icons/drawIcons.js
const fs = require("node:fs");
const path = require("node:path");
const { createCanvas, Path2D } = require("@napi-rs/canvas");

const OUTPUT_DIRECTORY = path.join(__dirname, "../../src/assets/images");
const IMAGE_SIZE = 1024;
const BRAND_COLOR = "#C2410C";
const BRAND_COLOR_ON_DARK = "#FDA172";

// SVG paths in IMAGE_SIZE coordinates: a styling chair from the front, tallied on its backrest.
const CHAIR_FILLS = {
  backrest:
    "M400 170H624Q716 170 712 262L703 452Q702 480 674 480H350Q322 480 321 452L312 262Q308 170 400 170Z",
  seat: "M330 506H694Q738 506 738 550V566Q738 610 694 610H330Q286 610 286 566V550Q286 506 330 506Z",
  base: "M468 736Q468 716 488 716H536Q556 716 556 736Q556 790 620 800L676 809Q706 814 706 836Q706 854 686 854H338Q318 854 318 836Q318 814 348 809L404 800Q468 790 468 736Z",
};
const CHAIR_STROKES = {
  armPads: { path: "M200 412H264M760 412H824", width: 48 },
  armFrame: { path: "M232 412V546Q232 652 338 652H686Q792 652 792 546V412", width: 32 },
  column: { path: "M512 660V730", width: 44 },
};
const TALLY_STROKES = {
  uprights: { path: "M416 248V402M480 248V402M544 248V402M608 248V402", width: 28 },
  diagonal: { path: "M372 374L652 276", width: 28 },
};

// Android shows only the central 61% circle of an adaptive icon, hence its smaller `markScale`.
const IMAGES = [
  { fileName: "icon.png", markScale: 1, backgroundColor: BRAND_COLOR },
  { fileName: "adaptive-icon.png", markScale: 0.66 },
  { fileName: "splash-icon.png", markScale: 1.2 },
  { fileName: "splash-icon-dark.png", markScale: 1.2, markColor: BRAND_COLOR_ON_DARK },
];

function drawStrokes(context, strokes) {
  context.lineCap = "round";
  for (const stroke of Object.values(strokes)) {
    context.lineWidth = stroke.width;
    context.stroke(new Path2D(stroke.path));
  }
}

function drawMark(context, markScale, markColor) {
  const offset = (IMAGE_SIZE * (1 - markScale)) / 2;
  context.save();
  context.setTransform(markScale, 0, 0, markScale, offset, offset);
  context.fillStyle = markColor;
  context.strokeStyle = markColor;
  Object.values(CHAIR_FILLS).forEach((fillPath) => context.fill(new Path2D(fillPath)));
  drawStrokes(context, CHAIR_STROKES);
  // The tally is transparent so that Android's monochrome icon, which uses only alpha, keeps it.
  context.globalCompositeOperation = "destination-out";
  drawStrokes(context, TALLY_STROKES);
  context.restore();
}

function writeImage({ fileName, markScale, markColor = "white", backgroundColor = "transparent" }) {
  const canvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext("2d");
  drawMark(context, markScale, markColor);
  context.globalCompositeOperation = "destination-over";
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer("image/png"));
}

IMAGES.forEach(writeImage);
