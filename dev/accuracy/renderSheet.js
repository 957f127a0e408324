import { createCanvas } from "@napi-rs/canvas";

const FONT_FAMILIES = [
  "Liberation Sans, Arial",
  "Liberation Serif, Times New Roman",
  "Liberation Mono, Courier New",
  "DejaVu Sans, Verdana",
];
const PHOTO_MARGIN = 130;
const STRIP_HEIGHT = 8;

// Returns the drawn page, and the pixel box of each word on it.
export function renderSheet(sheet, random) {
  const canvas = createCanvas(sheet.width, Math.ceil(sheet.y + 50));
  const context = canvas.getContext("2d");
  const family = random.pickOne(...FONT_FAMILIES);
  context.fillStyle = sheet.isDark ? "#15171c" : "#ffffff";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = sheet.isDark ? "#2b2f38" : "#d9dee3";
  for (const { x, y, w, h } of sheet.bands) context.fillRect(x, y, w, h);
  context.fillStyle = sheet.isDark ? "#eceef2" : "#1b1b1b";

  const wordBoxes = sheet.texts.flatMap(
    ({ text, x, y, size, align, isBold, maxWidth = sheet.width - 120 }) => {
      const setFont = (pixels) => (context.font = `${isBold ? "bold " : ""}${pixels}px ${family}`);
      const measureWidth = (part) => (part ? context.measureText(part).width : 0);
      setFont(size);
      setFont(Math.floor(size * Math.min(1, maxWidth / measureWidth(text))));
      const left = x - measureWidth(text) * { left: 0, center: 0.5, right: 1 }[align];
      const baseline = y + size * 0.35;
      context.fillText(text, left, baseline);

      return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
        const {
          width,
          actualBoundingBoxAscent: ascent,
          actualBoundingBoxDescent: descent,
        } = context.measureText(word);
        const wordX = left + measureWidth(text.slice(0, index + word.length)) - width;
        return {
          text: word,
          bbox: { x: wordX, y: baseline - ascent - 1, w: width, h: ascent + descent + 2 },
        };
      });
    },
  );
  return { canvas, wordBoxes };
}

// Narrows the top of `page` by the fraction `keystone`, as a camera held at its lower edge does.
function renderPerspective(page, keystone) {
  const canvas = createCanvas(page.width, page.height);
  const context = canvas.getContext("2d");
  for (let y = 0; y < page.height; y += STRIP_HEIGHT) {
    const width = page.width * (1 - keystone * (1 - y / page.height));
    context.drawImage(
      page,
      0,
      y,
      page.width,
      STRIP_HEIGHT,
      (page.width - width) / 2,
      y,
      width,
      STRIP_HEIGHT,
    );
  }
  return canvas;
}

// Lays `flatPage` on a table, with perspective, tilt, shear, blur and a shadow.
export function renderPhoto(flatPage, random) {
  const page = renderPerspective(flatPage, random.nextInteger(0, 10) / 100);
  const canvas = createCanvas(page.width + 2 * PHOTO_MARGIN, page.height + 2 * PHOTO_MARGIN);
  const context = canvas.getContext("2d");
  context.fillStyle = "#6d5c4b";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.save();
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((random.nextInteger(-70, 70) * Math.PI) / 1800);
  context.transform(1, 0, random.nextInteger(-30, 30) / 1000, 1, 0, 0);
  context.filter = `blur(${random.nextInteger(4, 11) / 10}px)`;
  context.drawImage(page, -page.width / 2, -page.height / 2);
  context.restore();

  const shadow = context.createLinearGradient(
    0,
    random.nextInteger(0, canvas.height),
    canvas.width,
    0,
  );
  shadow.addColorStop(0, "rgba(40, 25, 0, 0.05)");
  shadow.addColorStop(1, `rgba(20, 10, 0, ${random.nextInteger(25, 55) / 100})`);
  context.fillStyle = shadow;
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas;
}
