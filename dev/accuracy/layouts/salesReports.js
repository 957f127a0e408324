import { sumWork } from "../createRecords";
import { createSheet } from "../createSheet";

export const SALES_KINDS = ["ticketCount", "serviceSales", "retailSales", "tipsCard"];

export function startReport(work, random, title, sheetOptions) {
  const sheet = createSheet(random, sheetOptions);
  sheet.addText(title, { scale: 1.5 });
  sheet.addText(work.salonName);
  sheet.addText(`${random.pickOne("Date range: ", "Period: ", "")}${work.range}`);
  sheet.addGap();
  return sheet;
}

function formatSales(work, { ticketCount, serviceSales, retailSales, tipsCard }) {
  return [
    ticketCount,
    ...[serviceSales, retailSales, serviceSales + retailSales, tipsCard].map(work.formatMoney),
  ];
}

function drawDailySales(work, random) {
  const sheet = startReport(work, random, "Daily Sales Summary");
  sheet.addText(`Stylist: ${work.staffName}`);
  sheet.addTable(
    [230, 160, 220, 220, 220, 180],
    [
      [
        "Date",
        "Tickets",
        "Service Sales",
        random.pickOne("Retail Sales", "Products"),
        "Total Sales",
        "Tips",
      ],
      ...work.days.map((day) => [work.formatDate(day.date), ...formatSales(work, day)]),
      [random.pickOne("Total", "Totals", ""), ...formatSales(work, work.total)],
    ],
  );
  sheet.addGap();
  sheet.addText("Page 1 of 1", { x: 1100 });
  return { sheet, expect: work.listExpected(SALES_KINDS) };
}

function drawStaffSummary(work, random) {
  const sheet = startReport(work, random, "Staff Performance Report");
  sheet.addTable(
    [270, 200, 200, 200, 200, 180],
    [
      [
        "Staff",
        "Appointment\nCount",
        "Service\nRevenue",
        "Product\nRevenue",
        "Total",
        "Tip\nRevenue",
      ],
      ...work.staff.map((member) => [member.name, ...formatSales(work, member)]),
      ["Grand Total", ...formatSales(work, sumWork(work.staff))],
    ],
  );
  return { sheet, expect: work.listExpected(SALES_KINDS) };
}

function drawDashboard(work, random) {
  const { total, formatMoney } = work;
  const sheet = startReport(work, random, "My sales", {
    width: 860,
    size: 28,
    isDark: random.nextBoolean(),
  });
  const style = { isLabelBelow: random.nextBoolean(), align: random.pickOne("left", "center") };
  sheet.addTiles(
    [
      ["Service sales", formatMoney(total.serviceSales)],
      ["Retail sales", formatMoney(total.retailSales)],
    ],
    style,
  );
  sheet.addTiles(
    [
      ["Tips", formatMoney(total.tipsCard)],
      ["Tickets", total.ticketCount],
    ],
    style,
  );
  sheet.addTiles(
    [
      ["Average ticket", formatMoney(8412)],
      ["Rebooking rate", "62%"],
    ],
    style,
  );
  return { sheet, expect: work.listExpected(SALES_KINDS), isScreenshot: true };
}

function drawCategorySummary(work, random) {
  const { total, formatMoney } = work;
  const sheet = startReport(work, random, "Commission Report");
  const formatRow = (label, count, cents) => [
    label,
    count,
    ...[cents + 2500, 2500, cents, Math.round(cents * 0.4)].map(formatMoney),
  ];
  sheet.addTable(
    [230, 130, 220, 200, 220, 220],
    [
      ["Category", "Qty", "Gross Sales", "Discounts", "Net Sales", "Commission"],
      formatRow("Services", 61, total.serviceSales),
      formatRow("Products", 14, total.retailSales),
      formatRow("Total", 75, total.serviceSales + total.retailSales),
    ],
  );
  sheet.addGap();
  const rows = [
    ["Credit card tips", formatMoney(total.tipsCard)],
    ["Back bar fees", formatMoney(total.productFees)],
    ["Ticket count", total.ticketCount],
  ];
  sheet.addTable([330, 200], rows, { headerCount: 0 });
  return { sheet, expect: work.listExpected([...SALES_KINDS, "productFees"]) };
}

export default { drawDailySales, drawStaffSummary, drawDashboard, drawCategorySummary };
