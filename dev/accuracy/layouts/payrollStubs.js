// Printed stubs in the manner of payroll providers.
import { createSheet, selectFields } from "../createSheet";

export function startStub(pay, random, sheetOptions) {
  const sheet = createSheet(random, sheetOptions);
  const payDateRow = [random.pickOne("Pay Date:", "Check Date", "Pay Day:"), pay.payDay];
  const dateRows = random.pickOne(
    [["Pay Period:", pay.range]],
    [
      ["Period Beginning:", pay.formatDate(pay.periodStart)],
      ["Period Ending:", pay.formatDate(pay.periodEnd)],
    ],
  );
  const addressRows = [[pay.salonName], ["418 Alder Street, Suite 2"], [pay.staffName]];
  sheet.addSideBySide(
    () => sheet.addTable([500], addressRows, { headerCount: 0 }),
    () =>
      sheet.addTable([250, 400], [...dateRows, payDateRow], {
        x: 690,
        headerCount: 0,
        textColumnCount: 2,
      }),
  );
  return sheet;
}

export function addDeductions(sheet, pay, { x = 60, widths = [340, 170, 170] } = {}) {
  const rows = selectFields([...pay.deductions, pay.withheld, pay.net], "label", "current", "year");
  sheet.addTable(widths, [["Deductions", "Current", "YTD"], ...rows], { x });
}

function drawStacked(pay, random) {
  const sheet = startStub(pay, random);
  const header = [
    "Earnings",
    "Rate",
    "Hours",
    random.pickOne("This Period", "Current", "Amount"),
    "Year to Date",
  ];
  sheet.addTable(
    [360, 170, 170, 220, 220],
    [
      header,
      ...selectFields([...pay.earnings, pay.gross], "label", "rate", "hours", "current", "year"),
    ],
  );
  sheet.addGap();
  addDeductions(sheet, pay);
  return { sheet };
}

function drawSideBySide(pay, random) {
  const sheet = startStub(pay, random, { width: 1600 });
  const rows = selectFields(pay.earnings, "label", "hours", "rate", "current", "year");
  sheet.addSideBySide(
    () =>
      sheet.addTable(
        [290, 120, 120, 160, 170],
        [["Description", "Hours", "Rate", "Amount", "YTD"], ...rows],
      ),
    () => addDeductions(sheet, pay, { x: 950, widths: [270, 160, 170] }),
  );
  sheet.addTable(
    [290, 290, 290, 290],
    [
      ["YTD Gross", "Gross Pay", "Deductions", "Net Pay"],
      [pay.gross.year, pay.gross.current, pay.withheld.current, pay.net.current],
    ],
    { textColumnCount: 0 },
  );
  return { sheet };
}

function drawYearFirst(pay, random) {
  const sheet = startStub(pay, random);
  const fields = ["label", "year", "hours", "rate", "current"];
  const widths = [380, 220, 160, 160, 220];
  sheet.addText("Earnings", { scale: 1.2 });
  sheet.addTable(widths, [
    ["Pay Type", "YTD Amount", "Hrs", "Rate", "Current"],
    ...selectFields([...pay.earnings, { ...pay.gross, label: "Total" }], ...fields),
  ]);
  sheet.addGap();
  sheet.addText("Taxes and Deductions", { scale: 1.2 });
  sheet.addTable(
    widths,
    selectFields([...pay.deductions, { ...pay.withheld, label: "Total" }, pay.net], ...fields),
    { headerCount: 0 },
  );
  return { sheet };
}

function drawGroupedHeader(pay, random) {
  const sheet = startStub(pay, random);
  sheet.addTable([330, 500, 380], [["", "Current", "Year To Date"]], { align: "center" });
  const rows = [...pay.earnings, pay.gross].map((row) => ({
    ...row,
    yearHours: row.hours && (row.hours * 7.5).toFixed(2),
  }));
  sheet.addTable(
    [330, 150, 150, 200, 170, 210],
    [
      ["Earnings", "Hours", "Rate", "Amount", "Hours", "Amount"],
      ...selectFields(rows, "label", "hours", "rate", "current", "yearHours", "year"),
    ],
  );
  sheet.addGap();
  sheet.addSideBySide(
    () => addDeductions(sheet, pay),
    () =>
      sheet.addTable(
        [200, 150, 150],
        [
          ["Time Off", "Used", "Balance"],
          ["Vacation", "8.00", "31.50"],
          ["Sick", "4.00", "12.25"],
        ],
        { x: 820 },
      ),
  );
  return { sheet };
}

function drawWrappedLabels(pay, random) {
  const sheet = startStub(pay, random);
  const rows = [...pay.earnings, pay.gross].map((row) => ({
    ...row,
    label: row.label.length > 13 ? row.label.replace(/ (?=\S+$)/, "\n") : row.label,
  }));
  sheet.addTable(
    [260, 170, 170, 200, 200],
    [
      ["Earnings", "Hours\nWorked", "Pay\nRate", "Current\nAmount", "YTD\nAmount"],
      ...selectFields(rows, "label", "hours", "rate", "current", "year"),
    ],
  );
  sheet.addGap();
  addDeductions(sheet, pay);
  return { sheet };
}

function drawSummaryFirst(pay, random) {
  const sheet = createSheet(random);
  sheet.addText(pay.salonName, { scale: 1.4 });
  sheet.addTable(
    [320, 300, 300, 300],
    [
      ["Name", "Pay Period Begin", "Pay Period End", "Check Date"],
      [pay.staffName, pay.formatDate(pay.periodStart), pay.formatDate(pay.periodEnd), pay.payDay],
    ],
  );
  sheet.addGap();
  sheet.addTable(
    [200, 250, 250, 270, 250],
    [
      ["", "Hours Worked", "Gross Pay", "Employee Taxes", "Net Pay"],
      ["Current", pay.totalHours, pay.gross.current, pay.withheld.current, pay.net.current],
      ["YTD", "612.25", pay.gross.year, pay.withheld.year, pay.net.year],
    ],
  );
  sheet.addGap();
  sheet.addText("Earnings", { x: 670, align: "center", isBold: true });
  const rows = pay.earnings.map((row) => ({ ...row, range: row.isPaid ? pay.range : "" }));
  sheet.addTable(
    [290, 380, 120, 120, 170, 180],
    [
      ["Description", "Dates", "Hours", "Rate", "Amount", "YTD"],
      ...selectFields(rows, "label", "range", "hours", "rate", "current", "year"),
    ],
    { textColumnCount: 2 },
  );
  sheet.addGap();
  addDeductions(sheet, pay);
  return { sheet };
}

export default {
  drawStacked,
  drawSideBySide,
  drawYearFirst,
  drawGroupedHeader,
  drawWrappedLabels,
  drawSummaryFirst,
};
