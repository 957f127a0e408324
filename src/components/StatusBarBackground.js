import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useTheme from "../assets/theme/useTheme";

// Keeps scrolled content out from under the status bar on screens with a GradientHeader.
export default function StatusBarBackground() {
  const { headerGradient } = useTheme();
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.top, backgroundColor: headerGradient[0] }} />;
}
