import { useState } from "react";
import { rereadSource } from "../../actions/documents/sourceActions";
import { toggleValue } from "../../helpers/collections";
import useEditForm from "../../hooks/useEditForm";
import Caption from "../Caption";
import CheckboxRow from "../CheckboxRow";
import Field from "../Field";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import TextField from "../TextField";

const MAX_VISIBLE_CHOICES = 20;

const listRetailNames = (choices) =>
  choices.filter(({ isRetail }) => isRetail).map(({ name }) => name);

function RetailChoiceList({ label, choices, query, value, onChange }) {
  const matches = choices.filter(({ name }) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );
  if (matches.length === 0) return null;
  return (
    <Field
      label={label}
      hint={
        matches.length > MAX_VISIBLE_CHOICES &&
        `Search to see ${matches.length - MAX_VISIBLE_CHOICES} more.`
      }
    >
      {matches.slice(0, MAX_VISIBLE_CHOICES).map(({ name }) => (
        <CheckboxRow
          key={name}
          label={name}
          value={value.includes(name)}
          onChange={() => onChange(toggleValue(value, name))}
        />
      ))}
    </Field>
  );
}

export default function RetailChoicesBottomSheet({ review: { period, source }, onClose }) {
  const { categories, items } = source.details.retailChoices;
  const form = useEditForm({
    retailCategories: listRetailNames(categories),
    retailItems: listRetailNames(items),
  });
  const [query, setQuery] = useState("");
  const request = { periodId: period.id, sourceId: source.id, options: form.values };

  return (
    <Sheet title="Which sales are retail?" isDirty={form.isDirty} onClose={onClose}>
      <Caption>Whatever you leave unmarked counts as service sales.</Caption>
      {categories.length + items.length > MAX_VISIBLE_CHOICES && (
        <TextField label="Search" autoCorrect={false} value={query} onChange={setQuery} />
      )}
      <RetailChoiceList
        label="Categories"
        choices={categories}
        query={query}
        {...form.getFieldProps("retailCategories")}
      />
      <RetailChoiceList
        label="Items"
        choices={items}
        query={query}
        {...form.getFieldProps("retailItems")}
      />
      <SubmitButton
        label="Apply"
        action={form.submission}
        onPress={() => form.submission.run(rereadSource, request, onClose)}
      />
    </Sheet>
  );
}
