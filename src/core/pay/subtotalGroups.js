import { listAddendLineIds } from "./calculateExpectedPay";
import { GREATER_OF_ID } from "./lines/greaterOf";
import { COMMISSION_LINE_IDS, WAGE_LINE_IDS } from "./lines/rules";
import { UNTAGGED_COMMISSION } from "./recordedPay";

const DRAW_LINE_IDS = ["drawShortfall", "drawRecovered"];

// The sets of lines that a stub may split differently from the calculation.
function listLinkedLineIds(expectedPay, recordedPay) {
  const isRecorded = (lineId) => recordedPay.entriesByLineId.has(lineId);
  const overtimeLine = expectedPay.lines.find((line) => line.id === "overtime");
  const greaterOfLine = expectedPay.addends.find((line) => line.id === GREATER_OF_ID);
  const drawLines = expectedPay.lines.filter((line) => DRAW_LINE_IDS.includes(line.id));
  const drawChangesPay = drawLines.some((line) => line.cents !== null && line.cents !== 0);

  const linkedSets = [];
  if (isRecorded("overtime") || (overtimeLine && overtimeLine.cents !== 0)) {
    linkedSets.push(["hourly", "overtime"]);
  }
  if (isRecorded(UNTAGGED_COMMISSION)) linkedSets.push(COMMISSION_LINE_IDS);
  if (greaterOfLine) linkedSets.push([...listAddendLineIds(greaterOfLine), "drawPaid"]);
  if (drawChangesPay || (drawLines.length > 0 && isRecorded("drawPaid"))) {
    linkedSets.push([...WAGE_LINE_IDS, ...DRAW_LINE_IDS, "drawPaid"]);
  }
  return linkedSets;
}

// Partitions `lineIds`, keeping their order. Linked sets that share a line are merged.
export function groupLineIds(lineIds, expectedPay, recordedPay) {
  let groups = lineIds.map((id) => [id]);
  for (const linkedIds of listLinkedLineIds(expectedPay, recordedPay)) {
    const linkedGroups = groups.filter((group) => group.some((id) => linkedIds.includes(id)));
    const mergedGroup = lineIds.filter((id) => linkedGroups.flat().includes(id));
    groups = groups
      .map((group) => (group === linkedGroups[0] ? mergedGroup : group))
      .filter((group) => !linkedGroups.includes(group));
  }
  return groups;
}
