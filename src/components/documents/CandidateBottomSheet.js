import { confirmCandidate } from "../../actions/documents/candidateActions";
import { toCandidateForm } from "../../core/documents/candidates";
import useEditForm from "../../hooks/useEditForm";
import EntryFields from "../entries/EntryFields";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import PageStrip from "./PageStrip";

export default function CandidateBottomSheet({
  candidate,
  review: { period, source, pages },
  onClose,
}) {
  const form = useEditForm(() => toCandidateForm(candidate));
  const request = {
    periodId: period.id,
    candidate,
    form: form.values,
  };

  return (
    <Sheet title="Check this figure" isDirty={form.isDirty} onClose={onClose}>
      <PageStrip page={pages[candidate.pageNumber - 1]} candidate={candidate} />
      <EntryFields
        form={form}
        period={period}
        initialSide={source.docType === "payStub" ? "paid" : "work"}
      />
      <SubmitButton
        label="Confirm figure"
        action={form.submission}
        onPress={() => form.submission.run(confirmCandidate, request, onClose)}
      />
    </Sheet>
  );
}
