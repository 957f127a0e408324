import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 900 } });

test("the sample stylist has matching periods and one with a difference", async ({ app, page }) => {
  await page.goto("/");
  await app.pressButton("Load the sample stylist");
  await expect(app.getButton(/, Complete, Matches$/)).toHaveCount(3, { timeout: 60_000 });
  await expect(app.getButton(/less than expected$/)).toHaveCount(1);
});

test("the sample PDF stub is rendered and read by real recognition", async ({ app }) => {
  await app.launchApp();
  await app.pressButton("Use Stub (PDF)");
  await expect(app.getText("Stub (PDF) is ready")).toBeVisible();
  await app.pressButton("Start from a pay stub");
  await app.toggleCheckbox("I'm authorized to use this document");
  await app.pressButton(/^Choose a file/);
  await app.expectScreen("New period", 120_000);
  await app.pressButton("Create period");
  await expect(app.getGroup("Gross pay")).toContainText("$2,266.85");
});

test("a second tab explains that only one can be open", async ({ app, context }) => {
  await app.launchApp();
  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(secondTab.getByRole("alert")).toContainText("open in another tab");
});
