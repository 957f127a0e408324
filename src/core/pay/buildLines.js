import { PAY_LINES } from "../../constants/payLines";
import { removeDuplicates } from "../../helpers/collections";
import { capitalizeFirst, formatList } from "../../helpers/text";
import { isDailyEntry } from "../entries/entryDates";
import { sumEntryValues } from "../entries/entryValues";
import {
  listAddendLineIds,
  selectAddends,
  sumComputableCents,
  sumLineCents,
} from "./calculateExpectedPay";
import { toMoneyFigure } from "./figures";
import { GREATER_OF_ID } from "./lines/greaterOf";
import { COMMISSION_LINE_IDS } from "./lines/rules";
import { mergeMissing } from "./missingInputs";
import { selectRecordedEntries, UNTAGGED_COMMISSION } from "./recordedPay";
import { groupLineIds } from "./subtotalGroups";
import { formatWindow } from "./windows";

export const REMARKS = {
  notInAgreement: "Not in your agreement",
  noCommission: "No commission expected on this check",
  notOnStub: "Not on the stub",
  partlyRecorded: "Only part of this is recorded",
  information: "For information, not a difference",
  restsOnStub: "Rests on the stub's figure",
  notChecked: "Not checked: it rests on the stub's own figure",
  reportedForTax: "Reported for tax, not checked",
  belowGross: "Deducted after gross pay",
  notItemized: "In the stub's gross, but on none of its recorded lines",
};

function createLine(id, fields) {
  return {
    id,
    label: PAY_LINES[id]?.label,
    field: PAY_LINES[id]?.field ?? null,
    expected: null,
    recorded: null,
    difference: null,
    missing: [],
    steps: [],
    entryIds: [],
    remark: null,
    dayCount: null,
    parts: [],
    windows: [],
    ...fields,
  };
}

const listIds = (records) => records.map((record) => record.id);
const sumOrNull = (entries) => (entries.length > 0 ? sumEntryValues(entries) : null);

function addDifference(line) {
  const isComparable = line.expected !== null && line.recorded !== null;
  return { ...line, difference: isComparable ? line.recorded - line.expected : null };
}

// One window supplies the line's steps; several are listed individually.
function describeArithmetic({ windows }) {
  if (windows.length <= 1) return { steps: windows[0]?.steps ?? [], windows: [] };
  return {
    steps: [],
    windows: windows
      .filter((range) => range.cents !== 0 || range.startDate !== range.endDate)
      .map((range) => ({
        label: `${formatWindow(range)}${range.isCut ? " (week cut at the period's edge)" : ""}`,
        expected: range.cents,
        steps: range.steps,
      })),
  };
}

function countLoggedDays(entries) {
  const isDailyLog = entries.length > 0 && entries.every(isDailyEntry);
  return isDailyLog ? new Set(entries.map((entry) => entry.date)).size : null;
}

function getRemark(id, expectedLine, recorded) {
  if (PAY_LINES[id].isInformation) return REMARKS.information;
  if (id === "productFee") return REMARKS.belowGross;
  const { entries, cents } = expectedLine;
  if (entries.some((entry) => entry.kind === "paidCashTips")) return REMARKS.reportedForTax;
  if (!entries.some((entry) => entry.copiedFromStub)) return null;
  const isCopiedAmount = entries.every(
    (entry) => entry.copiedFromStub && entry.amountCents !== null,
  );
  return isCopiedAmount && cents === recorded ? REMARKS.notChecked : REMARKS.restsOnStub;
}

// Both sides of one line, before any comparison.
function buildUncomparedLine(id, { period, expectedPay, recordedPay }) {
  const expectedLine = expectedPay.lines.find((line) => line.id === id);
  const recordedEntries = selectRecordedEntries(recordedPay, [id]);
  const recorded = sumOrNull(recordedEntries);
  if (!expectedLine) {
    const isDeferred = period.noCommission && COMMISSION_LINE_IDS.includes(id);
    const remark = isDeferred ? REMARKS.noCommission : REMARKS.notInAgreement;
    return createLine(id, { expected: 0, recorded, remark, entryIds: listIds(recordedEntries) });
  }
  return createLine(id, {
    ...describeArithmetic(expectedLine),
    expected: expectedLine.cents,
    recorded,
    missing: expectedLine.missing,
    entryIds: removeDuplicates(listIds([...expectedLine.entries, ...recordedEntries])),
    remark: getRemark(id, expectedLine, recorded),
    dayCount: countLoggedDays(expectedLine.entries),
  });
}

function compareLine(line, recordedPay) {
  if ([REMARKS.information, REMARKS.notChecked, REMARKS.reportedForTax].includes(line.remark))
    return line;
  const isAbsentFromStub = line.recorded === null && recordedPay.unitemizedCents === 0;
  return addDifference(
    isAbsentFromStub ? { ...line, recorded: 0, remark: REMARKS.notOnStub } : line,
  );
}

function getAddendLabel(addend) {
  return addend.id === GREATER_OF_ID
    ? "Greater of hourly or commission"
    : PAY_LINES[addend.id].label;
}

function createAddendSteps(addends) {
  return addends
    .filter((addend) => addend.cents !== null)
    .map((addend) => [
      `${getAddendLabel(addend)}: `,
      toMoneyFigure(addend.cents, PAY_LINES[addend.id]?.field),
    ]);
}

function getSubtotalLabel(addends) {
  const hasBothCommissions = COMMISSION_LINE_IDS.every((id) => listIds(addends).includes(id));
  const labels = addends.map((addend) => {
    if (hasBothCommissions && COMMISSION_LINE_IDS.includes(addend.id)) return "commission";
    return PAY_LINES[addend.id]?.field === "draw" ? "draw" : getAddendLabel(addend).toLowerCase();
  });
  const [firstLabel, ...otherLabels] = removeDuplicates(labels);
  const needsSeparator = addends[0].id === GREATER_OF_ID && otherLabels.length > 0;
  return capitalizeFirst(
    needsSeparator
      ? `${firstLabel}, plus ${formatList(otherLabels)}`
      : formatList([firstLabel, ...otherLabels]),
  );
}

// Until the stub's lines add up to gross, an unrecorded part may just be unconfirmed.
function hasUnrecordedAddend(addends, recordedPay) {
  const isRecorded = (id) =>
    recordedPay.entriesByLineId.has(id) ||
    (COMMISSION_LINE_IDS.includes(id) && recordedPay.entriesByLineId.has(UNTAGGED_COMMISSION));
  if (recordedPay.unitemizedCents === 0 || isRecorded("drawPaid")) return false;
  return addends.some(
    (addend) => addend.cents !== 0 && !listAddendLineIds(addend).some(isRecorded),
  );
}

function buildSubtotal(lineIds, sides) {
  const { expectedPay, recordedPay } = sides;
  const parts = lineIds.map((id) => buildUncomparedLine(id, sides));
  const addends = selectAddends(expectedPay, lineIds);
  const includesUntagged = COMMISSION_LINE_IDS.every((id) => lineIds.includes(id));
  const recordedEntries = selectRecordedEntries(
    recordedPay,
    includesUntagged ? [...lineIds, UNTAGGED_COMMISSION] : lineIds,
  );
  const weighing = describeArithmetic(
    addends.find(({ id }) => id === GREATER_OF_ID) ?? { windows: [] },
  );

  const subtotal = compareLine(
    createLine(lineIds.join("+"), {
      label: getSubtotalLabel(addends.length > 1 || addends[0]?.weighedLines ? addends : parts),
      expected: sumLineCents(addends),
      recorded: sumOrNull(recordedEntries),
      missing: mergeMissing(addends.map((addend) => addend.missing)),
      steps: [...weighing.steps, ...(addends.length > 1 ? createAddendSteps(addends) : [])],
      windows: weighing.windows,
      entryIds: removeDuplicates([
        ...parts.flatMap((part) => part.entryIds),
        ...listIds(recordedEntries),
      ]),
      // Inside a subtotal, a stub's draw or top-up is a way of printing the other parts.
      parts: parts.map((part) =>
        part.id === "drawPaid" ? { ...part, expected: null, remark: null } : part,
      ),
    }),
    recordedPay,
  );
  const isPremature = Boolean(subtotal.difference) && hasUnrecordedAddend(addends, recordedPay);
  return isPremature ? { ...subtotal, difference: null, remark: REMARKS.partlyRecorded } : subtotal;
}

// `sides` is {period, expectedPay, recordedPay}.
export function buildLines(sides) {
  const { expectedPay, recordedPay } = sides;
  const visibleLineIds = Object.keys(PAY_LINES).filter(
    (id) =>
      listIds(expectedPay.lines).includes(id) ||
      (id !== "gross" &&
        selectRecordedEntries(recordedPay, [id]).some((entry) => entry.amountCents !== 0)),
  );
  const lines = groupLineIds(visibleLineIds, expectedPay, recordedPay).map((lineIds) =>
    lineIds.length === 1
      ? compareLine(buildUncomparedLine(lineIds[0], sides), recordedPay)
      : buildSubtotal(lineIds, sides),
  );
  if (!recordedPay.unitemizedCents) return lines;
  return [
    ...lines,
    createLine("notItemized", {
      recorded: recordedPay.unitemizedCents,
      remark: REMARKS.notItemized,
    }),
  ];
}

// A partial total has no difference.
export function buildTotal({ addends, missing }, recordedPay) {
  const total = createLine("gross", {
    expected: missing.length > 0 ? sumComputableCents(addends) : sumLineCents(addends),
    recorded: recordedPay.grossCents,
    missing,
    steps: createAddendSteps(addends),
    entryIds: listIds(selectRecordedEntries(recordedPay, ["gross"])),
  });
  return missing.length > 0 ? total : addDifference(total);
}
