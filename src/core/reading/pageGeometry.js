import { clampNumber } from "../../helpers/numbers";

export const MAX_PAGE_SIDE_PIXELS = 2000;

export function convertToPageFractions(boxes, { width, height }) {
  return boxes.map(({ text, bbox }) => {
    const x = clampNumber(bbox.x / width, 0, 1);
    const y = clampNumber(bbox.y / height, 0, 1);
    const w = clampNumber((bbox.x + bbox.w) / width, x, 1) - x;
    const h = clampNumber((bbox.y + bbox.h) / height, y, 1) - y;
    return { text, bbox: { x, y, w, h } };
  });
}

export function rotatePoint({ x, y }, radians) {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

// Negative when the two {left, right} spans overlap.
export function getHorizontalGap(first, second) {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

export function getCenterX({ left, right }) {
  return (left + right) / 2;
}
