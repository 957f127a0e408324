import { useState } from "react";
import Screen from "../../components/Screen";
import SegmentedTabs from "../../components/SegmentedTabs";
import ExportBackupPanel from "../../components/settings/ExportBackupPanel";
import ImportBackupPanel from "../../components/settings/ImportBackupPanel";

const TABS = [
  { value: "export", label: "Export" },
  { value: "import", label: "Import" },
];

export default function BackupScreen() {
  const [tab, setTab] = useState("export");
  return (
    <Screen title="Backup">
      <SegmentedTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === "export" ? <ExportBackupPanel /> : <ImportBackupPanel />}
    </Screen>
  );
}
