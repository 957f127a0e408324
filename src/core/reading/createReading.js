import { ENTRY_KINDS } from "../../constants/entryKinds";
import { groupBy, sumBy } from "../../helpers/collections";
import { formatHours, sumHours } from "../../helpers/hours";
import { formatCents } from "../../helpers/money";

/** @returns {Reading} */
export function createReading({ candidates = [], checks = [], ...fields }) {
  const failedChecks = candidates
    .map(({ details }, candidateIndex) => ({ ...details.check, candidateIndex }))
    .filter(({ isConsistent }) => isConsistent === false);
  const allChecks = [
    ...checks.map((check) => ({ candidateIndex: null, ...check })),
    ...failedChecks,
  ];
  return {
    docType: "other",
    periodStart: null,
    periodEnd: null,
    payDate: null,
    candidates,
    checks: [...groupBy(allChecks, ({ message }) => message).values()].map(([check]) => check),
    sheetNames: [],
    questions: [],
    staffNames: [],
    staffName: null,
    columns: [],
    isSalesUndivided: false,
    retailChoices: { categories: [], items: [] },
    excludedRows: [],
    unreadableCells: [],
    ...fields,
  };
}

/** @returns {Candidate} */
export function createCandidate({ kind = null, value = null, details, ...fields }) {
  const isMoney = ENTRY_KINDS[kind]?.unit === "money";
  return {
    parsedCents: isMoney ? value : null,
    parsedQuantity: isMoney ? null : value,
    bbox: null,
    pageNumber: null,
    proposedKind: kind,
    ...fields,
    details: {
      rowBbox: null,
      commissionType: null,
      date: null,
      check: null,
      totalOfIndexes: [],
      likelyKind: null,
      ...details,
    },
  };
}

export function sumValues(kind, items) {
  if (ENTRY_KINDS[kind].unit !== "hours") return sumBy(items, (item) => item.value);
  return sumHours(items.map((item) => item.value));
}

export function formatValue(kind, value) {
  const formatters = { money: formatCents, hours: formatHours, count: String };
  return formatters[ENTRY_KINDS[kind].unit](value);
}
