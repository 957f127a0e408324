import { useEffect, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { DOCUMENT_COLORS } from "../../assets/theme/documentColors";
import useServices from "../../hooks/useServices";
import PageImage from "../documents/PageImage";
import RedactionBox from "./RedactionBox";

const CAPTURE_SIDE_PIXELS = 1700;

// Rasterizes one page with its redactions. A hidden or off-screen view can be captured blank, so
// the parent keeps this one mounted and opaque behind a cover.
export default function PageCapture({ page, onCapture, onError }) {
  const { viewCapture } = useServices();
  const viewRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [hasImage, setHasImage] = useState(false);
  const pointsPerPixel =
    Math.min(1, CAPTURE_SIDE_PIXELS / Math.max(page.width, page.height)) / PixelRatio.get();

  useEffect(() => {
    if (!hasLayout || !hasImage) return undefined;
    // The capture does not wait for the image to be drawn, so it runs one frame later.
    const frameId = requestAnimationFrame(() => {
      viewCapture.captureView(viewRef).then((dataUri) => onCapture(page.id, dataUri), onError);
    });
    return () => cancelAnimationFrame(frameId);
  }, [hasLayout, hasImage, viewCapture, page.id, onCapture, onError]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      onLayout={() => setHasLayout(true)}
      style={[
        styles.page,
        { width: page.width * pointsPerPixel, height: page.height * pointsPerPixel },
      ]}
    >
      <PageImage page={page} onLoad={() => setHasImage(true)} onError={onError} />
      {page.redactionBoxes.map((bbox, index) => (
        <RedactionBox key={index} bbox={bbox} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: "absolute", top: 0, left: 0, backgroundColor: DOCUMENT_COLORS.paper },
});
