import { confirmCandidateDays } from "../../actions/documents/candidateActions";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { toDayRows } from "../../core/documents/candidates";
import { formatEntryDates } from "../../core/entries/entryDates";
import useEditForm from "../../hooks/useEditForm";
import Caption from "../Caption";
import FigureFields, { toFigureRows } from "../entries/FigureFields";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";

export default function DayFiguresBottomSheet({ candidate, review: { period }, onClose }) {
  const fields = toDayRows(candidate).map((row) => ({ ...row, label: formatEntryDates(row) }));
  const form = useEditForm(() => Object.fromEntries(fields.map(({ name, text }) => [name, text])));
  const request = {
    periodId: period.id,
    candidate,
    rows: toFigureRows(fields, form.values),
  };

  return (
    <Sheet
      title={ENTRY_KINDS[candidate.proposedKind].label}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <Caption>Clear a day to leave it out.</Caption>
      <FigureFields form={form} fields={fields} />
      <SubmitButton
        label="Confirm figures"
        action={form.submission}
        onPress={() => form.submission.run(confirmCandidateDays, request, onClose)}
      />
    </Sheet>
  );
}
