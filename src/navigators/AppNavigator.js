import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import useTheme from "../assets/theme/useTheme";
import ErrorBoundary from "../components/ErrorBoundary";
import PendingScreen from "../components/PendingScreen";
import AgreementScreen from "../screens/agreement/AgreementScreen";
import AgreementVersionsScreen from "../screens/agreement/AgreementVersionsScreen";
import DocumentPageScreen from "../screens/documents/DocumentPageScreen";
import ImportScreen from "../screens/documents/ImportScreen";
import ReviewScreen from "../screens/documents/ReviewScreen";
import ComparePeriodsScreen from "../screens/periods/ComparePeriodsScreen";
import ComparisonScreen from "../screens/periods/ComparisonScreen";
import HistoryScreen from "../screens/periods/HistoryScreen";
import PeriodEditorScreen from "../screens/periods/PeriodEditorScreen";
import PeriodFormScreen from "../screens/periods/PeriodFormScreen";
import RedactionScreen from "../screens/report/RedactionScreen";
import ReportBuilderScreen from "../screens/report/ReportBuilderScreen";
import ReportPreviewScreen from "../screens/report/ReportPreviewScreen";
import BackupScreen from "../screens/settings/BackupScreen";
import OnboardingScreen from "../screens/settings/OnboardingScreen";
import PaywallScreen from "../screens/settings/PaywallScreen";
import PrivacyTermsScreen from "../screens/settings/PrivacyTermsScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";

const Stack = createNativeStackNavigator();

// The back swipe starts only at the edge, so that dragging on a page never closes its screen.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREENS = {
  Onboarding: OnboardingScreen,
  History: HistoryScreen,
  Agreement: AgreementScreen,
  AgreementVersions: AgreementVersionsScreen,
  PeriodForm: PeriodFormScreen,
  PeriodEditor: PeriodEditorScreen,
  Import: ImportScreen,
  Review: ReviewScreen,
  DocumentPage: DocumentPageScreen,
  Comparison: ComparisonScreen,
  ComparePeriods: ComparePeriodsScreen,
  ReportBuilder: ReportBuilderScreen,
  Redaction: RedactionScreen,
  ReportPreview: ReportPreviewScreen,
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  Backup: BackupScreen,
  PrivacyTerms: PrivacyTermsScreen,
};

// A screen that throws keeps its header, so that she can still go back.
function renderScreenLayout({ children }) {
  return (
    <ErrorBoundary
      renderFallback={(result) => <PendingScreen title="Chairtally" result={result} />}
    >
      {children}
    </ErrorBoundary>
  );
}

export default function AppNavigator({ isOnboarded }) {
  const { isDark } = useTheme();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? "History" : "Onboarding"}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
