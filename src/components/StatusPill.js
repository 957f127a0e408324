import { StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import AppText from "./AppText";

export default function StatusPill({ label, tone = "neutral" }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="pill" color={`${tone}Text`}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: "100%", paddingVertical: 3, paddingHorizontal: 10, borderRadius: 999 },
});
