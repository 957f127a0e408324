import { StyleSheet } from "react-native";
import { DOCUMENT_COLORS } from "../../assets/theme/documentColors";
import { padBox } from "../../core/documents/boundingBoxes";
import PageBox from "./PageBox";

const FILL_ALPHA_HEX = "1F";

export default function HighlightBox({ bbox, tone = "pending" }) {
  const color = DOCUMENT_COLORS[tone];
  return (
    <PageBox
      testID={`highlight-${tone}`}
      bbox={padBox(bbox, 0.005, 0.002)}
      style={[styles.box, { borderColor: color, backgroundColor: color + FILL_ALPHA_HEX }]}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: 2 },
});
