import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Card from "./Card";
import IconChip from "./IconChip";
import Touchable from "./Touchable";

// Each of `actions` is {icon, label, accessibleLabel?, tone?, onPress}.
export default function ActionTiles({ actions, style }) {
  return (
    <Card gap={0} style={[styles.card, style]}>
      {actions.map(({ icon, label, accessibleLabel = label, tone, onPress }) => (
        <Touchable key={label} aria-label={accessibleLabel} onPress={onPress} style={styles.tile}>
          <IconChip icon={icon} tone={tone} size={40} />
          <AppText variant="pill" maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 4, borderRadius: 20 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "25%",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 6,
    paddingVertical: 10,
  },
  label: { textAlign: "center" },
});
