import { findAgreementInEffect } from "../../core/agreement/versions";
import { formatCentsForInput } from "../../helpers/money";
import Card from "../Card";
import CheckboxRow from "../CheckboxRow";
import ChoiceGroup from "../ChoiceGroup";
import DateField from "../DateField";
import Disclosure from "../Disclosure";
import MoneyField from "../MoneyField";
import TextField from "../TextField";

const COMMISSION_TIMINGS = [
  { value: "same", label: "The same dates as the period" },
  { value: "separate", label: "Its own dates", description: "For commission paid late or monthly" },
  { value: "none", label: "No commission on this check" },
];
const OPTION_FIELDS = ["commissionEndDate", "raiseDate", "raiseRate", "note"];

function getCommissionTiming({ noCommission, commissionStartDate }) {
  if (noCommission) return "none";
  return commissionStartDate === null ? "same" : "separate";
}

export default function PeriodOptionsCard({ form, agreements }) {
  const { values, updateValues, getFieldProps, submission } = form;
  const timing = getCommissionTiming(values);

  function selectTiming(selectedTiming) {
    const hasOwnDates = selectedTiming === "separate";
    updateValues({
      noCommission: selectedTiming === "none",
      commissionStartDate: hasOwnDates ? (values.commissionStartDate ?? values.startDate) : null,
      commissionEndDate: hasOwnDates ? (values.commissionEndDate ?? values.endDate) : null,
    });
  }

  // A version that starts inside the period already holds the day and the rate.
  function toggleRaise(hasRaise) {
    const latestAgreement = findAgreementInEffect(agreements, values.endDate);
    if (hasRaise && latestAgreement?.effectiveFrom > values.startDate) {
      updateValues({
        raiseDate: latestAgreement.effectiveFrom,
        raiseRate: formatCentsForInput(latestAgreement.hourlyRateCents),
      });
    } else {
      updateValues({ raiseDate: hasRaise ? values.startDate : null, raiseRate: "" });
    }
  }

  return (
    <Card>
      <Disclosure
        label="More options"
        description="Late commission, a raise, a note"
        isInitiallyOpen={timing !== "same" || values.raiseDate !== null || values.note !== ""}
        hasError={OPTION_FIELDS.some((name) => name in submission.fieldErrors)}
      >
        <ChoiceGroup
          label="Commission on this check covers"
          choices={COMMISSION_TIMINGS}
          value={timing}
          onChange={selectTiming}
        />
        {timing === "separate" && (
          <>
            <DateField label="Commission from" {...getFieldProps("commissionStartDate")} />
            <DateField label="Commission through" {...getFieldProps("commissionEndDate")} />
          </>
        )}
        <CheckboxRow
          label="My hourly rate changed during this period"
          value={values.raiseDate !== null}
          onChange={toggleRaise}
        />
        {values.raiseDate !== null && (
          <>
            <DateField label="First day at the new rate" {...getFieldProps("raiseDate")} />
            <MoneyField label="New hourly rate" {...getFieldProps("raiseRate")} />
          </>
        )}
        <TextField label="Note" multiline {...getFieldProps("note")} />
      </Disclosure>
    </Card>
  );
}
