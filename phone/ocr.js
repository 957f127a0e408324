import { recognizeText } from "expo-mlkit-ocr";

// Android reports an unknown box as {}.
const hasBox = ({ boundingBox }) => boundingBox.width > 0 && boundingBox.height > 0;

// iOS reports an unknown word box as the box of the whole line.
const hasOwnBox = (word, line) => hasBox(word) && word.boundingBox.width !== line.boundingBox.width;

function selectWordsOrLine(line) {
  const words = line.elements;
  return words.length > 0 && words.every((word) => hasOwnBox(word, line)) ? words : [line];
}

function convertToTextBox({ text, boundingBox: { x, y, width, height } }) {
  return { text, bbox: { x, y, w: width, h: height } };
}

export const ocr = {
  async recognize(imageUri) {
    const { blocks } = await recognizeText(imageUri);
    return blocks
      .flatMap((block) => block.lines)
      .flatMap(selectWordsOrLine)
      .filter(hasBox)
      .map(convertToTextBox);
  },
};
