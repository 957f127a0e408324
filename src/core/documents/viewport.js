import { clampNumber } from "../../helpers/numbers";

/** @typedef {{zoom: number, centerX: number, centerY: number}} Viewport The center is in page fractions. */

export const MAX_ZOOM = 6;
export const WHOLE_PAGE_VIEWPORT = { zoom: 1, centerX: 0.5, centerY: 0.5 };

export function focusViewport({ x, y, w, h }) {
  return { zoom: clampNumber(0.85 / w, 1, 2.5), centerX: x + w / 2, centerY: y + h / 2 };
}

function clampCenter(center, pageLength, frameLength) {
  const margin = Math.min(0.5, frameLength / pageLength / 2);
  return clampNumber(center, margin, 1 - margin);
}

// The page's rectangle inside `frame`, in points. At zoom 1 the whole page fits.
export function getPageRectangle({ zoom, centerX, centerY }, page, frame) {
  const scale = Math.min(frame.width / page.width, frame.height / page.height) * zoom;
  const width = page.width * scale;
  const height = page.height * scale;
  return {
    width,
    height,
    left: frame.width / 2 - clampCenter(centerX, width, frame.width) * width,
    top: frame.height / 2 - clampCenter(centerY, height, frame.height) * height,
  };
}

export function convertToPagePoint({ x, y }, { left, top, width, height }) {
  return { x: (x - left) / width, y: (y - top) / height };
}

export function panViewport(viewport, page, frame, offset) {
  const frameCenter = { x: frame.width / 2 - offset.x, y: frame.height / 2 - offset.y };
  const { x, y } = convertToPagePoint(frameCenter, getPageRectangle(viewport, page, frame));
  return { ...viewport, centerX: x, centerY: y };
}

// The page point under `focus` (in frame points) stays there.
export function zoomViewport(
  viewport,
  page,
  frame,
  factor,
  focus = { x: frame.width / 2, y: frame.height / 2 },
) {
  const anchor = convertToPagePoint(focus, getPageRectangle(viewport, page, frame));
  const zoom = clampNumber(viewport.zoom * factor, 1, MAX_ZOOM);
  const { width, height } = getPageRectangle({ ...viewport, zoom }, page, frame);
  return {
    zoom,
    centerX: anchor.x + (frame.width / 2 - focus.x) / width,
    centerY: anchor.y + (frame.height / 2 - focus.y) / height,
  };
}
