import { createContext, useContext } from "react";
import lightTheme from "./lightTheme";

export const ThemeContext = createContext(lightTheme);

export default function useTheme() {
  return useContext(ThemeContext);
}
