import { useState } from "react";
import { StyleSheet } from "react-native";
import { rotatePage } from "../../actions/documents/sourceActions";
import { findItemAtPoint } from "../../core/documents/boundingBoxes";
import { isSuggestion } from "../../core/documents/candidates";
import useRunAction from "../../hooks/useRunAction";
import ActionError from "../ActionError";
import Card from "../Card";
import IconButton from "../IconButton";
import ProgressCard from "../ProgressCard";
import HighlightBox from "./HighlightBox";
import PageStepper from "./PageStepper";
import PageViewer from "./PageViewer";

function getHighlightTone(candidate) {
  if (candidate.state === "confirmed") return "confirmed";
  return candidate.state === "pending" && isSuggestion(candidate) ? "pending" : "other";
}

export default function ReviewPageCard({
  review: { period, source, pages, candidates },
  onPickCandidate,
}) {
  const [pageNumber, setPageNumber] = useState(candidates.find(isSuggestion)?.pageNumber ?? 1);
  const rotation = useRunAction();
  const page = pages[pageNumber - 1];
  const pageCandidates = candidates.filter((candidate) => candidate.pageNumber === pageNumber);

  function pickCandidateAt({ point, tolerance }) {
    const candidate = findItemAtPoint(pageCandidates, point, tolerance);
    if (candidate) onPickCandidate(candidate);
  }

  if (rotation.isPending)
    return (
      <ProgressCard label="Turning the page and reading it again…" onCancel={rotation.cancel} />
    );

  const tools = (
    <>
      <PageStepper pageNumber={pageNumber} pageCount={pages.length} onChange={setPageNumber} />
      <IconButton
        icon="rotate-cw"
        label="Turn the page"
        onPress={() =>
          rotation.run(rotatePage, { periodId: period.id, sourceId: source.id, pageNumber })
        }
      />
    </>
  );
  return (
    <>
      <Card style={styles.card}>
        <PageViewer
          key={page.id}
          page={page}
          onTap={pickCandidateAt}
          tools={tools}
          style={styles.viewer}
        >
          {pageCandidates.map((candidate) => (
            <HighlightBox
              key={candidate.id}
              bbox={candidate.bbox}
              tone={getHighlightTone(candidate)}
            />
          ))}
        </PageViewer>
      </Card>
      <ActionError action={rotation} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  viewer: { height: 310 },
});
