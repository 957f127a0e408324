import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import useTheme from "../assets/theme/useTheme";
import { ServicesContext } from "../hooks/useServices";
import useStartApp from "../hooks/useStartApp";
import EntitlementProvider from "./EntitlementProvider";
import ErrorBoundary from "./ErrorBoundary";
import PendingState from "./PendingState";
import QuestionProvider from "./QuestionProvider";
import ToastHost from "./ToastHost";

const renderPendingState = (result) => <PendingState result={result} headingLevel={1} />;

// Starts the app, then renders `Navigator` inside the providers that need its services.
export default function AppShell({ services, onStart, Navigator }) {
  const { colors } = useTheme();
  const startup = useStartApp(services, onStart);

  return (
    <View role="main" style={[styles.shell, { backgroundColor: colors.page }]}>
      <StatusBar style="auto" />
      <ErrorBoundary renderFallback={renderPendingState}>
        {startup.data ? (
          <ServicesContext value={startup.data.services}>
            <EntitlementProvider initialEntitlement={startup.data.entitlement}>
              <QuestionProvider>
                <Navigator isOnboarded={startup.data.isOnboarded} />
              </QuestionProvider>
            </EntitlementProvider>
          </ServicesContext>
        ) : (
          renderPendingState(startup)
        )}
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, justifyContent: "center", overflow: "hidden" },
});
