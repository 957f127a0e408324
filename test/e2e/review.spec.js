import { createSamplePeriod } from "../../dev/samples/samplePeriods";
import { PERIOD } from "./support/AppDriver";
import {
  createSalesExport,
  createSidewaysStubJpeg,
  createStubPng,
  createTextFile,
  locateOnStub,
} from "./support/documents";
import { expect, FLAT_40_TERMS, test } from "./support/fixtures";
import { clickOnPage, getPageImage } from "./support/pagePointer";

// Without its own boxes, the fixed recognizer reports a stub with three amounts.
const createThreeAmountStub = () => ({ ...createStubPng(), pageBoxes: undefined });

test.beforeEach(async ({ app }) => {
  await app.launchApp({ ocr: "fixed" });
  await app.saveAgreement(FLAT_40_TERMS);
  await app.createPeriod();
});

test("check 6: confirming 1 of 3 candidates creates one entry, linked to its source", async ({
  app,
}) => {
  await app.importDocument(createThreeAmountStub());
  await expect(app.getButton("Confirm")).toHaveCount(3);
  await app.pressButton("Confirm", app.getGroup("Gross pay"));
  await app.pressButton("Discard", app.getGroup("Hourly pay"));
  await app.pressButton("Discard", app.getGroup("Commission paid"));
  await app.pressButton("Done");
  await expect(app.getRole("tab", "Entries (1)")).toBeVisible();
  await expect(app.getButton("Gross pay, $1,680.00, From the pay stub")).toBeVisible();
});

test("check 7: a pending candidate is not used", async ({ app }) => {
  await app.addEntry("Service sales", "1000");
  await app.importDocument(createThreeAmountStub());
  await app.pressButton("Confirm", app.getGroup("Gross pay"));
  await app.pressButton("Done");
  await app.pressButton("View comparison");
  await expect(app.getGroup("Service commission")).toContainText("Expected$400.00Recorded—");
  await expect(app.getText("$1,200.00")).toHaveCount(0);
});

test("Sources counts the waiting amounts and reopens the review after a reload", async ({
  app,
}) => {
  await app.importDocument(createThreeAmountStub());
  await app.relaunchApp();
  await app.openPeriod();
  await app.selectTab(/^Sources/);
  await expect(app.getText("3 amounts waiting")).toBeVisible();
  await app.pressButton(/^Pay stub/);
  await expect(app.getButton("Confirm")).toHaveCount(3);
});

test("an unparsable amount cannot be confirmed until it is edited", async ({ app }) => {
  const stub = createStubPng();
  stub.pageBoxes[0].find(({ text }) => text === "581.25").text = "5B1.2S";
  await app.importDocument(stub);
  const card = app.getGroup("Service commission");
  await expect(app.getButton("Confirm", card)).toBeDisabled();
  await app.pressButton("Edit", card);
  await app.fillFields({ Amount: "581.25" });
  await app.submitSheet("Confirm figure");
  await expect(card).toContainText("$581.25 · Confirmed");
});

test("an amount that is not suggested can be picked on the page", async ({ app }) => {
  await app.importDocument(createStubPng());
  await clickOnPage(app, locateOnStub("140.54"));
  await app.selectChoice("Bonus paid");
  await app.submitSheet("Confirm figure");
  await expect(app.getGroup("Bonus paid")).toContainText("$140.54 · Confirmed");
});

test("an amount that is not suggested can be picked from the folded list", async ({ app }) => {
  await app.importDocument(createStubPng());
  await app.pressButton(/^Other amounts/);
  await app.pressButton(/^140\.54/);
  await expect(app.getRole("dialog", "Check this figure")).toBeVisible();
});

test("the page zooms", async ({ app }) => {
  await app.importDocument(createStubPng());
  const measureWidth = async () => (await getPageImage(app).boundingBox()).width;
  const fittedWidth = await measureWidth();
  await app.pressButton("Zoom in");
  await expect.poll(measureWidth).toBeGreaterThan(fittedWidth * 1.5);
});

test("a sideways page can be turned and is read again", async ({ app }) => {
  await app.pressButton("Import");
  await app.pickDocument(createSidewaysStubJpeg({ hasExifTag: false }));
  await app.pressButton("Keep the document anyway");
  await app.pressButton("Turn the page");
  await expect(app.getGroup("Gross pay")).toContainText("$2,266.85");
});

test("a stub from another period is pointed out", async ({ app, page }) => {
  await app.importDocument(createStubPng(createSamplePeriod(1, PERIOD.endDate)));
  await expect(page.getByRole("alert")).toContainText("It covers Oct 18 – Oct 31, 2026");
});

test("an entry from a document opens the page at its position", async ({ app, page }) => {
  await app.importDocument(createStubPng());
  await app.pressButton("Confirm", app.getGroup("Gross pay"));
  await app.pressButton("Done");
  await app.pressButton("View comparison");
  await app.pressButton(/^Total gross/);
  await app.pressButton(/^Gross pay/);
  await app.expectScreen("Pay stub");
  await expect(page.getByTestId("highlight-confirmed")).toBeInViewport();
});

test("an edited day of an export becomes a dated entry that points to its rows", async ({
  app,
}) => {
  await app.importDocument(createSalesExport());
  await app.selectChoice("Dana Reyes");
  await app.pressButton("Edit", app.getGroup("Service sales"));
  await app.fillFields({ "Sat, Nov 14": "333" });
  await app.submitSheet("Confirm figures");
  await app.pressButton("Done");
  await app.pressButton(/^Service sales, \$333\.00/);
  await expect(app.getField("Date")).toHaveValue("2026-11-14");
  await expect(app.getText("Rows 58, 59, 61")).toBeVisible();
});

test("she marks the retail categories of an undivided export", async ({ app }) => {
  await app.importDocument(
    createTextFile(
      "items.csv",
      "Date,Category,Net Sales\n2026-11-03,Color,120.00\n2026-11-03,Shelf,30.00",
    ),
  );
  await app.pressButton("Mark retail categories or items");
  await app.toggleCheckbox("Shelf");
  await app.submitSheet("Apply");
  await expect(app.getGroup("Retail sales")).toContainText("$30.00");
});

test("she picks the meaning of an unknown column", async ({ app }) => {
  await app.importDocument(
    createTextFile("log.csv", "Date,Chair take\n2026-11-03,120.00\n2026-11-04,80.00"),
  );
  await app.pressButton("Pick the columns");
  await app.pressButton(/^Chair take/);
  await app.selectChoice("Service sales");
  await app.submitSheet("Apply");
  await expect(app.getGroup("Service sales")).toContainText("$200.00");
});

test("an unreadable cell is named", async ({ app }) => {
  await app.importDocument(
    createTextFile("log.csv", "Date,Service Sales\n2026-11-03,120.00\n2026-11-04,ask Jo"),
  );
  await expect(app.getGroup("Service sales")).toContainText('Row 3: "ask Jo"');
});

test("removing a document removes its entries", async ({ app }) => {
  await app.importDocument(createThreeAmountStub());
  await app.confirmSuggestions();
  await app.pressButton("Remove document");
  await app.pressButton("Remove");
  await expect(app.getButton("View comparison")).toBeVisible();
  await app.relaunchApp();
  await app.openPeriod();
  await expect(app.getRole("tab", "Entries (0)")).toBeVisible();
});
