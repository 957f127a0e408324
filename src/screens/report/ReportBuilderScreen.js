import { useState } from "react";
import {
  loadReportRecords,
  saveRedactions,
  saveReportChanges,
} from "../../actions/report/reportActions";
import ActionError from "../../components/ActionError";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import PendingScreen from "../../components/PendingScreen";
import InquiryCard from "../../components/report/InquiryCard";
import MaskedFieldsCard from "../../components/report/MaskedFieldsCard";
import ReportLinesCard from "../../components/report/ReportLinesCard";
import ReportSourcesCard from "../../components/report/ReportSourcesCard";
import Screen from "../../components/Screen";
import { LIMITS } from "../../constants/limits";
import { findDisclosures } from "../../core/report/findDisclosures";
import { resolveInquiry } from "../../core/report/generateInquiry";
import { mergeReportChanges } from "../../core/report/reportChoices";
import { formatCount } from "../../helpers/numbers";
import useSaveDraft from "../../hooks/report/useSaveDraft";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Report Builder";
const INQUIRY_TOO_LONG = `Keep your message to ${formatCount(LIMITS.maxInquiryLength, "character")}.`;

function ReportBuilder({ records, reloadRecords, navigation }) {
  const periodId = records.period.id;
  const [draftChanges, setDraftChanges] = useState({});
  const { saveDraft, errorMessage } = useSaveDraft(saveReportChanges);
  const covering = useRunAction();

  const report = mergeReportChanges(records.report, draftChanges);
  const inquiry = resolveInquiry(records, report);
  const inquiryError = inquiry.text.length > LIMITS.maxInquiryLength ? INQUIRY_TOO_LONG : null;
  const disclosures = findDisclosures(records, report);

  function changeReport(newChanges) {
    const changes = mergeReportChanges(draftChanges, newChanges);
    setDraftChanges(changes);
    return saveDraft({ periodId, changes });
  }

  function coverDisclosures() {
    changeReport({ inquiryText: disclosures.inquiryText });
    const redactions = [...report.redactions, ...disclosures.redactions];
    covering.run(saveRedactions, { periodId, pages: records.pages, redactions }, reloadRecords);
  }

  // The preview reads the stored draft, so it opens only after a successful save.
  async function openPreview() {
    if (!inquiryError && (await changeReport({})))
      navigation.navigate("ReportPreview", { periodId });
  }

  const footer = (
    <>
      <Banner
        tone="warning"
        isAnnounced
        message={disclosures?.message}
        links={[{ label: "Cover it", onPress: coverDisclosures }]}
      />
      <Banner tone="danger" message={errorMessage ?? inquiryError} />
      <ActionError action={covering} />
      <Button label="Preview" onPress={openPreview} />
    </>
  );

  return (
    <Screen title={TITLE} footer={footer}>
      <ReportLinesCard records={records} report={report} onChange={changeReport} />
      <ReportSourcesCard
        records={records}
        report={report}
        onChange={changeReport}
        onRedact={(sourceId) => navigation.navigate("Redaction", { periodId, sourceId })}
      />
      <MaskedFieldsCard maskedFields={report.maskedFields} onChange={changeReport} />
      <InquiryCard
        inquiry={inquiry}
        error={inquiryError}
        onEdit={(inquiryText) =>
          changeReport({
            inquiryText,
            details: { inquiryBasis: report.details.inquiryBasis ?? inquiry.generatedText },
          })
        }
        onReset={() => changeReport({ inquiryText: "", details: { inquiryBasis: null } })}
      />
    </Screen>
  );
}

export default function ReportBuilderScreen({ navigation, route }) {
  const result = useLoadRecords(
    loadReportRecords,
    { periodId: route.params.periodId },
    { ignoresWrites: true },
  );
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;
  return (
    <ReportBuilder records={result.data} reloadRecords={result.reload} navigation={navigation} />
  );
}
