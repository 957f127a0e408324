import { useState } from "react";
import { rereadSource } from "../../actions/documents/sourceActions";
import { COLUMN_ROLE_CHOICES } from "../../core/reading/columnRoles";
import useEditForm from "../../hooks/useEditForm";
import ChoiceGroup from "../ChoiceGroup";
import Column from "../Column";
import ListRow from "../ListRow";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";

const getRoleLabel = (role) => COLUMN_ROLE_CHOICES.find(({ value }) => value === role)?.label;

export default function ColumnsBottomSheet({ review: { period, source }, onClose }) {
  const { columns, options } = source.details;
  const form = useEditForm(options.columnRoles ?? {});
  const [openIndex, setOpenIndex] = useState(null);
  const request = {
    periodId: period.id,
    sourceId: source.id,
    options: { columnRoles: form.values },
  };

  function selectRole(role) {
    form.updateValues({ [openIndex]: role });
    setOpenIndex(null);
  }

  function renderColumn({ index, header, sampleValues, role: readRole }) {
    const role = form.values[index] ?? readRole;
    const title = header || `Column ${index + 1}`;
    const isOpen = index === openIndex;
    return (
      <Column key={index} gap={8}>
        <ListRow
          icon="file-spreadsheet"
          tone="neutral"
          title={title}
          value={getRoleLabel(role)}
          description={sampleValues.join(" · ") || null}
          trailingIcon={isOpen ? "chevron-up" : "chevron-down"}
          onPress={() => setOpenIndex(isOpen ? null : index)}
        />
        {isOpen && (
          <ChoiceGroup
            label={`${title} holds`}
            isCompact
            choices={COLUMN_ROLE_CHOICES}
            value={role}
            onChange={selectRole}
          />
        )}
      </Column>
    );
  }

  return (
    <Sheet title="What each column holds" isDirty={form.isDirty} onClose={onClose}>
      {columns.map(renderColumn)}
      <SubmitButton
        label="Apply"
        action={form.submission}
        onPress={() => form.submission.run(rereadSource, request, onClose)}
      />
    </Sheet>
  );
}
