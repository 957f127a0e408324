import { useState } from "react";
import { restoreBackup } from "../../actions/backup/restoreBackup";
import { convertToIsoDate, formatDate, formatDateRange } from "../../helpers/dates";
import { formatCount } from "../../helpers/numbers";
import useRunAction from "../../hooks/useRunAction";
import Card from "../Card";
import ChoiceGroup from "../ChoiceGroup";
import FeatureRow from "../FeatureRow";
import SubmitButton from "../SubmitButton";
import describeAdditions from "./describeAdditions";

const formatPeriods = (count) => formatCount(count, "period");

function describeContents({ periodCount, firstDate, lastDate, sourceCount, agreementCount }) {
  const dates = periodCount > 0 ? ` (${formatDateRange(firstDate, lastDate)})` : "";
  return `${formatPeriods(periodCount)}${dates}, ${formatCount(sourceCount, "document")} and ${formatCount(agreementCount, "version")} of your pay terms.`;
}

function describeMerge({ keptPeriodCount, ...addedCounts }) {
  const keptText =
    keptPeriodCount > 0
      ? ` For ${formatPeriods(keptPeriodCount)} in both, this phone's copy stays.`
      : "";
  return `Adds ${describeAdditions(addedCounts)}, and deletes nothing.${keptText}`;
}

function describeReplace({ deviceOnlyPeriodCount }) {
  const lossText =
    deviceOnlyPeriodCount > 0
      ? `, including ${formatPeriods(deviceOnlyPeriodCount)} that the backup doesn't have`
      : "";
  return `Erases everything on this phone${lossText}, and puts the backup in its place.`;
}

export default function RestoreChoiceCard({ stagedBackup, onRestored }) {
  const { summary } = stagedBackup;
  const [mode, setMode] = useState("merge");
  const restoration = useRunAction();
  const choices = [
    { value: "merge", label: "Merge", description: describeMerge(summary) },
    { value: "replace", label: "Replace", description: describeReplace(summary) },
  ];

  function startRestore() {
    if (mode === "replace" && summary.devicePeriodCount > 0) {
      const confirmation = {
        title: "Replace your records?",
        message: describeReplace(summary),
        label: "Replace everything",
      };
      restoration.runDestructive(confirmation, restoreBackup, { stagedBackup, mode }, onRestored);
    } else {
      restoration.run(restoreBackup, { stagedBackup, mode }, onRestored);
    }
  }

  return (
    <Card gap={14}>
      <FeatureRow
        icon="hard-drive-download"
        title={`Backup from ${formatDate(convertToIsoDate(summary.createdAt))}`}
        description={describeContents(summary)}
      />
      <ChoiceGroup
        label="How should it be restored?"
        choices={choices}
        value={mode}
        onChange={setMode}
      />
      <SubmitButton label="Restore backup" action={restoration} onPress={startRestore} />
    </Card>
  );
}
