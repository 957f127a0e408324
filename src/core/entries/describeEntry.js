import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { ORIGIN_IDS } from "../../constants/origins";

const TYPED_ORIGIN_LABELS = {
  [ORIGIN_IDS.typedLog]: "your daily log",
  [ORIGIN_IDS.typedTotal]: "your typed total",
  [ORIGIN_IDS.stubCopy]: "the stub's figure",
};

const COMMISSION_TYPE_LABELS = { service: "Service commission", retail: "Retail commission" };

export function describeOrigin(entry, sources) {
  if (entry.sourceId === null) return TYPED_ORIGIN_LABELS[entry.originId] ?? "your typed stub";
  const source = sources.find(({ id }) => id === entry.sourceId);
  return source ? `the ${DOCUMENT_TYPES[source.docType].label.toLowerCase()}` : "a document";
}

export function getEntryLabel({ kind, commissionType }) {
  return (
    (kind === "paidCommission" && COMMISSION_TYPE_LABELS[commissionType]) || ENTRY_KINDS[kind].label
  );
}

const MAX_LISTED_ROWS = 8;

export function describeSourceRows(rowNumbers) {
  if (!rowNumbers?.length) return null;
  const hiddenCount = rowNumbers.length - MAX_LISTED_ROWS;
  const suffix = hiddenCount > 0 ? ` and ${hiddenCount} more` : "";
  return `${rowNumbers.length === 1 ? "Row" : "Rows"} ${rowNumbers.slice(0, MAX_LISTED_ROWS).join(", ")}${suffix}`;
}
