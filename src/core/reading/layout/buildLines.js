import { clampNumber } from "../../../helpers/numbers";
import { splitPhrase } from "./splitPhrase";
import { straightenBoxes } from "./straightenBoxes";

// In character widths. A monospaced space is a little over 1.
const MIN_COLUMN_GAP = 1;
const MAX_WORD_GAP = 1.75;
const MAX_SPLIT_PHRASE_GAP = 0.4;
// In text heights.
const MAX_LINE_OFFSET = 0.56;

const CHARACTER_ASPECT_RATIO = 1.5;
const MAX_WORD_LENGTH = 10;
// "Peri0d", "t0", "0f": a zero in a word would join the figure or date that follows it.
const ZERO_IN_WORD_PATTERN = /(?<=[a-z]{2})0(?=[a-z])|(?<=(?:^|[^a-z])t)0|(?<=^|[ %])0(?=[fn])/gi;

function findMedian(values) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

// Returns Infinity when `box` cannot continue `line`. Only the end of a line is compared, so that a
// line can follow the curve of a page.
function getLinkCost(line, box) {
  const lastBox = line.at(-1);
  const overlap = lastBox.right - box.left;
  if (overlap > Math.min(box.height * 1.5, (box.right - box.left) * 0.8)) return Infinity;
  const offsets = line.slice(-2).map((other) => {
    const tolerance = Math.min(
      ((other.height + box.height) / 2) * MAX_LINE_OFFSET,
      other.height,
      box.height,
    );
    return Math.abs(other.centerY - box.centerY) / tolerance;
  });
  const offset = Math.min(...offsets);
  return offset < 1 ? offset - overlap / (box.height * 100) : Infinity;
}

function groupIntoLines(boxes) {
  const lines = [];
  for (const box of boxes) {
    const costs = lines.map((line) => getLinkCost(line, box));
    const minimumCost = Math.min(...costs);
    if (minimumCost === Infinity) lines.push([box]);
    else lines[costs.indexOf(minimumCost)].push(box);
  }
  const getCenterY = (line) => findMedian(line.map((box) => box.centerY));
  return lines.sort((first, second) => getCenterY(first) - getCenterY(second));
}

function getGapInCharacters(first, second) {
  const width = first.right - first.left + second.right - second.left;
  return (second.left - first.right) / (width / (first.text.length + second.text.length));
}

function createSamePhraseTest(lines) {
  const boxes = lines.flat();
  const phraseCount = boxes.filter(({ text }) => text.includes(" ")).length;
  if (phraseCount > boxes.length / 50) {
    const isWord = ({ text }) => text.length <= MAX_WORD_LENGTH;
    return (first, second) =>
      isWord(first) && isWord(second) && getGapInCharacters(first, second) < MAX_SPLIT_PHRASE_GAP;
  }
  const wordGaps = lines
    .flatMap((line) => line.slice(1).map((box, index) => getGapInCharacters(line[index], box)))
    .filter((gap) => gap < MAX_WORD_GAP);
  const maxGap = clampNumber((findMedian(wordGaps) ?? 0) * 2, MIN_COLUMN_GAP, MAX_WORD_GAP);
  return (first, second) => getGapInCharacters(first, second) < maxGap;
}

/**
 * Rebuilds the lines of a RecognizedPage, from top to bottom. Words are first joined into phrases,
 * so that the result is the same for both kinds of recognizer.
 *
 * @returns {{phrases: (Cell & {cells: Cell[]})[], cells: Cell[]}[]}
 */
export function buildLines(page) {
  const straightBoxes = straightenBoxes(page);
  // A dash, or a word without ascenders, has a box that is much lower than its line.
  const medianHeight = findMedian(straightBoxes.map((box) => box.height));
  const characterWidth = findMedian(
    straightBoxes.map(({ left, right, text }) => (right - left) / text.length),
  );
  const minimumHeight = clampNumber(
    characterWidth * CHARACTER_ASPECT_RATIO,
    medianHeight * 0.9,
    medianHeight * 1.25,
  );
  const boxes = straightBoxes
    .map((box) => ({
      ...box,
      text: box.text.normalize("NFKC").trim().replace(ZERO_IN_WORD_PATTERN, "o"),
      height: Math.max(box.height, minimumHeight),
      pageNumber: page.pageNumber,
    }))
    .sort((first, second) => first.left - second.left || first.centerY - second.centerY);
  const lines = groupIntoLines(boxes);
  const isSamePhrase = createSamePhraseTest(lines);

  return lines.map((line) => {
    const boxGroups = [];
    line.forEach((box, index) => {
      if (index > 0 && isSamePhrase(line[index - 1], box)) boxGroups.at(-1).push(box);
      else boxGroups.push([box]);
    });
    const phrases = boxGroups.map(splitPhrase);
    return { phrases, cells: phrases.flatMap((phrase) => phrase.cells) };
  });
}
