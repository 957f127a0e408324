import fc from "fast-check";
import { readPages } from "../../../src/core/reading/readPages";
import { createTextPage } from "./createTextPage";
import { listSuggestions } from "./listSuggestions";

const STUB = `
Pay period: 01/03/2027 - 01/16/2027       Pay date: Jan 22, 2027

Earnings             Hours    Rate    Current        YTD    Deductions    Current      YTD
Regular              40.00   15.00     600.00   1,200.00    Federal tax    180.00   360.00
Bonus                                             250.00    Medicare        30.45    60.90
Service commission                   1,300.00   2,500.00    Backbar         45.00    90.00
Retail comm                              0.00      80.00
Card tips                              200.00     410.00
Gross pay                            2,100.00   4,440.00    Net pay      1,844.55
`;
const STUB_SUGGESTIONS = [
  "paidHours 40",
  "paidHourly 60000",
  "paidCommission 130000",
  "paidFee 4500",
  "paidTips 20000",
  "paidGross 210000",
];

const findCandidate = ({ candidates }, text) =>
  candidates.find((candidate) => candidate.text === text);
const listFailedChecks = ({ checks }) => checks.filter(({ isConsistent }) => !isConsistent);

describe.each(["words", "phrases"])("a stub recognized as %s", (boxType) => {
  const readText = (text) => readPages([createTextPage(text, { boxType })], { docType: "payStub" });
  const suggest = (text) => listSuggestions(readText(text));

  test("suggests only this period's earnings, hours, fee and gross", () => {
    expect(suggest(STUB)).toEqual(STUB_SUGGESTIONS);
  });

  test("reads the same at any tilt and in any box order", () => {
    const arbitraryPage = fc.integer({ min: -10, max: 10 }).chain((tiltDegrees) => {
      const page = createTextPage(STUB, { boxType, tiltDegrees });
      return fc
        .shuffledSubarray(page.textBoxes, { minLength: page.textBoxes.length })
        .map((textBoxes) => ({ ...page, textBoxes }));
    });
    fc.assert(
      fc.property(arbitraryPage, (page) => {
        expect(listSuggestions(readPages([page]))).toEqual(STUB_SUGGESTIONS);
      }),
      { seed: 7, numRuns: 15 },
    );
  });

  test("reads the period and the pay date", () => {
    expect(readText(STUB)).toMatchObject({
      periodStart: "2027-01-03",
      periodEnd: "2027-01-16",
      payDate: "2027-01-22",
    });
  });

  test("reads dates under their labels", () => {
    const reading = readText(`
Period begin    Period end    Check date
12/20/26        1/2/27        1/8/27`);
    expect(reading).toMatchObject({
      periodStart: "2026-12-20",
      periodEnd: "2027-01-02",
      payDate: "2027-01-08",
    });
  });

  test("tags a commission with its type", () => {
    expect(findCandidate(readText(STUB), "1,300.00").details.commissionType).toBe("service");
  });

  test("lists an unsuggested amount with its label and both values", () => {
    expect(findCandidate(readText(STUB), "250.00")).toMatchObject({
      proposedKind: null,
      label: "Bonus",
      parsedCents: 25000,
      parsedQuantity: 250,
    });
  });

  test("says when rate times hours gives the amount", () => {
    expect(findCandidate(readText(STUB), "600.00").details.check).toEqual({
      isConsistent: true,
      message: "40 h × $15.00 gives this amount.",
    });
  });

  test("points at a misread amount and at the gross, without correcting either", () => {
    const reading = readText(STUB.replace(" 600.00", " 800.00"));
    const flaggedCents = listFailedChecks(reading).map(
      ({ candidateIndex }) => reading.candidates[candidateIndex].parsedCents,
    );
    expect(flaggedCents).toEqual([210000, 80000]);
  });

  test.each(["1,3O0.00", "1,3B0.0O", "l,300.00", "1,300.0S", "1,3?0.00", "1,3OO.OO"])(
    "suggests %s with no value",
    (text) => {
      expect(findCandidate(readText(STUB.replace("1,300.00", text)), text)).toMatchObject({
        proposedKind: "paidCommission",
        parsedCents: null,
        parsedQuantity: null,
      });
    },
  );

  test("follows group headers with the year to date first", () => {
    expect(
      suggest(`
                Year to date               Current
Earnings     Hours      Amount     Hours    Rate    Amount
Regular     400.00    6,000.00     40.00   15.00    600.00
Bonus                   250.00`),
    ).toEqual(["paidHours 40", "paidHourly 60000"]);
  });

  test("joins a wrapped label", () => {
    const reading = readText(`
Earnings       Current        YTD
Retail
commission       42.00     310.00`);
    expect(reading.candidates[0]).toMatchObject({ label: "Retail commission", parsedCents: 4200 });
  });

  test("takes the gross from a footer when the hourly row is named gross", () => {
    expect(
      suggest(`
Income         Rate    Hours    Current total
Gross wages   20.00    40.00           800.00
Bonus                                   50.00


YTD gross     Current total     Net pay
9,000.00      850.00            700.00`),
    ).toEqual(["paidHours 40", "paidHourly 80000", "paidBonus 5000", "paidGross 85000"]);
  });

  test("reads an app screen with hours under the label", () => {
    expect(
      suggest(`
Earnings                  $900.00
Regular                   $600.00
40 hrs at $15.00/hr
Commission                $300.00
YTD $4,000.00
Taxes                     $120.00`),
    ).toEqual(["paidGross 90000", "paidHourly 60000", "paidHours 40", "paidCommission 30000"]);
  });

  test("does not suggest a memo row outside the gross", () => {
    expect(
      suggest(`
Earnings      Current
Commission     900.00
Cash tips      120.00
Gross pay      900.00`),
    ).toEqual(["paidCommission 90000", "paidGross 90000"]);
  });

  test("links a subtotal to its rows instead of suggesting it", () => {
    const reading = readText(`
Earnings            Current
Service comm         900.00
Retail comm           50.00
Total commission     950.00`);
    expect(findCandidate(reading, "950.00")).toMatchObject({
      proposedKind: null,
      details: { totalOfIndexes: [0, 1], likelyKind: "paidCommission" },
    });
  });

  test.each(["150.00", "-150.00", "(150.00)", "150.00-"])(
    "reads a draw recovery of %s as negative",
    (text) => {
      expect(suggest(`Draw recovery     ${text}`)).toEqual(["paidDraw -15000"]);
    },
  );

  test("does not count the hours of an overtime premium twice", () => {
    expect(
      suggest(`
Earnings    Hours    Rate    Current
Regular     44.00   16.00     704.00
Overtime     4.00    8.00      32.00`),
    ).toEqual(["paidHours 44", "paidHourly 70400", "paidOvertime 3200"]);
  });

  test("suggests the commission, not the sales that it is a percent of", () => {
    expect(suggest("Service sales    $3,000.00    40%    $1,200.00")).toEqual([
      "paidCommission 120000",
    ]);
  });

  test("splits tips in and tips out into paid and cash tips", () => {
    expect(
      suggest(`
Earnings      Current
Tips in        300.00
Deductions    Current
Tips out       -80.00`),
    ).toEqual(["paidTips 22000", "paidCashTips 8000"]);
  });

  test("counts a fee inside the gross against the commission", () => {
    expect(
      suggest(`
Earnings          Current
Commission         900.00
Product charge     -60.00
Gross pay          840.00`),
    ).toEqual(["paidCommission 90000", "paidCommission -6000", "paidGross 84000"]);
  });

  test("skips a year-to-date section above this period's", () => {
    expect(
      suggest(`
Year to date
Commission     $790.00

This paycheck
Commission     $415.25`),
    ).toEqual(["paidCommission 41525"]);
  });

  test.each(["1 415 25", "1.415.25", "$1,415. 25", "S1,415.25", "**1415.25", "....1,415.25"])(
    "reads the figure %s",
    (text) => {
      expect(suggest(`Commission     ${text}`)).toEqual(["paidCommission 141525"]);
    },
  );

  test("warns when no heading names the period's column", () => {
    expect(listFailedChecks(readText("Commission    900.00    8,000.00"))).toEqual([
      expect.objectContaining({ message: expect.stringContaining("No heading") }),
    ]);
  });
});

test.each([
  ["Regular (tipped cash wage)", "paidHourly"],
  ["O/T", "paidOvertime"],
  ["SVC C0MM", "paidCommission"],
  ["Comnission", "paidCommission"],
  ["Commission after backbar", "paidCommission"],
  ["Take-Home Comm.", "paidCommission"],
  ["Take-home pay", null],
  ["Color Bar Charge", "paidFee"],
  ["CREDTIPP", "paidTips"],
  ["Tip - credit card", "paidTips"],
  ["Tips already paid", "paidCashTips"],
  ["Min wage adj", "paidDraw"],
  ["Product bonus", "paidBonus"],
  ["Stipend", "paidOther"],
  ["Gross Earmings", "paidGross"],
  ["Overtime rate", null],
  ["Taxable gross", null],
  ["Vacation balance", null],
  ["Blended total", null],
  ["Service sales", null],
])("the label %s has the kind %s", (label, kind) => {
  const { candidates } = readPages([createTextPage(`${label}     $12.50`)], { docType: "payStub" });
  expect(candidates[0].proposedKind).toBe(kind);
});

test("reads only the period's stub from a file of several", () => {
  const laterStub = STUB.replace("01/03/2027 - 01/16/2027", "01/17/2027 - 01/30/2027");
  const pages = [createTextPage(STUB), createTextPage(laterStub, { pageNumber: 2 })];
  const reading = readPages(pages, { period: { startDate: "2027-01-17", endDate: "2027-01-30" } });
  const pageNumbers = reading.candidates
    .filter(({ proposedKind }) => proposedKind)
    .map(({ pageNumber }) => pageNumber);
  expect(pageNumbers).toEqual(STUB_SUGGESTIONS.map(() => 2));
});

test("a page without text has no candidates", () => {
  expect(readPages([createTextPage("")])).toMatchObject({ docType: "other", candidates: [] });
});

test("any arrangement of words gives a reading that survives JSON", () => {
  const words = `${STUB} Date Total Staff Service Sales Ticket 7:30 40% 9:00AM $ - ( hrs @`.split(
    /\s+/,
  );
  const arbitraryText = fc
    .array(fc.tuple(fc.constantFrom(...words), fc.constantFrom(" ", "    ", "    ", "\n")), {
      maxLength: 60,
      size: "max",
    })
    .map((pairs) => pairs.flat().join(""));
  const arbitraryType = fc.constantFrom(null, "payStub", "salesReport", "schedule");
  fc.assert(
    fc.property(arbitraryText, arbitraryType, (text, docType) => {
      const reading = readPages([createTextPage(text)], { docType });
      expect(JSON.parse(JSON.stringify(reading))).toEqual(reading);
    }),
    { seed: 7, numRuns: 60 },
  );
});
