import { ENTRY_KINDS } from "../../constants/entryKinds";

export const REPORT_KINDS = [
  "serviceSales",
  "retailSales",
  "ticketCount",
  "hours",
  "tipsCard",
  "tipsCash",
  "productFees",
  "serviceRefunds",
  "retailRefunds",
  "bonus",
];

export const COLUMN_ROLE_CHOICES = [
  { value: "ignore", label: "Not used" },
  { value: "date", label: "Date" },
  { value: "staff", label: "Staff name" },
  { value: "sales", label: "Sales (services and retail together)" },
  ...REPORT_KINDS.map((kind) => ({ value: kind, label: ENTRY_KINDS[kind].label })),
  { value: "receipt", label: "Ticket or receipt number" },
  { value: "category", label: "Type or category" },
  { value: "item", label: "Item" },
  { value: "status", label: "Status or void" },
];

// Returns null for a role whose cells are not figures.
export function getRoleUnit(role) {
  return role === "sales" ? "money" : (ENTRY_KINDS[role]?.unit ?? null);
}
