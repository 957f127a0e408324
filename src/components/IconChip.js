import { StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import Icon from "./Icon";

export default function IconChip({ icon, tone = "primary", size = 36, isRound = false }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : size * 0.3 };
  return (
    <View style={[styles.chip, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.max(16, size / 2)} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: "center", justifyContent: "center" },
});
