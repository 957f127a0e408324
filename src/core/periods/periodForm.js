import { LIMITS } from "../../constants/limits";
import { PERIOD_DEFAULTS } from "../../constants/recordDefaults";
import { countDaysBetween } from "../../helpers/dates";
import { throwIfInvalid } from "../../helpers/errors";
import { formatCentsForInput } from "../../helpers/money";
import { formatCount } from "../../helpers/numbers";
import { isDateInRange } from "../entries/entryDates";
import { createFieldReader, parseHourlyRateField } from "../fieldParsers";

// The form is the period's own fields, with the raise as text.
export function toPeriodForm(period) {
  const raiseRate = period.raiseHourlyRateCents
    ? formatCentsForInput(period.raiseHourlyRateCents)
    : "";
  return { ...PERIOD_DEFAULTS, ...period, raiseRate };
}

function findRangeError(startDate, endDate) {
  if (startDate === null || endDate === null) return null;
  if (endDate < startDate) return "The end date can't be before the start date.";
  const isTooLong = countDaysBetween(startDate, endDate) >= LIMITS.maxPeriodDays;
  return isTooLong ? `These dates can span up to ${LIMITS.maxPeriodDays} days.` : null;
}

// Returns the period's editable fields, or throws a ValidationError.
export function parsePeriodForm(form) {
  const {
    startDate,
    endDate,
    payDate,
    agreementId,
    noCommission,
    commissionStartDate,
    commissionEndDate,
    raiseDate,
  } = form;
  const { fieldErrors, readField } = createFieldReader();
  for (const fieldName of ["startDate", "endDate", "payDate"]) {
    if (form[fieldName] === null) fieldErrors[fieldName] = "Choose a date.";
  }
  readField("endDate", { error: findRangeError(startDate, endDate) });
  readField("commissionEndDate", { error: findRangeError(commissionStartDate, commissionEndDate) });
  if (raiseDate !== null && !isDateInRange(raiseDate, form))
    fieldErrors.raiseDate = "Choose a day inside this period.";
  if (form.note.length > LIMITS.maxNoteLength) {
    fieldErrors.note = `Keep the note to ${formatCount(LIMITS.maxNoteLength, "character")}.`;
  }
  const raiseHourlyRateCents =
    raiseDate === null ? null : readField("raiseRate", parseHourlyRateField(form.raiseRate));
  throwIfInvalid(fieldErrors);
  return {
    startDate,
    endDate,
    payDate,
    agreementId,
    noCommission,
    commissionStartDate,
    commissionEndDate,
    raiseDate,
    raiseHourlyRateCents,
    note: form.note.trim(),
  };
}
