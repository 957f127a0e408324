import { addFigureRows } from "../../actions/entries/entryActions";
import { listStubFields } from "../../core/entries/sheetFields";
import useEditForm from "../../hooks/useEditForm";
import Caption from "../Caption";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import FigureFields, { createBlankFigures, toFigureRows } from "./FigureFields";

export default function TypeStubBottomSheet({ records: { period, agreement }, onClose }) {
  const fields = listStubFields(agreement);
  const form = useEditForm(() => createBlankFigures(fields));
  const saveStub = () =>
    form.submission.run(
      addFigureRows,
      { periodId: period.id, rows: toFigureRows(fields, form.values) },
      onClose,
    );

  return (
    <Sheet title="Type in a stub" isDirty={form.isDirty} onClose={onClose}>
      <Caption>
        Use the amounts for this period, before taxes. Leave out any that your stub lacks.
      </Caption>
      <FigureFields form={form} fields={fields} />
      <SubmitButton label="Save stub" action={form.submission} onPress={saveStub} />
    </Sheet>
  );
}
