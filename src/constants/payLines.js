// In display order. `field` is the maskable field that a line's own amounts disclose.
export const PAY_LINES = {
  hourly: { label: "Hourly pay", icon: "clock", paidKind: "paidHourly" },
  overtime: { label: "Overtime", icon: "clock", paidKind: "paidOvertime" },
  serviceCommission: { label: "Service commission", icon: "scissors", paidKind: "paidCommission" },
  retailCommission: {
    label: "Retail commission",
    icon: "shopping-bag",
    paidKind: "paidCommission",
  },
  drawShortfall: { label: "Draw shortfall", icon: "wallet", field: "draw", isInformation: true },
  drawRecovered: { label: "Draw repaid", icon: "wallet", field: "draw", isInformation: true },
  drawPaid: { label: "Draw or top-up", icon: "wallet", field: "draw", paidKind: "paidDraw" },
  tips: { label: "Tips", icon: "credit-card", field: "tips", paidKind: "paidTips" },
  cashTips: { label: "Cash tips", icon: "banknote", field: "tips", paidKind: "paidCashTips" },
  bonus: { label: "Bonus", icon: "gift", field: "bonus", paidKind: "paidBonus" },
  otherPay: { label: "Other pay", icon: "coins", field: "bonus", paidKind: "paidOther" },
  productFee: {
    label: "Product fee deducted",
    icon: "droplet",
    field: "fees",
    paidKind: "paidFee",
  },
  notItemized: { label: "Not itemized", icon: "circle-help" },
  gross: { label: "Total gross", icon: "receipt", field: "gross", paidKind: "paidGross" },
};
