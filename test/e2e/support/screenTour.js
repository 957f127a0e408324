import { createSalesExport, createStubPng, createTextFile } from "./documents";
import { expect, SAMPLE_TERMS } from "./fixtures";

const PASSPHRASE = "a few salon words";

async function tourSetup(app, visitScreen) {
  await app.page.goto("/?ocr=fixed");
  await expect(app.getButton("I understand")).toBeVisible();
  await visitScreen("onboarding");
  await app.pressButton("I understand");
  await expect(app.getText("Banner ad")).toBeVisible();
  await visitScreen("history-empty");
  await app.pressButton("Agreement");
  await visitScreen("agreement-question");
  await app.pressButton("Back");
  await app.fillAgreement(SAMPLE_TERMS);
  await visitScreen("agreement");
  await app.pressButton("Back");
  await visitScreen("discard-dialog");
  await app.pressButton("Keep editing");
  await app.pressButton("Save terms");
  await app.pressButton("Agreement");
  await app.pressButton("Past versions");
  await visitScreen("agreement-versions");
  await app.returnToHistory();
  await app.pressButton("Create");
  await app.pressButton("More options");
  await visitScreen("period-form");
  await app.returnToHistory();
}

async function tourEntries(app, visitScreen) {
  await app.createPeriod();
  await visitScreen("period-empty");
  for (const [buttonName, screenName] of [
    ["Log a day", "log-day"],
    ["Type in a stub", "type-stub"],
    ["Add entry", "add-entry"],
  ]) {
    await app.pressButton(buttonName);
    await visitScreen(screenName);
    await app.pressButton("Close");
  }
  await app.addEntry("Hours", "73.5");
  await app.pressButton(/^Hours, 73.5/);
  await visitScreen("edit-entry");
  await app.pressButton("Close");
  await app.pressButton("View comparison");
  await visitScreen("comparison-partial");
  await app.pressButton("Back");
}

async function tourDocuments(app, visitScreen) {
  await app.pressButton("Import");
  await visitScreen("import");
  await app.pickDocument(createSalesExport());
  await app.expectScreen("Review");
  await visitScreen("review-staff");
  await app.selectChoice("Dana Reyes");
  await expect(app.getGroup("Service sales")).toBeVisible();
  await visitScreen("review-export");
  await app.pressButton("Change how it's read");
  await app.pressButton("Choose the columns");
  await visitScreen("review-columns");
  await app.pressButton("Close");
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await app.importDocument(createStubPng());
  await visitScreen("review-stub");
  await app.pressButton("Edit", app.getGroup("Service commission"));
  await visitScreen("review-edit");
  await app.pressButton("Close");
  await app.confirmSuggestions();
  await app.pressButton("Done");
  await expect(app.getButton(/^Gross pay/)).toBeVisible();
  await visitScreen("period");
  await app.selectTab(/^Sources/);
  await visitScreen("period-sources");
}

async function tourReport(app, visitScreen) {
  await app.pressButton("View comparison");
  await app.pressButton("Service commission, details");
  await visitScreen("comparison");
  await app.pressButton(/^Service commission, \$/);
  await visitScreen("document-page");
  await app.pressButton("Back");
  await app.pressButton("Build a report");
  await app.toggleCheckbox("Pay stub");
  await app.toggleCheckbox("Sales report");
  await visitScreen("report-builder");
  await app.pressButton(/^Cover private details/);
  await visitScreen("redaction");
  await app.pressButton("Done");
  await app.pressButton("Preview");
  await expect(app.getButton("Share PDF")).toBeVisible();
  await visitScreen("report-preview");
  await app.returnToHistory();
}

async function tourAccount(app, visitScreen) {
  await expect(app.getText("less than expected")).toBeVisible();
  await visitScreen("history");
  await app.pressButton(/^Compare/);
  await expect(app.getButton("Purchase")).toBeVisible();
  await visitScreen("paywall");
  await app.pressButton("Privacy and terms");
  await visitScreen("privacy-terms");
  await app.pressButton("Back");
  await app.pressButton("Purchase");
  await app.expectScreen("Compare Periods");
  await visitScreen("compare-periods");
  await app.selectChoice("Choose…");
  await expect(app.getButton("Close")).toBeVisible();
  await visitScreen("choose-periods");
  await app.pressButton("Close");
  await app.pressButton("Back");
  await app.pressButton("Settings");
  await visitScreen("settings");
}

async function tourBackup(app, visitScreen) {
  await app.pressButton(/^Backup/);
  await visitScreen("backup-export");
  await app.fillFields({ Passphrase: PASSPHRASE, "Passphrase again": PASSPHRASE });
  await app.pressButton("Create backup");
  const backupFile = await app.downloadFile("Save to files");
  await visitScreen("backup-ready");
  await app.selectTab("Import");
  await visitScreen("backup-import");
  await app.chooseFile(/^Choose a backup file/, backupFile);
  await app.submitPassphrase(PASSPHRASE);
  await expect(app.getButton("Restore backup")).toBeVisible();
  await visitScreen("backup-restore");
  await app.pressButton("Restore backup");
  await app.pressButton("Go to History");
}

async function tourCorrections(app, visitScreen) {
  await app.pressButton("Agreement");
  await app.selectChoice("To fix a mistake");
  await visitScreen("agreement-edit");
  await app.pressButton("More terms");
  await app.selectChoice("Time and a half past 40 hours a week");
  await app.pressButton("Save terms");
  await app.pressButton("Use the new terms");
  await app.openPeriod();
  await app.pressButton("View comparison");
  await app.pressButton("Split the total");
  await visitScreen("split-entry");
  await app.pressButton("Close");
  await app.pressButton("Back");

  await app.importDocument(
    createTextFile("items.csv", "Date,Category,Net Sales\n2026-11-03,Color,120.00"),
  );
  await app.pressButton("Mark retail categories or items");
  await visitScreen("review-retail");
  await app.pressButton("Close");
  await app.pressButton("Edit");
  await visitScreen("review-days");
  await app.pressButton("Close");
  await app.pressButton("Confirm");
  await expect(app.getButton("More work: count both")).toBeVisible();
  await visitScreen("overlap-question");
  await app.pressButton("Cancel");
  await app.pressButton("Done");

  await app.pressButton("Type in a stub");
  await app.fillFields({ "Gross pay": "100", "Hourly pay": "100" });
  await app.pressButton("Save stub");
  await app.submitSheet("Another check: count it too");
  await app.pressButton("Edit all of Typed stub");
  await visitScreen("edit-group");
}

// Goes from a fresh install through every screen, calling `inspectScreen(name)` on each at rest.
export async function tourScreens(app, inspectScreen) {
  async function visitScreen(name) {
    await expect(app.getRole("progressbar", "Loading")).toHaveCount(0);
    await expect(app.page.getByTestId("toast")).not.toBeInViewport();
    // A trial click waits until the sheet has stopped moving.
    if (await app.getButton("Close").isVisible())
      await app.getButton("Close").click({ trial: true });
    await inspectScreen(name);
  }
  for (const tourSection of [
    tourSetup,
    tourEntries,
    tourDocuments,
    tourReport,
    tourAccount,
    tourBackup,
    tourCorrections,
  ]) {
    await tourSection(app, visitScreen);
  }
}
