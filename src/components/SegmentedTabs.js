import { StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function SegmentedTabs({ tabs, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.neutralTint }]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && { backgroundColor: colors.card }]}
          >
            <AppText
              variant="label"
              color={isSelected ? "primaryText" : "neutralText"}
              style={styles.label}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderRadius: 14 },
  tab: { flex: 1, paddingHorizontal: 6, borderRadius: 11 },
  label: { textAlign: "center" },
});
