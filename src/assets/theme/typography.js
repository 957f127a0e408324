import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

const TABULAR = { fontVariant: ["tabular-nums"] };

export const TEXT_STYLES = {
  display: { fontFamily: "Inter_700Bold", fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  headline: { fontFamily: "Inter_700Bold", fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: "Inter_700Bold", fontSize: 17, lineHeight: 23 },
  figure: { fontFamily: "Inter_800ExtraBold", fontSize: 18, lineHeight: 24, ...TABULAR },
  amount: { fontFamily: "Inter_600SemiBold", fontSize: 14, lineHeight: 21, ...TABULAR },
  strong: { fontFamily: "Inter_600SemiBold", fontSize: 15, lineHeight: 21 },
  body: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 22 },
  input: { fontFamily: "Inter_400Regular", fontSize: 16 },
  label: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 19 },
  pill: { fontFamily: "Inter_700Bold", fontSize: 12, lineHeight: 16 },
};
