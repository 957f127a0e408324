import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import useTheme from "../assets/theme/useTheme";

// Scrolls with its screen, below a StatusBarBackground.
export default function GradientHeader({ style, children }) {
  const { headerGradient } = useTheme();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={headerGradient}
      start={{ x: 0.4, y: 0.1 }}
      end={{ x: 0.75, y: 1 }}
      style={[styles.header, style]}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, padding: 20, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
});
