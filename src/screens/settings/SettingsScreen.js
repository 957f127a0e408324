import { StyleSheet } from "react-native";
import appConfig from "../../../app.json";
import { deleteAllData, loadBackupStatus } from "../../actions/settings/settingsActions";
import Caption from "../../components/Caption";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import PendingScreen from "../../components/PendingScreen";
import Screen from "../../components/Screen";
import SubscriptionCard from "../../components/settings/SubscriptionCard";
import SubmitButton from "../../components/SubmitButton";
import { showToast } from "../../components/ToastHost";
import { DISCLAIMER } from "../../constants/legalText";
import { convertToIsoDate, formatDate } from "../../helpers/dates";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Settings";
const DELETE_CONFIRMATION = {
  title: "Delete all data?",
  message:
    "Your pay terms, periods, documents and reports are erased from this phone. Only a backup can bring them back. This doesn't give you another free period, and it doesn't cancel a subscription.",
  label: "Delete everything",
};

export default function SettingsScreen({ navigation }) {
  const result = useLoadRecords(loadBackupStatus);
  const deletion = useRunAction("Not everything could be deleted. Try again.");
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;

  const { lastBackupAt } = result.data;
  const backupText = lastBackupAt
    ? `Last exported ${formatDate(convertToIsoDate(lastBackupAt))}`
    : "No backup exported yet";

  function confirmDeletion() {
    deletion.runDestructive(DELETE_CONFIRMATION, deleteAllData, {}, () => {
      showToast("All data deleted");
      navigation.popToTop();
    });
  }

  return (
    <Screen title={TITLE}>
      <SubscriptionCard />
      <Card title="Your records" gap={8}>
        <ListRow
          icon="hard-drive-upload"
          title="Backup"
          description={backupText}
          onPress={() => navigation.navigate("Backup")}
        />
        <ListRow
          icon="shield-check"
          title="Privacy and terms"
          description="Everything stays on this phone"
          onPress={() => navigation.navigate("PrivacyTerms")}
        />
      </Card>
      <Card title="Disclaimer" gap={8}>
        <Caption>{DISCLAIMER}</Caption>
      </Card>
      <SubmitButton
        label="Delete all data"
        icon="trash-2"
        variant="danger"
        action={deletion}
        onPress={confirmDeletion}
      />
      <Caption style={styles.version}>Chairtally {appConfig.expo.version}</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});
