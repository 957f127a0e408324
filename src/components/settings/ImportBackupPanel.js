import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { discardStagedBackup, inspectBackup } from "../../actions/backup/inspectBackup";
import { formatCount } from "../../helpers/numbers";
import useEditForm from "../../hooks/useEditForm";
import useGuardUnsavedInput from "../../hooks/useGuardUnsavedInput";
import useRunAction from "../../hooks/useRunAction";
import useServices from "../../hooks/useServices";
import ActionError from "../ActionError";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import ListRow from "../ListRow";
import ProgressCard from "../ProgressCard";
import SubmitButton from "../SubmitButton";
import describeAdditions from "./describeAdditions";
import PassphraseFields from "./PassphraseFields";
import RestoreChoiceCard from "./RestoreChoiceCard";

const PASSPHRASE_FIELDS = [
  {
    name: "passphrase",
    label: "Passphrase",
    hint: "You'll see what it holds before anything changes.",
  },
];

function describeRestore({ keptPeriodCount, ...addedCounts }) {
  const keptText =
    keptPeriodCount > 0
      ? ` This phone's copy was kept for ${formatCount(keptPeriodCount, "period")}.`
      : "";
  return `Added ${describeAdditions(addedCounts)}.${keptText}`;
}

export default function ImportBackupPanel() {
  const navigation = useNavigation();
  const services = useServices();
  const form = useEditForm({ pickedFile: null, passphrase: "" });
  const {
    values: { pickedFile, passphrase },
    submission,
  } = form;
  const picking = useRunAction("Your files couldn't be opened. Try again.");
  const [stagedBackup, setStagedBackup] = useState(null);
  const [restoreCounts, setRestoreCounts] = useState(null);
  useGuardUnsavedInput(passphrase !== "" && !restoreCounts);

  useEffect(() => {
    if (!stagedBackup) return undefined;
    return () => {
      discardStagedBackup(services, stagedBackup);
    };
  }, [services, stagedBackup]);

  const pickBackupFile = () =>
    picking.run(
      ({ picker }) => picker.pickFile(),
      {},
      (file) => file && form.updateValues({ pickedFile: file }),
    );

  if (restoreCounts) {
    return (
      <>
        <Banner
          tone="success"
          isAnnounced
          title="Backup restored"
          message={describeRestore(restoreCounts)}
        />
        <Button label="Go to History" onPress={() => navigation.popToTop()} />
      </>
    );
  }
  if (stagedBackup) {
    return (
      <>
        <RestoreChoiceCard stagedBackup={stagedBackup} onRestored={setRestoreCounts} />
        <Button label="Choose another file" variant="text" onPress={() => setStagedBackup(null)} />
      </>
    );
  }
  if (submission.isPending)
    return (
      <ProgressCard
        label="Opening and checking the backup…"
        fraction={submission.progress}
        onCancel={submission.cancel}
      />
    );

  return (
    <Card gap={14}>
      <ListRow
        icon="folder-open"
        title={pickedFile?.name ?? "Choose a backup file"}
        description={pickedFile ? "Choose another file" : "Its name ends in .chairtally"}
        onPress={pickBackupFile}
      />
      <ActionError action={picking} />
      {pickedFile && (
        <>
          <PassphraseFields form={form} fields={PASSPHRASE_FIELDS} />
          <SubmitButton
            label="Open backup"
            action={submission}
            onPress={() =>
              submission.run(inspectBackup, { uri: pickedFile.uri, passphrase }, setStagedBackup)
            }
          />
        </>
      )}
    </Card>
  );
}
