// Stubs that are not one plain table of earnings.
import { createSheet, selectFields } from "../createSheet";
import { addDeductions, startStub } from "./payrollStubs";
import { addAmountList, listPaidEarnings } from "./salonStubs";

function drawMarginHeadings(pay, random) {
  const sheet = createSheet(random, { width: 1800, size: 19 });
  const details = [
    "PERSONAL AND CHECK INFORMATION",
    pay.staffName,
    "77 Birch Lane Apt 4",
    "Employee ID: 212",
    `Pay Period: ${pay.range}`,
    `Check Date: ${pay.payDay}`,
    "NET PAY ALLOCATIONS",
    `Chkg 4410 ${pay.net.current}`,
  ];
  const widths = [190, 290, 150, 120, 220, 160, 170];
  const fields = ["", "label", "hours", "rate", "current", "yearHours", "year"];
  const rows = [...pay.earnings, { label: "Total Hours", hours: pay.totalHours }, pay.gross].map(
    (row) => ({ ...row, yearHours: row.hours && "512.50" }),
  );
  const options = { x: 470, textColumnCount: 2, align: "right" };
  sheet.addSideBySide(
    () =>
      sheet.addTable(
        [420],
        details.map((text) => [text]),
        { x: 20 },
      ),
    () => {
      sheet.addTable(
        widths,
        [
          [
            "EARNINGS",
            "DESCRIPTION",
            "HRS/UNITS",
            "RATE",
            "THIS PERIOD ($)",
            "YTD HOURS",
            "YTD ($)",
          ],
          ...selectFields(rows, ...fields),
        ],
        options,
      );
      sheet.addTable(
        widths,
        [
          ["WITHHOLDINGS", "DESCRIPTION", "FILING STATUS", "", "THIS PERIOD ($)", "", "YTD ($)"],
          ...selectFields([...pay.deductions, { ...pay.withheld, label: "TOTAL" }], ...fields),
        ],
        options,
      );
    },
  );
  return { sheet };
}

function drawCheckVoucher(pay, random) {
  const sheet = createSheet(random, { size: 18 });
  const widths = [380, 140, 140, 190, 210];
  const fields = ["label", "hours", "rate", "current", "year"];
  for (const copyName of ["Employee copy", "Employer copy"]) {
    sheet.addTable(
      [300, 560, 380],
      [[copyName, `Pay Period: ${pay.range}`, `Pay Date: ${pay.payDay}`]],
      { headerCount: 0 },
    );
    sheet.addTable(widths, [
      ["Earnings and Hours", "Qty", "Rate", "Current", "YTD Amount"],
      ...selectFields([...pay.earnings, { ...pay.gross, label: "" }], ...fields),
    ]);
    sheet.addTable(widths, [
      ["Taxes", "", "", "Current", "YTD Amount"],
      ...selectFields([...pay.deductions, pay.net], ...fields),
    ]);
    sheet.addGap(2);
  }
  return { sheet };
}

function drawPayTypesAsColumns(pay, random) {
  const sheet = startStub(pay, random, { width: 1800 });
  const columns = [...listPaidEarnings(pay), pay.gross];
  const createRow = (label, field) => [
    label,
    ...columns.map((column) => column[field].replace(/ (?=\S+$)/, "\n")),
  ];
  sheet.addTable(
    [180, ...columns.map(() => Math.min(220, 1500 / columns.length))],
    [
      createRow("", "label"),
      createRow("Hours", "hours"),
      createRow("This Period", "current"),
      createRow("Year to Date", "year"),
    ],
  );
  sheet.addGap(2);
  addDeductions(sheet, pay);
  return { sheet };
}

function drawCommissionWorksheet(pay, random) {
  const sheet = startStub(pay, random);
  const [service, retail] = pay.earnings.filter(({ sales }) => sales);
  const production = [
    ["Service Sales", service.sales],
    ["Service Commission Rate", service.percent],
    ["Retail Sales", retail?.sales ?? ""],
    ["Guests Served", 58],
  ];
  sheet.addSideBySide(
    () => sheet.addTable([330, 190], [["Your Production", ""], ...production]),
    () =>
      sheet.addTable(
        [330, 180, 190],
        [
          ["Your Pay", "This Check", "Year-to-Date"],
          ...selectFields([...pay.earnings, pay.gross], "label", "current", "year"),
        ],
        { x: 650 },
      ),
  );
  addDeductions(sheet, pay, { x: 650 });
  return { sheet, expect: pay.expect.filter(({ kind }) => kind !== "paidHours") };
}

function drawDottedSlip(pay, random) {
  const sheet = createSheet(random, { width: 1000 });
  const addLine = ({ label, current }) =>
    sheet.addText(`${`${label} `.padEnd(38, ".")} ${current}`);
  sheet.addText(`PAYROLL SLIP ${pay.range}`);
  sheet.addText(`Date paid ${pay.payDay}`);
  for (const row of listPaidEarnings(pay)) {
    if (row.hours)
      addLine({
        label: `${row.label.replace(/ (Pay|Hours|Wages|1.5x)/, "")} hours`,
        current: row.hours,
      });
    addLine({ ...row, label: row.label.replace("Hours", "Pay") });
  }
  [pay.gross, ...pay.deductions, pay.net, { label: "YTD Gross", current: pay.gross.year }].forEach(
    addLine,
  );
  return { sheet };
}

function drawExpandedCards(pay, random) {
  const sheet = createSheet(random, { width: 860, size: 25, isDark: random.nextBoolean() });
  sheet.addTiles([["Pay date", pay.payDay]]);
  sheet.addTiles([["Pay period", pay.range]]);
  addAmountList(sheet, [{ ...pay.gross, label: "Gross Pay" }]);
  for (const row of listPaidEarnings(pay)) {
    sheet.addGap(0.4);
    addAmountList(sheet, [row]);
    const details = [
      row.hours && `Units: ${row.hours}`,
      row.rate && `Rate: ${row.rate}`,
      `Year to date: ${row.year}`,
    ];
    sheet.addText(details.filter(Boolean).join("     "), { scale: 0.8 });
  }
  sheet.addGap();
  addAmountList(sheet, [
    { ...pay.withheld, label: "Deductions" },
    ...pay.deductions,
    { ...pay.net, label: "Take Home" },
  ]);
  return { sheet, isScreenshot: true };
}

function drawEarningCodes(pay, random) {
  const sheet = startStub(pay, random, { width: 1500 });
  const rows = pay.earnings.map((row, index) => ({
    ...row,
    code: `E${index + 11}`,
    department: "200",
  }));
  sheet.addTable(
    [110, 310, 110, 160, 150, 190, 150, 200],
    [
      ["Code", "Earning", "Dept", "Curr Hrs", "Pay Rate", "Curr Amt", "YTD Hrs", "YTD Amt"],
      ...selectFields(
        [...rows, { ...pay.gross, label: "Totals:", hours: pay.totalHours }],
        "code",
        "label",
        "department",
        "hours",
        "rate",
        "current",
        "",
        "year",
      ),
    ],
    { textColumnCount: 3 },
  );
  sheet.addGap();
  addDeductions(sheet, pay);
  return { sheet };
}

export default {
  drawMarginHeadings,
  drawCheckVoucher,
  drawPayTypesAsColumns,
  drawCommissionWorksheet,
  drawDottedSlip,
  drawExpandedCards,
  drawEarningCodes,
};
