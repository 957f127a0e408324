import { StyleSheet, View } from "react-native";

export default function Row({
  gap = 10,
  wraps = false,
  spreads = false,
  fills = false,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap },
        wraps && styles.wraps,
        spreads && styles.spreads,
        fills && styles.fills,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fills: { flex: 1 },
  wraps: { flexWrap: "wrap" },
  spreads: { justifyContent: "space-between" },
});
