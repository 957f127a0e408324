import { Text } from "react-native";
import { TEXT_STYLES } from "../assets/theme/typography";
import useTheme from "../assets/theme/useTheme";

// Text that is already large scales less, so that an amount is not broken across lines.
const MAX_FONT_SCALES = { display: 1.2, headline: 1.6 };

export default function AppText({ variant = "body", color = "text", style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
