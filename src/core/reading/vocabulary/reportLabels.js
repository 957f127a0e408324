import { createLabelKey, matchAnywhere, matchWhole } from "./labelKeys";

export const SALES = "(sales?|revenue|rev|amount|amt|totals?|income|dollars|price)";
export const SERVICE = "(services?|svcs?|serv)";
export const RETAIL = "(retail( products?)?|products?|prod|merchandise)";
export const TIPS = "(tips?|gratuity|gratuities)";
const TIPS_SUFFIX = "(amount|amt|revenue|total|earned|received|collected|declared|owed|paid)?";
export const CARD = "(credit|debit|card|cc|charged?|non cash|transaction|paycheck)+";
const HOURS = "(hours|hrs)";
const HOURS_FORMAT = "(h|hrs|hours|decimal|h?hmm(ss)?)?";
const RECEIPT = "(ticket|tkt|receipt|invoice|transaction|trans|txn|order|sale|checkout)";
const STAFF =
  "(staff|employee|stylist|(service )?provider|team|technician|professional|artist|barber" +
  "|associate|worker|therapist)";
const UNIT_SUFFIX_PATTERN = matchAnywhere(
  "(usd|(ex|excl|excluding|before|pre) (vat|tax)|(?<=.)this (pay )?period)$",
);

const defineRules = (role, contents, ...definitions) =>
  definitions.map((definition) => {
    const { label, ...flags } = typeof definition === "string" ? { label: definition } : definition;
    return { role, contents, pattern: matchWhole(label), ...flags };
  });

const MONEY = ["money", "number"];
const ANY = ["money", "number", "date", "text", "empty"];

/**
 * A column takes the first rule that fits its header and its content. Of the columns with one role,
 * the one with the earliest rule is used.
 *
 * @type {{role: string, contents: string[], pattern: RegExp, docType?: string, isPart?: boolean,
 *   isGeneric?: boolean, isNet?: boolean, includesCash?: boolean, mayBeCount?: boolean}[]} Columns of
 *   an `isPart` rule are combined. An `isGeneric` label has its meaning only as a column header.
 */
export const REPORT_LABEL_RULES = [
  ...defineRules(
    "serviceSales",
    MONEY,
    { label: `(total )?(net ${SERVICE}|${SERVICE} net) ${SALES}*`, isNet: true },
    `(total )?${SERVICE} ${SALES}+|${SALES} (from )?${SERVICE}`,
    { label: `(total |gross )?${SERVICE} (gross )?${SALES}?`, mayBeCount: true },
  ),
  ...defineRules(
    "retailSales",
    MONEY,
    { label: `(total )?(net ${RETAIL}|${RETAIL} net) ${SALES}*`, isNet: true },
    `(total )?${RETAIL} ${SALES}+|${SALES} (from )?${RETAIL}`,
    { label: `(total |gross )?${RETAIL} (gross )?${SALES}?`, mayBeCount: true },
  ),
  ...defineRules(
    "sales",
    MONEY,
    { label: `(total )?net ${SALES}+|${SALES} (net|after discounts?)`, isNet: true },
    { label: "net|(adjusted|final|discounted) price", isGeneric: true, docType: "salesReport" },
    "(total )?(sales?|revenue) (amount|total|price)?",
    { label: "sub total|line total|ext(ended)? price", isGeneric: true, docType: "salesReport" },
    { label: "amount|amt|total price|item total", isGeneric: true, docType: "salesReport" },
    "gross (sales|revenue)",
    ...[
      `(ticket |invoice |grand )?total (amount)?|charged?|amount (paid|charged)`,
      `price|gross ${SALES}?|this period|current( period)?|value`,
    ].map((label) => ({ label, isGeneric: true, docType: "salesReport" })),
  ),
  ...defineRules(
    "tipsCard",
    MONEY,
    `(total )?(${CARD} ${TIPS}|${TIPS} (on|by)? ${CARD}s?) ${TIPS_SUFFIX}`,
    { label: `total ${TIPS} ${TIPS_SUFFIX}|${TIPS} total`, includesCash: true },
    `(net )?${TIPS}+ ${TIPS_SUFFIX}`,
  ),
  ...defineRules(
    "tipsCash",
    MONEY,
    `(total |declared |reported )?(cash ${TIPS}|${TIPS} (in )?cash) ${TIPS_SUFFIX}`,
    `declared ${TIPS}`,
  ),
  ...defineRules("productFees", MONEY, "total (back bar|product) (fees?|charges?|costs?)", {
    label:
      "(pre commission )?back bar (fees?|charges?|costs?)?|(service|invoice) deductions?" +
      "|(product|colou?r|supply|house) (fees?|charges?)|(business|shop|labor) costs?" +
      "|charge per ticket",
    isPart: true,
  }),
  ...defineRules("retailRefunds", MONEY, `${RETAIL} (refunds?|returns?)|refunded ${RETAIL}`),
  ...defineRules(
    "serviceRefunds",
    MONEY,
    `${SERVICE} refunds?|refunded ${SERVICE}`,
    "(total )?refund(s|ed)? (amount)?",
  ),
  ...defineRules("bonus", MONEY, "(total )?bonus (amount)?"),
  ...defineRules(
    "hours",
    ["number"],
    `(total )?((paid|payable|net) ${HOURS}|${HOURS} paid|paid time) ${HOURS_FORMAT}`,
    `(total )?((work(ed)?|actual|clock(ed)?) ${HOURS}|(${HOURS}|time) (worked|clocked))` +
      HOURS_FORMAT,
    `(total (${HOURS}|time)|${HOURS} total) ${HOURS_FORMAT}`,
    `(daily |shift |decimal )?${HOURS} ${HOURS_FORMAT}`,
    {
      label: `(daily |day |shift |total )?(total|duration|length|worked|actual) ${HOURS_FORMAT}`,
      isGeneric: true,
      docType: "schedule",
    },
    ...[{ suffix: HOURS }, { suffix: "", docType: "schedule" }].map(({ suffix, docType }) => ({
      label:
        "(reg(ular)?|over time|ot|double (time|ot)|dt|(non )?producti(on|ve)|admin(istrative)?" +
        `|training) ${suffix}`,
      isPart: true,
      docType,
    })),
  ),
  ...defineRules(
    "ticketCount",
    ["number"],
    ...["(ticket|receipt|transaction|order|invoice|checkout)", "(appointment|appt|visit)"].map(
      (noun) =>
        `(total|completed|closed|no|number|of)* ${noun}s (completed|closed)?` +
        `|(total )?${noun}s? (count|qty)`,
    ),
    "(total|no|number|of)* (client|guest|customer)(s|s? count|s served|s seen)",
  ),
  ...defineRules(
    "date",
    ["date"],
    `(${RECEIPT}|service|appointment|appt|business|work|shift|visit|closed?)? (date|day)` +
      "((and )?time|closed|sold|worked|of service|of sale)?",
    "(clock(ed)? in|punch in|time in|in|(shift )?start) (date|time|at)*",
    { label: "(?!.*(birth|dob|hire|print|generated|last|next)).*", isGeneric: true },
  ),
  ...defineRules("date", ["number", "text"], `(${RECEIPT}|service|work|shift)? date`),
  ...defineRules(
    "receipt",
    ["number", "text"],
    `${RECEIPT} id`,
    `${RECEIPT} (no|num|number|ref)?`,
    "(check|appointment|appt|booking|visit|payment) (id|no|number|ref)",
  ),
  ...defineRules(
    "staff",
    ["text"],
    `${STAFF} (member )?(full )?(name)?|(performed|serviced|provided) by`,
    { label: `${STAFF} (first|last) name`, isPart: true },
    "sold by|server|user( name)?",
    { label: "(full )?name|person", docType: "schedule" },
    { label: "(first|last) (name)?", isPart: true, docType: "schedule" },
  ),
  ...defineRules("staff", ["number", "text"], `${STAFF} (id|no|number|code)?`),
  ...defineRules("status", ANY, {
    label:
      `(${RECEIPT}|appointment|appt|payment|booking|shift)? (status|state)|event type` +
      "|(pay|earnings?) (code|type)|(time|hours|entry|shift) type" +
      "|(is )?(void(ed)?|cancell?ed|deleted|no show)",
    isPart: true,
  }),
  ...defineRules(
    "category",
    ["text"],
    "(item|line|line item|sales?|revenue|product)? (type|kind)|service (or )?(product|retail)",
    "(item|sales?|service|product|revenue|reporting)? (category|class)",
    "department|dept|(menu|item|product)? group|section|(itemization|transaction) type",
  ),
  ...defineRules(
    "item",
    ["text"],
    "(menu |line )?(item|service|product|or)+s? (name|description|sold)?",
    "description|treatment",
  ),
];

export function findReportRules(label) {
  const key = createLabelKey(label).replace(UNIT_SUFFIX_PATTERN, "");
  return REPORT_LABEL_RULES.filter((rule) => rule.pattern.test(key));
}
