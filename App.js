import * as SplashScreen from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import SystemThemeProvider from "./src/assets/theme/SystemThemeProvider";
import AppShell from "./src/components/AppShell";
import AppNavigator from "./src/navigators/AppNavigator";

SplashScreen.preventAutoHideAsync();

// `onStart` is optional, and receives the AppServices once the database is open.
export default function App({ services, onStart }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <SystemThemeProvider>
          <AppShell services={services} onStart={onStart} Navigator={AppNavigator} />
        </SystemThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
