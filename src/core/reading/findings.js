import { parseFigureText } from "./values/parseFigures";
import { ENTRY_KINDS } from "../../constants/entryKinds";

/**
 * @typedef {object} Finding A figure on a page whose meaning is known.
 * @property {Cell} cell
 * @property {Cell[]} contextCells The cells shown with it, such as its label.
 * @property {string} label
 * @property {string} kind
 * @property {number|null} value
 * @property {boolean} isSuggested
 * @property {Finding[]} totalOf
 * @property {Check|null} check
 * @property {"service"|"retail"|null} [commissionType]
 * @property {string|null} [date]
 */

const UNPARSABLE_MESSAGE = "This figure wasn't read clearly. Compare it with the page and edit it.";

/** @returns {Finding} */
export function createFinding(cell, kind, fields) {
  const value = parseFigureText(cell.text, ENTRY_KINDS[kind].unit);
  const finding = { cell, kind, value, isSuggested: true, totalOf: [], check: null, ...fields };
  if (finding.value !== null) return finding;
  const message = `${finding.label}: ${UNPARSABLE_MESSAGE}`;
  return { ...finding, check: { isConsistent: false, message } };
}
