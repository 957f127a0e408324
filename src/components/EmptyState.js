import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Column from "./Column";
import Heading from "./Heading";
import IconChip from "./IconChip";

export default function EmptyState({ icon, tone, title, headingLevel, message, children }) {
  return (
    <Column gap={10} style={styles.container}>
      <IconChip icon={icon} tone={tone} size={64} isRound />
      <Heading level={headingLevel} style={styles.text}>
        {title}
      </Heading>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children && (
        <Column gap={10} style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingVertical: 20, paddingHorizontal: 12 },
  text: { alignSelf: "stretch", textAlign: "center" },
  actions: { alignSelf: "stretch", marginTop: 8 },
});
