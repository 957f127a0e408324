import * as XLSX from "@e965/xlsx";
import {
  createSalesExport,
  createStubPdf,
  createStubPng,
  createTextFile,
  createTimecardExport,
} from "./support/documents";
import { expect, SAMPLE_TERMS, test } from "./support/fixtures";

const MAX_TAP_COUNT = 30;

test("real recognition of a stub, with two exports, finds the difference in 30 taps and no typing", async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.saveAgreement(SAMPLE_TERMS);
  await page.evaluate(() => {
    window.inputCounts = { taps: 0, keystrokes: 0 };
    window.addEventListener("pointerup", () => (window.inputCounts.taps += 1), true);
    window.addEventListener("beforeinput", () => (window.inputCounts.keystrokes += 1), true);
  });

  await app.startFromStub(createStubPng());
  await app.pressButton("Create period");
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await app.importDocument(createSalesExport());
  await app.selectChoice("Dana Reyes");
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await app.importDocument(createTimecardExport());
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await app.pressButton("View comparison");

  await expect(app.getText("Recorded pay is $87.50 less than expected")).toBeVisible();
  const { taps, keystrokes } = await page.evaluate(() => window.inputCounts);
  test.info().annotations.push({ type: "taps", description: String(taps) });
  expect(taps).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(keystrokes).toBe(0);
});

test.describe("importing into a period", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ ocr: "fixed" });
    await app.createPeriod();
    await app.pressButton("Import");
  });

  test("no picker opens before she confirms authorization", async ({ app, page }) => {
    await app.pressButton(/^Choose a file/);
    await expect(page.getByRole("alert")).toContainText("authorized");
  });

  for (const pickerName of ["Take a photo", "Choose a photo"]) {
    test(`"${pickerName}" leads to Review`, async ({ app }) => {
      await app.pickDocument(createStubPng(), new RegExp(`^${pickerName}`));
      await expect(app.getGroup("Gross pay")).toContainText("$2,266.85");
    });
  }

  test("an XLSX workbook leads to Review", async ({ app }) => {
    const sheet = XLSX.utils.aoa_to_sheet([
      ["Date", "Service Sales"],
      ["2026-11-03", 1234.5],
    ]);
    const buffer = XLSX.write(XLSX.utils.book_new(sheet), { type: "buffer" });
    await app.pickDocument({ name: "sales.xlsx", mimeType: "application/octet-stream", buffer });
    await expect(app.getGroup("Service sales")).toContainText("$1,234.50");
  });

  test("a denied camera shows an explanation, the settings link and manual entry", async ({
    app,
    page,
  }) => {
    await app.setSwitch("camera", "denied");
    await app.toggleCheckbox("I'm authorized to use this document");
    await app.pressButton(/^Take a photo/);
    await expect(page.getByRole("alert")).toContainText("access is off");
    await expect(app.getButton("Open settings")).toBeVisible();
    await expect(app.getButton("Enter figures by hand")).toBeVisible();
  });

  test('an empty result shows "No text found" and leads to manual entry', async ({ app }) => {
    await app.setSwitch("ocr", "empty");
    await app.pickDocument(createStubPng());
    await expect(app.getText("No text found")).toBeVisible();
    await app.pressButton("Enter figures by hand");
    await expect(app.getRole("dialog", "Add an entry")).toBeVisible();
  });

  test("a failed recognition says so and leaves no file", async ({ app, page }) => {
    await app.setSwitch("ocr", "failing");
    await app.pickDocument(createStubPng());
    await expect(page.getByRole("alert")).toContainText("Text recognition didn't work");
    expect(await app.readSourceFiles()).toEqual([]);
  });

  test("cancelling recognition leaves no file", async ({ app }) => {
    await app.setSwitch("ocr", "stalled");
    await app.pickDocument(createStubPdf(2));
    await expect(app.getText("Reading page 1 of 2")).toBeVisible();
    await app.pressButton("Cancel");
    await expect(app.getButton(/^Choose a file/)).toBeVisible();
    expect(await app.readSourceFiles()).toEqual([]);
  });

  const REFUSED_FILES = [
    { cause: "an empty file", createFile: () => createTextFile("sales.csv", ""), message: "empty" },
    {
      cause: "a damaged PDF",
      createFile: () => createTextFile("stub.pdf", "not a PDF"),
      message: "damaged",
    },
    {
      cause: "a damaged picture",
      createFile: () => createTextFile("stub.png", "not a PNG"),
      message: "damaged",
    },
    {
      cause: "a damaged workbook",
      createFile: () => createTextFile("sales.xlsx", "PK\x03\x04"),
      message: "damaged",
    },
    {
      cause: "an unsupported type",
      createFile: () => createTextFile("stub.docx", "text"),
      message: "type of file",
    },
    {
      cause: "a PDF over the page limit",
      createFile: () => createStubPdf(31),
      message: "the limit is 30",
    },
  ];
  for (const { cause, createFile, message } of REFUSED_FILES) {
    test(`${cause} is refused by name and leaves no file`, async ({ app, page }) => {
      await app.pickDocument(createFile());
      await expect(page.getByRole("alert")).toContainText(message);
      expect(await app.readSourceFiles()).toEqual([]);
    });
  }

  test("the same file imported twice is caught", async ({ app, page }) => {
    await app.pickDocument(createStubPng());
    await app.pressButton("Done");
    await app.pressButton("Import");
    await app.pickDocument({ ...createStubPng(), name: "renamed.png" });
    await expect(page.getByRole("alert")).toContainText("already in this period");
  });
});
