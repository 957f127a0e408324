import { useState } from "react";
import { loadReview } from "../../actions/documents/loadReview";
import { deleteSource, rereadSource } from "../../actions/documents/sourceActions";
import ActionError from "../../components/ActionError";
import Button from "../../components/Button";
import Caption from "../../components/Caption";
import Card from "../../components/Card";
import ChoiceGroup from "../../components/ChoiceGroup";
import Column from "../../components/Column";
import CandidateBottomSheet from "../../components/documents/CandidateBottomSheet";
import CandidateList from "../../components/documents/CandidateList";
import ColumnsBottomSheet from "../../components/documents/ColumnsBottomSheet";
import DayFiguresBottomSheet from "../../components/documents/DayFiguresBottomSheet";
import ReadingNotices from "../../components/documents/ReadingNotices";
import RetailChoicesBottomSheet from "../../components/documents/RetailChoicesBottomSheet";
import ReviewPageCard from "../../components/documents/ReviewPageCard";
import SourceSettingsCard from "../../components/documents/SourceSettingsCard";
import PendingScreen from "../../components/PendingScreen";
import ProgressCard from "../../components/ProgressCard";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import SubmitButton from "../../components/SubmitButton";
import { findOpenQuestion } from "../../core/documents/candidates";
import { formatCount } from "../../helpers/numbers";
import useAnnounceMessage from "../../hooks/useAnnounceMessage";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const TITLE = "Review";
const SHEETS_BY_TYPE = {
  candidate: CandidateBottomSheet,
  dayFigures: DayFiguresBottomSheet,
  retailChoices: RetailChoicesBottomSheet,
  columns: ColumnsBottomSheet,
};
const REMOVE_CONFIRMATION = {
  title: "Remove this document?",
  message: "The entries you confirmed from it are removed too.",
  label: "Remove",
};

function ReviewFooter({ pendingCount, onDone }) {
  const statusText =
    pendingCount > 0 ? `${formatCount(pendingCount, "amount")} waiting` : "Nothing waiting";
  useAnnounceMessage(statusText);
  return (
    <Row wraps>
      <Column basis={110}>
        <Caption>{statusText}</Caption>
      </Column>
      <Button
        label="Done"
        variant={pendingCount > 0 ? "secondary" : "primary"}
        grows
        onPress={onDone}
      />
    </Row>
  );
}

export default function ReviewScreen({ navigation, route }) {
  const { periodId, sourceId } = route.params;
  const ids = { periodId, sourceId };
  const rereading = useRunAction();
  const removal = useRunAction("This document couldn't be removed. Try again.");
  const result = useLoadRecords(loadReview, ids, { isPaused: removal.isPending });
  const [sheet, setSheet] = useState(null);
  if (!result.data) return <PendingScreen title={TITLE} result={result} />;

  const review = result.data;
  const { source } = review;
  const question = findOpenQuestion(source.details);
  const SheetComponent = SHEETS_BY_TYPE[sheet?.type];
  const rereadDocument = (changes) => rereading.run(rereadSource, { ...ids, ...changes });

  return (
    <Screen
      title={TITLE}
      footer={
        <ReviewFooter pendingCount={source.pendingCount} onDone={() => navigation.goBack()} />
      }
      sheet={
        sheet && (
          <SheetComponent
            candidate={sheet.candidate}
            review={review}
            onClose={() => setSheet(null)}
          />
        )
      }
    >
      {!question && <ReadingNotices review={review} onReread={() => rereadDocument({})} />}
      {source.format === "pages" && (
        <ReviewPageCard
          review={review}
          onPickCandidate={(candidate) => setSheet({ type: "candidate", candidate })}
        />
      )}
      <SourceSettingsCard
        source={source}
        onReread={rereadDocument}
        onEditColumns={() => setSheet({ type: "columns" })}
      />
      {rereading.isPending && <ProgressCard label="Reading it again…" />}
      <ActionError action={rereading} />
      {question ? (
        <Card title={question.message}>
          <ChoiceGroup
            label={question.message}
            hidesLabel
            choices={question.choices}
            onChange={(value) => rereadDocument({ options: { [question.option]: value } })}
          />
        </Card>
      ) : (
        <CandidateList
          review={review}
          onOpenSheet={setSheet}
          onEnterManually={() =>
            navigation.popTo("PeriodEditor", { periodId, requestedSheet: "addEntry" })
          }
        />
      )}
      <SubmitButton
        label="Remove document"
        icon="trash-2"
        variant="text"
        action={removal}
        onPress={() =>
          removal.runDestructive(REMOVE_CONFIRMATION, deleteSource, ids, () => navigation.goBack())
        }
      />
    </Screen>
  );
}
