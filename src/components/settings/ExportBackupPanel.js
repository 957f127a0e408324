import { useState } from "react";
import { exportBackup } from "../../actions/backup/exportBackup";
import { deliverBackup } from "../../actions/settings/settingsActions";
import { MIN_PASSPHRASE_LENGTH } from "../../core/backup/passphrase";
import { formatCount } from "../../helpers/numbers";
import useEditForm from "../../hooks/useEditForm";
import useGuardUnsavedInput from "../../hooks/useGuardUnsavedInput";
import useRunAction from "../../hooks/useRunAction";
import ActionError from "../ActionError";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import EmptyState from "../EmptyState";
import FeatureRow from "../FeatureRow";
import ProgressCard from "../ProgressCard";
import SubmitButton from "../SubmitButton";
import PassphraseFields from "./PassphraseFields";

const PASSPHRASE_FIELDS = [
  {
    name: "passphrase",
    label: "Passphrase",
    hint: `At least ${MIN_PASSPHRASE_LENGTH} characters. A few words work well.`,
  },
  { name: "passphraseConfirmation", label: "Passphrase again" },
];

export default function ExportBackupPanel() {
  const form = useEditForm({ passphrase: "", passphraseConfirmation: "" });
  const { submission } = form;
  const delivery = useRunAction("The backup couldn't be put there. Try another place.");
  const [backupFile, setBackupFile] = useState(null);
  const [isDelivered, setIsDelivered] = useState(false);
  useGuardUnsavedInput(form.isDirty && !isDelivered);

  const deliverFile = (sharingMethod) =>
    delivery.run(deliverBackup, { backupFile, sharingMethod }, () => setIsDelivered(true));

  if (submission.isPending)
    return (
      <ProgressCard
        label="Encrypting and checking your backup…"
        fraction={submission.progress}
        onCancel={submission.cancel}
      />
    );

  if (backupFile) {
    const contents = `${formatCount(backupFile.periodCount, "period")} and ${formatCount(backupFile.sourceCount, "document")}`;
    return (
      <Card>
        <EmptyState
          icon="shield-check"
          tone="success"
          title="Your backup is ready"
          message={`It holds ${contents}, and it read back correctly. Now keep it somewhere off this phone.`}
        >
          <Button
            label="Save to files"
            icon="folder-open"
            onPress={() => deliverFile("saveFile")}
          />
          <Button
            label="Share"
            icon="share"
            variant="secondary"
            onPress={() => deliverFile("shareFile")}
          />
          <Banner tone="success" isAnnounced message={isDelivered && "Backup exported."} />
          <ActionError action={delivery} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card gap={14}>
      <FeatureRow
        icon="hard-drive-upload"
        title="One encrypted file"
        description="It holds your pay terms, periods, documents and reports. They are in no cloud backup, so this is your only spare copy."
      />
      <PassphraseFields form={form} fields={PASSPHRASE_FIELDS} />
      <Banner
        tone="warning"
        message="A lost passphrase can't be recovered. Without it, nobody can open this backup."
      />
      <SubmitButton
        label="Create backup"
        action={submission}
        onPress={() => submission.run(exportBackup, form.values, setBackupFile)}
      />
    </Card>
  );
}
