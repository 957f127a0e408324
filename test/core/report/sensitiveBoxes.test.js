import { containsPoint } from "../../../src/core/documents/boundingBoxes";
import { findSensitiveBoxes } from "../../../src/core/report/sensitiveBoxes";

const TOKEN_PATTERNS = { words: /\S+/g, phrases: /\S+(?: \S+)*/g };

// Lays monospaced lines out as boxes, and returns the text that the suggestions leave visible.
function getUncoveredText(lines, tokenPattern) {
  const textBoxes = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(tokenPattern)].map(({ 0: text, index }) => ({
      text,
      bbox: { x: index / 100, y: lineIndex * 0.03, w: text.length / 100, h: 0.02 },
    })),
  );
  const boxes = findSensitiveBoxes({ width: 1000, height: 1000, textBoxes });
  const isCovered = ({ x, y, w, h }) =>
    boxes.some((box) => containsPoint(box, { x: x + w / 2, y: y + h / 2 }));
  return textBoxes
    .filter(({ bbox }) => !isCovered(bbox))
    .map(({ text }) => text)
    .join(" ");
}

describe.each(Object.entries(TOKEN_PATTERNS))("recognized as %s", (granularity, tokenPattern) => {
  test.each([
    [["SSN 123-45-6789"], "6789"],
    [["Social Security Number:    XXX-XX-6789"], "6789"],
    [["*** ** 6789"], "6789"],
    [["Checking    ****4821     1,204.00"], "4821"],
    [["First Bank (...4821)"], "4821"],
    [["Account No. 0042117733"], "0042117733"],
    [["Employee ID:      E-20417"], "20417"],
    [["Name         Employee #", "Dana Reyes   20417"], "20417"],
    [["418 N Alder St, Apt 12"], "12"],
    [["77 5th Avenue"], "Avenue"],
    [["418AlderSt."], "Alder"],
    [["1234 CommunityWay"], "Community"],
    [["Fairview,Or97024"], "Fairview"],
    [["Apt 4B"], "4B"],
    [["PO Box 912"], "912"],
    [["Fairview, OR 97024"], "Fairview"],
  ])("%j hides %s", (lines, hiddenText) => {
    expect(getUncoveredText(lines, tokenPattern)).not.toContain(hiddenText);
  });

  test.each([
    "Social Security   140.54   843.24",
    "Regular   12.00   73.50   882.00",
    "Pay Period 11/01/2026 - 11/14/2026",
    "Pay Date 2026-11-20",
    "Checking   1,204.00",
    "401 Product Cost   12345.67",
  ])("%j stays visible", (line) => {
    expect(getUncoveredText([line], tokenPattern)).toBe(line.replace(/ +/g, " "));
  });
});
