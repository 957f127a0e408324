import { formatDate } from "../../helpers/dates";
import Card from "../Card";
import ChoiceGroup from "../ChoiceGroup";
import DateField from "../DateField";

// A correction keeps the edited version's date, and so takes its place.
export default function EffectiveDateCard({ form, editedAgreement, changeDate }) {
  const isCorrection = form.values.effectiveFrom === editedAgreement?.effectiveFrom;
  return (
    <Card gap={14}>
      {editedAgreement && (
        <ChoiceGroup
          label="Why are you editing?"
          choices={[
            {
              value: true,
              label: "To fix a mistake",
              description: `Replaces the terms from ${formatDate(editedAgreement.effectiveFrom)}`,
            },
            {
              value: false,
              label: "My terms changed",
              description: "Earlier periods keep the old terms",
            },
          ]}
          value={isCorrection}
          onChange={(corrects) =>
            form.updateValues({
              effectiveFrom: corrects ? editedAgreement.effectiveFrom : changeDate,
            })
          }
        />
      )}
      {!isCorrection && (
        <DateField
          label="Effective from"
          hint="Periods that start on or after this day use these terms."
          {...form.getFieldProps("effectiveFrom")}
        />
      )}
    </Card>
  );
}
