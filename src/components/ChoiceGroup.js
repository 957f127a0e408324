import { StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";
import Field from "./Field";
import Icon from "./Icon";
import IconChip from "./IconChip";
import Touchable from "./Touchable";

function Choice({ choice, isSelected, isCompact, onPress }) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: isSelected ? colors.primaryTint : colors.card,
    borderColor: isSelected ? colors.primaryText : colors.border,
  };
  const color = isSelected ? "primaryText" : "text";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={choice.label}
      accessibilityHint={choice.description}
      onPress={onPress}
      style={[styles.choice, surface]}
    >
      {choice.icon && <IconChip icon={choice.icon} />}
      {isCompact ? (
        <AppText variant="label" color={color} style={styles.compactLabel}>
          {choice.label}
        </AppText>
      ) : (
        <>
          <Column fills>
            <AppText variant={choice.description || isSelected ? "strong" : "body"} color={color}>
              {choice.label}
            </AppText>
            {choice.description && <Caption>{choice.description}</Caption>}
          </Column>
          <Icon
            name={isSelected ? "circle-check" : "circle"}
            color={isSelected ? color : "inputBorder"}
          />
        </>
      )}
    </Touchable>
  );
}

// Each of `choices` is {value, label, description?, icon?}. Compact choices wrap like chips.
export default function ChoiceGroup({
  label,
  hidesLabel = false,
  choices,
  value,
  onChange,
  isCompact = false,
  ...fieldProps
}) {
  return (
    <Field label={hidesLabel ? null : label} {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, isCompact && styles.compactGroup]}
      >
        {choices.map((choice) => (
          <Choice
            key={String(choice.value)}
            choice={choice}
            isCompact={isCompact}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  compactGroup: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 12,
  },
  compactLabel: { flexShrink: 1 },
});
