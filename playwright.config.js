import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/browser/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    // Set by globalSetup before the workers load this file.
    baseURL: process.env.CHAIRTALLY_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
