import { readDocumentDates } from "../readDocumentDates";
import { RANGE_WORD_PATTERN } from "../values/parseDates";
import { findDateRule } from "../vocabulary/documentLabels";
import { findCellBelow, mergeCells } from "./cells";

// In text heights.
const MAX_WRAPPED_RANGE_DISTANCE = 2;

// Returns the page's dates as passages for readDocumentDates, each with the label beside or above it.
function listDatePassages({ lines, findCaption }) {
  const cells = lines.flatMap((line) => line.cells);
  const findDateCaption = (cell) => {
    const caption = findCaption(cell, findDateRule);
    return caption && caption.centerY < cell.centerY && findDateRule(caption.text) ? caption : null;
  };

  return lines.flatMap((line) => {
    const passages = [];
    line.cells.forEach((cell, index) => {
      if (cell.type !== "date") return;
      const previousCell = line.cells[index - 1];
      const passage = passages.at(-1);
      const caption = findDateCaption(cell);
      const isJoined = RANGE_WORD_PATTERN.test(previousCell?.text);
      const hasOwnCaption = caption && passage?.caption && caption.text !== passage.caption.text;
      if (passage && (isJoined || (passage.dates.at(-1) === previousCell && !hasOwnCaption))) {
        passage.dates.push(cell);
        passage.caption ??= caption;
      } else {
        passages.push({
          label: previousCell?.type === "text" ? previousCell.text : "",
          dates: [cell],
          caption,
        });
      }
    });

    return passages.map(({ label, dates, caption }) => {
      const isPeriod =
        (findDateRule(label) ?? findDateRule(caption?.text ?? ""))?.field === "period";
      const cellBelow = findCellBelow(dates[0], cells, MAX_WRAPPED_RANGE_DISTANCE);
      const isWrapped = isPeriod && dates.length === 1 && cellBelow?.type === "date";
      const { text } = mergeCells(isWrapped ? [...dates, cellBelow] : dates);
      return { text: `${label} ${text}`, caption: caption?.text };
    });
  });
}

export function readPageDates(layouts, dateOrder) {
  return readDocumentDates(layouts.flatMap(listDatePassages), dateOrder);
}
