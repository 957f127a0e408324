// Usage: npx tsx dev/accuracy/generateDocuments.js DIRECTORY SEED [LAYOUT_NAME...]
// Writes salon stubs, sales reports and timecards, with a labels.json for measureAccuracy.js.
import fs from "node:fs";
import path from "node:path";
import { createDocument, LAYOUTS } from "./createDocument";
import { renderPhoto, renderSheet } from "./renderSheet";

const VARIANTS = ["clean", "photo1", "photo2"];

const [outputDirectory, seed, ...layoutNames] = process.argv.slice(2);

function writeDocument(layout, variant) {
  const { sheet, isScreenshot, labels, random } = createDocument(layout, `${seed} ${variant}`);
  const { canvas } = renderSheet(sheet, random);
  const isPhoto = variant !== "clean" && !isScreenshot;
  const file = `${layout.name}-${variant}.jpg`;
  const image = isPhoto ? renderPhoto(canvas, random) : canvas;
  fs.writeFileSync(path.join(outputDirectory, file), image.encodeSync("jpeg", isPhoto ? 55 : 92));
  return { file, ...labels };
}

fs.mkdirSync(outputDirectory, { recursive: true });
const layouts = LAYOUTS.filter(
  ({ name }) => layoutNames.length === 0 || layoutNames.includes(name),
);
const labels = layouts.flatMap((layout) =>
  VARIANTS.map((variant) => writeDocument(layout, variant)),
);
fs.writeFileSync(path.join(outputDirectory, "labels.json"), JSON.stringify(labels, null, 2));
