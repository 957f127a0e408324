import { chromium } from "@playwright/test";
import { getLaunchOptions } from "./chromium";
import { serveWebExport } from "./serveWebExport";

// Calls `task(browser, baseURL)` against a fresh build of the browser entry.
export async function runWithBrowser(task) {
  const browser = await chromium.launch(getLaunchOptions());
  const server = await serveWebExport();
  try {
    return await task(browser, server.url);
  } finally {
    await browser.close();
    server.close();
  }
}
