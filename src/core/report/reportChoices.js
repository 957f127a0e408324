import { createMask, hasMaskedFigure } from "./masking";

export function createReport(id, periodId) {
  return {
    id,
    periodId,
    inquiryText: "",
    includedItems: [],
    includedSourceIds: [],
    redactions: [],
    maskedFields: [],
    exportedAt: null,
    details: {
      hasChosenItems: false,
      // The generated inquiry that she edited, or null while the inquiry follows her choices.
      inquiryBasis: null,
      includedExplanationIds: [],
      excludedPageKeys: [],
      editedPageIds: [],
    },
  };
}

export function mergeReportChanges(report, changes) {
  return { ...report, ...changes, details: { ...report.details, ...changes.details } };
}

export const getPageKey = (page) => `${page.sourceId}:${page.pageNumber}`;

// Until she chooses, the report holds the lines in question, or all of them when none is.
export function selectReportLines({ lines, total }, report) {
  const allLines = [...lines, total];
  if (report.details.hasChosenItems)
    return allLines.filter(({ id }) => report.includedItems.includes(id));
  const linesInQuestion = lines.filter((line) => line.difference || line.missing.length > 0);
  return linesInQuestion.length > 0 ? [...linesInQuestion, total] : allLines;
}

export function listAvailableExplanations(records, report) {
  const mask = createMask(records, report.maskedFields);
  const lineIds = selectReportLines(records.comparison, report).map(({ id }) => id);
  return records.explanations.filter(
    ({ lineId, sentence }) => lineIds.includes(lineId) && !hasMaskedFigure(sentence, mask),
  );
}
