import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";

export const PERIOD = { startDate: "2026-11-01", endDate: "2026-11-14" };
export const PERIOD_NAME = "Nov 1 – Nov 14, 2026";
const RECOGNITION_TIMEOUT_MS = 120_000;

// Operates the app through its screens, by the roles and names that a user perceives.
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getRole(role, name, scope = this.page) {
    return scope.getByRole(role, { name, exact: true });
  }

  getButton(name, scope) {
    return this.getRole("button", name, scope);
  }

  getGroup(name) {
    return this.getRole("group", name);
  }

  // Screens below the top of the stack stay mounted, so only visible text counts.
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator("input:visible, textarea:visible"));
  }

  async pressButton(name, scope) {
    await this.getButton(name, scope).click();
  }

  async selectChoice(name) {
    await this.getRole("radio", name).click();
  }

  async toggleCheckbox(name) {
    await this.getRole("checkbox", name).click();
  }

  async selectTab(name) {
    await this.getRole("tab", name).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async submitSheet(buttonName) {
    await this.pressButton(buttonName);
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  async expectScreen(title, timeout) {
    await expect(this.page.getByRole("heading", { level: 1 })).toHaveText(title, { timeout });
  }

  async launchApp(switches = {}) {
    await this.page.goto(`/?${new URLSearchParams(switches)}`);
    await this.pressButton("I understand");
    await expect(this.getButton("Create")).toBeVisible();
  }

  async relaunchApp() {
    await this.page.reload();
    await expect(this.getButton("Create")).toBeVisible();
  }

  async setSwitch(name, value) {
    const url = new URL(this.page.url());
    url.searchParams.set(name, value);
    await this.page.evaluate((href) => window.history.replaceState(null, "", href), url.href);
  }

  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  async returnToHistory() {
    while (await this.getButton("Back").isVisible()) await this.pressButton("Back");
    await this.expectScreen("Chairtally");
  }

  // `choices` are radio names, in order; `fields` are filled once `tierCount` rows exist.
  async fillAgreement({
    payStyle = "Commission only",
    tierCount = 1,
    choices = [],
    fields,
    tips = "No, I get them separately",
  }) {
    await this.pressButton("Agreement");
    await this.selectChoice(payStyle);
    for (let tierIndex = 1; tierIndex < tierCount; tierIndex += 1)
      await this.pressButton("Add a tier");
    await this.pressButton("More terms");
    for (const choice of [...choices, tips]) await this.selectChoice(choice);
    await this.fillFields({ ...fields, "Effective from": "2026-01-01" });
  }

  async saveAgreement(terms) {
    await this.fillAgreement(terms);
    await this.pressButton("Save terms");
    await this.expectScreen("Chairtally");
  }

  async createPeriod({ startDate, endDate } = PERIOD) {
    await this.pressButton("Create");
    await this.fillFields({ "Start date": startDate, "End date": endDate });
    await this.pressButton("Save period");
    await expect(this.getButton("View comparison")).toBeVisible();
  }

  async openPeriod(name = PERIOD_NAME) {
    await this.pressButton(new RegExp(`^${name}`));
  }

  async fillEntry(kindLabel, value) {
    await this.pressButton("Add entry");
    await this.selectChoice(kindLabel);
    await this.page.getByRole("dialog").getByRole("textbox").fill(value);
  }

  async addEntry(kindLabel, value) {
    await this.fillEntry(kindLabel, value);
    await this.submitSheet("Save entry");
  }

  async logDay(date, valuesByLabel) {
    await this.pressButton("Log a day");
    await this.fillFields({ Date: date, ...valuesByLabel });
    await this.submitSheet("Save day");
  }

  async typeStub(valuesByLabel) {
    await this.pressButton("Type in a stub");
    await this.fillFields(valuesByLabel);
    await this.submitSheet("Save stub");
  }

  // `file` is {name, mimeType, buffer}.
  async chooseFile(buttonName, { name, mimeType, buffer }) {
    const chooserPromise = this.page.waitForEvent("filechooser");
    await this.pressButton(buttonName);
    await (await chooserPromise).setFiles({ name, mimeType, buffer });
  }

  // Under the "fixed" recognizer, `file.pageBoxes` are the boxes reported for each page.
  async pickDocument(file, pickerName = /^Choose a file/) {
    await this.page.evaluate((pageBoxes) => (window.fixedOcrPages = pageBoxes), file.pageBoxes);
    await this.toggleCheckbox("I'm authorized to use this document");
    await this.chooseFile(pickerName, file);
  }

  async importDocument(file, pickerName) {
    await this.pressButton("Import");
    await this.pickDocument(file, pickerName);
    await this.expectScreen("Review", RECOGNITION_TIMEOUT_MS);
  }

  async startFromStub(file) {
    await this.pressButton("Start from a pay stub");
    await this.pickDocument(file);
    await this.expectScreen("New period", RECOGNITION_TIMEOUT_MS);
  }

  async confirmSuggestions() {
    const confirmButtons = this.getButton("Confirm");
    await expect(confirmButtons.first()).toBeVisible();
    for (
      let remainingCount = await confirmButtons.count();
      remainingCount > 0;
      remainingCount -= 1
    ) {
      await confirmButtons.first().click();
      await expect(confirmButtons).toHaveCount(remainingCount - 1);
    }
  }

  async purchasePro() {
    await this.pressButton("Settings");
    await this.pressButton(/^Free plan/);
    await this.pressButton("Purchase");
    await this.expectScreen("Settings");
    await this.returnToHistory();
  }

  async openBackupScreen() {
    await this.pressButton("Settings");
    await this.pressButton(/^Backup/);
  }

  async chooseBackup(backupFile) {
    await this.openBackupScreen();
    await this.selectTab("Import");
    await this.chooseFile(/^Choose a backup file/, backupFile);
  }

  async submitPassphrase(passphrase) {
    await this.fillFields({ Passphrase: passphrase });
    await this.pressButton("Open backup");
  }

  async downloadFile(buttonName) {
    const downloadPromise = this.page.waitForEvent("download", { timeout: 60_000 });
    await this.pressButton(buttonName);
    const download = await downloadPromise;
    return {
      name: download.suggestedFilename(),
      mimeType: "application/octet-stream",
      buffer: await readFile(await download.path()),
    };
  }

  // Every file that the app stores in the browser, the database included, as {path, bytes}.
  async readStoredFiles() {
    const files = await this.page.evaluate(async () => {
      async function readDirectory(directory, prefix) {
        const entries = [];
        for await (const [name, handle] of directory.entries()) {
          if (handle.kind === "directory") {
            entries.push(...(await readDirectory(handle, `${prefix}${name}/`)));
            continue;
          }
          const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
          entries.push({
            path: prefix + name,
            text: Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
          });
        }
        return entries;
      }
      return readDirectory(await navigator.storage.getDirectory(), "");
    });
    return files.map(({ path, text }) => ({ path, bytes: Buffer.from(text, "latin1") }));
  }

  async readSourceFiles() {
    return (await this.readStoredFiles()).filter(({ path }) => path.startsWith("sources/"));
  }
}
