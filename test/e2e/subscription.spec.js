import { PRODUCT_IDS } from "../../src/constants/products";
import { STORAGE_KEYS } from "../../src/constants/storageKeys";
import { PERIOD_NAME } from "./support/AppDriver";
import { expect, FLAT_40_TERMS, test } from "./support/fixtures";

const SECOND_PERIOD = { startDate: "2026-11-15", endDate: "2026-11-28" };
const MINUTE_MS = 60_000;
const SEVEN_DAYS_MS = 7 * 24 * 60 * MINUTE_MS;

const getBanner = (app) => app.getRole("region", "Advertisement");
const getPeriodRows = (app) => app.getButton(/, (Draft|Complete|Reported), /);
const getLockedCompare = (app) => app.getButton("Compare, locked without Pro");

async function openPaywallFromCreate(app) {
  await app.launchApp();
  await app.createPeriod();
  await app.returnToHistory();
  await app.pressButton("Create");
  await expect(app.getButton("Purchase")).toBeVisible();
}

async function launchWithExpiredCache(app, elapsedMs) {
  const expiresAt = new Date(Date.now() - elapsedMs).toISOString();
  const entitlement = JSON.stringify({
    isPro: true,
    productId: PRODUCT_IDS.monthly,
    expiresAt,
    checkedAt: expiresAt,
  });
  await app.page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [STORAGE_KEYS.entitlement, entitlement],
  );
  await app.launchApp({ store: "unavailable" });
}

test("check 1: the first period saves, and History shows one row and a banner", async ({ app }) => {
  await app.launchApp();
  await app.createPeriod();
  await app.returnToHistory();
  await expect(getPeriodRows(app)).toHaveCount(1);
  await expect(getBanner(app)).toBeVisible();
});

test("check 2: a second period opens the Paywall and is not created", async ({ app }) => {
  await openPaywallFromCreate(app);
  await app.expectScreen("Chairtally Pro");
  await app.returnToHistory();
  await expect(getPeriodRows(app)).toHaveCount(1);
});

test("check 11: the monthly plan removes the banner, enables Compare and allows a second period", async ({
  app,
}) => {
  await openPaywallFromCreate(app);
  await app.selectChoice("Monthly: $3.99 a month");
  await app.pressButton("Purchase");
  await app.pressButton("Save period");
  await expect(app.getButton("View comparison")).toBeVisible();
  await app.returnToHistory();
  await expect(getPeriodRows(app)).toHaveCount(2);
  await expect(getBanner(app)).toHaveCount(0);
  await app.pressButton("Compare");
  await app.expectScreen("Compare Periods");
});

test('check 12: offline, the comparison works and Purchase shows "Store unavailable"', async ({
  app,
  context,
}) => {
  await app.launchApp();
  await context.setOffline(true);
  await app.saveAgreement(FLAT_40_TERMS);
  await app.createPeriod();
  await app.addEntry("Service sales", "1000");
  await app.pressButton("View comparison");
  await expect(app.getGroup("Service commission")).toContainText("Expected$400.00");
  await app.returnToHistory();
  await app.pressButton("Create");
  await expect(app.getButton("Store unavailable")).toBeVisible();
});

test("a refused purchase shows the reason and changes nothing", async ({ app, page }) => {
  await openPaywallFromCreate(app);
  await app.setSwitch("store", "refused");
  await app.pressButton("Purchase");
  await expect(page.getByRole("alert")).toContainText("didn't complete the purchase");
  await app.returnToHistory();
  await expect(getLockedCompare(app)).toBeVisible();
});

test.describe("a slow purchase", () => {
  // The paused clock holds the fake store's delay.
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await openPaywallFromCreate(app);
    await app.setSwitch("store", "slow");
    await page.clock.pauseAt(Date.now() + MINUTE_MS);
    await app.pressButton("Purchase");
  });

  test("shows a spinner, and Cancel leaves her free", async ({ app }) => {
    await expect(app.getRole("progressbar", "Working")).toBeVisible();
    await app.pressButton("Cancel");
    await app.returnToHistory();
    await expect(getLockedCompare(app)).toBeVisible();
  });

  test("is honored when it completes after Cancel", async ({ app, page }) => {
    await app.pressButton("Cancel");
    await app.returnToHistory();
    await page.clock.runFor(MINUTE_MS);
    await expect(app.getButton("Compare")).toBeVisible();
  });
});

test("Restore without a subscription says so", async ({ app, page }) => {
  await openPaywallFromCreate(app);
  await app.pressButton("Restore");
  await expect(page.getByRole("alert")).toContainText("No active subscription");
});

test("an unreachable store keeps Pro until 7 days after expiry", async ({ app }) => {
  await launchWithExpiredCache(app, SEVEN_DAYS_MS - 5 * MINUTE_MS);
  await expect(app.getButton("Compare")).toBeVisible();
});

test("an unreachable store ends Pro more than 7 days after expiry", async ({ app }) => {
  await launchWithExpiredCache(app, SEVEN_DAYS_MS + MINUTE_MS);
  await expect(getLockedCompare(app)).toBeVisible();
});

test("a throwing ad slot collapses and History still works", async ({ app }) => {
  await app.launchApp({ ad: "throwing" });
  await expect(app.getText("Add your first pay period")).toBeVisible();
  await expect(getBanner(app)).toHaveCount(0);
});

test("a slow ad slot stays collapsed", async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp({ ad: "slow" });
  await page.clock.runFor(MINUTE_MS);
  await expect(page.getByText("Banner ad")).toHaveCount(0);
});

test.describe("with Pro and two periods", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp();
    await app.purchasePro();
    await app.saveAgreement(FLAT_40_TERMS);
    await app.createPeriod();
    await app.addEntry("Service sales", "1000");
    await app.addEntry("Hours", "20");
    await app.typeStub({ "Gross pay": "380" });
    await app.returnToHistory();
    await app.createPeriod(SECOND_PERIOD);
    await app.addEntry("Service sales", "500");
    await app.returnToHistory();
  });

  test("Compare Periods marks a partial period and leaves it out of the total", async ({ app }) => {
    await app.pressButton("Compare");
    await expect(app.getButton(/^Nov 15 – Nov 28, 2026, partial/)).toBeVisible();
    await expect(app.getGroup("Total")).toContainText(
      "20 hours · $19.00 an hourGross$380.00Expected$400.00Difference−$20.00",
    );
  });

  test("a row of Compare Periods opens its Comparison", async ({ app }) => {
    await app.pressButton("Compare");
    await app.openPeriod();
    await expect(app.getText("Recorded pay is $20.00 less than expected")).toBeVisible();
  });

  test("she chooses which periods to compare", async ({ app }) => {
    await app.pressButton("Compare");
    await app.selectChoice("Choose…");
    await app.toggleCheckbox(PERIOD_NAME);
    await app.submitSheet("Done");
    await expect(app.getButton(/^Nov/)).toHaveText([/^Nov 15/]);
  });

  test("a lapse ends Pro at once, and her periods stay editable", async ({ app }) => {
    await app.setSwitch("store", "lapsed");
    await app.returnToForeground();
    await expect(getLockedCompare(app)).toBeVisible();
    await app.openPeriod("Nov 15");
    await app.addEntry("Service sales", "500");
    await expect(app.getRole("status", "Expected so far")).toContainText("$400.00");
  });
});
