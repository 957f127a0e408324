import {
  expandShortRanges,
  findDateMatches,
  RANGE_WORD_PATTERN,
  resolveDate,
  splitDate,
} from "./values/parseDates";
import { findDateRule } from "./vocabulary/documentLabels";

// Returns each date or date range in `text`, with the text that precedes it.
function findDateGroups({ text, caption = "" }, dateOrder) {
  const expandedText = expandShortRanges(text);
  const groups = [];
  let previousEnd = 0;
  for (const match of findDateMatches(expandedText)) {
    const label = expandedText.slice(previousEnd, match.index);
    const parts = splitDate(match[0], dateOrder);
    const continuesRange = groups.at(-1)?.parts.length === 1 && RANGE_WORD_PATTERN.test(label);
    if (continuesRange) groups.at(-1).parts.push(parts);
    else groups.push({ rule: findDateRule(label) ?? findDateRule(caption), parts: [parts] });
    previousEnd = match.index + match[0].length;
  }
  return groups;
}

// `passages` are {text, caption}, in reading order; a caption is the label printed above the text.
export function readDocumentDates(passages, dateOrder) {
  const groups = passages.flatMap((passage) => findDateGroups(passage, dateOrder));
  const findDate = (field) =>
    groups
      .filter(({ rule, parts }) => rule?.field === field && parts.length === 1)
      .map(({ parts }) => resolveDate(parts[0]))
      .find(Boolean) ?? null;
  const payDate = findDate("payDate");

  const ranges = groups
    .filter(({ rule, parts }) => parts.length === 2 && rule?.field !== null)
    .map(({ rule, parts: [start, end] }) => {
      const periodEnd = resolveDate(end, resolveDate(start) ?? payDate);
      return { isLabelled: rule !== null, periodStart: resolveDate(start, periodEnd), periodEnd };
    })
    .filter(({ periodStart, periodEnd }) => periodStart && periodStart <= periodEnd);
  const singleDates = { periodStart: findDate("periodStart"), periodEnd: findDate("periodEnd") };
  const { periodStart, periodEnd } =
    ranges.find((range) => range.isLabelled) ??
    (singleDates.periodEnd ? singleDates : (ranges[0] ?? singleDates));
  return {
    periodStart: periodEnd && periodStart > periodEnd ? null : periodStart,
    periodEnd,
    payDate,
  };
}
