import { getEntryLabel } from "../../core/entries/describeEntry";
import Disclosure from "../Disclosure";
import FieldGrid, { HALF_FIELD_WIDTH } from "../FieldGrid";
import ValueField from "./ValueField";

export function createBlankFigures(fields) {
  return Object.fromEntries(fields.map(({ name }) => [name, ""]));
}

// Converts the fields and their typed text to the rows that parseFigureRows() takes.
export function toFigureRows(fields, values) {
  return fields.map(({ isUsed, label, ...field }) => ({ ...field, text: values[field.name] }));
}

// Each of `fields` is {name, kind, label?, isUsed?}. Those that her terms do not use are folded.
export default function FigureFields({ form, fields }) {
  const foldedFields = fields.filter(({ isUsed }) => isUsed === false);
  const renderGrid = (gridFields) => (
    <FieldGrid>
      {gridFields.map((field) => (
        <ValueField
          key={field.name}
          kind={field.kind}
          label={field.label ?? getEntryLabel(field)}
          basis={HALF_FIELD_WIDTH}
          {...form.getFieldProps(field.name)}
        />
      ))}
    </FieldGrid>
  );

  return (
    <>
      {renderGrid(fields.filter((field) => !foldedFields.includes(field)))}
      {foldedFields.length > 0 && (
        <Disclosure
          label="More figures"
          hasError={foldedFields.some(({ name }) => name in form.submission.fieldErrors)}
        >
          {renderGrid(foldedFields)}
        </Disclosure>
      )}
    </>
  );
}
