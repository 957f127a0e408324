import { addFigureRows } from "../../actions/entries/entryActions";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { ORIGIN_IDS } from "../../constants/origins";
import { clampDate, getAllowedRange, isDateInRange } from "../../core/entries/entryDates";
import { findDateError } from "../../core/entries/entryRules";
import { listDayFields } from "../../core/entries/sheetFields";
import { removeDuplicates } from "../../helpers/collections";
import { addDays, formatWeekdayDate, getToday } from "../../helpers/dates";
import { formatList } from "../../helpers/text";
import useEditForm from "../../hooks/useEditForm";
import Banner from "../Banner";
import Button from "../Button";
import DateField from "../DateField";
import Sheet from "../Sheet";
import SubmitButton from "../SubmitButton";
import { showToast } from "../ToastHost";
import FigureFields, { createBlankFigures, toFigureRows } from "./FigureFields";

// Today while the period runs; afterwards, the day after the last one logged.
function getInitialDate(period, loggedEntries) {
  if (isDateInRange(getToday(), period)) return getToday();
  return loggedEntries.length > 0
    ? clampDate(addDays(loggedEntries.at(-1).date, 1), period)
    : period.startDate;
}

function describeLoggedKinds(dayEntries) {
  if (dayEntries.length === 0) return null;
  const labels = removeDuplicates(
    dayEntries.map(({ kind }) => ENTRY_KINDS[kind].label.toLowerCase()),
  );
  return `You've already logged ${formatList(labels)} for this day. What you enter here is added to that.`;
}

function acceptsKindOn(period, kind, date) {
  if (period.noCommission && ENTRY_KINDS[kind].usesCommissionDates) return false;
  return isDateInRange(date, getAllowedRange(period, kind));
}

function describeUnavailableKinds(period, date) {
  const acceptsHours = acceptsKindOn(period, "hours", date);
  if (acceptsHours === acceptsKindOn(period, "serviceSales", date)) return null;
  return acceptsHours
    ? "This check pays no commission for this day. Log its sales in the period whose commission dates include it."
    : "This check pays only commission for this day. Its hours and tips belong to their own period.";
}

export default function LogDayBottomSheet({ records: { period, agreement, entries }, onClose }) {
  const allFields = listDayFields(agreement);
  const loggedEntries = entries.filter(({ originId }) => originId === ORIGIN_IDS.typedLog);
  const form = useEditForm(() => ({
    ...createBlankFigures(allFields),
    date: getInitialDate(period, loggedEntries),
  }));
  const { values, submission } = form;
  const { date } = values;
  // A field that she has filled stays, so that changing the date never drops a figure unseen.
  const fields = allFields.filter(
    ({ kind, name }) => acceptsKindOn(period, kind, date) || values[name] !== "",
  );

  const isDateUsable = allFields.some(({ kind }) => acceptsKindOn(period, kind, date));
  const dateError = isDateUsable ? null : findDateError(period, { kind: "hours", date });

  function saveDay(onSaved) {
    const rows = toFigureRows(fields, values).map((row) => ({ ...row, date }));
    submission.run(addFigureRows, { periodId: period.id, rows }, onSaved);
  }

  function startNextDay() {
    showToast(`${formatWeekdayDate(date)} saved`);
    form.updateValues({ ...createBlankFigures(allFields), date: addDays(date, 1) });
  }

  return (
    <Sheet
      title="Log a day"
      isDirty={fields.some(({ name }) => values[name] !== "")}
      onClose={onClose}
    >
      <DateField label="Date" showsWeekday {...form.getFieldProps("date")} error={dateError} />
      <Banner
        tone="warning"
        message={describeLoggedKinds(loggedEntries.filter((entry) => entry.date === date))}
      />
      <Banner message={describeUnavailableKinds(period, date)} />
      <FigureFields form={form} fields={fields} />
      <SubmitButton
        label="Save day"
        disabled={!isDateUsable}
        action={submission}
        onPress={() => saveDay(onClose)}
      />
      {isDateUsable && date < period.endDate && (
        <Button
          label="Save and log the next day"
          variant="secondary"
          onPress={() => saveDay(startNextDay)}
        />
      )}
    </Sheet>
  );
}
