import { LIMITS } from "../../constants/limits";
import { ENTRY_DEFAULTS } from "../../constants/recordDefaults";
import { sumBy } from "../../helpers/collections";
import { formatCents } from "../../helpers/money";
import { formatPercent } from "../../helpers/numbers";
import { listWeighedCommissionIds } from "../agreement/terms";
import { hasSeparateCommissionDates } from "../entries/entryDates";
import { filterByKind, isCounted, sumEntryValues } from "../entries/entryValues";
import { roundHalfUp } from "./arithmetic";
import { selectInputEntries } from "./calculateLine";
import { hourlyRule } from "./lines/hourly";
import { retailCommissionRule } from "./lines/retailCommission";
import { serviceCommissionRule } from "./lines/serviceCommission";
import { findUnassignableEntries, formatWindow, selectWindowEntries } from "./windows";

const SERVICES = {
  rule: serviceCommissionRule,
  kind: "serviceSales",
  name: "services",
  tiersTerm: "tiers",
};
const RETAIL = {
  rule: retailCommissionRule,
  kind: "retailSales",
  name: "retail",
  tiersTerm: "retailTiers",
};

// The rule's window that holds `today` (or the nearest one), or null if it cannot be calculated.
function getCurrentWindow(rule, context, today) {
  if (!rule.isApplicable(context) || rule.findMissing(context).length > 0) return null;
  const ranges = rule.listWindows(context);
  const inputEntries = selectInputEntries(rule, context);
  if (findUnassignableEntries(inputEntries, ranges).length > 0) return null;

  const range = ranges.find(({ endDate }) => endDate >= today) ?? ranges.at(-1);
  const entries = selectWindowEntries(inputEntries, range, ranges);
  function calculateWithEntries(addedEntries) {
    const result = rule.calculateWindow(context, [...entries, ...addedEntries], range);
    return result.missing
      ? null
      : { cents: roundHalfUp(result.amount), tierIndex: result.tierIndex };
  }
  const current = calculateWithEntries([]);
  return (
    current && {
      ...current,
      entries,
      prefix: ranges.length > 1 ? `${formatWindow(range)}: ` : "",
      addSales: (kind, amountCents) =>
        calculateWithEntries([{ ...ENTRY_DEFAULTS, kind, amountCents }]),
    }
  );
}

// Binary search for the least added sales that satisfy `isReached`. A null result lies past a
// closed last tier, so it bounds the search from above.
function findRequiredSales(currentWindow, kind, isReached) {
  let lowerCents = 0;
  let upperCents = LIMITS.maxAmountCents;
  while (upperCents - lowerCents > 1) {
    const middleCents = Math.floor((lowerCents + upperCents) / 2);
    const result = currentWindow.addSales(kind, middleCents);
    if (result === null || isReached(result)) upperCents = middleCents;
    else lowerCents = middleCents;
  }
  const result = currentWindow.addSales(kind, upperCents);
  return result !== null && isReached(result) ? { ...result, salesCents: upperCents } : null;
}

function describeNextTier({ rule, kind, name, tiersTerm }, context, today) {
  const current = getCurrentWindow(rule, context, today);
  const next =
    current && findRequiredSales(current, kind, ({ tierIndex }) => tierIndex > current.tierIndex);
  if (!next) return null;
  const rateText = formatPercent(context.agreement[tiersTerm][next.tierIndex].ratePct);
  const gainText =
    next.cents > current.cents
      ? ` and adds ${formatCents(next.cents - current.cents)} of commission`
      : "";
  return `${current.prefix}${formatCents(next.salesCents)} more in ${name} reaches the ${rateText} tier${gainText}.`;
}

function describeBreakEven(context, today) {
  const weighedIds = listWeighedCommissionIds(context.agreement);
  if (weighedIds.length === 0 || hasSeparateCommissionDates(context.period)) return null;
  const weighsRetail = weighedIds.includes(RETAIL.rule.id) && RETAIL.rule.isApplicable(context);
  const rules = [hourlyRule, SERVICES.rule, ...(weighsRetail ? [RETAIL.rule] : [])];
  const currentWindows = rules.map((rule) => getCurrentWindow(rule, context, today));
  if (currentWindows.includes(null)) return null;

  const [hourly, services, ...otherCommissions] = currentWindows;
  if (hourly.cents === 0) return null;
  const targetCents = hourly.cents - sumBy(otherCommissions, ({ cents }) => cents);
  if (services.cents > targetCents) {
    return `${hourly.prefix}Commission is ${formatCents(services.cents - targetCents)} ahead of your hourly pay so far.`;
  }
  const breakEven = findRequiredSales(services, SERVICES.kind, ({ cents }) => cents > targetCents);
  if (!breakEven) return null;
  const totalSalesCents =
    sumEntryValues(filterByKind(services.entries, SERVICES.kind)) + breakEven.salesCents;
  return `${hourly.prefix}Commission overtakes your hourly pay so far at ${formatCents(totalSalesCents)} in services, ${formatCents(breakEven.salesCents)} from here.`;
}

// Sentences about the next tier and the greater-of break-even, at the hours and tickets logged.
export function forecastPeriod({ agreement, period, entries }, today) {
  if (!agreement) return [];
  const context = { agreement, period, entries: entries.filter(isCounted) };
  return [
    describeBreakEven(context, today),
    describeNextTier(SERVICES, context, today),
    describeNextTier(RETAIL, context, today),
  ].filter(Boolean);
}
