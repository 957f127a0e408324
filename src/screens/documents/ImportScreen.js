import { useState } from "react";
import { loadAgreementRecords } from "../../actions/agreements/agreementActions";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import CheckboxRow from "../../components/CheckboxRow";
import StubPeriodForm from "../../components/documents/StubPeriodForm";
import FeatureRow from "../../components/FeatureRow";
import ListRow from "../../components/ListRow";
import PendingScreen from "../../components/PendingScreen";
import ProgressCard from "../../components/ProgressCard";
import Screen from "../../components/Screen";
import useImportDocument from "../../hooks/documents/useImportDocument";
import useLoadRecords from "../../hooks/useLoadRecords";

const TITLE = "Import";
const PICKERS = [
  {
    method: "takePhoto",
    icon: "camera",
    title: "Take a photo",
    description: "Lay the page flat, in good light",
  },
  {
    method: "pickPhoto",
    icon: "image",
    title: "Choose a photo",
    description: "A picture or a screenshot",
  },
  {
    method: "pickFile",
    icon: "folder-open",
    title: "Choose a file",
    description: "A PDF, or a CSV, TSV or XLSX export",
  },
];

function ReadingProgress({ reading: { progress, cancel } }) {
  if (!(progress?.pageCount > 1))
    return <ProgressCard label="Reading your document…" onCancel={cancel} />;
  const { pageNumber, pageCount } = progress;
  return (
    <ProgressCard
      label={`Reading page ${pageNumber} of ${pageCount}…`}
      fraction={(pageNumber - 1) / pageCount}
      onCancel={cancel}
    />
  );
}

function PickerError({ picking }) {
  if (picking.errorCode !== "permissionDenied")
    return <Banner tone="danger" message={picking.errorMessage} />;
  return (
    <Banner
      tone="warning"
      isAnnounced
      title="Camera or photo access is off"
      message="Chairtally uses it only for the document you choose. You can allow it in your phone's settings, choose a file, or enter the figures by hand."
      links={[
        {
          label: "Open settings",
          onPress: () => picking.run(({ links }) => links.openAppSettings()),
        },
      ]}
    />
  );
}

function NewPeriodStep({ heldImport }) {
  const result = useLoadRecords(loadAgreementRecords, {}, { ignoresWrites: true });
  return result.data ? (
    <StubPeriodForm {...heldImport} {...result.data} />
  ) : (
    <PendingScreen title={TITLE} result={result} />
  );
}

export default function ImportScreen({ navigation, route }) {
  const periodId = route.params?.periodId;
  const { picking, reading, heldImport, pickDocument, keepDocument } = useImportDocument(periodId);
  const [isAuthorized, setIsAuthorized] = useState(false);
  const [hasTriedPicking, setHasTriedPicking] = useState(false);
  if (heldImport?.dates) return <NewPeriodStep heldImport={heldImport} />;

  function startImport(method) {
    setHasTriedPicking(true);
    if (isAuthorized) pickDocument(method, isAuthorized);
  }

  function enterManually() {
    if (periodId) navigation.popTo("PeriodEditor", { periodId, requestedSheet: "addEntry" });
    else navigation.replace("PeriodForm");
  }

  return (
    <Screen title={TITLE}>
      <PickerError picking={picking} />
      <Banner tone="danger" message={reading.errorMessage} />
      <Banner
        tone="warning"
        isAnnounced
        title="No text found"
        message={
          heldImport &&
          "Try a sharper, brighter picture, or enter the figures by hand. For a PDF locked with a password, import a screenshot of it."
        }
        links={[{ label: "Keep the document anyway", onPress: keepDocument }]}
      />
      <Card>
        <FeatureRow
          icon="scan-text"
          title={periodId ? "A pay stub, sales report or timecard" : "Start from a pay stub"}
          description="It is read on this phone. No figure is used until you confirm it."
        />
        <CheckboxRow
          label="I'm authorized to use this document"
          value={isAuthorized}
          onChange={setIsAuthorized}
        />
        <Banner
          tone="danger"
          message={
            hasTriedPicking && !isAuthorized && "First confirm that you're authorized to use it."
          }
        />
      </Card>
      {reading.isPending ? (
        <ReadingProgress reading={reading} />
      ) : (
        <>
          <Card>
            {PICKERS.map(({ method, ...rowProps }) => (
              <ListRow key={method} {...rowProps} onPress={() => startImport(method)} />
            ))}
          </Card>
          <Button
            label="Enter figures by hand"
            icon="pencil"
            variant="text"
            onPress={enterManually}
          />
        </>
      )}
    </Screen>
  );
}
