import { Image, ScrollView, StyleSheet } from "react-native";
import { acknowledgeOnboarding } from "../../actions/settings/settingsActions";
import appIcon from "../../assets/images/icon.png";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import FeatureRow from "../../components/FeatureRow";
import GradientHeader from "../../components/GradientHeader";
import Heading from "../../components/Heading";
import Screen from "../../components/Screen";
import StatusBarBackground from "../../components/StatusBarBackground";
import SubmitButton from "../../components/SubmitButton";
import { DISCLAIMER, PRIVACY_NOTE } from "../../constants/legalText";
import useRunAction from "../../hooks/useRunAction";

export default function OnboardingScreen({ navigation }) {
  const acknowledgement = useRunAction();
  const finishOnboarding = () =>
    acknowledgement.run(acknowledgeOnboarding, {}, () => navigation.replace("History"));

  return (
    <Screen
      isScrollable={false}
      footer={
        <SubmitButton label="I understand" action={acknowledgement} onPress={finishOnboarding} />
      }
    >
      <StatusBarBackground />
      <ScrollView tabIndex={0} bounces={false}>
        <GradientHeader style={styles.header}>
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <Heading level={1} variant="display" color="onPrimary">
            Chairtally
          </Heading>
          <AppText color="onPrimary">Know what your paycheck should be.</AppText>
        </GradientHeader>
        <Card gap={20} style={styles.card}>
          <FeatureRow
            icon="scale"
            title="Your pay, line by line"
            description="Enter your pay terms, log or import your work, and see where expected and recorded pay differ."
          />
          <FeatureRow icon="shield-check" title="Private to you" description={PRIVACY_NOTE} />
          <FeatureRow icon="info" title="Math, not legal advice" description={DISCLAIMER} />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 48, paddingBottom: 56 },
  icon: { width: 84, height: 84, marginBottom: 12, borderRadius: 20 },
  card: { margin: 16, marginTop: -26, paddingVertical: 20, borderRadius: 20 },
});
