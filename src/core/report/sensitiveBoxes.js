// Finds what looks like a Social Security, bank account or employee number, or a street address.
import { removeDuplicates } from "../../helpers/collections";
import { mergeBoxes } from "../documents/boundingBoxes";

const IDENTIFIER_LABEL = String.raw`\b(?:ssn|ss ?#|soc(?:ial|\.)? ?sec(?:urity|\.)? ?(?:no|number|#)|(?:employee|empl?|ee|associate|staff|worker|file|personnel)\.? ?(?:id|no|num|number|#)|account|acct|routing|checking|savings)`;
// At least three digits, and not part of an amount or a date.
const IDENTIFIER = String.raw`[a-z*•-]{0,12}\d[\d-]{2,}(?![\d/]|[.,]\d)`;
const STREET_TYPE = String.raw`(?: (?:st|ave|rd|dr|ln|ct|pl|cir|ter|trl|hwy|way|loop|court|place)| ?(?:street|avenue|road|drive|lane|blvd|boulevard|circle|terrace|trail|parkway|pkwy|highway))\b`;

// The sensitive text is each pattern's only group, which ends the match. A tab separates columns.
const SENSITIVE_PATTERNS = [
  /(?:^|[^\d.,])([\dx*•]{3}[- ]?[\dx*•]{2}[- ]?\d{4})(?!\d|[.,]\d)/gi,
  /([x*•]{3,}[- ]?\d{2,6}|\.{3} ?\d{4})(?!\d|[.,]\d)/gi,
  /(?:^|[^\d.,])(\d{8,})(?!\d|[.,]\d)/g,
  new RegExp(
    String.raw`${IDENTIFIER_LABEL}(?: ?(?:no|number|id|ending in))?[\s:#.(]*(${IDENTIFIER})`,
    "gi",
  ),
  new RegExp(
    String.raw`(?:^|[^\d.,$/-])(\d{1,6} ?(?:[a-z]|\d+[a-z]{2})[a-z. ]{0,28}?${STREET_TYPE}[^\t]*)`,
    "gi",
  ),
  /(?:^|[^\d.,$/-])(\d{1,6} ?[A-Z][A-Za-z. ]{2,28}(?:St|Ave|AVE|Rd|Dr|Ln|Ct|Way)(?![a-z])[^\t]*)/g,
  /\b((?:apt|apartment|suite|ste)\.? ?#?\d+[a-z]?)/gi,
  /(p\.? ?o\.? ?box ?\d+)/gi,
  /([^\t]*[A-Za-z](?:, ?[A-Z][A-Za-z]A?|[. ][A-Z]{2}),? ?\d{5}(?:-\d{4})?)(?!\d|[.,]\d)/g,
];
const LABEL_ONLY_PATTERN = new RegExp(`(${IDENTIFIER_LABEL})`, "gi");
const IDENTIFIER_ONLY_PATTERN = new RegExp(`^${IDENTIFIER}$`, "i");

const COLUMN_GAP_IN_LINE_HEIGHTS = 1.2;
const MAX_VALUE_DISTANCE_IN_LINE_HEIGHTS = 2.5;

const getCenterY = ({ bbox }) => bbox.y + bbox.h / 2;

// Each box joins the line whose last box is level with it, which also follows a tilted line.
function groupIntoLines(textBoxes) {
  const lines = [];
  for (const box of [...textBoxes].sort((first, second) => first.bbox.x - second.bbox.x)) {
    const line = lines.find(
      (boxes) => Math.abs(getCenterY(boxes.at(-1)) - getCenterY(box)) < box.bbox.h / 2,
    );
    if (line) line.push(box);
    else lines.push([box]);
  }
  return lines;
}

function joinLine(boxes, page) {
  let text = "";
  const spans = boxes.map((box, index) => {
    const previous = boxes[index - 1]?.bbox;
    if (previous) {
      const gapPixels = (box.bbox.x - previous.x - previous.w) * page.width;
      text += gapPixels > box.bbox.h * page.height * COLUMN_GAP_IN_LINE_HEIGHTS ? "\t" : " ";
    }
    text += box.text;
    return { box, startIndex: text.length - box.text.length, endIndex: text.length };
  });
  return { text, spans };
}

function findMatchingBoxes({ text, spans }, pattern) {
  return [...text.matchAll(pattern)].map((match) => {
    const matchEnd = match.index + match[0].length;
    const matchStart = matchEnd - match[1].length;
    return spans
      .filter(({ startIndex, endIndex }) => startIndex < matchEnd && endIndex > matchStart)
      .map(({ box }) => box);
  });
}

function findIdentifiersBelow(labelBoxes, textBoxes) {
  const label = mergeBoxes(labelBoxes.map(({ bbox }) => bbox));
  return textBoxes.filter(({ text, bbox }) => {
    const distance = (bbox.y - label.y) / label.h;
    const isBelow = distance > 0.5 && distance < MAX_VALUE_DISTANCE_IN_LINE_HEIGHTS;
    return (
      isBelow &&
      bbox.x < label.x + label.w &&
      bbox.x + bbox.w > label.x &&
      IDENTIFIER_ONLY_PATTERN.test(text)
    );
  });
}

export function findSensitiveBoxes(page) {
  const boxGroups = groupIntoLines(page.textBoxes)
    .map((boxes) => joinLine(boxes, page))
    .flatMap((line) => [
      ...SENSITIVE_PATTERNS.flatMap((pattern) => findMatchingBoxes(line, pattern)),
      ...findMatchingBoxes(line, LABEL_ONLY_PATTERN).map((labelBoxes) =>
        findIdentifiersBelow(labelBoxes, page.textBoxes),
      ),
    ])
    .filter((boxes) => boxes.length > 0);
  const serializedBoxes = boxGroups.map((boxes) =>
    JSON.stringify(mergeBoxes(boxes.map(({ bbox }) => bbox))),
  );
  return removeDuplicates(serializedBoxes).map((json) => JSON.parse(json));
}
