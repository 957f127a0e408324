import { StyleSheet, View } from "react-native";

export default function Row({ gap = 10, wraps = false, spreads = false, style, ...props }) {
  return (
    <View
      style={[styles.row, { gap }, wraps && styles.wraps, spreads && styles.spreads, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wraps: { flexWrap: "wrap" },
  spreads: { justifyContent: "space-between" },
});
