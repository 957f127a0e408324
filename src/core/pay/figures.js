import { ENTRY_KINDS } from "../../constants/entryKinds";

// Figure constructors. `value` is a number or a Fraction.
export const toMoneyFigure = (value, field = null) => ({
  unit: "money",
  value: Number(value),
  field,
});
export const toHoursFigure = (value) => ({ unit: "hours", value: Number(value), field: "hours" });
export const toTicketsFigure = (value) => ({ unit: "count", value, field: "tickets" });
export const toPercentFigure = (value, field = "commissionRates") => ({
  unit: "percent",
  value,
  field,
});
export const toSalesFigure = (value) => toMoneyFigure(value, "sales");
export const toHourlyRateFigure = (value) => toMoneyFigure(value, "hourlyRate");

export function toEntryFigure(kind, value) {
  const { unit, field = null } = ENTRY_KINDS[kind];
  return { unit, value, field };
}
