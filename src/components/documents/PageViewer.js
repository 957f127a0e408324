import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import useTheme from "../../assets/theme/useTheme";
import {
  convertToPagePoint,
  getPageRectangle,
  MAX_ZOOM,
  panViewport,
  WHOLE_PAGE_VIEWPORT,
  zoomViewport,
} from "../../core/documents/viewport";
import IconButton from "../IconButton";
import Row from "../Row";
import PageImage from "./PageImage";

const ZOOM_STEP = 1.6;
const TAP_TOLERANCE_POINTS = 8;
const MIN_DRAG_POINTS = 5;

// `children` are PageBoxes. Pointer callbacks receive {point, tolerance} in page fractions.
// With `dragHandlers`, one finger edits and two fingers move the page; otherwise one finger moves it.
export default function PageViewer({
  page,
  initialViewport = WHOLE_PAGE_VIEWPORT,
  onTap,
  dragHandlers,
  tools,
  style,
  children,
}) {
  const { colors } = useTheme();
  const [frame, setFrame] = useState(null);
  const [viewport, setViewport] = useState(initialViewport);
  const rectangle = frame && getPageRectangle(viewport, page, frame);
  const isZoomed = viewport.zoom > 1;

  const toPointerEvent = (event) => ({
    point: convertToPagePoint(event, rectangle),
    tolerance: {
      x: TAP_TOLERANCE_POINTS / rectangle.width,
      y: TAP_TOLERANCE_POINTS / rectangle.height,
    },
  });
  const zoomPage = (factor, focus) =>
    setViewport((current) => zoomViewport(current, page, frame, factor, focus));
  const panPage = ({ changeX, changeY }) =>
    setViewport((current) => panViewport(current, page, frame, { x: changeX, y: changeY }));

  // A hidden screen reports a zero size, which would lose the position.
  function measureFrame({ nativeEvent: { layout } }) {
    if (layout.width > 0) setFrame(layout);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => zoomPage(event.scaleChange, { x: event.focalX, y: event.focalY }));
  const pagePan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .minPointers(dragHandlers ? 2 : 1)
    .averageTouches(true)
    .onChange(panPage);
  const editPan = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(dragHandlers))
    .maxPointers(1)
    .minDistance(MIN_DRAG_POINTS)
    .onBegin((event) => dragHandlers.onPress(toPointerEvent(event)))
    .onUpdate((event) => dragHandlers.onDrag(toPointerEvent(event)))
    .onEnd((event, isComplete) => dragHandlers.onRelease({ ...toPointerEvent(event), isComplete }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_DRAG_POINTS)
    .onStart((event) => onTap?.(toPointerEvent(event)));

  return (
    <View style={style}>
      <GestureDetector
        gesture={Gesture.Simultaneous(pinch, pagePan, editPan, tap)}
        touchAction={isZoomed || dragHandlers ? "none" : "pan-y"}
      >
        <View
          collapsable={false}
          onLayout={measureFrame}
          style={[styles.frame, { backgroundColor: colors.neutralTint }]}
        >
          {rectangle && (
            <View
              accessible
              role="img"
              aria-label={`Page ${page.pageNumber} of the document`}
              style={[styles.page, rectangle]}
            >
              <PageImage page={page} />
              {children}
            </View>
          )}
        </View>
      </GestureDetector>
      <Row gap={0} wraps spreads style={{ backgroundColor: colors.card }}>
        <Row gap={0}>
          <IconButton
            icon="zoom-out"
            label="Zoom out"
            disabled={!isZoomed}
            onPress={() => zoomPage(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="zoom-in"
            label="Zoom in"
            disabled={viewport.zoom >= MAX_ZOOM}
            onPress={() => zoomPage(ZOOM_STEP)}
          />
        </Row>
        {tools}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  page: { position: "absolute", pointerEvents: "none" },
});
