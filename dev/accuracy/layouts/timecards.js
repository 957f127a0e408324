import dayjs from "dayjs";
import { sumWork } from "../createRecords";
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

function drawWeeklySubtotals(work, random) {
  const sheet = startReport(work, random, "Time Clock Report");
  const colleague = work.staff.find(({ name }) => name !== work.staffName);
  for (const { name, days, hours } of [colleague, work.total]) {
    const rows = [days.slice(0, 4), days.slice(4)].flatMap((week, index) => [
      ...week.map((day) => [
        dayjs(day.date).format("dddd"),
        work.formatDate(day.date),
        "9:30 AM",
        formatClockOut(day.hours),
        day.hours.toFixed(2),
      ]),
      [`Week ${index + 1} Total`, "", "", "", sumWork(week).hours.toFixed(2)],
    ]);
    sheet.addText(`Employee: ${name}`, { isBold: true });
    sheet.addTable(
      [260, 220, 180, 180, 180],
      [
        ["Day", "Date", "Time In", "Time Out", "Hrs"],
        ...rows,
        ["Period Total", "", "", "", hours.toFixed(2)],
      ],
      { textColumnCount: 2 },
    );
    sheet.addGap();
  }
  return { sheet, expect: work.listExpected(["hours"]) };
}

export default { drawPunchTable, drawShiftsWithoutTotal, drawWeeklySubtotals };
