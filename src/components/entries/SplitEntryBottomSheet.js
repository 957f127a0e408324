import { splitEntry } from "../../actions/entries/entryActions";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { formatEntryDates, toEntryDates } from "../../core/entries/entryDates";
import { formatValue, getEntryValue } from "../../core/entries/entryValues";
import { listSplitRanges } from "../../core/entries/splitRanges";
import useEditForm from "../../hooks/useEditForm";
import Caption from "../Caption";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import FigureFields, { createBlankFigures, toFigureRows } from "./FigureFields";

export default function SplitEntryBottomSheet({ records: { period, agreement }, entry, onClose }) {
  const { kind } = entry;
  const fields = listSplitRanges(agreement, period, entry)
    .map(toEntryDates)
    .map((dates) => ({ name: dates.date, label: formatEntryDates(dates), kind, ...dates }));
  const form = useEditForm(() => createBlankFigures(fields));
  const request = {
    periodId: period.id,
    entryId: entry.id,
    rows: toFigureRows(fields, form.values),
  };

  return (
    <Sheet
      title={`Split ${ENTRY_KINDS[kind].label.toLowerCase()}`}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <Caption>
        Share out your total of {formatValue(kind, getEntryValue(entry))}. Leave blank any dates
        that had none.
      </Caption>
      <FigureFields form={form} fields={fields} />
      <SubmitButton
        label="Save split"
        action={form.submission}
        onPress={() => form.submission.run(splitEntry, request, onClose)}
      />
    </Sheet>
  );
}
