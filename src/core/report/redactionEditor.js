// The redaction editor's state machine. Points and boxes are in page fractions.
import {
  containsPoint,
  createBoxBetween,
  findItemAtPoint,
  listCorners,
  moveBox,
} from "../documents/boundingBoxes";
import { createTextRedaction, isOnPage } from "./redactions";

const MIN_BOX_SIDE = 0.004;
const HANDLE_TOLERANCE_FACTOR = 2.5;
const CENTERED_BOX = { x: 0.35, y: 0.47, w: 0.3, h: 0.06 };

export function createEditorState(redactions) {
  return { redactions, selectedIndex: null, drag: null, undoStack: [] };
}

function commitChange(state, redactions, selectedIndex, previousRedactions = state.redactions) {
  return {
    redactions,
    selectedIndex,
    drag: null,
    undoStack: [...state.undoStack, previousRedactions],
  };
}

function appendRedaction(state, redaction) {
  return commitChange(state, [...state.redactions, redaction], state.redactions.length);
}

function findRedactionIndex({ redactions }, { page, point }) {
  return redactions.findLastIndex(
    (redaction) => isOnPage(redaction, page) && containsPoint(redaction.bbox, point),
  );
}

// The corner opposite the grabbed one. A press nearer to the center of a small box moves it.
function findResizeAnchor(bbox, { point, tolerance }) {
  const getDistance = ({ x, y }) =>
    Math.hypot((x - point.x) / tolerance.x, (y - point.y) / tolerance.y);
  const corners = listCorners(bbox);
  const distances = corners.map(getDistance);
  const nearestDistance = Math.min(...distances);
  const centerDistance = getDistance({ x: bbox.x + bbox.w / 2, y: bbox.y + bbox.h / 2 });
  if (nearestDistance > Math.min(HANDLE_TOLERANCE_FACTOR, centerDistance)) return null;
  return corners[(distances.indexOf(nearestDistance) + 2) % corners.length];
}

function planDrag(state, event) {
  const { redactions, selectedIndex } = state;
  const anchor =
    selectedIndex === null ? null : findResizeAnchor(redactions[selectedIndex].bbox, event);
  if (anchor) return { index: selectedIndex, anchor };
  const index = findRedactionIndex(state, event);
  return index === -1
    ? { index: redactions.length, anchor: event.point }
    : { index, grabPoint: event.point };
}

function applyDrag({ index, anchor, grabPoint, previousRedactions }, { page, point }) {
  const bbox = anchor
    ? createBoxBetween(anchor, point)
    : moveBox(previousRedactions[index].bbox, {
        x: point.x - grabPoint.x,
        y: point.y - grabPoint.y,
      });
  const redactions = [...previousRedactions];
  redactions[index] = { sourceId: page.sourceId, pageNumber: page.pageNumber, bbox };
  return redactions;
}

const EVENT_HANDLERS = {
  press: (state, event) => ({
    ...state,
    drag: { ...planDrag(state, event), previousRedactions: state.redactions, isActive: false },
  }),

  drag: (state, event) => ({
    ...state,
    redactions: applyDrag(state.drag, event),
    selectedIndex: state.drag.index,
    drag: { ...state.drag, isActive: true },
  }),

  release(state, event) {
    const { index, previousRedactions } = state.drag;
    const redactions = applyDrag(state.drag, event);
    const { w, h } = redactions[index].bbox;
    return event.isComplete && Math.min(w, h) >= MIN_BOX_SIDE
      ? commitChange(state, redactions, index, previousRedactions)
      : { ...state, redactions: previousRedactions, selectedIndex: null, drag: null };
  },

  tap(state, event) {
    const index = findRedactionIndex(state, event);
    if (index !== -1) return { ...state, selectedIndex: index };
    const textBox = findItemAtPoint(event.page.textBoxes, event.point, event.tolerance);
    return textBox
      ? appendRedaction(state, createTextRedaction(event.page, textBox.bbox))
      : { ...state, selectedIndex: null };
  },

  add: (state, { page }) => appendRedaction(state, createTextRedaction(page, CENTERED_BOX)),

  deleteSelected: (state) =>
    commitChange(
      state,
      state.redactions.filter((redaction, index) => index !== state.selectedIndex),
      null,
    ),

  deselect: (state) => ({ ...state, selectedIndex: null }),

  undo: ({ undoStack }) => ({
    ...createEditorState(undoStack.at(-1)),
    undoStack: undoStack.slice(0, -1),
  }),
};

export function reduceEditorEvent(state, event) {
  return EVENT_HANDLERS[event.type](state, event);
}
