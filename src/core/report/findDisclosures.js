import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { removeDuplicates } from "../../helpers/collections";
import { formatShortList } from "../../helpers/text";
import { listEvidencePages } from "./evidence";
import { listMaskedCandidateTexts } from "./maskedCandidates";
import {
  collectMaskedNumbers,
  findMaskedTokens,
  findUncoveredBoxes,
  hideMaskedTokens,
} from "./maskedValues";
import { createMask } from "./masking";
import { createTextRedaction } from "./redactions";

const formatTokens = (tokens) => formatShortList(removeDuplicates(tokens));

// Where masked values still show, with the inquiry text and the added redactions that hide them.
// Returns null when none does.
export function findDisclosures(records, report) {
  if (report.maskedFields.length === 0) return null;
  const maskedNumbers = collectMaskedNumbers(
    createMask(records, report.maskedFields).figures,
    listMaskedCandidateTexts(records.candidates, report.maskedFields),
  );
  const locations = [];
  const redactions = [];

  const inquiryTokens =
    report.details.inquiryBasis === null ? [] : findMaskedTokens(report.inquiryText, maskedNumbers);
  if (inquiryTokens.length > 0) locations.push(`in your message (${formatTokens(inquiryTokens)})`);

  for (const page of listEvidencePages(records, report)) {
    const boxes = findUncoveredBoxes(page, maskedNumbers);
    if (boxes.length === 0) continue;
    const { docType } = records.sources.find(({ id }) => id === page.sourceId);
    const tokens = boxes.flatMap(({ text }) => findMaskedTokens(text, maskedNumbers));
    locations.push(
      `on page ${page.pageNumber} of the ${DOCUMENT_TYPES[docType].label.toLowerCase()} (${formatTokens(tokens)})`,
    );
    redactions.push(...boxes.map(({ bbox }) => createTextRedaction(page, bbox)));
  }

  if (locations.length === 0) return null;
  return {
    message: `A hidden figure still shows ${formatShortList(locations)}.`,
    inquiryText: hideMaskedTokens(report.inquiryText, maskedNumbers),
    redactions,
  };
}
