import {
  convertToPagePoint,
  getPageRectangle,
  panViewport,
  WHOLE_PAGE_VIEWPORT,
  zoomViewport,
} from "../../../src/core/documents/viewport";

const PAGE = { width: 1000, height: 2000 };
const FRAME = { width: 400, height: 400 };

test("the whole page fits and is centered at zoom 1", () => {
  expect(getPageRectangle(WHOLE_PAGE_VIEWPORT, PAGE, FRAME)).toEqual({
    left: 100,
    top: 0,
    width: 200,
    height: 400,
  });
});

test("a pinch keeps the point under the fingers in place", () => {
  const focus = { x: 225, y: 100 };
  const zoomed = zoomViewport(WHOLE_PAGE_VIEWPORT, PAGE, FRAME, 4, focus);
  expect(convertToPagePoint(focus, getPageRectangle(zoomed, PAGE, FRAME))).toEqual({
    x: 0.625,
    y: 0.25,
  });
});

test("panning stops at the page's edge", () => {
  const panned = panViewport({ ...WHOLE_PAGE_VIEWPORT, zoom: 4 }, PAGE, FRAME, {
    x: 5000,
    y: 5000,
  });
  expect(getPageRectangle(panned, PAGE, FRAME)).toMatchObject({ left: 0, top: 0 });
});
