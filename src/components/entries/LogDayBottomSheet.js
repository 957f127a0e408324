import { addFigureRows } from "../../actions/entries/entryActions";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import { ORIGIN_IDS } from "../../constants/origins";
import { clampDate, isDateInRange } from "../../core/entries/entryDates";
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

export default function LogDayBottomSheet({ records: { period, agreement, entries }, onClose }) {
  const fields = listDayFields(agreement);
  const loggedEntries = entries.filter(({ originId }) => originId === ORIGIN_IDS.typedLog);
  const form = useEditForm(() => ({
    ...createBlankFigures(fields),
    date: getInitialDate(period, loggedEntries),
  }));
  const { values, submission } = form;
  const { date } = values;

  function saveDay(onSaved) {
    const rows = toFigureRows(fields, values).map((row) => ({ ...row, date }));
    submission.run(addFigureRows, { periodId: period.id, rows }, onSaved);
  }

  function startNextDay() {
    showToast(`${formatWeekdayDate(date)} saved`);
    form.updateValues({ ...createBlankFigures(fields), date: addDays(date, 1) });
  }

  return (
    <Sheet
      title="Log a day"
      isDirty={fields.some(({ name }) => values[name] !== "")}
      onClose={onClose}
    >
      <DateField label="Date" showsWeekday {...form.getFieldProps("date")} />
      <Banner
        tone="warning"
        message={describeLoggedKinds(loggedEntries.filter((entry) => entry.date === date))}
      />
      <FigureFields form={form} fields={fields} />
      <SubmitButton label="Save day" action={submission} onPress={() => saveDay(onClose)} />
      {date < period.endDate && (
        <Button
          label="Save and log the next day"
          variant="secondary"
          onPress={() => saveDay(startNextDay)}
        />
      )}
    </Sheet>
  );
}
