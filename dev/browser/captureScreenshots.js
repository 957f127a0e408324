// Redraws the pictures in docs/images from the sample stylist.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { AppDriver } from "../../test/e2e/support/AppDriver";
import { createStubPng } from "../../test/e2e/support/documents";
import { renderPdf } from "../../test/e2e/support/pdfInspection";
import { createSamplePeriod } from "../samples/samplePeriods";
import { runWithBrowser } from "./runWithBrowser";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../docs/images");
const GAP_PIXELS = 24;
const SETTLE_MS = 600;

async function writeImageRow(fileName, images, cornerRadius) {
  const { width, height } = images[0];
  const canvas = createCanvas(
    images.length * (width + GAP_PIXELS) + GAP_PIXELS,
    height + 2 * GAP_PIXELS,
  );
  const context = canvas.getContext("2d");
  context.fillStyle = "#d9d7de";
  context.fillRect(0, 0, canvas.width, canvas.height);
  images.forEach((image, index) => {
    const x = GAP_PIXELS + index * (width + GAP_PIXELS);
    context.save();
    context.beginPath();
    context.roundRect(x, GAP_PIXELS, width, height, cornerRadius);
    context.clip();
    context.drawImage(image, x, GAP_PIXELS);
    context.restore();
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer("image/png"));
}

async function captureScreen({ page }) {
  await page.waitForTimeout(SETTLE_MS);
  return loadImage(await page.screenshot());
}

async function captureAll(app) {
  await app.page.goto("/?ocr=fixed");
  await app.pressButton("Load the sample stylist");
  await app.getText("less than expected").waitFor();
  await app.page.setViewportSize({ width: 390, height: 844 });
  const history = await captureScreen(app);

  await app.pressButton(/less than expected$/);
  await app.pressButton("View comparison");
  const comparison = await captureScreen(app);
  await app.pressButton("Build a report");
  await app.toggleCheckbox("Pay stub");
  await app.toggleCheckbox("Sales report");
  await app.pressButton(/^Cover private details/);
  const redaction = await captureScreen(app);
  await app.pressButton("Done");
  await app.pressButton("Preview");
  const reportPages = await renderPdf((await app.downloadFile("Share PDF")).buffer);
  await app.returnToHistory();

  await app.pressButton(/, Draft, /);
  const period = await captureScreen(app);
  await app.pressButton("Log a day");
  const logDay = await captureScreen(app);
  await app.pressButton("Close");
  await app.importDocument({ ...createStubPng(createSamplePeriod(0)), name: "stub.png" });
  const review = await captureScreen(app);
  await app.returnToHistory();

  await app.page.emulateMedia({ colorScheme: "dark" });
  await app.pressButton("Agreement");
  const agreement = await captureScreen(app);
  await app.returnToHistory();
  await app.pressButton("Compare");
  const comparePeriods = await captureScreen(app);

  await writeImageRow("main-screens.png", [history, period, review, comparison], 36);
  await writeImageRow("more-screens.png", [agreement, logDay, redaction, comparePeriods], 36);
  await writeImageRow(
    "sample-report.png",
    reportPages.map(({ canvas }) => canvas),
    0,
  );
}

runWithBrowser(async (browser, baseURL) =>
  captureAll(new AppDriver(await browser.newPage({ baseURL, deviceScaleFactor: 1.5 }))),
);
