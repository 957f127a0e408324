import { StyleSheet, View } from "react-native";

// With `basis`, it shares a wrapping Row and moves to its own line when it does not fit.
export default function Column({ gap = 0, fills = false, basis, style, ...props }) {
  return (
    <View
      style={[
        { gap },
        fills && styles.fills,
        basis && [styles.flexible, { flexBasis: basis }],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
