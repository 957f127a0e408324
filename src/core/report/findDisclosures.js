import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { removeDuplicates } from "../../helpers/collections";
import { formatList } from "../../helpers/text";
import { listEvidencePages } from "./evidence";
import { findMaskedTokens, findUncoveredBoxes, hideMaskedTokens } from "./maskedValues";
import { createMask } from "./masking";
import { createTextRedaction } from "./redactions";

const MAX_LISTED_ITEMS = 3;

function formatShortList(texts) {
  const distinctTexts = removeDuplicates(texts);
  const hiddenCount = distinctTexts.length - MAX_LISTED_ITEMS;
  return formatList([
    ...distinctTexts.slice(0, MAX_LISTED_ITEMS),
    ...(hiddenCount > 0 ? [`${hiddenCount} more`] : []),
  ]);
}

// Where masked values still show, with the inquiry text and the added redactions that hide them.
// Returns null when none does.
export function findDisclosures(records, report) {
  if (report.maskedFields.length === 0) return null;
  const mask = createMask(records, report.maskedFields);
  const locations = [];
  const redactions = [];

  const inquiryTokens =
    report.details.inquiryBasis === null ? [] : findMaskedTokens(report.inquiryText, mask);
  if (inquiryTokens.length > 0)
    locations.push(`in your message (${formatShortList(inquiryTokens)})`);

  for (const page of listEvidencePages(records, report)) {
    const boxes = findUncoveredBoxes(page, mask);
    if (boxes.length === 0) continue;
    const { docType } = records.sources.find(({ id }) => id === page.sourceId);
    const tokens = boxes.flatMap(({ text }) => findMaskedTokens(text, mask));
    locations.push(
      `on page ${page.pageNumber} of the ${DOCUMENT_TYPES[docType].label.toLowerCase()} (${formatShortList(tokens)})`,
    );
    redactions.push(...boxes.map(({ bbox }) => createTextRedaction(page, bbox)));
  }

  if (locations.length === 0) return null;
  return {
    message: `A hidden figure still shows ${formatShortList(locations)}.`,
    inquiryText: hideMaskedTokens(report.inquiryText, mask),
    redactions,
  };
}
