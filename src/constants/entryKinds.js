/**
 * @typedef {object} EntryKind
 * @property {string} label
 * @property {"money"|"hours"|"count"} unit "money" uses Entry.amountCents; the rest, Entry.quantity.
 * @property {"work"|"paid"} side "work" feeds expected pay; "paid" is recorded from a pay stub.
 * @property {string} icon
 * @property {string} [field] The field that masks it in a report.
 * @property {boolean} [allowsNegative]
 * @property {boolean} [usesCommissionDates] Bounded by the period's commission dates, if set.
 */

const WORK_MONEY = { side: "work", unit: "money" };
const WORK_HOURS = { side: "work", unit: "hours", icon: "clock" };
const COMMISSION_INPUT = { ...WORK_MONEY, usesCommissionDates: true };
const PAID_MONEY = { side: "paid", unit: "money", allowsNegative: true };

/** @type {Record<string, EntryKind>} */
export const ENTRY_KINDS = {
  hours: { ...WORK_HOURS, label: "Hours", field: "hours" },
  serviceSales: { ...COMMISSION_INPUT, label: "Service sales", icon: "scissors", field: "sales" },
  retailSales: { ...COMMISSION_INPUT, label: "Retail sales", icon: "shopping-bag", field: "sales" },
  ticketCount: {
    ...COMMISSION_INPUT,
    unit: "count",
    label: "Ticket count",
    icon: "ticket",
    field: "tickets",
  },
  tipsCard: { ...WORK_MONEY, label: "Card tips", icon: "credit-card", field: "tips" },
  tipsCash: { ...WORK_MONEY, label: "Cash tips", icon: "banknote", field: "tips" },
  productFees: { ...COMMISSION_INPUT, label: "Product fees", icon: "droplet", field: "fees" },
  serviceRefunds: { ...COMMISSION_INPUT, label: "Service refunds", icon: "undo-2", field: "sales" },
  retailRefunds: { ...COMMISSION_INPUT, label: "Retail refunds", icon: "undo-2", field: "sales" },
  draw: { ...WORK_MONEY, label: "Promised draw", icon: "wallet", field: "draw" },
  drawBalance: { ...WORK_MONEY, label: "Opening draw balance", icon: "wallet", field: "draw" },
  bonus: { ...WORK_MONEY, label: "Expected bonus", icon: "gift", field: "bonus" },
  otherPay: { ...WORK_MONEY, label: "Expected other pay", icon: "coins", field: "bonus" },
  hoursBeforePeriod: { ...WORK_HOURS, label: "Hours earlier that week", field: "hours" },
  paidGross: { ...PAID_MONEY, label: "Gross pay", icon: "receipt", field: "gross" },
  paidHourly: { ...PAID_MONEY, label: "Hourly pay", icon: "clock" },
  paidOvertime: { ...PAID_MONEY, label: "Overtime pay", icon: "clock" },
  paidCommission: { ...PAID_MONEY, label: "Commission paid", icon: "percent" },
  paidTips: { ...PAID_MONEY, label: "Tips paid", icon: "credit-card", field: "tips" },
  paidCashTips: { ...PAID_MONEY, label: "Cash tips reported", icon: "banknote", field: "tips" },
  paidBonus: { ...PAID_MONEY, label: "Bonus paid", icon: "gift", field: "bonus" },
  paidOther: { ...PAID_MONEY, label: "Other pay", icon: "coins", field: "bonus" },
  paidDraw: { ...PAID_MONEY, label: "Draw or top-up", icon: "wallet", field: "draw" },
  paidFee: {
    ...PAID_MONEY,
    label: "Product fee deducted",
    icon: "droplet",
    allowsNegative: false,
    field: "fees",
  },
  paidHours: {
    side: "paid",
    unit: "hours",
    label: "Hours on the stub",
    icon: "clock",
    field: "hours",
  },
};
