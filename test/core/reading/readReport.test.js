import { readPages } from "../../../src/core/reading/readPages";
import { createTextPage } from "./createTextPage";
import { listSuggestions } from "./listSuggestions";

const TIMECARD = `
Timecard   Jan 3 - 16, 2027

Date        Clock in    Clock out    Hours
Mon 1/4     9:00 AM     4:30 PM       7:30
Tue 1/12    9:00 AM     5:15 PM       8:15
Total                                15:45
`;
const STAFF_REPORT = `
              Service    Service      Product
Staff           Count    Revenue      Revenue
Dana Fox           31   $2,400.00     $120.00
Luz Ortega         28   $1,900.00      $80.00
Total              59   $4,300.00     $200.00
`;

describe.each(["words", "phrases"])("a printed report recognized as %s", (boxType) => {
  const readText = (text, request) => readPages([createTextPage(text, { boxType })], request);

  test("proposes its type", () => {
    expect([TIMECARD, STAFF_REPORT].map((text) => readText(text).docType)).toEqual([
      "schedule",
      "salesReport",
    ]);
  });

  test("suggests the total and links it to its dated rows", () => {
    expect(readText(TIMECARD).candidates).toMatchObject([
      { proposedKind: "hours", parsedQuantity: 15.75, details: { totalOfIndexes: [1, 2] } },
      { proposedKind: null, parsedQuantity: 7.5, details: { date: "2027-01-04" } },
      { proposedKind: null, parsedQuantity: 8.25, details: { date: "2027-01-12" } },
    ]);
  });

  test("suggests rows when the total covers days outside the period", () => {
    const period = { startDate: "2027-01-10", endDate: "2027-01-16" };
    expect(listSuggestions(readText(TIMECARD, { period }))).toEqual(["hours 8.25"]);
  });

  test("flags a total that its rows do not add up to", () => {
    expect(readText(TIMECARD.replace("7:30", "1:30")).checks).toEqual([
      {
        candidateIndex: 0,
        isConsistent: false,
        message: expect.stringContaining("add up to 9.75"),
      },
    ]);
  });

  test("suggests the chosen staff member's row", () => {
    const reading = readText(STAFF_REPORT, { options: { staffName: "Luz Ortega" } });
    expect(listSuggestions(reading)).toEqual(["serviceSales 190000", "retailSales 8000"]);
  });

  test("suggests nothing when every row is outside the period", () => {
    const period = { startDate: "2027-02-01", endDate: "2027-02-14" };
    expect(listSuggestions(readText(TIMECARD, { period }))).toEqual([]);
  });

  test("suggests the figures under the chosen staff member's heading", () => {
    const text = `
Employee: Luz Ortega
Service sales     $1,000.00
Employee: Dana Fox
Service sales     $2,000.00`;
    expect(listSuggestions(readText(text, { options: { staffName: "Dana Fox" } }))).toEqual([
      "serviceSales 200000",
    ]);
  });

  test("suggests the total at the end of a row of days", () => {
    expect(listSuggestions(readText("Service sales    400.00    350.00    750.00"))).toEqual([
      "serviceSales 75000",
    ]);
  });

  test("reads figures under their labels", () => {
    const reading = readText(`
Service sales      Tips        Average ticket
$2,400.00          $310.00     $77.42`);
    expect(listSuggestions(reading)).toEqual(["serviceSales 240000", "tipsCard 31000"]);
  });
});
