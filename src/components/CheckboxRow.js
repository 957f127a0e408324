import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

export default function CheckboxRow({ label, description, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Row>
        <Icon
          name={value ? "square-check" : "square"}
          size={24}
          color={value ? "primaryText" : "inputBorder"}
        />
        <Column fills>
          <AppText>{label}</AppText>
          {description && <Caption>{description}</Caption>}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
});
