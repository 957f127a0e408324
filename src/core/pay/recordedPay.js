import { PAY_LINES } from "../../constants/payLines";
import { groupBy } from "../../helpers/collections";
import { sumEntryValues, sumKind } from "../entries/entryValues";
import { COMMISSION_LINE_IDS } from "./lines/rules";

// Holds commission that could belong to either line. It is never apportioned.
export const UNTAGGED_COMMISSION = "untaggedCommission";

const LINE_IDS_BY_PAID_KIND = Object.fromEntries(
  Object.entries(PAY_LINES)
    .filter(([, { paidKind }]) => paidKind)
    .map(([id, { paidKind }]) => [paidKind, id]),
);
const KINDS_OUTSIDE_EARNINGS = ["paidGross", "paidFee"];

/**
 * @typedef {object} RecordedPay
 * @property {Map<string, Entry[]>} entriesByLineId
 * @property {number|null} grossCents
 * @property {number|null} unitemizedCents Gross less the earnings lines; 0 when they add up.
 */

function getCommissionLineId(entry, applicableLineIds) {
  if (entry.commissionType !== null) return `${entry.commissionType}Commission`;
  const lineIds = COMMISSION_LINE_IDS.filter((id) => applicableLineIds.includes(id));
  return lineIds.length > 1 ? UNTAGGED_COMMISSION : (lineIds[0] ?? "serviceCommission");
}

export function collectRecordedPay(entries, applicableLineIds) {
  const paidEntries = entries.filter((entry) => entry.kind in LINE_IDS_BY_PAID_KIND);
  const earningsEntries = paidEntries.filter(
    (entry) => !KINDS_OUTSIDE_EARNINGS.includes(entry.kind),
  );
  const grossCents = sumKind(paidEntries, "paidGross");
  return {
    entriesByLineId: groupBy(paidEntries, (entry) =>
      entry.kind === "paidCommission"
        ? getCommissionLineId(entry, applicableLineIds)
        : LINE_IDS_BY_PAID_KIND[entry.kind],
    ),
    grossCents,
    unitemizedCents: grossCents === null ? null : grossCents - sumEntryValues(earningsEntries),
  };
}

export function selectRecordedEntries(recordedPay, lineIds) {
  return lineIds.flatMap((id) => recordedPay.entriesByLineId.get(id) ?? []);
}
