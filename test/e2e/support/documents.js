import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { jsPDF } from "jspdf";
import {
  createSalesCsv,
  createTimecardCsv,
  drawStub,
  STUB_SIZE,
} from "../../../dev/samples/sampleDocuments";
import { createSamplePeriod } from "../../../dev/samples/samplePeriods";
import { PERIOD } from "./AppDriver";

for (const weight of ["400Regular", "700Bold"]) {
  GlobalFonts.registerFromPath(
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
    `Inter_${weight}`,
  );
}

const SAMPLE_PERIOD = createSamplePeriod(0, PERIOD.endDate);

// A JPEG APP1 segment whose only tag is Orientation = 6: rotate 90° clockwise to display.
const EXIF_ROTATE_90 = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

function drawStubCanvas(samplePeriod = SAMPLE_PERIOD) {
  const canvas = createCanvas(STUB_SIZE.width, STUB_SIZE.height);
  return { canvas, boxes: drawStub(canvas.getContext("2d"), samplePeriod) };
}

// The position of `text` on the stub, in page fractions.
export function locateOnStub(text) {
  const { x, y, w, h } = drawStubCanvas().boxes.find((box) => box.text === text).bbox;
  return {
    x: x / STUB_SIZE.width,
    y: y / STUB_SIZE.height,
    w: w / STUB_SIZE.width,
    h: h / STUB_SIZE.height,
  };
}

export function createStubPng(samplePeriod) {
  const { canvas, boxes } = drawStubCanvas(samplePeriod);
  return {
    name: "november-stub.png",
    mimeType: "image/png",
    buffer: canvas.toBuffer("image/png"),
    pageBoxes: [boxes],
  };
}

// The pixels lie on their side, as a phone's camera stores a portrait photo.
export function createSidewaysStubJpeg({ hasExifTag }) {
  const { canvas, boxes } = drawStubCanvas();
  const sideways = createCanvas(canvas.height, canvas.width);
  const context = sideways.getContext("2d");
  context.translate(0, canvas.width);
  context.rotate(-Math.PI / 2);
  context.drawImage(canvas, 0, 0);
  const jpeg = sideways.toBuffer("image/jpeg");
  const buffer = hasExifTag
    ? Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATE_90, jpeg.subarray(2)])
    : jpeg;
  return {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer,
    pageBoxes: hasExifTag ? [boxes] : [[], boxes],
  };
}

export function createStubPdf(pageCount = 1) {
  const { canvas } = drawStubCanvas();
  const format = [canvas.width / 2, canvas.height / 2];
  const pdf = new jsPDF({ unit: "pt", orientation: "landscape", format });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    if (pageIndex > 0) pdf.addPage();
    pdf.addImage(canvas.toDataURL("image/jpeg"), "JPEG", 0, 0, ...format);
  }
  return {
    name: "november-stub.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(pdf.output("arraybuffer")),
  };
}

export const createTextFile = (name, text) => ({
  name,
  mimeType: "text/plain",
  buffer: Buffer.from(text),
});
export const createSalesExport = () => createTextFile("sales.csv", createSalesCsv(SAMPLE_PERIOD));
export const createTimecardExport = () =>
  createTextFile("timecard.csv", createTimecardCsv(SAMPLE_PERIOD));
