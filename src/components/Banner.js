import { StyleSheet } from "react-native";
import useTheme from "../assets/theme/useTheme";
import useAnnounceMessage from "../hooks/useAnnounceMessage";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

const ICONS_BY_TONE = {
  info: "info",
  success: "circle-check",
  warning: "triangle-alert",
  danger: "circle-alert",
};

// `links` is an array of {label, onPress}. Renders nothing without a message.
export default function Banner({
  tone = "info",
  icon = ICONS_BY_TONE[tone],
  title,
  message,
  links = [],
  isAnnounced = tone === "danger",
}) {
  const { colors } = useTheme();
  useAnnounceMessage(isAnnounced && message ? [title, message].filter(Boolean).join(". ") : null);
  if (!message) return null;

  const color = `${tone}Text`;
  return (
    <Row
      role={isAnnounced ? "alert" : undefined}
      style={[
        styles.banner,
        links.length > 0 && styles.withLinks,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <Column fills>
        {title && (
          <AppText variant="strong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
        {links.map(({ label, onPress }) => (
          <Touchable key={label} aria-label={label} onPress={onPress}>
            <AppText variant="label" color={color} style={styles.link}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "flex-start", padding: 12, borderRadius: 12 },
  withLinks: { paddingBottom: 0 },
  link: { textDecorationLine: "underline" },
});
