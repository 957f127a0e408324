import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

// Every test also fails on an uncaught error, or on a request that leaves the app's own origin.
export const test = baseTest.extend({
  async app({ page, context, baseURL }, provideFixture) {
    const uncaughtErrors = [];
    const externalUrls = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
    context.on("request", (request) => {
      if (request.url().startsWith("http") && !request.url().startsWith(baseURL))
        externalUrls.push(request.url());
    });

    await provideFixture(new AppDriver(page));

    expect(uncaughtErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };

export const FLAT_40_TERMS = { fields: { "Service commission rate": "40" } };

export const MARGINAL_TERMS = {
  tierCount: 2,
  choices: ["Each tier pays its own rate"],
  fields: { "Tier 1 up to": "2000", "Tier 1 rate": "40", "Tier 2 rate": "50" },
};

// The terms under which the sample documents were paid.
export const SAMPLE_TERMS = {
  payStyle: "Hourly plus commission",
  tierCount: 2,
  choices: ["Each tier pays its own rate"],
  tips: "Only card tips",
  fields: {
    "Hourly rate": "12",
    "Tier 1 up to": "3000",
    "Tier 1 rate": "15",
    "Tier 2 rate": "25",
    "Retail commission rate": "10",
  },
};
