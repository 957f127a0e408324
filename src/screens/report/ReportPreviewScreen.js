import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { exportReport, loadReportRecords } from "../../actions/report/reportActions";
import useTheme from "../../assets/theme/useTheme";
import Banner from "../../components/Banner";
import PendingScreen from "../../components/PendingScreen";
import ProgressCard from "../../components/ProgressCard";
import PageCapture from "../../components/report/PageCapture";
import ReportPreview from "../../components/report/ReportPreview";
import Screen from "../../components/Screen";
import SubmitButton from "../../components/SubmitButton";
import { buildReportDocument } from "../../core/report/buildReportDocument";
import { listEvidencePages } from "../../core/report/evidence";
import { UserFacingError } from "../../helpers/errors";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Preview";
const CAPTURE_FAILED = "A page couldn't be prepared with its covered areas, so no report was made.";

function CaptureStep({ pages, page, onCapture, onError }) {
  const { colors } = useTheme();
  const pageIndex = pages.indexOf(page);
  return (
    <Screen title={TITLE} isScrollable={false}>
      <PageCapture key={page.id} page={page} onCapture={onCapture} onError={onError} />
      <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}>
        <ProgressCard
          label={`Preparing page ${pageIndex + 1} of ${pages.length}…`}
          fraction={pageIndex / pages.length}
        />
      </View>
    </Screen>
  );
}

function ShareStep({ records, pages, capturesByPageId }) {
  const exporting = useRunAction(
    "The PDF couldn't be made. Check that your phone has free space, then try again.",
  );
  const [isExported, setIsExported] = useState(false);
  const reportDocument = buildReportDocument(records, records.report);
  const sharePdf = () =>
    exporting.run(exportReport, { period: records.period, reportDocument, capturesByPageId }, () =>
      setIsExported(true),
    );

  const footer = (
    <>
      <Banner
        tone="success"
        isAnnounced
        message={isExported && "Report exported. This period is now marked as reported."}
      />
      <SubmitButton label="Share PDF" icon="share" action={exporting} onPress={sharePdf} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <ReportPreview
        reportDocument={reportDocument}
        pages={pages}
        capturesByPageId={capturesByPageId}
      />
    </Screen>
  );
}

export default function ReportPreviewScreen({ route }) {
  const result = useLoadRecords(
    loadReportRecords,
    { periodId: route.params.periodId },
    { ignoresWrites: true },
  );
  const [capturesByPageId, setCapturesByPageId] = useState({});
  const [captureError, setCaptureError] = useState(null);
  const addCapture = useCallback(
    (pageId, dataUri) => setCapturesByPageId((captures) => ({ ...captures, [pageId]: dataUri })),
    [],
  );
  const reportFailure = useCallback(
    (cause) => setCaptureError(new UserFacingError(CAPTURE_FAILED, { cause })),
    [],
  );

  if (!result.data) return <PendingScreen title={TITLE} result={result} />;
  if (captureError)
    return (
      <PendingScreen
        title={TITLE}
        result={{ error: captureError, reload: () => setCaptureError(null) }}
      />
    );

  const pages = listEvidencePages(result.data, result.data.report);
  const uncapturedPage = pages.find(({ id }) => !(id in capturesByPageId));
  if (uncapturedPage)
    return (
      <CaptureStep
        pages={pages}
        page={uncapturedPage}
        onCapture={addCapture}
        onError={reportFailure}
      />
    );
  return <ShareStep records={result.data} pages={pages} capturesByPageId={capturesByPageId} />;
}

const styles = StyleSheet.create({
  cover: { padding: 16 },
});
