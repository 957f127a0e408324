// Stubs that a salon makes itself, and the screens of payroll apps.
import { createSheet, selectFields } from "../createSheet";
import { addDeductions, startStub } from "./payrollStubs";

const LIST_OPTIONS = { headerCount: 0, align: "right", x: 48 };

export const listPaidEarnings = (pay) => pay.earnings.filter(({ isPaid }) => isPaid);

export function addAmountList(sheet, rows) {
  sheet.addTable([sheet.width - 346, 250], selectFields(rows, "label", "current"), LIST_OPTIONS);
}

function drawDarkScreen(pay, random) {
  const sheet = createSheet(random, { width: 860, isDark: true, size: 28 });
  sheet.addText("9:41");
  sheet.addText(`Paid on ${pay.payDay}`, { scale: 1.2 });
  sheet.addText(pay.range);
  sheet.addGap();
  sheet.addTiles(
    [
      ["Take home", pay.net.current],
      ["Gross pay", pay.gross.current],
    ],
    { isLabelBelow: random.nextBoolean() },
  );
  sheet.addText("Earnings", { scale: 1.2 });
  for (const row of listPaidEarnings(pay)) {
    addAmountList(sheet, [row]);
    sheet.addGap(-0.2);
    sheet.addText(row.hours ? `${row.hours} hrs at ${row.rate}/hr` : `YTD ${row.year}`, {
      scale: 0.8,
    });
    sheet.addGap(0.3);
  }
  sheet.addText("Taxes and deductions", { scale: 1.2 });
  addAmountList(sheet, pay.deductions);
  return { sheet, isScreenshot: true };
}

function drawOwnerStatement(pay, random) {
  const sheet = createSheet(random, { width: 1150 });
  sheet.addText(`${pay.salonName} - Pay Statement`, { scale: 1.3 });
  sheet.addText(`Stylist: ${pay.staffName}`);
  sheet.addText(`Pay period: ${pay.range}   Pay date: ${pay.payDay}`);
  sheet.addGap();
  const describeRow = ({ label, hours, rate, percent, sales }) =>
    (hours && `${label} (${hours} hrs @ ${rate})`) ||
    (sales && `${label} (${percent} of ${sales})`) ||
    label;
  addAmountList(
    sheet,
    [...listPaidEarnings(pay), pay.gross].map((row) => ({ ...row, label: describeRow(row) })),
  );
  sheet.addGap();
  addAmountList(sheet, [
    ...pay.deductions,
    pay.net,
    { label: "Gross pay year to date", current: pay.gross.year },
  ]);
  return { sheet };
}

function drawSalesBasis(pay, random) {
  const sheet = startStub(pay, random);
  const rows = [...pay.earnings, { ...pay.gross, hours: pay.totalHours }].map((row) => ({
    ...row,
    rate: row.rate || row.percent,
  }));
  sheet.addTable(
    [330, 140, 200, 140, 200, 200],
    [
      ["Pay Item", "Hours", "Sales", "Rate", "Earned", "Y-T-D"],
      ...selectFields(rows, "label", "hours", "sales", "rate", "current", "year"),
    ],
  );
  sheet.addGap();
  addDeductions(sheet, pay);
  return { sheet };
}

export default { drawDarkScreen, drawOwnerStatement, drawSalesBasis };
