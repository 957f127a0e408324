// Random figures for the generated documents, with the labels that the scorer expects.
import dayjs from "dayjs";
import { sumBy } from "../../src/helpers/collections";
import { addDays } from "../../src/helpers/dates";
import { formatCents } from "../../src/helpers/money";

export const STAFF_NAMES = ["Dana Whitfield", "Luz Ortega", "Priya Raman", "Tess Okafor"];
const SALON_NAMES = ["Juniper Hair Studio", "The Copper Comb", "Salon Marigold LLC"];
const EARNING_LABELS = {
  hourly: ["Regular", "Hourly", "Regular Pay", "REG", "Regular Hours", "Hourly Wages"],
  overtime: ["Overtime", "OT", "Overtime Pay", "Overtime 1.5x", "O/T"],
  service: ["Service Commission", "Svc Comm", "Commission - Service", "Service Comm"],
  retail: ["Retail Commission", "Retail Comm", "Product Commission", "Commission - Retail"],
  tips: ["Paycheck Tips", "CC Tips", "Credit Card Tips", "Charged Tips", "Tips Owed"],
  cashTips: ["Cash Tips", "Reported Tips", "Cash Tips Reported"],
  bonus: ["Bonus", "Rebook Bonus", "Product Bonus"],
  other: ["Holiday", "PTO", "Sick Pay", "Vacation", "Education Pay"],
  draw: ["Draw", "Commission Draw", "Guarantee", "Min Wage Adj"],
  recovery: ["Draw Recovery", "Draw Offset"],
};
const TAX_RATES = {
  "Federal Income Tax": 0.091,
  "Social Security": 0.062,
  Medicare: 0.0145,
  "State Tax": 0.034,
};

function createCommonFields(random) {
  const periodStart = addDays("2026-03-01", random.nextInteger(0, 290));
  const dateFormat = random.pickOne(
    "MM/DD/YYYY",
    "M/D/YY",
    "MMM D, YYYY",
    "YYYY-MM-DD",
    "MM-DD-YYYY",
  );
  const currencySign = random.pickOne("$", "");
  const formatDate = (date) => dayjs(date).format(dateFormat);
  const periodEnd = addDays(periodStart, 13);
  return {
    salonName: random.pickOne(...SALON_NAMES),
    staffName: random.pickOne(...STAFF_NAMES),
    periodStart,
    periodEnd,
    range: `${formatDate(periodStart)} ${random.pickOne("-", "to")} ${formatDate(periodEnd)}`,
    formatDate,
    formatMoney: (cents) => formatCents(cents).replace("−", "-").replace("$", currencySign),
  };
}

function createEarnings(random) {
  const rateCents = random.nextInteger(44, 88) * 25;
  const createHourly = (kind, hours, rate) => ({
    kind,
    hours,
    rateCents: rate,
    cents: Math.round(hours * rate),
  });
  const createCommission = (commissionType, salesCents, percent) => {
    const cents = Math.round((salesCents * percent) / 100);
    return { kind: "paidCommission", commissionType, salesCents, percent, cents };
  };
  const createFlat = (kind, sign = 1) => ({ kind, cents: sign * random.nextInteger(2500, 48000) });
  const rows = [
    ["hourly", 0.85, createHourly("paidHourly", random.nextInteger(160, 320) / 4, rateCents)],
    [
      "overtime",
      0.3,
      createHourly("paidOvertime", random.nextInteger(5, 30) / 4, Math.round(rateCents * 1.5)),
    ],
    [
      "service",
      1,
      createCommission("service", random.nextInteger(1800, 6200) * 100, random.pickOne(35, 40, 45)),
    ],
    [
      "retail",
      0.8,
      createCommission("retail", random.nextInteger(9000, 70000), random.pickOne(10, 15)),
    ],
    ["tips", 0.8, createFlat("paidTips")],
    ["cashTips", 0.35, createFlat("paidCashTips")],
    ["bonus", 0.3, createFlat("paidBonus")],
    ["other", 0.3, createFlat("paidOther")],
    random.pickOne(
      ["draw", 0.35, createFlat("paidDraw")],
      ["recovery", 0.35, createFlat("paidDraw", -1)],
    ),
  ].map(([name, probability, row]) => ({
    ...row,
    label: random.pickOne(...EARNING_LABELS[name]),
    isPaid: random.nextBoolean(probability),
  }));
  rows[1].isPaid &&= rows[0].isPaid;
  return rows
    .filter(({ isPaid }) => isPaid || random.nextBoolean(0.3))
    .map((row) => (row.isPaid ? row : { label: row.label, cents: 0 }));
}

// Each row has its printed texts: label, hours, rate, sales, current and year.
export function createPayRecord(random) {
  const common = createCommonFields(random);
  const { formatMoney } = common;
  const zeroText = random.pickOne("", "", formatMoney(0), "-");
  const traps = [];
  const formatTrap = (cents) => {
    traps.push({ cents });
    return formatMoney(cents);
  };
  const formatRow = ({ label, cents, hours, rateCents, percent, salesCents }) => ({
    label,
    isPaid: cents !== 0,
    hours: hours?.toFixed(2) ?? "",
    rate: rateCents ? formatTrap(rateCents) : "",
    percent: percent ? `${percent}%` : "",
    sales: salesCents ? formatTrap(salesCents) : "",
    current: cents === 0 ? zeroText : formatMoney(cents),
    year: formatTrap(cents * 7 + Math.sign(cents || 1) * random.nextInteger(5000, 90000)),
  });

  const earnings = createEarnings(random);
  const grossCents = sumBy(earnings, ({ cents }) => cents);
  const gross = {
    kind: "paidGross",
    label: random.pickOne("Gross Pay", "Gross Earnings", "Total Earnings", "Total Gross"),
    cents: grossCents,
  };
  const taxes = Object.entries(TAX_RATES).map(([label, rate]) => ({
    label,
    cents: Math.round(grossCents * rate),
  }));
  const fee = {
    kind: "paidFee",
    label: random.pickOne("Backbar", "Product Charge", "Back Bar Fee"),
    cents: random.nextInteger(2000, 14000),
  };
  const deductions = random.nextBoolean(0.4) ? [...taxes, fee] : taxes;
  const withheld = { label: "Total Deductions", cents: sumBy(deductions, ({ cents }) => cents) };
  const net = { label: "Net Pay", cents: grossCents - withheld.cents };
  const hours = earnings
    .filter((row) => row.hours)
    .map(({ label, hours: quantity }) => ({ kind: "paidHours", label, quantity }));
  const payDate = addDays(common.periodEnd, 6);
  traps.push(...taxes, withheld, net);

  return {
    ...common,
    payDate,
    payDay: common.formatDate(payDate),
    earnings: earnings.map(formatRow),
    deductions: deductions.map(formatRow),
    gross: formatRow(gross),
    withheld: formatRow(withheld),
    net: formatRow(net),
    totalHours: hours.length > 0 ? sumBy(hours, ({ quantity }) => quantity).toFixed(2) : "",
    expect: [...earnings, ...deductions, gross, ...hours].filter(({ kind }) => kind),
    traps,
  };
}

export function sumWork(rows) {
  const kinds = [
    "serviceSales",
    "retailSales",
    "tipsCard",
    "tipsCash",
    "ticketCount",
    "hours",
    "productFees",
  ];
  return Object.fromEntries(kinds.map((kind) => [kind, sumBy(rows, (row) => row[kind])]));
}

export function createWorkRecord(random) {
  const common = createCommonFields(random);
  const createDays = () =>
    [1, 2, 4, 5, 8, 9, 11, 12].map((dayOffset) => ({
      date: addDays(common.periodStart, dayOffset),
      serviceSales: random.nextInteger(36, 160) * 500,
      retailSales: random.nextInteger(1200, 9000),
      tipsCard: random.nextInteger(2500, 14000),
      tipsCash: random.nextInteger(1, 9) * 500,
      ticketCount: random.nextInteger(3, 9),
      hours: random.nextInteger(20, 36) / 4,
      productFees: random.nextInteger(6, 30) * 100,
    }));
  const staff = STAFF_NAMES.map((name) => ({ name, days: createDays() })).map((member) => ({
    ...member,
    ...sumWork(member.days),
  }));
  const total = staff.find(({ name }) => name === common.staffName);
  const isQuantity = (kind) => kind === "hours" || kind === "ticketCount";
  return {
    ...common,
    payDate: null,
    staff,
    total,
    days: total.days,
    traps: [{ cents: total.serviceSales + total.retailSales }],
    listExpected: (kinds, rows = [total]) =>
      rows.flatMap((row) =>
        kinds.map((kind) => ({
          kind,
          label: kind,
          [isQuantity(kind) ? "quantity" : "cents"]: row[kind],
        })),
      ),
  };
}
