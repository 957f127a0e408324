import { expect, FLAT_40_TERMS, MARGINAL_TERMS, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.launchApp());

async function correctRateWithSavedPeriod(app, answer) {
  await app.saveAgreement(FLAT_40_TERMS);
  await app.createPeriod();
  await app.addEntry("Service sales", "1000");
  await app.returnToHistory();
  await app.pressButton("Agreement");
  await app.fillFields({ "Service commission rate": "45" });
  await app.selectChoice("To fix a mistake");
  await app.pressButton("Save terms");
  await app.pressButton(answer);
  await app.expectScreen("Chairtally");
}

test("the terms are said back with an example", async ({ app }) => {
  await app.fillAgreement(MARGINAL_TERMS);
  await expect(app.getText("On $3,000 of services you'd earn $1,300.00")).toBeVisible();
});

test("a tier starts where the one above ends", async ({ app }) => {
  await app.fillAgreement(MARGINAL_TERMS);
  await expect(app.getText("Tier 2: from $2,000")).toBeVisible();
});

test("saving without the tips answer is refused", async ({ app, page }) => {
  await app.pressButton("Agreement");
  await app.selectChoice("Hourly only");
  await app.fillFields({ "Hourly rate": "15" });
  await app.pressButton("Save terms");
  await expect(page.getByRole("alert")).toHaveText(
    "Choose whether your tips come through payroll.",
  );
});

test("a corrected version recalculates the periods that she moves to it", async ({ app }) => {
  await correctRateWithSavedPeriod(app, "Use the new terms");
  await expect(app.getText("$450.00")).toBeVisible();
});

test("a period that she does not move keeps its version", async ({ app }) => {
  await correctRateWithSavedPeriod(app, "Keep the old terms there");
  await app.relaunchApp();
  await expect(app.getText("$400.00")).toBeVisible();
});

test("a replaced version can still be read", async ({ app }) => {
  await correctRateWithSavedPeriod(app, "Use the new terms");
  await app.pressButton("Agreement");
  await app.pressButton("Past versions");
  await expect(app.getText("40% of services.")).toBeVisible();
});

test("a period saved before any agreement links to the first one", async ({ app }) => {
  await app.createPeriod();
  await app.addEntry("Service sales", "1000");
  await app.returnToHistory();
  await app.saveAgreement(FLAT_40_TERMS);
  await expect(app.getText("$400.00")).toBeVisible();
});

test("leaving a half-filled form asks first, and staying keeps the input", async ({ app }) => {
  await app.fillAgreement(FLAT_40_TERMS);
  await app.pressButton("Back");
  await app.pressButton("Keep editing");
  await expect(app.getField("Service commission rate")).toHaveValue("40");
});
