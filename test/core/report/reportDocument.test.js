import { explainDifferences } from "../../../src/core/pay/explanations/explainDifferences";
import { buildReportDocument } from "../../../src/core/report/buildReportDocument";
import { findDisclosures } from "../../../src/core/report/findDisclosures";
import { generateInquiry } from "../../../src/core/report/generateInquiry";
import { renderReportHtml } from "../../../src/core/report/renderReportHtml";
import { createReport, mergeReportChanges } from "../../../src/core/report/reportChoices";
import {
  createEntries,
  createRecords,
  createTiers,
  listIds,
  ONE_WEEK,
} from "../../fakes/payRecords";

// Every figure is distinct, so that a search for one cannot match another.
const TERMS = {
  hourlyRateCents: 1317,
  tiers: createTiers({ 0: 41.5 }),
  commissionBase: "serviceMinusFee",
  productFeeType: "flatPerTicket",
  productFeeValue: 229,
  drawMode: "againstCommission",
  tipsViaPayroll: true,
};
const WORK = {
  hours: 33.25,
  serviceSales: 287_600,
  ticketCount: 47,
  tipsCard: 35_819,
  bonus: 7654,
  draw: 61_100,
};
const STUB = {
  paidHourly: 40_000,
  paidCommission: 100_000,
  paidTips: 31_122,
  paidBonus: 7654,
  paidGross: 178_776,
};

function createReportRecords(figures = { ...WORK, ...STUB }, terms = TERMS) {
  const records = createRecords({ terms, entries: createEntries(figures), period: ONE_WEEK });
  return { ...records, pages: [], candidates: [], explanations: explainDifferences(records, "my") };
}

const createDraft = (changes = {}) => mergeReportChanges(createReport("report", "period"), changes);

function renderEverything(changes) {
  const records = createReportRecords();
  const report = createDraft({
    includedItems: [...listIds(records.comparison.lines), "gross"],
    ...changes,
    details: { hasChosenItems: true, includedExplanationIds: listIds(records.explanations) },
  });
  return renderReportHtml(buildReportDocument(records, report), {});
}

describe.each([
  ["hourlyRate", /13\.17|12\.03/],
  ["commissionRates", /41\.5|34\.8/],
  ["hours", /33\.25/],
  ["sales", /2,876|2,768/],
  ["tickets", /47 tickets/],
  ["fees", /\$2\.29|107\.63/],
  ["tips", /358\.19|311\.22|46\.97/],
  ["draw", /611\.00/],
  ["bonus", /76\.54/],
  ["gross", /1,787\.76|2,021\.50/],
])("the %s field", (field, valuePattern) => {
  test("is in the report when not masked", () => {
    expect(renderEverything({})).toMatch(valuePattern);
  });

  test("is nowhere in the report when masked", () => {
    expect(renderEverything({ maskedFields: [field] })).not.toMatch(valuePattern);
  });
});

test("a masked draw is also hidden where gross pay equals it", () => {
  const terms = { tiers: createTiers({ 0: 40 }), drawMode: "againstCommission" };
  const records = createReportRecords(
    { serviceSales: 100_000, draw: 81_100, paidGross: 40_000 },
    terms,
  );
  const reportDocument = buildReportDocument(records, createDraft({ maskedFields: ["draw"] }));
  expect(JSON.stringify(reportDocument)).not.toContain("811");
});

test("lines that she left out leave no figure or term behind", () => {
  expect(renderEverything({ includedItems: ["hourly", "gross"] })).not.toMatch(
    /41\.5|2,876|1,148|358\.19|76\.54|commission|tips|draw/i,
  );
});

test("a spreadsheet's table omits the figures of lines that she left out", () => {
  const sources = [{ id: "export", format: "spreadsheet", docType: "salesReport", details: {} }];
  const entries = createEntries({ serviceSales: 287_600, tipsCard: 35_819 }).map((entry) => ({
    ...entry,
    sourceId: "export",
  }));
  const records = {
    ...createRecords({ terms: TERMS, entries, sources }),
    pages: [],
    explanations: [],
  };
  const report = createDraft({
    includedItems: ["serviceCommission"],
    includedSourceIds: ["export"],
    details: { hasChosenItems: true },
  });
  expect(buildReportDocument(records, report).evidence[0].table[0]).toEqual([
    "Date",
    "Service sales",
  ]);
});

test("a page without a capture is never printed", () => {
  const reportDocument = {
    ...buildReportDocument(createReportRecords(), createDraft()),
    evidence: [{ title: "Evidence 1", pageId: "page" }],
  };
  expect(() => renderReportHtml(reportDocument, { page: "file:///sources/original.jpg" })).toThrow(
    "no image data URI",
  );
});

describe("the generated inquiry", () => {
  test("states each difference with its figures", () => {
    expect(generateInquiry(createReportRecords(), createDraft())).toContain(
      "Hourly pay: I expected $437.90, and the pay stub shows $400.00, which is $37.90 less.",
    );
  });

  test("asks for a missing ticket count", () => {
    const { ticketCount, ...figures } = { ...WORK, ...STUB };
    expect(generateInquiry(createReportRecords(figures), createDraft())).toContain(
      "could you send me my ticket count?",
    );
  });

  test("says that the figures agree when there is no difference", () => {
    const records = createReportRecords(
      { hours: 10, paidGross: 10_000 },
      { hourlyRateCents: 1000 },
    );
    expect(generateInquiry(records, createDraft())).toContain("agree with the pay stub");
  });

  test("includes a chosen explanation in her own voice", () => {
    const report = createDraft({
      details: { includedExplanationIds: ["hourly/impliedRate:hourly"] },
    });
    expect(generateInquiry(createReportRecords(), report)).toContain(
      "$12.03 an hour for my 33.25 hours",
    );
  });
});

describe("a masked value in her own wording", () => {
  const findInText = (inquiryText, field, figures) =>
    findDisclosures(
      createReportRecords(figures),
      createDraft({ inquiryText, maskedFields: [field], details: { inquiryBasis: "" } }),
    );

  test.each([
    ["sales", "$2,876.00"],
    ["sales", "2876"],
    ["hours", "33:15"],
    ["commissionRates", "41.50%"],
  ])("is found for %s written as %s", (field, text) => {
    expect(findInText(`It was ${text}, I think.`, field).inquiryText).toBe(
      "It was [hidden], I think.",
    );
  });

  test("is not confused with a date", () => {
    expect(findInText("On Jan 8, and again on 1/8/2027.", "hours", { hours: 8 })).toBeNull();
  });
});
