import { MASKABLE_FIELDS } from "../../constants/maskableFields";
import { toggleValue } from "../../helpers/collections";
import Caption from "../Caption";
import Card from "../Card";
import CheckboxRow from "../CheckboxRow";
import Column from "../Column";
import Disclosure from "../Disclosure";

export default function MaskedFieldsCard({ maskedFields, onChange }) {
  const description =
    maskedFields.map((field) => MASKABLE_FIELDS[field]).join(", ") ||
    "Rates, hours, sales, tips and more";
  return (
    <Card>
      <Disclosure label="Hide figures" description={description}>
        <Column>
          {Object.entries(MASKABLE_FIELDS).map(([field, label]) => (
            <CheckboxRow
              key={field}
              label={`Hide ${label.toLowerCase()}`}
              value={maskedFields.includes(field)}
              onChange={() => onChange({ maskedFields: toggleValue(maskedFields, field) })}
            />
          ))}
        </Column>
        <Caption>
          A hidden figure and the arithmetic that uses it are left out. Totals that include it still
          show.
        </Caption>
      </Disclosure>
    </Card>
  );
}
