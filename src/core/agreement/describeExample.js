import { ENTRY_DEFAULTS, PERIOD_DEFAULTS } from "../../constants/recordDefaults";
import { formatCents, formatCompactCents } from "../../helpers/money";
import { formatList } from "../../helpers/text";
import { toValueFields } from "../entries/entryValues";
import { calculateExpectedPay, sumLineCents } from "../pay/calculateExpectedPay";

const EXAMPLES_BY_WINDOW = {
  period: {
    suffix: "",
    values: { serviceSales: 300_000, hours: 40, ticketCount: 40, productFees: 15_000 },
  },
  week: {
    suffix: " in a week",
    values: { serviceSales: 150_000, hours: 32, ticketCount: 20, productFees: 7500 },
  },
  day: {
    suffix: " in a day",
    values: { serviceSales: 40_000, hours: 8, ticketCount: 5, productFees: 2000 },
  },
};

const PHRASE_FORMATTERS = {
  serviceSales: (cents) => `${formatCompactCents(cents)} of services`,
  hours: (hours) => `${hours} hours`,
  ticketCount: (count) => `${count} tickets`,
  productFees: (cents) => `${formatCompactCents(cents)} of product fees`,
};

// Runs the real calculation on round figures. Returns null when no tier covers them.
export function describeExample(terms) {
  const { suffix, values } = EXAMPLES_BY_WINDOW[terms.window];
  const { lines, addends } = calculateExpectedPay({
    agreement: { ...terms, drawMode: "none" },
    period: { ...PERIOD_DEFAULTS, startDate: terms.effectiveFrom, endDate: terms.effectiveFrom },
    entries: Object.entries(values).map(([kind, value]) => ({
      ...ENTRY_DEFAULTS,
      kind,
      ...toValueFields(kind, value),
    })),
    omittedLineIds: ["retailCommission", "tips", "overtime"],
  });
  const earnedCents = sumLineCents(addends);
  if (earnedCents === null || lines.length === 0) return null;

  const usedKinds = lines.flatMap((line) => line.entries).map((entry) => entry.kind);
  const phrases = Object.keys(values)
    .filter((kind) => usedKinds.includes(kind))
    .map((kind) => PHRASE_FORMATTERS[kind](values[kind]));
  return `On ${formatList(phrases)}${suffix} you'd earn ${formatCents(earnedCents)}.`;
}
