import { useColorScheme } from "react-native";
import darkTheme from "./darkTheme";
import lightTheme from "./lightTheme";
import { ThemeContext } from "./useTheme";

export default function SystemThemeProvider({ children }) {
  const prefersDark = useColorScheme() === "dark";
  return <ThemeContext value={prefersDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
