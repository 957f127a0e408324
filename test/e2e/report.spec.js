import { PERIOD_NAME } from "./support/AppDriver";
import {
  createSalesExport,
  createSidewaysStubJpeg,
  createStubPdf,
  createStubPng,
  locateOnStub,
} from "./support/documents";
import { expect, MARGINAL_TERMS, test } from "./support/fixtures";
import {
  clickOnPage,
  dragWithFinger,
  dragWithMouse,
  drawBox,
  getCenter,
} from "./support/pagePointer";
import {
  cropToEvidence,
  decodeImage,
  extractPdfImages,
  isRegionSolid,
  renderPdf,
} from "./support/pdfInspection";

const TAX_ROWS = { x: 0.04, y: 0.755, w: 0.75, h: 0.14 };
const NAME = locateOnStub("Juniper Hair Studio");
const SUGGESTED_BOX_COUNT = 4;

async function openBuilder(app, stub) {
  if (stub) {
    await app.importDocument(stub);
    await app.pressButton("Done");
  }
  await app.pressButton("View comparison");
  await app.pressButton("Build a report");
  if (stub) await app.toggleCheckbox("Pay stub");
}

async function openEditor(app, stub = createStubPng()) {
  await openBuilder(app, stub);
  await app.pressButton(/^Cover private details/);
}

async function exportReport(app) {
  await app.page.evaluate(() =>
    window.addEventListener("chairtally:print", ({ detail }) => (window.printedHtml = detail)),
  );
  await app.pressButton("Preview");
  const file = await app.downloadFile("Share PDF");
  const pages = await renderPdf(file.buffer);
  const html = await app.page.evaluate(() => window.printedHtml);
  const htmlImages = await Promise.all(
    [...html.matchAll(/ src="([^"]*)"/g)].map(([, uri]) => decodeImage(uri)),
  );
  return { ...file, pages, html, htmlImages, text: pages.map((page) => page.text).join(" ") };
}

test.beforeEach(async ({ app }) => {
  await app.launchApp({ ocr: "fixed" });
  await app.saveAgreement(MARGINAL_TERMS);
  await app.createPeriod();
  await app.addEntry("Service sales", "3123");
  await app.typeStub({ "Gross pay": "1249.20", "Commission paid": "1249.20" });
});

test("check 9: a redaction is opaque in the PDF and the original is unchanged", async ({ app }) => {
  const stub = createStubPng();
  await openEditor(app, stub);
  const filesBefore = await app.readSourceFiles();
  await drawBox(app, TAX_ROWS);
  await app.pressButton("Done");
  const { pages, buffer, htmlImages } = await exportReport(app);
  const pdfImages = await extractPdfImages(buffer);

  expect([pages.length, pdfImages.length, htmlImages.length]).toEqual([2, 2, 1]);
  for (const evidence of [
    cropToEvidence(pages[1].canvas),
    cropToEvidence(pdfImages[1]),
    htmlImages[0],
  ]) {
    expect(isRegionSolid(evidence, TAX_ROWS)).toBe(true);
    expect(isRegionSolid(evidence, NAME)).toBe(false);
  }
  expect(await app.readSourceFiles()).toEqual(filesBefore);
  expect(filesBefore.find(({ path }) => path.endsWith(".png")).bytes.equals(stub.buffer)).toBe(
    true,
  );
});

test("the PDF is US Letter and named after the period's dates", async ({ app }) => {
  await openBuilder(app);
  const { name, pages } = await exportReport(app);
  expect(name).toBe("pay-inquiry-2026-11-01-to-2026-11-14.pdf");
  expect(pages[0].sizeInPoints).toEqual([612, 792]);
});

test("identifiers and the address are covered without opening the editor", async ({ app }) => {
  await openBuilder(app, createStubPng());
  const { htmlImages } = await exportReport(app);
  for (const text of ["SSN: XXX-XX-4821", "Employee ID: 20417", "418 Alder Street"]) {
    expect(isRegionSolid(htmlImages[0], locateOnStub(text)), text).toBe(true);
  }
});

test("the PDF holds no recognized text and no source file name", async ({ app }) => {
  await openBuilder(app, createStubPng());
  const { text, html } = await exportReport(app);
  expect(text).toContain("Evidence 1: Pay stub, page 1");
  expect(text + html).not.toMatch(/november-stub|XXX-XX|Alder Street|Federal Income/);
});

test("a box on page 2 of a PDF covers that page only", async ({ app }) => {
  await openEditor(app, createStubPdf(2));
  await app.pressButton("Next page");
  await drawBox(app, TAX_ROWS);
  await app.pressButton("Done");
  const { pages } = await exportReport(app);
  expect(
    pages.slice(1).map(({ canvas }) => isRegionSolid(cropToEvidence(canvas), TAX_ROWS)),
  ).toEqual([false, true]);
});

test("a photo turned by its EXIF tag is redacted upright and loses the tag", async ({ app }) => {
  await openEditor(app, createSidewaysStubJpeg({ hasExifTag: true }));
  await drawBox(app, TAX_ROWS);
  await app.pressButton("Done");
  const {
    htmlImages: [image],
    buffer,
  } = await exportReport(app);
  expect(image.width).toBeGreaterThan(image.height);
  expect(isRegionSolid(image, TAX_ROWS)).toBe(true);
  expect(buffer.includes("Exif")).toBe(false);
});

test("a tapped word and a box drawn by touch are both covered", async ({ app }) => {
  await openEditor(app);
  await clickOnPage(app, NAME);
  await drawBox(app, TAX_ROWS, dragWithFinger);
  await app.pressButton("Done");
  const {
    htmlImages: [image],
  } = await exportReport(app);
  expect([isRegionSolid(image, NAME), isRegionSolid(image, TAX_ROWS)]).toEqual([true, true]);
});

test("a box is exported where it was moved and resized to", async ({ app }) => {
  const drawnBox = { x: 0.3, y: 0.4, w: 0.2, h: 0.15 };
  await openEditor(app);
  await drawBox(app, drawnBox);
  await dragWithMouse(app, getCenter(drawnBox), { x: 0.4, y: 0.725 });
  await dragWithMouse(app, { x: 0.5, y: 0.8 }, { x: 0.9, y: 0.95 });
  await app.pressButton("Done");
  const {
    htmlImages: [image],
  } = await exportReport(app);
  expect(isRegionSolid(image, { x: 0.3, y: 0.65, w: 0.6, h: 0.3 })).toBe(true);
  expect(isRegionSolid(image, drawnBox)).toBe(false);
});

test("undo restores a deleted box", async ({ app, page }) => {
  await openEditor(app);
  await clickOnPage(app, locateOnStub("Employee ID: 20417"));
  await app.pressButton("Delete the selected box");
  await expect(page.getByTestId("redaction-box")).toHaveCount(SUGGESTED_BOX_COUNT - 1);
  await app.pressButton("Undo");
  await expect(page.getByTestId("redaction-box")).toHaveCount(SUGGESTED_BOX_COUNT);
});

test("the draft survives a reload", async ({ app }) => {
  await openBuilder(app, createStubPng());
  await app.fillFields({ "Your message": "Hi Pat, a quick question." });
  await app.pressButton(/^Cover private details/);
  await drawBox(app, TAX_ROWS);
  await app.pressButton("Done");
  await expect(app.getText("5 areas covered")).toBeVisible();
  await app.relaunchApp();
  await app.openPeriod();
  await openBuilder(app);
  await expect(app.getField("Your message")).toHaveValue("Hi Pat, a quick question.");
  await expect(app.getText("5 areas covered")).toBeVisible();
});

test("a masked value is absent from the PDF's text", async ({ app }) => {
  await openBuilder(app);
  expect((await exportReport(app)).text).toContain("$3,123.00");
  await app.pressButton("Back");
  await app.pressButton("Hide figures");
  await app.toggleCheckbox("Hide sales");
  const { text, html } = await exportReport(app);
  expect(text).toContain("$1,361.50");
  expect(text + html).not.toMatch(/3,123|1,123/);
});

test("a masked value in her own wording is pointed out and covered with a tap", async ({
  app,
  page,
}) => {
  await openBuilder(app);
  await app.pressButton("Hide figures");
  await app.toggleCheckbox("Hide sales");
  await app.fillFields({ "Your message": "I sold $3123 in services." });
  await expect(page.getByRole("alert")).toContainText("in your message ($3123)");
  await app.pressButton("Cover it");
  await expect(app.getField("Your message")).toHaveValue("I sold [hidden] in services.");
});

test("a masked value on an included page is pointed out and covered with a tap", async ({
  app,
  page,
}) => {
  await app.addEntry("Card tips", "775");
  await openBuilder(app, createStubPng());
  await app.pressButton("Hide figures");
  await app.toggleCheckbox("Hide tips");
  await expect(page.getByRole("alert")).toContainText(
    "on page 1 of the pay stub (775.00 and 4,650.00)",
  );
  await app.pressButton("Cover it");
  await expect(page.getByRole("alert")).toHaveCount(0);
  const {
    htmlImages: [image],
  } = await exportReport(app);
  expect(isRegionSolid(image, locateOnStub("775.00"))).toBe(true);
});

test("markup in the inquiry is printed as text", async ({ app }) => {
  await openBuilder(app);
  await app.fillFields({ "Your message": "<script>document.body.remove()</script> </table>" });
  const { text } = await exportReport(app);
  expect(text).toMatch(
    /<script>document\.body\.remove\(\)<\/script> ?<\/table>.*Service commission/,
  );
});

test("a failed capture stops the export", async ({ app, page }) => {
  await openBuilder(app, createStubPng());
  await app.setSwitch("capture", "failing");
  await app.pressButton("Preview");
  await expect(page.getByRole("alert")).toContainText("no report was made");
  await expect(app.getButton("Share PDF")).toHaveCount(0);
});

test("a spreadsheet appears as her confirmed figures only", async ({ app }) => {
  await app.importDocument(createSalesExport());
  await app.selectChoice("Dana Reyes");
  await app.pressButton("Confirm", app.getGroup("Retail sales"));
  await app.pressButton("Done");
  await openBuilder(app);
  await app.toggleCheckbox("Sales report");
  const { text } = await exportReport(app);
  expect(text).toContain("Total $286.00");
  expect(text).not.toMatch(/Guest|Marco|3,875/);
});

test("an edited inquiry offers a rewrite after the figures change", async ({ app }) => {
  await openBuilder(app);
  await app.fillFields({ "Your message": "My own words." });
  await app.returnToHistory();
  await app.openPeriod();
  await app.addEntry("Service sales", "77");
  await openBuilder(app);
  await app.pressButton("Rewrite it with the current figures");
  await app.pressButton("Rewrite");
  await expect(app.getField("Your message")).toHaveValue(/I expected \$1,400\.00/);
});

test("exporting makes the period reported until an entry changes", async ({ app }) => {
  await openBuilder(app);
  await exportReport(app);
  await app.returnToHistory();
  await app.pressButton(new RegExp(`^${PERIOD_NAME}, Reported`));
  await app.addEntry("Service sales", "1");
  await app.returnToHistory();
  await expect(app.getButton(new RegExp(`^${PERIOD_NAME}, Complete`))).toBeVisible();
});
