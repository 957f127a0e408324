import { StyleSheet } from "react-native";
import useTheme from "../assets/theme/useTheme";
import Row from "./Row";

export default function InputFrame({ hasError, isFocused, style, children }) {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.primaryText : colors.inputBorder;
  const borderColor = hasError ? colors.dangerText : restingColor;
  const focusRing = isFocused && { boxShadow: `0 0 0 1px ${borderColor}` };
  return (
    <Row
      gap={0}
      style={[styles.frame, { borderColor, backgroundColor: colors.card }, focusRing, style]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 50, borderWidth: 1, borderRadius: 12 },
});
