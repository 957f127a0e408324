import { StyleSheet, View } from "react-native";

const toPercent = (fraction) => `${fraction * 100}%`;

// Positioned by `bbox` inside a view that has the page's size.
export default function PageBox({ bbox: { x, y, w, h }, style, ...props }) {
  const position = {
    left: toPercent(x),
    top: toPercent(y),
    width: toPercent(w),
    height: toPercent(h),
  };
  return <View style={[styles.box, position, style]} {...props} />;
}

const styles = StyleSheet.create({
  box: { position: "absolute" },
});
