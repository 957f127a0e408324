// The reader is measured on these layouts and never tuned on them. Once a rule is changed for one,
// move it to another file and write a new one here.
import dayjs from "dayjs";
import { createSheet, selectFields } from "../createSheet";
import { addDeductions, startStub } from "./payrollStubs";
import { SALES_KINDS, startReport } from "./salesReports";
import { addAmountList, listPaidEarnings } from "./salonStubs";
import { formatClockOut, formatDuration } from "./timecards";

function drawDeductionsFirst(pay, random) {
  const sheet = startStub(pay, random, { width: 1700 });
  const rows = selectFields(
    [...pay.earnings, pay.gross],
    "label",
    "rate",
    "hours",
    "current",
    "year",
  );
  sheet.addSideBySide(
    () => addDeductions(sheet, pay, { widths: [280, 160, 170] }),
    () =>
      sheet.addTable(
        [300, 120, 120, 180, 190],
        [["Wage Type", "Rate", "Units", "Period Amt", "YTD Total"], ...rows],
        { x: 720 },
      ),
  );
  return { sheet };
}

function drawSubtotalledGroups(pay, random) {
  const sheet = startStub(pay, random);
  const addGroup = (title, rows) => {
    if (rows.length === 0) return;
    sheet.addTable(
      [400, 160, 160, 220, 220],
      [
        [title, "Hours", "Rate", "Current", "YTD"],
        ...selectFields(rows, "label", "hours", "rate", "current", "year"),
      ],
    );
    sheet.addGap(0.6);
  };
  const getTitle = ({ label }) =>
    (/tips/i.test(label) && "Tips") || (/comm|draw/i.test(label) && "Commissions") || "Wages";
  for (const title of ["Wages", "Commissions", "Tips"])
    addGroup(
      title,
      pay.earnings.filter((row) => getTitle(row) === title),
    );
  addDeductions(sheet, pay);
  sheet.addGap();
  sheet.addTiles([
    ["Gross this period", pay.gross.current],
    ["Gross YTD", pay.gross.year],
    ["Net pay", pay.net.current],
  ]);
  return { sheet };
}

function drawLedger(pay, random) {
  const sheet = startStub(pay, random);
  sheet.addTable(
    [360, 140, 140, 200, 200, 200],
    [
      ["Description", "Hours", "Rate", "Earnings", "Deductions", "Year to Date"],
      ...selectFields(pay.earnings, "label", "hours", "rate", "current", "", "year"),
      ...selectFields(pay.deductions, "label", "", "", "", "current", "year"),
      ["Totals", "", "", pay.gross.current, pay.withheld.current, ""],
    ],
  );
  sheet.addGap();
  sheet.addText(`Net pay: ${pay.net.current}`, { scale: 1.2 });
  return { sheet };
}

function drawPayEmail(pay, random) {
  const sheet = createSheet(random, { width: 900, size: 26, isDark: random.nextBoolean() });
  sheet.addText(`Hi ${pay.staffName}, you got paid!`, { scale: 1.3 });
  sheet.addText(`${pay.net.current} was deposited on ${pay.payDay}`);
  sheet.addText(`for the pay period ${pay.range}.`);
  sheet.addGap();
  for (const { label, hours, rate, current } of listPaidEarnings(pay)) {
    sheet.addText(
      hours ? `${label}: ${hours} hours x ${rate} = ${current}` : `${label}: ${current}`,
    );
  }
  for (const { label, current } of [pay.gross, ...pay.deductions])
    sheet.addText(`${label}: ${current}`);
  sheet.addText(`You have earned ${pay.gross.year} so far this year.`);
  return { sheet, isScreenshot: true };
}

function drawNarrowTwoColumnScreen(pay, random) {
  const sheet = createSheet(random, { width: 860, size: 25, isDark: true });
  sheet.addText("< Pay statements");
  addAmountList(sheet, [
    { label: "Check date", current: pay.payDay },
    { label: "Period start", current: pay.formatDate(pay.periodStart) },
    { label: "Period end", current: pay.formatDate(pay.periodEnd) },
  ]);
  sheet.addGap();
  const rows = [...pay.earnings, pay.gross].map((row) => ({
    ...row,
    label: row.hours ? `${row.label}\n${row.hours} hours` : row.label,
  }));
  sheet.addTable(
    [360, 190, 210],
    [["Earnings", "Current", "YTD"], ...selectFields(rows, "label", "current", "year")],
    { x: 48, align: "right" },
  );
  sheet.addGap();
  addDeductions(sheet, pay, { x: 48, widths: [360, 190, 210] });
  return { sheet, isScreenshot: true };
}

function drawCheckWithStub(pay, random) {
  const sheet = createSheet(random, { width: 1500, size: 17 });
  sheet.addTable(
    [700, 400, 250],
    [
      [pay.salonName, "First Valley Bank", "No. 20418"],
      [`Pay to the order of ${pay.staffName}`, "Amount", `**${pay.net.current}`],
    ],
    { headerCount: 0 },
  );
  sheet.addGap(4);
  sheet.addTable(
    [350, 330, 330, 330],
    [
      ["Employee", "Period Start", "Period End", "Pay Date"],
      [pay.staffName, pay.formatDate(pay.periodStart), pay.formatDate(pay.periodEnd), pay.payDay],
    ],
  );
  sheet.addTable([760, 580], [["HOURS AND EARNINGS", "TAXES AND DEDUCTIONS"]], {
    textColumnCount: 0,
    align: "center",
  });
  sheet.addSideBySide(
    () =>
      sheet.addTable(
        [260, 100, 100, 150, 150],
        [
          ["Description", "Rate", "Hours", "Earnings", "YTD"],
          ...selectFields(
            [...pay.earnings, { ...pay.gross, label: "TOTAL:" }],
            "label",
            "rate",
            "hours",
            "current",
            "year",
          ),
        ],
      ),
    () =>
      sheet.addTable(
        [280, 150, 150],
        [
          ["Description", "Current", "YTD"],
          ...selectFields(
            [...pay.deductions, { ...pay.withheld, label: "TOTAL:" }],
            "label",
            "current",
            "year",
          ),
        ],
        { x: 820 },
      ),
  );
  return { sheet };
}

function drawTillTape(work, random) {
  const { total, formatMoney } = work;
  const sheet = startReport(work, random, "Stylist Closeout", { width: 760 });
  const amounts = {
    "Service Total": total.serviceSales,
    "Product Total": total.retailSales,
    "Sales Tax": 2210,
    "Grand Total": total.serviceSales + total.retailSales + 2210,
    "Charge Tips": total.tipsCard,
    "Cash Tips": total.tipsCash,
  };
  addAmountList(sheet, [
    { label: "Transactions", current: total.ticketCount },
    { label: "Services Performed", current: 83 },
    ...Object.entries(amounts).map(([label, cents]) => ({ label, current: formatMoney(cents) })),
  ]);
  return { sheet, expect: work.listExpected([...SALES_KINDS, "tipsCash"]) };
}

function drawWideProductivity(work, random) {
  const sheet = startReport(work, random, "Employee Productivity", { width: 1700, size: 18 });
  const formatRow = (
    { name, hours, ticketCount, serviceSales, retailSales, productFees, tipsCard },
    index,
  ) => [
    101 + index,
    name,
    hours.toFixed(2),
    ticketCount,
    ...[serviceSales, Math.round(serviceSales / hours), retailSales, productFees, tipsCard].map(
      work.formatMoney,
    ),
    `${Math.round((retailSales / serviceSales) * 100)}%`,
  ];
  sheet.addTable(
    [80, 230, 130, 130, 180, 160, 170, 170, 170, 150],
    [
      [
        "ID",
        "Employee",
        "Hours",
        "Guest\nCount",
        "Service $",
        "Service $\nper Hour",
        "Retail $",
        "Back Bar",
        "CC Tips",
        "Retail %",
      ],
      ...work.staff.map(formatRow),
    ],
    { textColumnCount: 2 },
  );
  return { sheet, expect: work.listExpected([...SALES_KINDS, "hours", "productFees"]) };
}

function drawSplitShifts(work, random) {
  const sheet = startReport(work, random, "Attendance Detail");
  const formatRow = ({ date, hours, tipsCash }) => [
    dayjs(date).format("ddd, MMM D"),
    "9:00 AM",
    "12:00 PM",
    "12:30 PM",
    formatClockOut(hours),
    formatDuration(hours),
    work.formatMoney(tipsCash),
  ];
  sheet.addTable(
    [210, 160, 160, 160, 160, 200, 220],
    [
      ["Work Date", "In", "Out", "In", "Out", "Daily Total", "Declared Tips"],
      ...work.days.map(formatRow),
      [
        "",
        "",
        "",
        "",
        "Totals:",
        formatDuration(work.total.hours),
        work.formatMoney(work.total.tipsCash),
      ],
    ],
  );
  sheet.addGap();
  sheet.addText("Employee signature: ____________");
  return { sheet, expect: work.listExpected(["hours", "tipsCash"]) };
}

export const stubs = {
  drawDeductionsFirst,
  drawSubtotalledGroups,
  drawLedger,
  drawPayEmail,
  drawNarrowTwoColumnScreen,
  drawCheckWithStub,
};
export const salesReports = { drawTillTape, drawWideProductivity };
export const timecards = { drawSplitShifts };
