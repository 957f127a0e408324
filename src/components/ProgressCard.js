import { ActivityIndicator, StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import useAnnounceMessage from "../hooks/useAnnounceMessage";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import Row from "./Row";

// `fraction` is 0 to 1, or null when the amount of work is unknown.
export default function ProgressCard({ label, fraction = null, onCancel }) {
  const { colors } = useTheme();
  useAnnounceMessage(label);
  const percent = Math.round(fraction * 100);
  return (
    <Card>
      <Row>
        <ActivityIndicator aria-label="Working" color={colors.primaryText} />
        <AppText role="status" variant="strong" style={styles.label}>
          {label}
        </AppText>
      </Row>
      {fraction !== null && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: colors.neutralTint }]}
        >
          <View
            style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primaryText }]}
          />
        </View>
      )}
      {onCancel && <Button label="Cancel" variant="neutral" isCompact onPress={onCancel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
