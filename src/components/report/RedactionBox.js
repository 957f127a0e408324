import { StyleSheet, View } from "react-native";
import { DOCUMENT_COLORS } from "../../assets/theme/documentColors";
import PageBox from "../documents/PageBox";

const HANDLE_SIZE = 12;
const HANDLE_OFFSET = -HANDLE_SIZE / 2 - 1;
const HANDLE_POSITIONS = ["top", "bottom"].flatMap((vertical) =>
  ["left", "right"].map((horizontal) => ({
    [vertical]: HANDLE_OFFSET,
    [horizontal]: HANDLE_OFFSET,
  })),
);

export default function RedactionBox({ bbox, isSelected = false }) {
  return (
    <PageBox testID="redaction-box" bbox={bbox} style={[styles.box, isSelected && styles.selected]}>
      {isSelected &&
        HANDLE_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.handle, position]} />
        ))}
    </PageBox>
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: DOCUMENT_COLORS.redaction },
  selected: { borderWidth: 2, borderColor: DOCUMENT_COLORS.selection },
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: DOCUMENT_COLORS.selection,
    backgroundColor: DOCUMENT_COLORS.paper,
  },
});
