import { ActivityIndicator, StyleSheet } from "react-native";
import useTheme from "../assets/theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { fill: "primary", content: "onPrimary" },
  secondary: { fill: "primaryTint", content: "primaryText" },
  neutral: { fill: "neutralTint", content: "neutralText" },
  danger: { fill: "dangerTint", content: "dangerText" },
  text: { fill: null, content: "primaryText" },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isPending = false,
  grows = false,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        grows && styles.grows,
        fill && { backgroundColor: colors[fill] },
      ]}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isPending && icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant={isCompact ? "label" : "strong"} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 12,
  },
  compact: { minHeight: 44, paddingHorizontal: 12 },
  grows: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
