// Fills dev/public/vendor, so that the browser loads recognition and pdf.js from localhost.
const fs = require("node:fs");
const path = require("node:path");
const { buildSync } = require("esbuild");
const {
  MODELS_DIRECTORY,
  ONNX_RUNTIME_DIRECTORY,
  PDFJS_DIRECTORY,
} = require("./recognition/packageDirectories.cjs");

const VENDOR_DIRECTORY = path.join(__dirname, "public", "vendor");
const ASSET_GROUPS = [
  { source: MODELS_DIRECTORY, target: "ocr/models", names: fs.readdirSync(MODELS_DIRECTORY) },
  {
    source: ONNX_RUNTIME_DIRECTORY,
    target: "ocr",
    names: ["ort-wasm-simd-threaded.jsep.mjs", "ort-wasm-simd-threaded.jsep.wasm"],
  },
  {
    source: path.join(PDFJS_DIRECTORY, "legacy", "build"),
    target: "pdfjs",
    names: ["pdf.min.mjs", "pdf.worker.min.mjs"],
  },
  { source: PDFJS_DIRECTORY, target: "pdfjs", names: ["standard_fonts", "cmaps", "wasm"] },
];

function copyIfStale(sourcePath, targetPath) {
  const targetStats = fs.statSync(targetPath, { throwIfNoEntry: false });
  if (targetStats?.ctimeMs >= fs.statSync(sourcePath).ctimeMs) return;
  fs.cpSync(sourcePath, targetPath, { recursive: true });
}

for (const { source, target, names } of ASSET_GROUPS) {
  for (const name of names) {
    copyIfStale(path.join(source, name), path.join(VENDOR_DIRECTORY, target, name));
  }
}

buildSync({
  entryPoints: [path.join(__dirname, "recognition", "ocrWorker.js")],
  outfile: path.join(VENDOR_DIRECTORY, "ocr", "worker.mjs"),
  bundle: true,
  format: "esm",
  logLevel: "error",
});
