import { StyleSheet, View } from "react-native";
import useTheme from "../../assets/theme/useTheme";
import { padBox } from "../../core/documents/boundingBoxes";
import HighlightBox from "./HighlightBox";
import PageBox from "./PageBox";
import PageImage from "./PageImage";

const MIN_WIDTH_FRACTION = 0.45;

// The part of the page that holds a candidate and its label.
export default function PageStrip({ page, candidate }) {
  const { colors } = useTheme();
  const rowBox = candidate.details.rowBbox ?? candidate.bbox;
  const crop = padBox(
    rowBox,
    Math.max(0.015, (MIN_WIDTH_FRACTION - rowBox.w) / 2),
    candidate.bbox.h * 0.45,
  );
  const pageInCrop = { x: -crop.x / crop.w, y: -crop.y / crop.h, w: 1 / crop.w, h: 1 / crop.h };
  const aspectRatio = (crop.w * page.width) / (crop.h * page.height);

  return (
    <View
      accessible
      role="img"
      aria-label={`On the page: ${candidate.label} ${candidate.text}`}
      style={[styles.strip, { aspectRatio, borderColor: colors.border }]}
    >
      <PageBox bbox={pageInCrop}>
        <PageImage page={page} />
        <HighlightBox bbox={candidate.bbox} />
      </PageBox>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: "100%", overflow: "hidden", borderWidth: 1, borderRadius: 8 },
});
