import dayjs from "dayjs";

const ISO_DATE_FORMAT = "YYYY-MM-DD";
const MS_PER_DAY = 24 * 60 * 60 * 1000;

// Local noon keeps the calendar day stable across daylight-saving transitions.
export function convertToLocalDate(isoDate) {
  const [year, month, day] = isoDate.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}

const parseIsoDate = (isoDate) => dayjs(convertToLocalDate(isoDate));

// `instant` is a Date, epoch milliseconds or an ISO timestamp; the result is its local day.
export function convertToIsoDate(instant) {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

export function getToday() {
  return convertToIsoDate(new Date());
}

export function getTimestamp() {
  return new Date().toISOString();
}

export function isIsoDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && convertToIsoDate(convertToLocalDate(value)) === value;
}

// Day arithmetic is in the calculation's inner loop, so it uses UTC timestamps and not dayjs.
export function addDays(isoDate, dayCount) {
  return new Date(Date.parse(isoDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addMonths(isoDate, monthCount) {
  return parseIsoDate(isoDate).add(monthCount, "month").format(ISO_DATE_FORMAT);
}

export function getMonthEnd(isoDate) {
  return parseIsoDate(isoDate).endOf("month").format(ISO_DATE_FORMAT);
}

// 0 when the dates are equal; negative when `endDate` precedes `startDate`.
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

// 0 is Sunday.
export function getWeekday(isoDate) {
  return new Date(isoDate).getUTCDay();
}

export function formatDate(isoDate) {
  return parseIsoDate(isoDate).format("MMM D, YYYY");
}

export function formatShortDate(isoDate) {
  return parseIsoDate(isoDate).format("MMM D");
}

export function formatWeekdayDate(isoDate) {
  return parseIsoDate(isoDate).format("ddd, MMM D");
}

export function formatDateRange(startDate, endDate) {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const startText = isSameYear ? formatShortDate(startDate) : formatDate(startDate);
  return `${startText} – ${formatDate(endDate)}`;
}
