import { PERIOD_NAME } from "./support/AppDriver";
import { createStubPng } from "./support/documents";
import { expect, FLAT_40_TERMS, test } from "./support/fixtures";

const getExpectedPay = (app) => app.getRole("status", /^Expected so far/);

test.beforeEach(async ({ app }) => {
  await app.launchApp({ ocr: "fixed" });
  await app.saveAgreement(FLAT_40_TERMS);
  await app.createPeriod();
});

test("everything is still there after a reload", async ({ app }) => {
  await app.logDay("2026-11-03", { "Service sales": "1000" });
  await app.typeStub({ "Gross pay": "350", "Commission paid": "350" });
  await app.relaunchApp();
  await expect(app.getButton(`${PERIOD_NAME}, Complete, $50.00 less than expected`)).toBeVisible();
});

test("an amount is typed dollars first", async ({ app }) => {
  await app.fillEntry("Service sales", "");
  await app.getField("Amount").pressSequentially("1234.5");
  await expect(app.getField("Amount")).toHaveValue("$1,234.5");
  await app.submitSheet("Save entry");
  await expect(app.getButton("Service sales, $1,234.50")).toBeVisible();
});

test("editing an entry updates expected pay", async ({ app }) => {
  await app.addEntry("Service sales", "1000");
  await app.pressButton(/^Service sales/);
  await app.fillFields({ Amount: "2000" });
  await app.submitSheet("Save entry");
  await expect(getExpectedPay(app)).toContainText("$800.00");
});

test("deleting an entry removes it from expected pay", async ({ app }) => {
  await app.addEntry("Service sales", "1000");
  await app.pressButton(/^Service sales/);
  await app.pressButton("Delete entry");
  await app.submitSheet("Delete");
  await expect(getExpectedPay(app)).toContainText("Nothing yet");
});

test("a day outside the period is refused", async ({ app }) => {
  await app.pressButton("Log a day");
  await app.fillFields({ "Service sales": "100", Date: "2026-11-20" });
  await expect(app.getText("outside this period")).toBeVisible();
  await expect(app.getButton("Save day")).toBeDisabled();
});

test("a day logged twice and on the wrong date is corrected on one sheet", async ({ app }) => {
  await app.logDay("2026-11-03", { "Service sales": "500" });
  await app.logDay("2026-11-03", { "Service sales": "500" });
  await app.pressButton("Edit all of Tue, Nov 3");
  await app.getField("Service sales").last().clear();
  await app.fillFields({ Date: "2026-11-04" });
  await app.submitSheet("Save changes");
  await expect(app.getRole("heading", "Wed, Nov 4")).toBeVisible();
  await expect(getExpectedPay(app)).toContainText("$200.00");
});

test("with late commission, a day's sales go where its commission dates include it", async ({
  app,
}) => {
  await app.pressButton("Edit period");
  await app.pressButton("More options");
  await app.selectChoice("Its own dates");
  await app.fillFields({ "Commission from": "2026-10-01", "Commission through": "2026-10-31" });
  await app.pressButton("Save period");
  await app.logDay("2026-10-15", { "Service sales": "1000" });
  await expect(getExpectedPay(app)).toContainText("$400.00");
});

test("a failed save says so and keeps what was typed", async ({ app, page }) => {
  await app.setSwitch("disk", "full");
  await app.fillEntry("Service sales", "1000");
  await app.pressButton("Save entry");
  await expect(page.getByRole("alert")).toContainText("couldn't be saved");
  await expect(app.getField("Amount")).toHaveValue("$1,000");
});

test("closing a half-filled sheet asks first", async ({ app }) => {
  await app.fillEntry("Service sales", "1000");
  await app.pressButton("Close");
  await expect(app.getRole("dialog", "Discard your changes?")).toBeVisible();
});

test("a double tap on Save creates one entry", async ({ app }) => {
  await app.fillEntry("Service sales", "1000");
  await app.getButton("Save entry").dblclick();
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
  await app.relaunchApp();
  await app.openPeriod();
  await expect(app.getRole("tab", "Entries (1)")).toBeVisible();
});

test("two records of the same work count once, and their disagreement is shown", async ({
  app,
}) => {
  await app.logDay("2026-11-03", { "Service sales": "1000" });
  await app.fillEntry("Service sales", "900");
  await app.pressButton("Save entry");
  await app.submitSheet("Same work: count your daily log");
  await app.pressButton("View comparison");
  await expect(app.getGroup("Service commission")).toContainText("Expected$400.00");
  await expect(app.getText("Counting it instead would lower expected pay by $40.00")).toBeVisible();
});

test("an end before the start is refused", async ({ app, page }) => {
  await app.pressButton("Edit period");
  await app.fillFields({ "End date": "2026-10-31" });
  await app.pressButton("Save period");
  await expect(page.getByRole("alert")).toHaveText("The end date can't be before the start date.");
});

test("shortening a period asks about the entries that fall out of range", async ({ app }) => {
  await app.logDay("2026-11-13", { "Service sales": "100" });
  await app.pressButton("Edit period");
  await app.fillFields({ "End date": "2026-11-07" });
  await app.pressButton("Save period");
  await expect(app.getRole("dialog", "1 entry would fall outside these dates")).toBeVisible();
});

test("a new period's dates follow on from the last one", async ({ app }) => {
  await app.returnToHistory();
  await app.purchasePro();
  await app.pressButton("Create");
  await expect(app.getField("Start date")).toHaveValue("2026-11-15");
  await expect(app.getField("End date")).toHaveValue("2026-11-28");
});

test("an overlapping period warns and saves", async ({ app, page }) => {
  await app.returnToHistory();
  await app.purchasePro();
  await app.pressButton("Create");
  await app.fillFields({ "Start date": "2026-11-10" });
  await expect(page.getByRole("alert")).toContainText(`overlap ${PERIOD_NAME}`);
  await app.pressButton("Save period");
  await app.expectScreen("Nov 10 – Nov 28, 2026");
});

test("deleting a period deletes its stored files", async ({ app }) => {
  await app.importDocument(createStubPng());
  await app.pressButton("Done");
  expect(await app.readSourceFiles()).toHaveLength(2);
  await app.pressButton("Delete period");
  await app.pressButton("Delete");
  await expect(app.getText("Add your first pay period")).toBeVisible();
  expect(await app.readSourceFiles()).toEqual([]);
});
