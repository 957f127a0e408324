import { StyleSheet, View } from "react-native";
import useTheme from "../../assets/theme/useTheme";
import { padBox } from "../../core/documents/boundingBoxes";
import Row from "../Row";
import HighlightBox from "./HighlightBox";
import PageBox from "./PageBox";
import PageImage from "./PageImage";

const MIN_WIDTH_FRACTION = 0.45;
// A longer strip would be too small to read on a phone, so only its two ends are shown.
const MAX_ASPECT_RATIO = 11;

const getAspectRatio = (crop, page) => (crop.w * page.width) / (crop.h * page.height);

function listCrops(page, { bbox, details }) {
  const rowBox = details.rowBbox ?? bbox;
  const crop = padBox(rowBox, Math.max(0.015, (MIN_WIDTH_FRACTION - rowBox.w) / 2), bbox.h * 0.45);
  const visibleWidth = (crop.w * MAX_ASPECT_RATIO) / getAspectRatio(crop, page);
  const valueCrop = { ...padBox(bbox, 0.015, 0), y: crop.y, h: crop.h };
  const labelCrop = { ...crop, w: visibleWidth - valueCrop.w };
  return labelCrop.w > 0 && labelCrop.x + labelCrop.w < valueCrop.x
    ? [labelCrop, valueCrop]
    : [crop];
}

// The part of the page that holds a candidate and its label.
export default function PageStrip({ page, candidate }) {
  const { colors } = useTheme();
  return (
    <Row
      gap={4}
      accessible
      role="img"
      aria-label={`On the page: ${candidate.label} ${candidate.text}`}
    >
      {listCrops(page, candidate).map((crop) => {
        const aspectRatio = getAspectRatio(crop, page);
        return (
          <View
            key={crop.x}
            style={[styles.crop, { flex: aspectRatio, aspectRatio, borderColor: colors.border }]}
          >
            <PageBox
              bbox={{ x: -crop.x / crop.w, y: -crop.y / crop.h, w: 1 / crop.w, h: 1 / crop.h }}
            >
              <PageImage page={page} />
              <HighlightBox bbox={candidate.bbox} />
            </PageBox>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  crop: { overflow: "hidden", borderWidth: 1, borderRadius: 8 },
});
