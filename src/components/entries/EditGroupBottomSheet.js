import { deleteEntries, updateFigureRows } from "../../actions/entries/entryActions";
import { isDailyEntry } from "../../core/entries/entryDates";
import { formatValueForInput, getEntryValue } from "../../core/entries/entryValues";
import useEditForm from "../../hooks/useEditForm";
import Button from "../Button";
import Caption from "../Caption";
import DateField from "../DateField";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import FigureFields, { toFigureRows } from "./FigureFields";

// Edits the typed entries of one day or one stub together.
export default function EditGroupBottomSheet({ records: { period }, title, entries, onClose }) {
  const form = useEditForm(() => ({
    date: entries[0].date,
    ...Object.fromEntries(
      entries.map((entry) => [entry.id, formatValueForInput(entry.kind, getEntryValue(entry))]),
    ),
  }));
  const { values, submission } = form;
  const fields = entries.map((entry) => ({ ...entry, name: entry.id, date: values.date }));
  const saveEntries = () =>
    submission.run(
      updateFigureRows,
      { periodId: period.id, rows: toFigureRows(fields, values) },
      onClose,
    );

  function confirmDeletion() {
    const confirmation = {
      title: `Delete these ${entries.length} entries?`,
      message: "The comparison will no longer use them.",
      label: "Delete",
    };
    submission.runDestructive(
      confirmation,
      deleteEntries,
      { periodId: period.id, entryIds: entries.map(({ id }) => id) },
      onClose,
    );
  }

  return (
    <Sheet title={title} isDirty={form.isDirty} onClose={onClose}>
      {isDailyEntry(entries[0]) && (
        <DateField label="Date" showsWeekday {...form.getFieldProps("date")} />
      )}
      <FigureFields form={form} fields={fields} />
      <Caption>Clear a figure to delete it.</Caption>
      <SubmitButton label="Save changes" action={submission} onPress={saveEntries} />
      <Button label="Delete all of these" variant="danger" onPress={confirmDeletion} />
    </Sheet>
  );
}
