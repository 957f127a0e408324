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

test.describe("editing terms that a saved period uses", () => {
  test.beforeEach(async ({ app }) => {
    await app.saveAgreement({ payStyle: "Hourly only", fields: { "Hourly rate": "10" } });
    await app.createPeriod();
    await app.logDay("2026-11-12", { Hours: "8" });
    await app.returnToHistory();
    await app.pressButton("Agreement");
    await app.fillFields({ "Hourly rate": "12" });
  });

  async function saveAsRaise(app) {
    await app.selectChoice("My terms changed");
    await app.fillFields({ "Effective from": "2026-11-09" });
    await app.pressButton("Save terms");
    await app.expectScreen("Chairtally");
  }

  test("needs a reason, since neither default is safe", async ({ app, page }) => {
    await app.pressButton("Save terms");
    await expect(page.getByRole("alert")).toContainText("choose why you are editing");
  });

  test("a raise inside the period is applied from its notice", async ({ app }) => {
    await saveAsRaise(app);
    await app.openPeriod();
    await app.pressButton("View comparison");
    await app.pressButton("Use $12.00 an hour from Nov 9");
    await expect(app.getGroup("Hourly pay")).toContainText("Expected$96.00");
  });

  test("a version that no period uses can be deleted", async ({ app }) => {
    await saveAsRaise(app);
    await app.pressButton("Agreement");
    await app.pressButton("Past versions");
    await app.pressButton("Delete it");
    await app.pressButton("Delete");
    await expect(app.getGroup(/^From /)).toHaveText([/^From Jan 1, 2026/]);
  });
});
