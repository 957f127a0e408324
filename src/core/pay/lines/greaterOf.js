import { sumBy } from "../../../helpers/collections";
import { listWeighedCommissionIds } from "../../agreement/terms";
import { hasSeparateCommissionDates } from "../../entries/entryDates";
import { sumFractions } from "../arithmetic";
import { createComputedLine, createUncomputableLine } from "../calculateLine";
import { toMoneyFigure } from "../figures";
import { createBlocker, FIXES, mergeMissing } from "../missingInputs";

export const GREATER_OF_ID = "greaterOf";

const UNALIGNED_WINDOWS = createBlocker(
  "commissionDates",
  "Matching commission dates",
  "Your terms weigh hourly pay against commission for the same week or day, and this check's commission dates differ from the dates of its hours.",
  FIXES.editPeriod,
);

function weighWindow(hourlyWindow, commissionWindows) {
  const commission = {
    cents: sumBy(commissionWindows, ({ cents }) => cents),
    amount: sumFractions(commissionWindows.map(({ amount }) => amount)),
  };
  const { cents, amount } = commission.cents > hourlyWindow.cents ? commission : hourlyWindow;
  const step = [
    "The greater of ",
    toMoneyFigure(hourlyWindow.cents),
    " hourly pay and ",
    toMoneyFigure(commission.cents),
    " commission is ",
    toMoneyFigure(cents),
  ];
  return { ...hourlyWindow, cents, amount, steps: [step] };
}

function weighLines(period, hourlyLine, commissionLines) {
  const lines = [hourlyLine, ...commissionLines];
  const isUnaligned =
    hasSeparateCommissionDates(period) && lines.some((line) => line.windows.length > 1);
  const missing = mergeMissing([
    ...lines.map((line) => line.missing),
    isUnaligned ? [UNALIGNED_WINDOWS] : [],
  ]);
  if (missing.length > 0) return createUncomputableLine(GREATER_OF_ID, missing);

  const windows = hourlyLine.windows.map((hourlyWindow, index) =>
    weighWindow(
      hourlyWindow,
      commissionLines.map((line) => line.windows[index]),
    ),
  );
  return createComputedLine(GREATER_OF_ID, windows);
}

// Replaces hourly pay and the commission weighed against it with one line that has `weighedLines`.
export function applyGreaterOf({ agreement, period }, wageLines) {
  const hourlyLine = wageLines.find((line) => line.id === "hourly");
  const commissionLines = wageLines.filter((line) =>
    listWeighedCommissionIds(agreement).includes(line.id),
  );
  if (!hourlyLine || commissionLines.length === 0) return wageLines;

  const weighedLines = [hourlyLine, ...commissionLines];
  return [
    { ...weighLines(period, hourlyLine, commissionLines), weighedLines },
    ...wageLines.filter((line) => !weighedLines.includes(line)),
  ];
}
