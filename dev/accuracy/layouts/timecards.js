import dayjs from "dayjs";
import { startReport } from "./salesReports";

export const formatClockOut = (hours) =>
  dayjs("2026-01-01T09:30")
    .add(hours * 60, "minute")
    .format("h:mm A");
export const formatDuration = (hours) =>
  `${Math.floor(hours)}:${String((hours % 1) * 60).padStart(2, "0")}`;

function drawPunchTable(work, random) {
  const sheet = startReport(work, random, "Employee Timecard");
  const formatHours = random.pickOne(formatDuration, (hours) => hours.toFixed(2));
  sheet.addTable(
    [240, 200, 200, 180, 200],
    [
      ["Date", "Clock In", "Clock Out", "Break", random.pickOne("Hours", "Total", "Paid Hours")],
      ...work.days.map(({ date, hours }) => [
        work.formatDate(date),
        "9:00 AM",
        formatClockOut(hours),
        formatHours(0.5),
        formatHours(hours),
      ]),
      [random.pickOne("Total Hours", "Total"), "", "", "", formatHours(work.total.hours)],
    ],
  );
  return { sheet, expect: work.listExpected(["hours"]) };
}

function drawShiftsWithoutTotal(work, random) {
  const sheet = startReport(work, random, "Timesheet");
  sheet.addTable(
    [220, 200, 200, 240, 240],
    [
      ["Day", "In", "Out", "Scheduled Hours", "Hours Worked"],
      ...work.days.map(({ date, hours }) => [
        dayjs(date).format("ddd M/D"),
        "9:30 AM",
        formatClockOut(hours),
        "8.00",
        hours.toFixed(2),
      ]),
    ],
  );
  return { sheet, expect: work.listExpected(["hours"], work.days) };
}

export default { drawPunchTable, drawShiftsWithoutTotal };
