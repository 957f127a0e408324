import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";
import Icon from "./Icon";
import IconChip from "./IconChip";
import Row from "./Row";
import Touchable from "./Touchable";

export default function ListRow({
  icon,
  tone,
  title,
  description,
  value,
  trailingIcon = "chevron-right",
  onPress,
}) {
  return (
    <Touchable
      aria-label={[title, value, description].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <IconChip icon={icon} tone={tone} />
        <Column fills>
          <Row gap={0} wraps spreads style={styles.titleRow}>
            <AppText variant="strong" style={styles.text}>
              {title}
            </AppText>
            {value && (
              <AppText variant="amount" style={styles.text}>
                {value}
              </AppText>
            )}
          </Row>
          {description && <Caption>{description}</Caption>}
        </Column>
        <Icon name={trailingIcon} size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  titleRow: { columnGap: 8 },
  text: { maxWidth: "100%" },
});
