import { clampNumber } from "../../helpers/numbers";

export function containsPoint({ x, y, w, h }, point) {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

export function createBoxBetween(first, second) {
  const [left, right] = [first.x, second.x].map((x) => clampNumber(x, 0, 1)).sort((a, b) => a - b);
  const [top, bottom] = [first.y, second.y].map((y) => clampNumber(y, 0, 1)).sort((a, b) => a - b);
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export function padBox({ x, y, w, h }, paddingX, paddingY) {
  return createBoxBetween(
    { x: x - paddingX, y: y - paddingY },
    { x: x + w + paddingX, y: y + h + paddingY },
  );
}

export function mergeBoxes(boxes) {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const w = Math.max(...boxes.map((box) => box.x + box.w)) - x;
  const h = Math.max(...boxes.map((box) => box.y + box.h)) - y;
  return { x, y, w, h };
}

export function moveBox({ x, y, w, h }, offset) {
  return { x: clampNumber(x + offset.x, 0, 1 - w), y: clampNumber(y + offset.y, 0, 1 - h), w, h };
}

export function rotateBoxClockwise({ x, y, w, h }) {
  return createBoxBetween({ x: 1 - y - h, y: x }, { x: 1 - y, y: x + w });
}

// The item under `point`, or else one within `tolerance`, since a finger is larger than a word.
export function findItemAtPoint(items, point, tolerance) {
  const getVerticalDistance = ({ bbox }) => Math.abs(bbox.y + bbox.h / 2 - point.y);
  const nearbyItems = items
    .filter(({ bbox }) => containsPoint(padBox(bbox, tolerance.x, tolerance.y), point))
    .sort((first, second) => getVerticalDistance(first) - getVerticalDistance(second));
  return nearbyItems.find(({ bbox }) => containsPoint(bbox, point)) ?? nearbyItems[0] ?? null;
}

export function listCorners({ x, y, w, h }) {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}
