import { addEntry } from "../../actions/entries/entryActions";
import useEditForm from "../../hooks/useEditForm";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import EntryFields from "./EntryFields";

export default function AddEntryBottomSheet({
  records: { period },
  kind = null,
  date = null,
  throughDate = null,
  onClose,
}) {
  const form = useEditForm({
    kind,
    date,
    throughDate,
    value: "",
    ownRate: "",
    commissionType: null,
  });
  const saveEntry = () =>
    form.submission.run(addEntry, { periodId: period.id, form: form.values }, onClose);

  return (
    <Sheet title="Add an entry" isDirty={form.values.value !== ""} onClose={onClose}>
      <EntryFields form={form} period={period} />
      {form.values.kind && (
        <SubmitButton label="Save entry" action={form.submission} onPress={saveEntry} />
      )}
    </Sheet>
  );
}
