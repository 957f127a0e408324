import { sumBy } from "../../helpers/collections";
import { calculateLine } from "./calculateLine";
import { calculateDrawLines } from "./lines/draw";
import { applyGreaterOf } from "./lines/greaterOf";
import { calculateOvertime } from "./lines/overtime";
import { LINE_RULES, WAGE_LINE_IDS } from "./lines/rules";

/**
 * @typedef {object} ExpectedPay
 * @property {ExpectedLine[]} lines Every line that applies, each with its own figure.
 * @property {ExpectedLine[]} addends The lines that add up to gross, after greater-of weighing.
 */

export function calculateExpectedPay(context) {
  const { agreement, omittedLineIds = [] } = context;
  const entryLines = LINE_RULES.filter(
    (rule) => !omittedLineIds.includes(rule.id) && rule.isApplicable(context),
  ).map((rule) => calculateLine(rule, context));
  const selectLines = (lineIds) => entryLines.filter((line) => lineIds.includes(line.id));

  const wageLines = applyGreaterOf(context, selectLines(WAGE_LINE_IDS));
  const paysOvertime = agreement.overtime === "weekly" && !omittedLineIds.includes("overtime");
  const overtimeLines = paysOvertime
    ? [calculateOvertime(context, [...wageLines, ...selectLines(["bonus"])])]
    : [];
  const derivedLines = [...overtimeLines, ...calculateDrawLines(context, wageLines)];

  return {
    lines: [...entryLines, ...derivedLines],
    addends: [
      ...wageLines,
      ...derivedLines,
      ...selectLines(["tips", "cashTips", "bonus", "otherPay"]),
    ],
  };
}

export function listAddendLineIds(addend) {
  return (addend.weighedLines ?? [addend]).map((line) => line.id);
}

export function selectAddends(expectedPay, lineIds) {
  return expectedPay.addends.filter((addend) =>
    listAddendLineIds(addend).some((id) => lineIds.includes(id)),
  );
}

// null unless every line is computable.
export function sumLineCents(lines) {
  return lines.some((line) => line.cents === null) ? null : sumBy(lines, (line) => line.cents);
}

// The known side of a greater-of pair is a lower bound, so it counts toward a partial total.
export function sumComputableCents(addends) {
  const knownAmounts = addends.flatMap((addend) => {
    if (addend.cents !== null) return [addend.cents];
    const knownSides = (addend.weighedLines ?? [])
      .map((line) => line.cents)
      .filter((cents) => cents !== null);
    return knownSides.length > 0 ? [Math.max(...knownSides)] : [];
  });
  return knownAmounts.length > 0 ? sumBy(knownAmounts, (cents) => cents) : null;
}
