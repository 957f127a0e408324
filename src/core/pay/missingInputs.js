import { ENTRY_KINDS } from "../../constants/entryKinds";
import { toEntryDates } from "../entries/entryDates";
import { formatValue, getEntryValue, hasKind } from "../entries/entryValues";
import { formatWindow } from "./windows";

export const FIXES = {
  editAgreement: { type: "editAgreement", label: "Review pay terms" },
  editPeriod: { type: "editPeriod", label: "Edit this period" },
  viewEntries: { type: "viewEntries", label: "Review entries" },
};

const MISSING_KIND_MESSAGES = {
  hours: "Your terms depend on the hours you worked.",
  serviceSales: "Your commission depends on your service sales.",
  retailSales: "Retail commission depends on your retail sales.",
  ticketCount: "Your product fee is charged per ticket, so commission depends on the count.",
  productFees: "Commission depends on the product fees you were charged.",
  tipsCard: "Your tips come through payroll, so they are part of expected pay.",
  tipsCash: "Your cash tips come through payroll, so they are part of expected pay.",
  draw: "Your earnings are weighed against the draw you were promised.",
  drawBalance: "Earnings above the draw repay the balance you started this period with.",
  bonus: "The stub pays a bonus. Add the bonus you expected.",
  otherPay: "The stub has holiday, sick or other pay. Add the amount you expected.",
  hoursBeforePeriod:
    "This period starts partway through a workweek. Hours from earlier that week count toward overtime.",
  paidGross: "The gross pay on your stub is what expected pay is compared with.",
};

export function createAddEntryFix(kind, dates = { date: null, throughDate: null }) {
  return {
    type: "addEntry",
    label: `Add ${ENTRY_KINDS[kind].label.toLowerCase()}`,
    kind,
    ...dates,
  };
}

export function createMissingKind(kind) {
  const { label } = ENTRY_KINDS[kind];
  return {
    id: kind,
    kind,
    label,
    message: MISSING_KIND_MESSAGES[kind],
    fix: createAddEntryFix(kind),
  };
}

export function createMissingKindInWindow(kind, range) {
  return {
    ...createMissingKind(kind),
    id: `${kind}:${range.startDate}`,
    label: `${ENTRY_KINDS[kind].label} for ${formatWindow(range)}`,
    fix: createAddEntryFix(kind, toEntryDates(range)),
  };
}

export function createMissingDates(entry) {
  const kindLabel = ENTRY_KINDS[entry.kind].label.toLowerCase();
  const valueText = formatValue(entry.kind, getEntryValue(entry));
  return {
    id: `dates:${entry.id}`,
    kind: null,
    label: `Dates for ${kindLabel}`,
    message: `Your terms depend on when the work was done, and ${valueText} is entered as one total.`,
    fix: { type: "splitEntry", label: "Split the total", entryId: entry.id },
  };
}

// A cause of "Not computable" that is not an absent entry.
export function createBlocker(id, label, message, fix) {
  return { id, kind: null, label, message, fix };
}

export function mergeMissing(missingLists) {
  return [...new Map(missingLists.flat().map((missing) => [missing.id, missing])).values()];
}

export function findMissingKinds(entries, requiredKinds) {
  return requiredKinds.filter((kind) => !hasKind(entries, kind)).map(createMissingKind);
}
