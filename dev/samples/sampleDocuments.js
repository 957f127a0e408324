// The contents of the sample documents. Drawing works on a browser canvas and on a Node canvas.
import { sumBy } from "../../src/helpers/collections";
import { formatCents } from "../../src/helpers/money";
import { HOURLY_RATE_CENTS, SALON_NAME, STYLIST_NAME } from "./samplePeriods";

export const STUB_SIZE = { width: 1200, height: 1000 };
const COLLEAGUE_NAME = "Marco Lind";
const COLUMN_POSITIONS = [60, 560, 700, 900, 1140];
const PERIODS_TO_DATE = 6;

const formatUsDate = (isoDate) =>
  `${isoDate.slice(5, 7)}/${isoDate.slice(8)}/${isoDate.slice(0, 4)}`;
const formatAmount = (cents) => formatCents(Math.round(cents)).replace("$", "");
const toCsv = (rows) => rows.map((cells) => cells.join(",")).join("\r\n");

function listStubRows({ hours, hourlyCents, serviceCents, retailCents, tipCents }) {
  const toRow = (label, cents, rate = "", rowHours = "") => [
    label,
    rate,
    rowHours,
    formatAmount(cents),
    formatAmount(cents * PERIODS_TO_DATE),
  ];
  const grossCents = hourlyCents + serviceCents + retailCents + tipCents;
  const taxes = [
    ["Federal Income Tax", 0.09],
    ["Social Security", 0.062],
    ["Medicare", 0.0145],
  ].map(([label, rate]) => [label, Math.round(grossCents * rate)]);
  return [
    { isBold: true, cells: ["Earnings", "Rate", "Hours", "Current", "Year to Date"] },
    { cells: toRow("Regular", hourlyCents, formatAmount(HOURLY_RATE_CENTS), hours.toFixed(2)) },
    { cells: toRow("Service Commission", serviceCents) },
    { cells: toRow("Retail Commission", retailCents) },
    { cells: toRow("Credit Card Tips", tipCents) },
    { isBold: true, cells: toRow("Gross Pay", grossCents) },
    { cells: [] },
    { isBold: true, cells: ["Taxes", "", "", "Current", "Year to Date"] },
    ...taxes.map(([label, cents]) => ({ cells: toRow(label, cents) })),
    { isBold: true, cells: toRow("Net Pay", grossCents - sumBy(taxes, ([, cents]) => cents)) },
  ];
}

// Returns the boxes that a perfect recognizer would report, in pixels.
export function drawStub(context, { startDate, endDate, payDate, stub }) {
  const boxes = [];
  function drawText(text, x, y, { size = 26, isBold = false, alignsRight = false } = {}) {
    context.font = `${size}px ${isBold ? "Inter_700Bold" : "Inter_400Regular"}`;
    const { width } = context.measureText(text);
    const left = alignsRight ? x - width : x;
    context.fillText(text, left, y);
    boxes.push({ text, bbox: { x: left, y: y - size * 0.9, w: width, h: size * 1.2 } });
  }

  context.fillStyle = "#ffffff";
  context.fillRect(0, 0, STUB_SIZE.width, STUB_SIZE.height);
  context.fillStyle = "#16181d";
  drawText(SALON_NAME, 60, 90, { size: 38, isBold: true });
  drawText("Earnings Statement", 1140, 90, { size: 30, isBold: true, alignsRight: true });
  drawText(STYLIST_NAME, 60, 170, { isBold: true });
  drawText("418 Alder Street", 60, 210);
  drawText("Fairview, OR 97024", 60, 250);
  drawText("SSN: XXX-XX-4821", 60, 290);
  drawText(`Pay Period: ${formatUsDate(startDate)} - ${formatUsDate(endDate)}`, 1140, 170, {
    alignsRight: true,
  });
  drawText(`Pay Date: ${formatUsDate(payDate)}`, 1140, 210, { alignsRight: true });
  drawText("Employee ID: 20417", 1140, 250, { alignsRight: true });

  listStubRows(stub).forEach(({ cells, isBold }, rowIndex) => {
    const y = 380 + rowIndex * 50;
    if (isBold) context.fillRect(60, y + 14, 1080, 2);
    cells.forEach(
      (text, columnIndex) =>
        text &&
        drawText(text, COLUMN_POSITIONS[columnIndex], y, { isBold, alignsRight: columnIndex > 0 }),
    );
  });
  return boxes;
}

export function createSalesCsv({ workdays }) {
  const rows = workdays.flatMap(({ date, tickets }, dayIndex) => {
    const toRow = (ticketIndex, staffName, type, { item, cents }, tipCents) => [
      formatUsDate(date),
      5000 + dayIndex * 10 + ticketIndex,
      `Guest ${dayIndex}${ticketIndex}`,
      staffName,
      type,
      item,
      formatAmount(cents),
      formatAmount(tipCents),
    ];
    const ownRows = tickets.flatMap(({ service, product, tipCents }, index) => [
      toRow(index, STYLIST_NAME, "Service", service, tipCents),
      ...(product ? [toRow(index, STYLIST_NAME, "Product", product, 0)] : []),
    ]);
    return [
      ...ownRows,
      toRow(9, COLLEAGUE_NAME, "Service", { item: "Clipper cut", cents: 3500 }, 700),
    ];
  });
  return toCsv([
    [`${SALON_NAME} sales detail`],
    [],
    ["Date", "Ticket #", "Client", "Staff", "Type", "Item", "Net Sales", "Tips"],
    ...rows,
  ]);
}

export function createTimecardCsv({ workdays }) {
  const rows = workdays.flatMap(({ date, hours }) => [
    [STYLIST_NAME, formatUsDate(date), hours.toFixed(2)],
    [COLLEAGUE_NAME, formatUsDate(date), "5.00"],
  ]);
  return toCsv([["Employee", "Date", "Total Hours"], ...rows]);
}
