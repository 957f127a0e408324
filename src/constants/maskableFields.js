// Keyed by Figure.field.
export const MASKABLE_FIELDS = {
  hourlyRate: "Hourly rate",
  commissionRates: "Commission rates and tiers",
  hours: "Hours",
  sales: "Sales",
  tickets: "Ticket count",
  fees: "Fees",
  tips: "Tips",
  draw: "Draw",
  bonus: "Bonus and other pay",
  gross: "Gross pay",
};
