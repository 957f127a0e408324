import { parseSpreadsheet } from "../../../src/core/reading/parseSpreadsheet";
import { readSpreadsheet } from "../../../src/core/reading/readSpreadsheet";
import { listSuggestions } from "./listSuggestions";

const period = { startDate: "2027-01-03", endDate: "2027-01-16" };
const SALES = `Sales detail

Date,Ticket #,Stylist,Type,Item,Gross Sales,Net Sales,Tip,Status
1/4/2027 9:15 AM,1001,Dana Fox,Service,Cut,90.00,85.00,15.00,Closed
1/4/2027 9:15 AM,1001,Dana Fox,Product,Total Results Shampoo,25.00,25.00,,Closed
1/5/2027 1:00 PM,1002,Luz Ortega,Service,Color,"$1,250.50","$1,250.50",100.00,Closed
1/13/2027 2:00 PM,1003,Dana Fox,Service,Cut,60.00,60.00,10.00,Closed
1/14/2027 3:00 PM,1004,Dana Fox,Service,Cut,45.00,45.00,5.00,Voided
1/15/2027 3:00 PM,1005,Dana Fox,Gift Card,Gift card,50.00,50.00,,Closed
1/20/2027 4:00 PM,1006,Dana Fox,Service,Cut,70.00,70.00,12.00,Closed
Total,,,,,1590.50,1585.50,142.00,`;

const readCsv = (text, request) =>
  readSpreadsheet(parseSpreadsheet(new TextEncoder().encode(text), "csv"), request);
const suggest = (text, request) => listSuggestions(readCsv(text, request));

describe("a sales export", () => {
  const request = { period, options: { staffName: "dana fox" } };

  test("totals the chosen staff member's rows in the period", () => {
    expect(suggest(SALES, request)).toEqual([
      "serviceSales 14500",
      "retailSales 2500",
      "ticketCount 2",
      "tipsCard 2500",
    ]);
  });

  test("gives each day's figure with its row numbers", () => {
    expect(readCsv(SALES, request).candidates[0].details.days).toEqual([
      { date: "2027-01-04", value: 8500, rowNumbers: [4] },
      { date: "2027-01-13", value: 6000, rowNumbers: [7] },
    ]);
  });

  test("counts the excluded rows by reason", () => {
    expect(
      readCsv(SALES, request).excludedRows.map(({ reason, count }) => `${reason} ${count}`),
    ).toEqual(["total 1", "void 1", "outsidePeriod 1", "otherStaff 1", "notSales 1"]);
  });

  test("selects nobody when the remembered name is not in the file", () => {
    expect(readCsv(SALES, { options: { staffName: "Tess" } })).toMatchObject({
      staffName: null,
      staffNames: ["Dana Fox", "Luz Ortega"],
    });
  });

  test("bounds sales, but not tips, by the commission dates", () => {
    const commissionDates = { commissionStartDate: "2027-01-17", commissionEndDate: "2027-01-31" };
    expect(suggest(SALES, { ...request, period: { ...period, ...commissionDates } })).toEqual([
      "serviceSales 7000",
      "ticketCount 1",
      "tipsCard 2500",
    ]);
  });

  test("uses a chosen column instead of the detected one", () => {
    const options = { ...request.options, columnRoles: { 5: "sales" } };
    expect(suggest(SALES, { period, options })[0]).toBe("serviceSales 15000");
  });
});

describe("undivided sales", () => {
  const ITEMS = "Category,Item,Amount\nHair,Cut,60\nShelf,Serum,20\nHair,Brush,15";

  test("are suggested as services, with the categories to mark", () => {
    expect(readCsv(ITEMS)).toMatchObject({
      isSalesUndivided: true,
      candidates: [{ proposedKind: "serviceSales", parsedCents: 9500 }],
      retailChoices: { categories: [{ name: "Hair" }, { name: "Shelf" }] },
    });
  });

  test("are split by the marked categories and items", () => {
    const options = { retailCategories: ["Shelf"], retailItems: ["Brush"] };
    expect(suggest(ITEMS, { options })).toEqual(["serviceSales 6000", "retailSales 3500"]);
  });
});

test.each([
  [
    "clock and worded durations",
    "Date,Hours\n1/13/27,7:20\n1/14/27,7h 40m\n1/15/27,5.5",
    ["hours 20.5"],
  ],
  [
    "regular and overtime hours",
    "Date,Regular Hours,OT Hours,Scheduled Hours\n1/13/27,8,1.5,8",
    ["hours 9.5"],
  ],
  ["paid hours beside their parts", "Total Hours,Paid Hours,Regular Hours\n8.5,8,8", ["hours 8"]],
  [
    "total tips beside cash tips",
    "Date,Total Tips,Cash Tips\n1/13/27,50,20",
    ["tipsCard 3000", "tipsCash 2000"],
  ],
  [
    "unmarked subtotals",
    "Category,Item,Net Sales\n,,95\nHair,,75\nHair,Cut,60\nHair,Trim,15\nNails,,20\nNails,Polish,20",
    ["serviceSales 9500"],
  ],
  ["an unmarked last total", "Date,Hours\n1/13/27,8\n1/14/27,6\n,14", ["hours 14"]],
  ["a rounded unmarked total", "Date,Hours\n1/13/27,7.33\n1/14/27,7.33\n,14.67", ["hours 14.66"]],
  [
    "a product named Total",
    "Item,Net Sales\nCut,60\nTotal Results Shampoo,20",
    ["serviceSales 8000"],
  ],
  [
    "a product named Total on a serial date",
    "Date,Item,Net Sales\n46400,Cut,60\n46400,Total Repair,20",
    ["serviceSales 8000"],
  ],
  [
    "section headings",
    "Item,Net Sales\nServices\nCut,60\nProducts\nSerum,20",
    ["serviceSales 6000", "retailSales 2000"],
  ],
  [
    "sections with their own headers",
    "Service,Qty,Net Sales\nCut,1,60\nTrim,1,15\n\nProduct,Qty,Net Sales\nSerum,1,20",
    ["serviceSales 7500", "retailSales 2000"],
  ],
  [
    "a list of labelled figures",
    "Sales summary\nGross Sales,$110.00\nNet Sales,$100.00\nTax,$7.00\nTips,$18.00",
    ["serviceSales 10000", "tipsCard 1800"],
  ],
  [
    "decimal commas",
    "Date;Net Sales\n13.01.2027;1.250,50\n14.01.2027;1.000",
    ["serviceSales 225050"],
  ],
  [
    "unquoted thousands between tabs",
    "Report\nDate\tSales\n1/13/27\t$1,234.50",
    ["serviceSales 123450"],
  ],
  ["mixed line endings", "Date,Hours\r\n1/13/27,8\n1/14/27,6\r1/15/27,1", ["hours 15"]],
  ["float noise", "Item,Net Sales\nCut,16.449999999999996\nTrim,1e-14", ["serviceSales 1645"]],
  [
    "negative fees",
    "Date,Service Sales,Back Bar Fees\n1/13/27,100,(4.00)",
    ["serviceSales 10000", "productFees 400"],
  ],
  ["refunds already in net sales", "Item,Refunds,Net Sales\nCut,-10,50", ["serviceSales 5000"]],
  [
    "service counts beside sales",
    "Staff,# Services,Services,Service Sales\nDana,3,3,180",
    ["serviceSales 18000"],
  ],
  [
    "service counts beside total sales",
    "Staff,Services,Products,Total Sales\nDana,3,1,$180.00",
    ["serviceSales 18000"],
  ],
  [
    "a column of service names",
    "Date,Service,Product,Price\n1/13/27,Cut,,60\n1/13/27,,Serum,20",
    ["serviceSales 6000", "retailSales 2000"],
  ],
  [
    "an unsigned refund row",
    "Sale Type,Item,Total\nSale,Cut,60\nRefund,Cut,20",
    ["serviceSales 4000"],
  ],
  ["time off among shifts", "Date,Pay Code,Hours\n1/13/27,Regular,8\n1/14/27,PTO,8", ["hours 8"]],
  [
    "a header of two rows",
    ",Services,,Products,\nStaff,Qty,Sales,Qty,Sales\nDana,3,180,1,20",
    ["serviceSales 18000", "retailSales 2000"],
  ],
  ["a refunded sale", "Item,Amount,Status\nCut,60,Paid\nCut,45,Refunded", ["serviceSales 6000"]],
  [
    "a negative refund row",
    "Item,Amount,Status\nCut,60,Paid\nCut,45,Refunded\nCut,-45,Refunded",
    ["serviceSales 6000"],
  ],
])("reads %s", (_, text, expected) => {
  expect(suggest(text)).toEqual(expected);
});

test.each([
  [
    "headings",
    "Employee: Dana Fox\nDate,Hours\n1/13/27,8\nSubtotal,8\n1/14/27,6\nEmployee: Luz Ortega\nDate,Hours\n1/13/27,5",
  ],
  [
    "a name on each group's first row",
    "Employee,Date,Hours\nDana Fox,1/13/27,8\n,1/14/27,6\nLuz Ortega,1/13/27,5",
  ],
  ["first and last names", "First Name,Last Name,Hours\nDana,Fox,14\nDana,Ortega,5"],
])("finds a staff member by %s", (_, text) => {
  expect(suggest(text, { options: { staffName: "Dana Fox" } })).toEqual(["hours 14"]);
});

test.each([
  "2027-01-13T09:30:00",
  "1/13/27 9:30 AM",
  "13/01/2027",
  "13-Jan-27",
  '"Wed, January 13, 2027"',
  "20270113",
  "46400",
  "Jan 13",
])("reads the date %s", (text) => {
  expect(readCsv(`Date,Hours\n${text},8`, { period }).candidates[0].details.days[0].date).toBe(
    "2027-01-13",
  );
});

describe("ambiguity", () => {
  const DAY_FIRST = "Date,Hours\n04/01/2027,8\n05/01/2027,6";

  test("asks for the date order when day-first dates fall in the period", () => {
    expect(readCsv(DAY_FIRST, { period }).questions).toMatchObject([
      { option: "dateOrder", choices: [{ label: "Apr 1, 2027" }, { label: "Jan 4, 2027" }] },
    ]);
  });

  test("does not ask when month-first dates fit the period better", () => {
    const march = { startDate: "2027-03-01", endDate: "2027-03-07" };
    expect(readCsv("Date,Hours\n3/3/27,8\n3/4/27,6", { period: march }).questions).toEqual([]);
  });

  test("does not credit a summary's unnamed row to the person above it", () => {
    const text = "Staff,Service Sales\nDana,100\n,30\nLuz,90";
    expect(suggest(text, { options: { staffName: "Dana" } })).toEqual(["serviceSales 10000"]);
  });

  test("applies the answered date order", () => {
    expect(readCsv(DAY_FIRST, { period, options: { dateOrder: "dayFirst" } })).toMatchObject({
      questions: [],
      candidates: [{ parsedQuantity: 14 }],
    });
  });

  test("warns when the sales column may hold unit prices", () => {
    expect(readCsv("Item,Qty,Price\nSerum,2,20").checks).toMatchObject([
      { isConsistent: false, message: expect.stringContaining("not multiplied by Qty") },
    ]);
  });

  test("asks whether a point before three digits is a decimal point", () => {
    expect(readCsv("Item,Net Sales\nExtensions,1.250").questions).toMatchObject([
      { option: "decimalSeparator" },
    ]);
  });
});

describe("unreadable content", () => {
  test.each([
    ["an amount", "1/14/27,\uFFFD20.00", { column: "Net Sales", kind: "serviceSales" }],
    ["a date", "1/44/27,20.00", { column: "Date", kind: null }],
    ["a row with an unquoted separator", "1/14/27,1,250.00", { kind: null }],
  ])("reports %s and flags the total", (_, row, expected) => {
    expect(readCsv(`Date,Net Sales\n1/13/27,60.00\n${row}`)).toMatchObject({
      unreadableCells: [{ rowNumber: 3, ...expected }],
      candidates: [{ parsedCents: 6000, details: { check: { isConsistent: false } } }],
    });
  });

  test("offers unknown columns to pick from", () => {
    expect(readCsv("Quién,Importe\nDana,60\nLuz,45")).toMatchObject({
      candidates: [],
      columns: [
        { header: "Quién" },
        { header: "Importe", role: "ignore", sampleValues: ["60", "45"] },
      ],
    });
  });
});
