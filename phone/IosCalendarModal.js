import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import useTheme from "../src/assets/theme/useTheme";
import Button from "../src/components/Button";
import Heading from "../src/components/Heading";

export default function IosCalendarModal({ title, initialDate, onSelect, onClose }) {
  const { isDark, colors } = useTheme();
  const [draftDate, setDraftDate] = useState(initialDate);

  function confirmDate() {
    onSelect(draftDate);
    onClose();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.container} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label="Cancel"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <Heading>{title}</Heading>
          <DateTimePicker
            mode="date"
            display="inline"
            value={draftDate}
            onValueChange={(event, date) => setDraftDate(date)}
            accentColor={colors.primaryText}
            themeVariant={isDark ? "dark" : "light"}
            style={styles.calendar}
          />
          <Button label="Done" onPress={confirmDate} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: { width: "100%", maxWidth: 360, padding: 16, gap: 8, borderRadius: 24 },
  calendar: { alignSelf: "center" },
});
