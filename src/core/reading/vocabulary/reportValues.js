// Words in the cells and headings of a report, as opposed to its column names.
import { findRule, matchAnywhere, matchWhole } from "./labelKeys";
import { CARD, RETAIL, SALES, SERVICE, TIPS } from "./reportLabels";

// Values of a type or category column, and the headings of a report's sections.
const SALE_TYPE_RULES = [
  { kind: "serviceSales", pattern: matchWhole(`${SERVICE} (${SALES}|add ons?)?`, "add ons?") },
  { kind: "retailSales", pattern: matchWhole(`${RETAIL} (${SALES}|items?)?`, "retail.*|.*retail") },
  { kind: "tipsCash", pattern: matchWhole(`cash ${TIPS}`) },
  { kind: "tipsCard", pattern: matchWhole(`(${CARD})? ${TIPS}`) },
  { kind: "retailRefunds", pattern: matchWhole(`${RETAIL} (refund|return)s?`) },
  { kind: "serviceRefunds", pattern: matchWhole(`${SERVICE}? refunds?`) },
  {
    kind: null,
    pattern: matchWhole(
      "(gift (card|cert(ificate)?)|voucher|package|membership|deposit)s? (sales?)?",
      "(sales )?tax(es)?|(cancellation|no show|booking)? fees?|payments?|void(ed)?",
    ),
  },
];

// Values of a status or type column.
const ROW_STATUS_RULES = [
  {
    status: "void",
    pattern: matchAnywhere("^(is|late)?(void|cancel|deleted|no show|declined|failed)(?!.*fee)"),
  },
  { status: "refunded", pattern: matchWhole("(fully )?refunded") },
  { status: "refund", pattern: matchWhole("refund|return") },
  {
    status: "notWorked",
    pattern: matchWhole(
      "(pto|vacation|sick|(paid )?time off|unpaid (break|lunch|meal|leave)).*",
      "(lunch|meal)? break|lunch",
    ),
  },
  { status: "sale", pattern: matchWhole("sale|payment") },
];

export const AFFIRMATIVE_PATTERN = /^(true|yes|y|t|x|1)$/i;
export const TOTAL_PATTERN = /^((grand|sub|report|overall)[ -]?)?totals?( ?for.*| ?[:(-].*)?$/i;
// Product names can match too ("Total Results Shampoo"), so a match needs other evidence.
export const POSSIBLE_TOTAL_PATTERN =
  /^(grand ?|sub[ -]?)?total|totals?:?$|^(sum|average|avg|all)\b/i;
const STAFF_HEADING_PATTERN =
  /^(?:staff|employee|stylist|provider|team|technician)(?: ?member)?(?: ?name)? ?: ?(\D.*)$/i;
export const SALON_TERM_PATTERN = matchAnywhere(
  "hair|cut|colou?r|styl|treatment|wax|nail|skin|care|salon|studio|week|report|summary|sales",
  "service|product|total|time|page|note",
);

// Returns "" for "Staff: All", and null for text that is not such a heading.
export function findHeadingStaffName(text) {
  return STAFF_HEADING_PATTERN.exec(text)?.[1].replace(/^all\b.*/i, "") ?? null;
}

export const findRowStatus = (label) => findRule(ROW_STATUS_RULES, label)?.status ?? null;

export const findSaleTypeRule = (label) => findRule(SALE_TYPE_RULES, label);
