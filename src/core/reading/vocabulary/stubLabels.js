import { findRule, matchAnywhere, matchesLabel, matchWhole } from "./labelKeys";

const YEAR = "ytd|y(?:ea)?r to da(?:te|y)|to date|this year";
const TIPS = "(?:tip(?!ped|end|le)|gratuit|grats?$)";
const GROSS_PREFIX = "(?:your|this (?:pay )?period|current|period|total)*";
const GROSS_SUFFIX = "(?:total|this (?:pay )?(?:period|check)|current|for (?:the )?period)?";

export const HOURS_LABEL_PATTERN = matchAnywhere("(hours|hrs) (worked|used|paid)?$");
export const RATE_LABEL_PATTERN = matchAnywhere("rate (of pay)?$", "per hour$");
const YEAR_TO_DATE_PATTERN = matchAnywhere(YEAR);

// The first matching rule wins. A null kind marks a figure that is never suggested.
const STUB_LABEL_RULES = [
  { kind: null, pattern: matchAnywhere(YEAR, "annual", "memo(?!rial)", "balance|bal$", "accru") },
  { kind: null, pattern: matchAnywhere("available|remaining", "average|^avg", "blended") },
  { kind: null, pattern: matchAnywhere("statement", "number$|(check|employee|voucher) (no|id)$") },
  {
    kind: "paidGross",
    pattern: matchWhole(
      `${GROSS_PREFIX} gross (pay|earnings?|wages?|income|amount|comp(ensation)?)? ${GROSS_SUFFIX}`,
      `${GROSS_PREFIX} total (pay|earn(ings?|ed)|wages|income|comp(ensation)?) ${GROSS_SUFFIX}`,
      "gross (pay|earnings)(?!.*(subject|taxable)).*",
      "(total )?(earnings|earned|pay) before tax.*",
      "(earnings?|wages) (sub)?totals?|you earned|earned this period",
    ),
  },
  {
    kind: "paidGross",
    isBareTotal: true,
    pattern: matchWhole("(current|period|grand)? totals? (this period)?", "earnings"),
  },
  {
    kind: "paidHours",
    pattern: matchWhole(
      "(total )?(paid |work(ed)? )?(hours|hrs) (worked|paid)? (this (pay )?period)?",
    ),
  },
  {
    kind: null,
    pattern: matchAnywhere("^net(?!.*comm)|net (pay|amount|check)|take home(?!.*(comm|bonus))"),
  },
  { kind: null, pattern: matchAnywhere("^(?!.*(tip|reimb|bonus)).*(taxable|subject to)") },
  {
    kind: null,
    isTax: true,
    pattern: matchAnywhere("tax(?!ab|ed)|withh|fica|medicare|soc(ial)? sec|oasdi"),
  },
  { kind: null, pattern: matchAnywhere("401k|deposit|checking|savings|check amount|insurance") },
  {
    kind: null,
    pattern: matchAnywhere("tip (credit(?!card|.*(adj|make))|allocated)|allocated tip"),
  },
  { kind: null, pattern: matchAnywhere(`${TIPS}(?!.*(after|less|net of)).*fee`) },
  { kind: null, pattern: matchAnywhere("^subtotal$", "commission (able|base|basis)") },
  {
    kind: null,
    isSales: true,
    pattern: matchWhole("(?!.*(comm|bonus|incentive)).*(sales|revenue|sold)(total)?"),
  },
  {
    kind: "paidCommission",
    pattern: matchAnywhere("comm.*(after|less|net of|(?<!rec)over(?!time)|above|in excess)"),
  },
  {
    kind: "paidFee",
    pattern: matchAnywhere(
      "back bar",
      "(prod(uct)?|colou?r|supply|supplies|chemical|shop|house)s? (bar)? (charge|chg|fee|cost|usage|ded)",
    ),
  },
  {
    kind: "paidDraw",
    isNegative: true,
    pattern: matchAnywhere(
      "draw (rec|offset|repay|pay back|deduct|revers)",
      "(less|prior|previous|recover(y|ed)( of)?|repay(ment)?( of)?) draw",
    ),
  },
  { kind: null, pattern: matchAnywhere("deduction", "contribution") },
  {
    kind: "paidDraw",
    pattern: matchAnywhere(
      "(?<!with)draw|guar(antee|$|pay)|top up|true up|comm(ission)? advance",
      "^make up (pay)?$|(wage|credit|hourly|min(imum)?) make up",
      "min(imum)? wa?ge? (adj|supp|diff)",
    ),
  },
  {
    kind: "paidOvertime",
    pattern: matchAnywhere(
      "over time|^ovt|^ot(?!h)|(hourly|comm(ission)?|flsa|weekly|daily)ot",
      "(double|dbl) time|^dt$|half time|flsa prem",
    ),
  },
  { kind: "paidCashTips", isTipsOut: true, pattern: matchWhole("tips? out") },
  {
    kind: "paidCashTips",
    pattern: matchAnywhere("credtipn", `${TIPS}.*(already|paid out)`, "(card|cc) tips? paid$"),
  },
  {
    kind: "paidTips",
    pattern: matchAnywhere(`^(?=.*${TIPS}).*(card|cc|cred|charge|non cash|paycheck|owed)`),
  },
  { kind: "paidCashTips", pattern: matchAnywhere(`^(?=.*${TIPS}).*(cash|report|rptd?|declar)`) },
  { kind: "paidTips", pattern: matchAnywhere(TIPS) },
  { kind: "paidBonus", pattern: matchAnywhere("bonus|^bon$|bns|incentive|spiff|award|contest") },
  { kind: "paidCommission", pattern: matchAnywhere("comm(?!ut|un|ent)|comission|productivity") },
  {
    kind: "paidOther",
    pattern: matchAnywhere(
      "holiday|^hol$|vacation|^vac|sick|^pto|paid time|personal (day|time)|bereave|jury|leave",
      "training|education|meeting|retro|reimb|mileage|stipend|tuition|allowance|severance",
      "(deferred|back|other|misc) (pa|earn)",
    ),
  },
  {
    kind: "paidHourly",
    pattern: matchAnywhere(
      "regular|^reg(?!is|ion)|hourly|hrly|salar(y|ied)|straight time|^normal",
      "^base(pay|wage|h|$)|^wages?$|^(floor|service|production|non production|admin) (hours|hrs)",
    ),
  },
  {
    kind: "paidCommission",
    needsEarningsSection: true,
    pattern: matchWhole("(services?|svcs?|retail|products?) (pay|earnings|com|tier.)?"),
  },
];

const COMMISSION_TYPE_RULES = [
  { commissionType: null, pattern: matchAnywhere("(serv|svc).*(retail|product(?!iv))") },
  {
    commissionType: "retail",
    pattern: matchAnywhere("retail|^ret(?!ro)|rtl|prod(?!ucti)|merch|take home"),
  },
  { commissionType: "service", pattern: matchAnywhere("serv|svc|srv") },
];

const SECTION_RULES = [
  { section: "yearToDate", pattern: matchWhole(`.?.?.?.?(${YEAR}) (totals?|summary|earnings)?`) },
  {
    section: "current",
    pattern: matchWhole("current (pay)? (period)?", "this (pay)? (period|check)"),
  },
  {
    section: "mixed",
    pattern: matchWhole("earnings? (and|taxes)+ (deductions|taxes)", "(pay|check)? summary"),
  },
  {
    section: "earnings",
    pattern: matchWhole(
      "(employee|your|current|gross|hours (and)?|other|additional)? (earnings?|income|wages)" +
        "(and hours|and tips|type|code|description|details?|breakdown|this period)?",
      "pay (types?|items?|codes?|components?|description|details|breakdown)?",
      "compensation|what you earned|gross pay (breakdown|details)",
    ),
  },
  {
    section: "information",
    pattern: matchWhole(
      "(employer|company)(paid)? (tax|contrib|benefit).*|other benefits.*|(other)? information",
      "(paid)? time off.*|.*(policy|balances|accruals?)|leave.*|memo.*|.*information(al)? only.*",
      "direct deposits?.*|.*distributions?|payment method|important notes|non cash earnings",
      "(sales|production|performance|commission) (summary|basis|calculation|details?|worksheet)",
    ),
  },
  {
    section: "deductions",
    pattern: matchWhole(
      "(employee|statutory|voluntary|other|(pre|post|after) tax|tax(es)? (and)?|salon)*" +
        "(deductions?|taxes|withholdings?|adjustments? to net pay) (withheld|and.*|type|code)?",
    ),
  },
];

const AMOUNT = "(?:amount|amt|totals?|pay|paid|earnings?|earned|wages|gross|dollars)";
const HOURS = "(?:hours|hrs|units?|qty|quantity)";

// Unanchored, because a recognizer can join adjacent headers into one phrase.
export const STUB_COLUMN_RULES = [
  {
    role: "yearToDate",
    pattern: matchAnywhere(`(?:total to date|${YEAR})(?:${AMOUNT}|${HOURS})?`),
  },
  { role: "rate", pattern: matchAnywhere("(?:current|pay|hourly|comm)? rate (?:pct|miles)?|pct") },
  {
    role: "hours",
    pattern: matchAnywhere(`(?:curr(?:ent)?|total|no)? ${HOURS} (?:(?:or)?${HOURS}|worked|paid)?`),
  },
  { role: "basis", pattern: matchAnywhere("(?:sales|basis|base|revenue|volume)+ (?:amount)?") },
  {
    role: "current",
    pattern: matchAnywhere(
      `(?:curr(?:ent)? (?:period)?|this (?:pay)? (?:period|check)|this pay) ${AMOUNT}?`,
    ),
  },
  { role: "amount", pattern: matchAnywhere(`(?:gross|total)? ${AMOUNT} (?:paid)?`) },
  { role: "label", pattern: matchAnywhere("description|type|code|item") },
];

export const isYearToDate = (label) => matchesLabel(YEAR_TO_DATE_PATTERN, label);

export const findStubRule = (label) => findRule(STUB_LABEL_RULES, label);

export const findSection = (label) => findRule(SECTION_RULES, label)?.section ?? null;

export function findCommissionType(label) {
  return findRule(COMMISSION_TYPE_RULES, label)?.commissionType ?? null;
}
