import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import useTheme from "../assets/theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

// For confirmations only. Errors stay beside their field.
export function showToast(message) {
  Toast.show({ type: "success", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function SuccessToast({ message }) {
  const { colors } = useTheme();
  return (
    <Row
      role="status"
      testID="toast"
      gap={8}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Icon name="check" size={16} color="card" />
      <AppText variant="label" color="card" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG = { success: ({ text1 }) => <SuccessToast message={text1} /> };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 10}
      visibilityTime={1800}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: "90%",
    paddingVertical: 9,
    paddingHorizontal: 16,
    borderRadius: 20,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
