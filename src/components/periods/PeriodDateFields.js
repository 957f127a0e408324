import { formatDateRange } from "../../helpers/dates";
import { formatList } from "../../helpers/text";
import Banner from "../Banner";
import DateField from "../DateField";

const MAX_LISTED_OVERLAPS = 2;

function describeOverlaps(otherPeriods, { startDate, endDate }) {
  const overlaps = otherPeriods.filter(
    (period) => period.startDate <= endDate && period.endDate >= startDate,
  );
  if (overlaps.length === 0) return null;
  const names =
    overlaps.length > MAX_LISTED_OVERLAPS
      ? `${overlaps.length} other periods`
      : formatList(overlaps.map((period) => formatDateRange(period.startDate, period.endDate)));
  return `These dates overlap ${names}. You can still save this period.`;
}

export default function PeriodDateFields({
  form,
  otherPeriods,
  onChangeStartDate,
  onChangeEndDate,
}) {
  return (
    <>
      <DateField
        label="Start date"
        {...form.getFieldProps("startDate")}
        onChange={onChangeStartDate}
      />
      <DateField label="End date" {...form.getFieldProps("endDate")} onChange={onChangeEndDate} />
      <DateField label="Pay date" {...form.getFieldProps("payDate")} />
      <Banner tone="warning" isAnnounced message={describeOverlaps(otherPeriods, form.values)} />
    </>
  );
}
