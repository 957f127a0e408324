import { expect, FLAT_40_TERMS, MARGINAL_TERMS, test } from "./support/fixtures";

const TICKET_FEE_TERMS = {
  choices: ["Per ticket"],
  fields: { "Service commission rate": "40", "Fee per ticket": "2" },
};

async function openComparison(app, terms, valuesByKind, period) {
  await app.launchApp();
  await app.saveAgreement(terms);
  await app.createPeriod(period);
  for (const [kindLabel, value] of Object.entries(valuesByKind))
    await app.addEntry(kindLabel, value);
  await app.pressButton("View comparison");
}

async function addMissingFigure(app, buttonName, fields) {
  await app.pressButton(buttonName);
  await app.fillFields(fields);
  await app.submitSheet("Save entry");
}

test("check 3: marginal tiers pay $1,300.00 on $3,000", async ({ app }) => {
  await openComparison(app, MARGINAL_TERMS, { "Service sales": "3000" });
  await expect(app.getGroup("Service commission")).toContainText("Expected$1,300.00");
});

test("check 4: a flat per-ticket fee gives a $900 base and $360.00", async ({ app }) => {
  await openComparison(app, TICKET_FEE_TERMS, { "Service sales": "1000", "Ticket count": "50" });
  await app.pressButton("Service commission, details");
  await expect(app.getText("Commission base: $1,000.00 − $100.00 = $900.00")).toBeVisible();
  await expect(app.getGroup("Service commission")).toContainText("Expected$360.00");
});

test("check 5: a missing ticket count is listed and makes the total partial", async ({ app }) => {
  await openComparison(app, TICKET_FEE_TERMS, { "Service sales": "1000" });
  await expect(app.getGroup("Service commission")).toContainText("Not computable");
  await expect(app.getRole("region", "Missing Inputs")).toContainText("Ticket count");
  await expect(app.getGroup("Total gross")).toContainText("partial");
});

test("check 8: an $800 draw over $600 earned shows a $200 shortfall", async ({ app }) => {
  const terms = {
    payStyle: "Hourly plus commission",
    choices: ["Draw against commission"],
    fields: { "Hourly rate": "10", "Service commission rate": "40" },
  };
  await openComparison(app, terms, {
    Hours: "20",
    "Service sales": "1000",
    "Promised draw": "800",
  });
  await expect(app.getGroup("Total gross")).toContainText("Expected$800.00");
  await expect(app.getGroup("Draw shortfall")).toContainText("$200.00");
});

test("a missing input is filled from where it is named", async ({ app }) => {
  await openComparison(app, TICKET_FEE_TERMS, { "Service sales": "1000" });
  await addMissingFigure(app, "Add ticket count", { Count: "50" });
  await expect(app.getGroup("Service commission")).toContainText("Expected$360.00");
});

test('"I had none" makes a line computable', async ({ app }) => {
  await openComparison(app, FLAT_40_TERMS, {});
  await app.pressButton("I had none", app.getGroup("Missing: Service sales"));
  await expect(app.getGroup("Service commission")).toContainText("Expected$0.00");
});

test("greater-of pay recorded as the commission alone is $94.42 less", async ({ app }) => {
  const terms = {
    payStyle: "The greater of the two",
    choices: ["Percent of sales"],
    fields: { "Hourly rate": "12", "Service commission rate": "45", "Fee percent": "10" },
  };
  await openComparison(app, terms, { Hours: "32", "Service sales": "715" });
  await addMissingFigure(app, "Add gross pay", { Amount: "289.58" });
  await expect(app.getText("Recorded pay is $94.42 less than expected")).toBeVisible();
  await expect(app.getRole("region", "What would explain it")).toContainText(
    "equals the commission alone",
  );
});

test("an undated total is split into weeks for overtime", async ({ app }) => {
  const terms = {
    payStyle: "Hourly only",
    choices: ["Time and a half past 40 hours a week"],
    fields: { "Hourly rate": "10" },
  };
  await openComparison(app, terms, { Hours: "80" });
  await app.pressButton("Split the total");
  await app.fillFields({ "Nov 1 – Nov 7": "46", "Nov 8 – Nov 14": "34" });
  await app.submitSheet("Save split");
  await expect(app.getGroup("Total gross")).toContainText("Expected$830.00");
});

test("a line settled by week opens to its weeks", async ({ app }) => {
  await app.launchApp();
  await app.saveAgreement({ ...MARGINAL_TERMS, choices: [...MARGINAL_TERMS.choices, "Each week"] });
  await app.createPeriod();
  await app.logDay("2026-11-03", { "Service sales": "2500" });
  await app.logDay("2026-11-10", { "Service sales": "500" });
  await app.pressButton("View comparison");
  await app.pressButton("Service commission, details");
  await expect(app.getGroup("Service commission")).toContainText(
    /Nov 1 – Nov 7\$1,050\.00.*Nov 8 – Nov 14\$200\.00/,
  );
});

test("a draft period shows the distance to the next tier", async ({ app }) => {
  await openComparison(app, { ...MARGINAL_TERMS, choices: [] }, { "Service sales": "1800" });
  await expect(
    app.getText("$200.00 more in services reaches the 50% tier and adds $280.00"),
  ).toBeVisible();
});
