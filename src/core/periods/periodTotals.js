import { sumBy } from "../../helpers/collections";
import { sumHours } from "../../helpers/hours";
import { calculateHourlyCents } from "../pay/comparePeriod";

export function toPeriodFigures({ total, hours, effectiveHourlyCents }) {
  const { recorded, expected, difference } = total;
  return {
    recorded,
    expected,
    difference,
    hours,
    effectiveHourlyCents,
    isPartial: difference === null,
  };
}

// Partial periods stay out. The hourly rate uses only the periods that have hours.
export function sumPeriodFigures(periodFigures) {
  const complete = periodFigures.filter(({ isPartial }) => !isPartial);
  const withHours = complete.filter(({ hours }) => hours > 0);
  const sumField = (figures, field) =>
    figures.length > 0 ? sumBy(figures, (item) => item[field]) : null;
  const hours = withHours.length > 0 ? sumHours(withHours.map((figures) => figures.hours)) : null;
  return {
    recorded: sumField(complete, "recorded"),
    expected: sumField(complete, "expected"),
    difference: sumField(complete, "difference"),
    hours,
    effectiveHourlyCents: calculateHourlyCents(sumField(withHours, "recorded"), hours),
    periodCount: complete.length,
  };
}
