import { recognizeText } from "expo-mlkit-ocr";
import { Platform } from "react-native";
import { ocr } from "../../phone/ocr";
import { createNativeError } from "./support/createNativeError";
import { testOnAndroid } from "./support/platformTests";

jest.mock("expo-mlkit-ocr", () => ({ recognizeText: jest.fn() }));

const IMAGE_URI = "file:///documents/sources/page.jpg";
const createBox = (x, width) => ({ x, y: 40, width, height: 12 });
const createNode = (text, boundingBox, elements = []) => ({ text, boundingBox, elements });

// Vision returns exactly one block; ML Kit returns one per paragraph.
function recognizeLines(lines) {
  const blocks = Platform.select({
    ios: [{ lines }],
    android: lines.map((line) => ({ lines: [line] })),
  });
  recognizeText.mockResolvedValue({ text: lines.map(({ text }) => text).join("\n"), blocks });
  return ocr.recognize(IMAGE_URI);
}

test("passes the image URI unchanged", async () => {
  await recognizeLines([]);
  expect(recognizeText).toHaveBeenCalledWith(IMAGE_URI);
});

test("returns [] for a page without text", async () => {
  expect(await recognizeLines([])).toEqual([]);
});

test("returns the word boxes of every line", async () => {
  const words = [createNode("Gross", createBox(10, 50)), createNode("Pay", createBox(70, 30))];
  const amount = createNode("$1,842.50", createBox(400, 90));
  const lines = [
    createNode("Gross Pay", createBox(10, 90), words),
    { ...amount, elements: [amount] },
  ];
  expect(await recognizeLines(lines)).toEqual([
    { text: "Gross", bbox: { x: 10, y: 40, w: 50, h: 12 } },
    { text: "Pay", bbox: { x: 70, y: 40, w: 30, h: 12 } },
    { text: "$1,842.50", bbox: { x: 400, y: 40, w: 90, h: 12 } },
  ]);
});

test("returns the line once when a word's box is unknown", async () => {
  const lineBox = createBox(10, 90);
  const unknownBox = Platform.select({ ios: { ...lineBox }, android: {} });
  const words = [createNode("Gross", createBox(10, 50)), createNode("Pay", unknownBox)];
  expect(await recognizeLines([createNode("Gross Pay", lineBox, words)])).toEqual([
    { text: "Gross Pay", bbox: { x: 10, y: 40, w: 90, h: 12 } },
  ]);
});

test("returns a line that has no elements", async () => {
  expect(await recognizeLines([createNode("Tips", createBox(10, 40))])).toEqual([
    { text: "Tips", bbox: { x: 10, y: 40, w: 40, h: 12 } },
  ]);
});

testOnAndroid("omits a line when neither it nor its words have a box", async () => {
  expect(await recognizeLines([createNode("Tips", {}, [createNode("Tips", {})])])).toEqual([]);
});

test.each(["INVALID_URI", "IMAGE_LOAD_FAILED", "RECOGNITION_FAILED", "NO_CONTEXT"])(
  "rejects on %s instead of reporting an empty page",
  async (code) => {
    recognizeText.mockRejectedValue(createNativeError(code));
    await expect(ocr.recognize(IMAGE_URI)).rejects.toMatchObject({ code });
  },
);
