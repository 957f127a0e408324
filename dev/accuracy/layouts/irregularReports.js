import { sumWork } from "../createRecords";
import { SALES_KINDS, startReport } from "./salesReports";

function drawTicketDetail(work, random) {
  const sheet = startReport(work, random, "Detailed Sales by Provider");
  const days = work.days.slice(0, 6);
  const total = sumWork(days);
  const rows = days.flatMap((day, index) => {
    const ticket = [
      work.formatDate(day.date),
      `#${20_410 + index * 3}`,
      random.pickOne("A. Moss", "Jo Tran"),
    ];
    return [
      [
        ...ticket,
        random.pickOne("Balayage", "Cut & Style"),
        "Service",
        work.formatMoney(day.serviceSales),
      ],
      [
        ...ticket,
        random.pickOne("Bond Repair No. 3", "Shampoo 8.5 oz"),
        "Retail",
        work.formatMoney(day.retailSales),
      ],
    ];
  });
  sheet.addTable(
    [210, 160, 200, 300, 170, 200],
    [["Date", "Ticket", "Client", "Item", "Type", "Price"], ...rows],
    { textColumnCount: 5 },
  );
  sheet.addGap();
  sheet.addTable(
    [260, 200],
    [
      ["Service Total:", work.formatMoney(total.serviceSales)],
      ["Retail Total:", work.formatMoney(total.retailSales)],
    ],
    { x: 840, headerCount: 0 },
  );
  return {
    sheet,
    expect: work.listExpected(
      ["serviceSales", "retailSales", "ticketCount"],
      [{ ...total, ticketCount: days.length }],
    ),
  };
}

function drawMetricsWithYear(work, random) {
  const { total, formatMoney } = work;
  const sheet = startReport(work, random, "Stylist Scorecard");
  const createMoneyRow = (label, cents) => [
    label,
    ...[cents, cents + 31_000, cents * 9].map(formatMoney),
  ];
  sheet.addTable(
    [380, 240, 240, 240],
    [
      ["Metric", "This Period", "Last Period", "YTD"],
      createMoneyRow("Service Revenue", total.serviceSales),
      createMoneyRow("Retail Revenue", total.retailSales),
      createMoneyRow("Total Revenue", total.serviceSales + total.retailSales),
      createMoneyRow("Gratuities", total.tipsCard),
      ["# of Tickets", total.ticketCount, 71, 512],
      ["New Clients", 6, 9, 77],
      ["Hours Worked", total.hours.toFixed(2), "80.00", "640.50"],
    ],
  );
  return { sheet, expect: work.listExpected([...SALES_KINDS, "hours"]) };
}

function drawSalesBySection(work, random) {
  const sheet = startReport(work, random, "Commission Earnings");
  const sections = [
    [
      "Services",
      "Service",
      "serviceSales",
      ["Women's Cut", "Root Touch-Up", "Highlights", "Blowout"],
    ],
    [
      "Products",
      "Product",
      "retailSales",
      ["Curl Cream", "Dry Shampoo", "Argan Oil", "Hair Spray"],
    ],
  ];
  const days = work.days.slice(0, 4);
  for (const [title, itemHeader, kind, names] of sections) {
    const formatRow = (name, row) => [
      name,
      row.ticketCount,
      work.formatMoney(row[kind]),
      work.formatMoney(Math.round(row[kind] * 0.3)),
    ];
    sheet.addText(title, { scale: 1.2 });
    sheet.addTable(
      [380, 160, 240, 240],
      [
        [itemHeader, "Qty", "Net Sales", "Commission"],
        ...days.map((day, index) => formatRow(names[index], day)),
        formatRow("Subtotal", sumWork(days)),
      ],
    );
    sheet.addGap();
  }
  return { sheet, expect: work.listExpected(["serviceSales", "retailSales"], [sumWork(days)]) };
}

export default { drawTicketDetail, drawMetricsWithYear, drawSalesBySection };
