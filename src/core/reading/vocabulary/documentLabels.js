import { createLabelKey, findRule, matchAnywhere } from "./labelKeys";

// Each pattern that occurs in a document is one point for its type.
const DOC_TYPE_TERMS = {
  payStub: [
    "pay (stub|slip|statement|check|advice)|earnings statement",
    "net (pay|check|income)|take home",
    "net pay|take home",
    "gross (pay|earnings|wages)|total earnings",
    "medicare|fica|social security",
    "federal|fed (tax|inc)|withh",
    "ytd|year to date",
    "deductions",
  ],
  salesReport: [
    "(sales|commission|performance|productivity) (report|summary|by)",
    "(service|net|gross|total)s? (sales|revenue|price)",
    "retail|product",
    "ticket|receipt|invoice|transaction|order",
    "client|guest|customer|appointment",
    "sales|revenue|service",
  ],
  schedule: [
    "time (card|sheet|clock|entries|tracking)|attendance|hours report",
    "(clock(ed)?|punch|time) in|in (date|time)|start time",
    "(clock(ed)?|punch|time) out|out (date|time)|end time|in out",
    "break|shift",
    "hours|hrs|duration",
  ],
};
const DOC_TYPE_RULES = Object.entries(DOC_TYPE_TERMS).map(([docType, terms]) => ({
  docType,
  patterns: terms.map((term) => matchAnywhere(term)),
}));

// Matched against the end of the text that precedes a date.
const DATE_LABEL_RULES = [
  { field: null, pattern: matchAnywhere("(hire|birth|print|generated|run|effective|next).*$") },
  { field: null, pattern: matchAnywhere("commission (period|dates)$") },
  {
    field: "periodStart",
    pattern: matchAnywhere("(beg(in(ning|s)?)?|start(ing|s)?|from) (date|on)?$"),
  },
  {
    field: "periodEnd",
    pattern: matchAnywhere("(end(ing|ed|s)?|through|thru|^to|period to|^ppe) (date|on)?$"),
  },
  {
    field: "payDate",
    pattern: matchAnywhere(
      "(pay(ment|check)?|check|cheque|chk|advice|deposit|issue) (date|day)$",
      "(paid|deposited|issued) (on)?$|date of (pay(ment)?|check)$",
    ),
  },
  { field: "period", pattern: matchAnywhere("period|pay record|range|dates|week") },
];

export function proposeDocType(text) {
  const key = createLabelKey(text);
  let best = { docType: "other", score: 0 };
  for (const { docType, patterns } of DOC_TYPE_RULES) {
    const score = patterns.filter((pattern) => pattern.test(key)).length;
    if (score > best.score) best = { docType, score };
  }
  return best.docType;
}

export const findDateRule = (label) => findRule(DATE_LABEL_RULES, label);
