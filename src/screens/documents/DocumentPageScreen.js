import { useState } from "react";
import { StyleSheet } from "react-native";
import { loadReview } from "../../actions/documents/loadReview";
import Button from "../../components/Button";
import HighlightBox from "../../components/documents/HighlightBox";
import PageStepper from "../../components/documents/PageStepper";
import PageViewer from "../../components/documents/PageViewer";
import PendingScreen from "../../components/PendingScreen";
import Screen from "../../components/Screen";
import { DOCUMENT_TYPES } from "../../constants/documentTypes";
import { focusViewport } from "../../core/documents/viewport";
import useLoadRecords from "../../hooks/useLoadRecords";

export default function DocumentPageScreen({ navigation, route }) {
  const { periodId, sourceId, candidateId } = route.params;
  const result = useLoadRecords(loadReview, { periodId, sourceId });
  const [selectedPageNumber, setSelectedPageNumber] = useState(null);
  if (!result.data) return <PendingScreen title="Document" result={result} />;

  const { source, pages, candidates } = result.data;
  const candidate = candidates.find(({ id }) => id === candidateId);
  const pageNumber = selectedPageNumber ?? candidate?.pageNumber ?? 1;
  const showsCandidate = candidate?.pageNumber === pageNumber;

  return (
    <Screen
      title={DOCUMENT_TYPES[source.docType].label}
      isScrollable={false}
      footer={
        <Button
          label="Open its review"
          variant="secondary"
          onPress={() => navigation.replace("Review", { periodId, sourceId })}
        />
      }
    >
      <PageViewer
        key={pageNumber}
        page={pages[pageNumber - 1]}
        initialViewport={
          showsCandidate ? focusViewport(candidate.details.rowBbox ?? candidate.bbox) : undefined
        }
        tools={
          <PageStepper
            pageNumber={pageNumber}
            pageCount={pages.length}
            onChange={setSelectedPageNumber}
          />
        }
        style={styles.viewer}
      >
        {showsCandidate && <HighlightBox bbox={candidate.bbox} tone="confirmed" />}
      </PageViewer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
