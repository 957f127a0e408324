import { padBox } from "../documents/boundingBoxes";
import { findSensitiveBoxes } from "./sensitiveBoxes";

export function isOnPage(redaction, page) {
  return redaction.sourceId === page.sourceId && redaction.pageNumber === page.pageNumber;
}

// The margin covers the parts of letters that a recognizer's box leaves out.
export function createTextRedaction({ sourceId, pageNumber }, bbox) {
  return { sourceId, pageNumber, bbox: padBox(bbox, 0.006, 0.003) };
}

// Suggestions are added until she has edited a page, so they apply even if she never opens it.
export function addSuggestedRedactions({ redactions, details }, pages) {
  const suggestions = pages
    .filter((page) => !details.editedPageIds.includes(page.id))
    .flatMap((page) => findSensitiveBoxes(page).map((bbox) => createTextRedaction(page, bbox)));
  return [...redactions, ...suggestions];
}
