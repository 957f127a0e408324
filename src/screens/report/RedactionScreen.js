import { useEffect, useReducer, useState } from "react";
import { StyleSheet } from "react-native";
import { loadReportRecords, saveRedactions } from "../../actions/report/reportActions";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Caption from "../../components/Caption";
import Column from "../../components/Column";
import PageStepper from "../../components/documents/PageStepper";
import PageViewer from "../../components/documents/PageViewer";
import IconButton from "../../components/IconButton";
import PendingScreen from "../../components/PendingScreen";
import RedactionBox from "../../components/report/RedactionBox";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import SegmentedTabs from "../../components/SegmentedTabs";
import { createEditorState, reduceEditorEvent } from "../../core/report/redactionEditor";
import { isOnPage } from "../../core/report/redactions";
import useSaveDraft from "../../hooks/report/useSaveDraft";
import useLoadRecords from "../../hooks/useLoadRecords";

const TITLE = "Cover private details";
const DRAG_MODES = [
  { value: "draw", label: "Draw boxes" },
  { value: "pan", label: "Move the page" },
];

function RedactionEditor({ records: { period, pages, report }, sourceId, onDone }) {
  const [editor, dispatch] = useReducer(reduceEditorEvent, report.redactions, createEditorState);
  const [pageNumber, setPageNumber] = useState(1);
  const [dragMode, setDragMode] = useState("draw");
  const { saveDraft, errorMessage } = useSaveDraft(saveRedactions);
  const { redactions, selectedIndex } = editor;
  const isDragging = Boolean(editor.drag?.isActive);
  const sourcePages = pages.filter((sourcePage) => sourcePage.sourceId === sourceId);
  const page = sourcePages[pageNumber - 1];

  useEffect(() => {
    if (!isDragging) saveDraft({ periodId: period.id, pages, redactions });
  }, [isDragging, saveDraft, period.id, pages, redactions]);

  const createHandler = (type) => (pointerEvent) => dispatch({ type, page, ...pointerEvent });
  const dragHandlers = {
    onPress: createHandler("press"),
    onDrag: createHandler("drag"),
    onRelease: createHandler("release"),
  };

  function showPage(newPageNumber) {
    dispatch({ type: "deselect" });
    setPageNumber(newPageNumber);
  }

  const footer = (
    <>
      <Banner tone="danger" message={errorMessage} />
      <Row gap={4}>
        <IconButton
          icon="undo-2"
          label="Undo"
          disabled={editor.undoStack.length === 0}
          onPress={() => dispatch({ type: "undo" })}
        />
        <IconButton icon="plus" label="Add a box" onPress={() => dispatch({ type: "add", page })} />
        <IconButton
          icon="trash-2"
          label="Delete the selected box"
          disabled={selectedIndex === null}
          onPress={() => dispatch({ type: "deleteSelected" })}
        />
        <Button label="Done" grows onPress={onDone} />
      </Row>
    </>
  );

  return (
    <Screen title={TITLE} isScrollable={false} footer={footer}>
      <Column gap={8} style={styles.instructions}>
        <SegmentedTabs tabs={DRAG_MODES} value={dragMode} onChange={setDragMode} />
        <Caption>Tap a word or drag to cover it. Tap a box to move, resize or delete it.</Caption>
      </Column>
      <PageViewer
        key={page.id}
        page={page}
        onTap={createHandler("tap")}
        dragHandlers={dragMode === "draw" ? dragHandlers : null}
        tools={
          <PageStepper pageNumber={pageNumber} pageCount={sourcePages.length} onChange={showPage} />
        }
        style={styles.viewer}
      >
        {redactions.map(
          (redaction, index) =>
            isOnPage(redaction, page) && (
              <RedactionBox
                key={index}
                bbox={redaction.bbox}
                isSelected={index === selectedIndex}
              />
            ),
        )}
      </PageViewer>
    </Screen>
  );
}

export default function RedactionScreen({ navigation, route }) {
  const { periodId, sourceId } = route.params;
  const result = useLoadRecords(loadReportRecords, { periodId }, { ignoresWrites: true });
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;
  return (
    <RedactionEditor records={result.data} sourceId={sourceId} onDone={() => navigation.goBack()} />
  );
}

const styles = StyleSheet.create({
  instructions: { paddingHorizontal: 16, paddingVertical: 10 },
  viewer: { flex: 1 },
});
