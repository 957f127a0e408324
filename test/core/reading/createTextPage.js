import { mergeBoxes } from "../../../src/core/documents/boundingBoxes";
import { convertToPageFractions, rotatePoint } from "../../../src/core/reading/pageGeometry";

const PAGE_SIZE = { width: 2000, height: 2000 };
const MARGIN = 300;
const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 18;
const LINE_HEIGHT = 30;
const BOX_PATTERNS = { words: /\S+/g, phrases: /\S+( \S+)*/g };

function rotateBox({ x, y, w, h }, radians) {
  const corners = [x, x + w].flatMap((cornerX) =>
    [y, y + h].map((cornerY) => ({ x: cornerX, y: cornerY })),
  );
  return mergeBoxes(corners.map((corner) => ({ ...rotatePoint(corner, radians), w: 0, h: 0 })));
}

// Returns the RecognizedPage for `text` printed in a monospaced font.
export function createTextPage(text, { boxType = "words", tiltDegrees = 0, pageNumber = 1 } = {}) {
  const boxes = text.split("\n").flatMap((line, lineIndex) =>
    [...line.matchAll(BOX_PATTERNS[boxType])].map((match) => {
      const bbox = {
        x: MARGIN + match.index * CHARACTER_WIDTH,
        y: MARGIN + lineIndex * LINE_HEIGHT,
        w: match[0].length * CHARACTER_WIDTH,
        h: TEXT_HEIGHT,
      };
      return { text: match[0], bbox: rotateBox(bbox, (tiltDegrees * Math.PI) / 180) };
    }),
  );
  return { pageNumber, ...PAGE_SIZE, textBoxes: convertToPageFractions(boxes, PAGE_SIZE) };
}
