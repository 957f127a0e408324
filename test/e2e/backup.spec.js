import { PERIOD_NAME } from "./support/AppDriver";
import { createSalesExport, createStubPng, createTextFile } from "./support/documents";
import { expect, SAMPLE_TERMS, test } from "./support/fixtures";

const PASSPHRASE = "crème brûlée 💇 on Sundays";

async function exportBackup(app) {
  await app.openBackupScreen();
  await app.fillFields({ Passphrase: PASSPHRASE, "Passphrase again": PASSPHRASE });
  await app.pressButton("Create backup");
  const backupFile = await app.downloadFile("Save to files");
  await expect(app.getText("Backup exported.")).toBeVisible();
  await app.returnToHistory();
  return backupFile;
}

async function deleteAllData(app) {
  await app.pressButton("Settings");
  await app.pressButton("Delete all data");
  await app.pressButton("Delete everything");
  await expect(app.getText("Add your first pay period")).toBeVisible();
}

async function readSourceBytes(app) {
  return (await app.readSourceFiles()).map(({ bytes }) => bytes).sort(Buffer.compare);
}

test.beforeEach(({ app }) => app.launchApp({ ocr: "fixed" }));

test("check 10: a backup restores both periods and their sources, and only with its passphrase", async ({
  app,
  page,
}) => {
  await app.purchasePro();
  await app.saveAgreement(SAMPLE_TERMS);
  await app.createPeriod();
  await app.addEntry("Hours", "73:30");
  await app.importDocument(createStubPng());
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await app.importDocument(createSalesExport());
  await app.selectChoice("Dana Reyes");
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await app.pressButton("View comparison");
  await app.pressButton("Build a report");
  await app.toggleCheckbox("Pay stub");
  await app.pressButton(/^Cover private details/);
  await app.pressButton("Add a box");
  await app.returnToHistory();
  await app.createPeriod({ startDate: "2026-11-15", endDate: "2026-11-28" });
  await app.importDocument(createTextFile("hours.csv", "Date,Hours\n2026-11-16,8"));
  await app.returnToHistory();
  const originalBytes = await readSourceBytes(app);
  const backupFile = await exportBackup(app);
  await deleteAllData(app);

  await app.chooseBackup(backupFile);
  await app.submitPassphrase("not the passphrase");
  await expect(page.getByRole("alert")).toContainText("Could not decrypt");
  expect(await readSourceBytes(app)).toEqual([]);

  await app.submitPassphrase(PASSPHRASE);
  await app.pressButton("Restore backup");
  await expect(page.getByRole("alert")).toContainText("Added 2 periods");
  await app.relaunchApp();
  await expect(app.getButton(`${PERIOD_NAME}, Complete, $87.50 less than expected`)).toBeVisible();
  await expect(app.getButton(/^Nov 15 – Nov 28, 2026/)).toBeVisible();
  expect(originalBytes).toHaveLength(4);
  expect(await readSourceBytes(app)).toEqual(originalBytes);
});

test("replace asks first, then brings back the backup's copy of a period", async ({ app }) => {
  await app.createPeriod();
  await app.returnToHistory();
  const backupFile = await exportBackup(app);
  await app.openPeriod();
  await app.addEntry("Hours", "8");
  await app.returnToHistory();

  await app.chooseBackup(backupFile);
  await app.submitPassphrase(PASSPHRASE);
  await app.selectChoice("Replace");
  await app.pressButton("Restore backup");
  await app.pressButton("Replace everything");
  await app.pressButton("Go to History");
  await app.openPeriod();
  await expect(app.getRole("tab", "Entries (0)")).toBeVisible();
});

test("a short passphrase is refused", async ({ app, page }) => {
  await app.openBackupScreen();
  await app.fillFields({ Passphrase: "too short", "Passphrase again": "too short" });
  await app.pressButton("Create backup");
  await expect(page.getByRole("alert")).toHaveText("Use at least 10 characters.");
});

test("Settings shows when a backup was last exported", async ({ app }) => {
  await exportBackup(app);
  await app.pressButton("Settings");
  await expect(app.getButton(/^Backup, Last exported/)).toBeVisible();
});

test("after Delete all data, no stored file holds a planted string", async ({ app, page }) => {
  const plantedText = "Zebulon-Quill-7731";
  const findHoldingPaths = async () =>
    (await app.readStoredFiles())
      .filter(({ bytes }) => bytes.includes(plantedText))
      .map(({ path }) => path.split("/")[0]);
  await app.createPeriod();
  await app.importDocument(
    createTextFile(
      `${plantedText}.csv`,
      `Employee,Date,Hours\n${plantedText},2026-11-03,8\nAl,2026-11-03,5`,
    ),
  );
  await app.selectChoice(plantedText);
  await app.confirmSuggestions();
  await app.returnToHistory();
  expect(await findHoldingPaths()).toEqual(expect.arrayContaining(["sources", "expo-sqlite"]));

  await deleteAllData(app);

  expect(await findHoldingPaths()).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(plantedText);
});

test("Delete all data gives no second free period", async ({ app }) => {
  await app.createPeriod();
  await app.returnToHistory();
  await deleteAllData(app);
  await app.pressButton("Create");
  await app.expectScreen("Chairtally Pro");
});
