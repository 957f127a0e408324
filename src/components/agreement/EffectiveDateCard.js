import { addDays, formatDate, getToday } from "../../helpers/dates";
import Banner from "../Banner";
import Card from "../Card";
import ChoiceGroup from "../ChoiceGroup";
import DateField from "../DateField";

// A correction keeps the edited version's date, and so takes its place.
function getDefaultDate(editReason, { effectiveFrom }) {
  if (editReason === "correction") return effectiveFrom;
  return effectiveFrom < getToday() ? getToday() : addDays(effectiveFrom, 1);
}

export default function EffectiveDateCard({ form, editedAgreement, agreements }) {
  const { editReason, effectiveFrom } = form.values;
  const nextAgreement =
    editReason && agreements.findLast((agreement) => agreement.effectiveFrom > effectiveFrom);
  return (
    <Card gap={14}>
      {editedAgreement && (
        <ChoiceGroup
          label="Why are you editing?"
          choices={[
            {
              value: "correction",
              label: "To fix a mistake",
              description: `Replaces the terms from ${formatDate(editedAgreement.effectiveFrom)}`,
            },
            {
              value: "change",
              label: "My terms changed",
              description: "Earlier periods keep the old terms",
            },
          ]}
          {...form.getFieldProps("editReason")}
          onChange={(reason) =>
            form.updateValues({
              editReason: reason,
              effectiveFrom: getDefaultDate(reason, editedAgreement),
            })
          }
        />
      )}
      {editReason === "change" && (
        <DateField
          label="Effective from"
          hint="Periods that start on or after this day use these terms."
          {...form.getFieldProps("effectiveFrom")}
        />
      )}
      <Banner
        message={
          nextAgreement &&
          `Another version takes over on ${formatDate(nextAgreement.effectiveFrom)}. You can correct or delete it under Past versions.`
        }
      />
    </Card>
  );
}
