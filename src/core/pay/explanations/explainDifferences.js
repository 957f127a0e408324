import { sumBy } from "../../../helpers/collections";
import { formatShortDate } from "../../../helpers/dates";
import { isCounted } from "../../entries/entryValues";
import {
  calculateExpectedPay,
  listAddendLineIds,
  selectAddends,
  sumLineCents,
} from "../calculateExpectedPay";
import { describeOmissions, listEntryVariants, listOmissionVariants } from "./entryVariants";
import { describeImpliedRate } from "./impliedRates";
import { listTermVariants } from "./termVariants";

/**
 * @typedef {object} Explanation A remark on arithmetic. It changes no figure.
 * @property {string} id
 * @property {string} lineId
 * @property {"match"|"impliedRate"} type
 * @property {Sentence} sentence
 */

const MAX_LISTED_DATES = 3;

function formatAlternativeDates(dates) {
  if (dates.length > MAX_LISTED_DATES) return `any one of ${dates.length} days`;
  return [...dates].sort().map(formatShortDate).join(" or ");
}

function selectExpectedLines(expectedPay, line) {
  if (line.id === "gross") return expectedPay.addends;
  if (line.parts.length > 0) return selectAddends(expectedPay, line.id.split("+"));
  return expectedPay.lines.filter(({ id }) => id === line.id);
}

function findMatches(line, lineIds, variants) {
  const matchingVariants = variants.filter(({ requiredLineIds, expectedPay }) => {
    const isRelevant =
      !requiredLineIds ||
      (lineIds.length > 1 && requiredLineIds.every((id) => lineIds.includes(id)));
    return isRelevant && sumLineCents(selectExpectedLines(expectedPay, line)) === line.recorded;
  });
  const descriptions = [
    ...matchingVariants.filter((variant) => variant.phrase),
    ...describeOmissions(matchingVariants, formatAlternativeDates),
  ];
  const preferredDescriptions = descriptions.filter(({ isFallback }) => !isFallback);
  return (preferredDescriptions.length > 0 ? preferredDescriptions : descriptions).map(
    ({ id, phrase }) => ({
      id,
      type: "match",
      sentence: ["The recorded figure equals ", ...phrase, "."],
    }),
  );
}

// Greater-of pay has one rate only when it is settled once and printed as one figure.
function listRatedLines(expectedLine, line) {
  if (!expectedLine.weighedLines) return [expectedLine];
  const recordedIds = line.parts.filter(({ recorded }) => recorded).map(({ id }) => id);
  if (expectedLine.windows.length > 1 || recordedIds.length > 1) return [];
  return expectedLine.weighedLines.filter(({ id }) =>
    recordedIds.length === 0 ? id !== "retailCommission" : recordedIds.includes(id),
  );
}

// A figure that covers several addends has no rate of its own, so its parts' figures are used.
function findImpliedRates(line, expectedLines) {
  const hasOvertime = line.parts.some((part) => part.id === "overtime");
  const isSingleFigure = expectedLines.length === 1 && !hasOvertime;
  return expectedLines
    .flatMap((expectedLine) => listRatedLines(expectedLine, line))
    .filter(({ id }) => id !== "hourly" || !hasOvertime)
    .map((expectedLine) => {
      const part = line.parts.find(
        ({ id, expected, recorded }) => id === expectedLine.id && recorded !== expected,
      );
      return {
        expectedLine,
        recordedCents: isSingleFigure ? line.recorded : (part?.recorded ?? null),
      };
    });
}

// The total is explained only when the lines' own differences do not account for it.
function listLinesToExplain({ lines, total }) {
  const isExplainable = (line) => Boolean(line.difference) && line.recorded !== 0;
  const differingLines = lines.filter(isExplainable);
  const isAccountedFor = sumBy(differingLines, (line) => line.difference) === total.difference;
  return isExplainable(total) && !isAccountedFor ? [...differingLines, total] : differingLines;
}

// `possessive` is "your" on screen and "my" in a report.
export function explainDifferences(
  { agreement, period, entries, agreements, comparison },
  possessive = "your",
) {
  const differingLines = listLinesToExplain(comparison);
  if (differingLines.length === 0) return [];

  const context = { agreement, period, entries: entries.filter(isCounted) };
  const expectedPay = calculateExpectedPay(context);
  const variants = [
    ...listTermVariants(context, { agreements, lineIds: expectedPay.lines.map(({ id }) => id) }),
    ...listEntryVariants(context, entries),
    ...listOmissionVariants(context),
  ].map((variant) => ({
    ...variant,
    expectedPay: calculateExpectedPay({ ...context, ...variant.changes }),
  }));

  return differingLines.flatMap((line) => {
    const expectedLines = selectExpectedLines(expectedPay, line);
    const impliedRates = findImpliedRates(line, expectedLines).map(
      ({ expectedLine, recordedCents }) => ({
        id: `impliedRate:${expectedLine.id}`,
        type: "impliedRate",
        sentence: describeImpliedRate(expectedLine, recordedCents, possessive),
      }),
    );
    return [
      ...findMatches(line, expectedLines.flatMap(listAddendLineIds), variants),
      ...impliedRates,
    ]
      .filter(({ sentence }) => sentence !== null)
      .map((explanation) => ({
        ...explanation,
        id: `${line.id}/${explanation.id}`,
        lineId: line.id,
      }));
  });
}
