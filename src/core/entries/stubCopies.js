import { getEntryValue, isCounted, sumKind, toValueFields } from "./entryValues";

// The work kinds for which she may use the stub's figure.
const STUB_KINDS_BY_WORK_KIND = {
  hours: "paidHours",
  tipsCard: "paidTips",
  tipsCash: "paidCashTips",
  bonus: "paidBonus",
  otherPay: "paidOther",
};

// null when the stub has no positive figure for `workKind`.
export function getStubValue(entries, workKind) {
  const stubValue = sumKind(entries.filter(isCounted), STUB_KINDS_BY_WORK_KIND[workKind]);
  return stubValue > 0 ? stubValue : null;
}

// A copy follows its stub, or else a corrected stub would differ from a figure she never entered.
// A copy that was split cannot follow, so it is removed and becomes a missing input again.
export function syncStubCopies(entries) {
  const copies = entries.filter((entry) => entry.copiedFromStub);
  return entries.flatMap((entry) => {
    if (!entry.copiedFromStub) return entry;
    const stubValue = getStubValue(entries, entry.kind);
    const copiedValue = sumKind(copies, entry.kind);
    if (stubValue === copiedValue) return entry;
    const canFollow = stubValue !== null && getEntryValue(entry) === copiedValue;
    return canFollow ? { ...entry, ...toValueFields(entry.kind, stubValue) } : [];
  });
}
