import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";
import IconChip from "./IconChip";
import Row from "./Row";

export default function FeatureRow({ icon, title, description }) {
  return (
    <Row gap={12} style={styles.row}>
      <IconChip icon={icon} size={40} />
      <Column fills gap={2}>
        <AppText variant="strong">{title}</AppText>
        <Caption>{description}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
});
