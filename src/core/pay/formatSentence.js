import { formatHours } from "../../helpers/hours";
import { formatCents, groupThousands } from "../../helpers/money";
import { formatPercent } from "../../helpers/numbers";

const FORMATTERS_BY_UNIT = {
  money: formatCents,
  hours: formatHours,
  percent: formatPercent,
  count: groupThousands,
};

export function formatFigure({ unit, value }) {
  return FORMATTERS_BY_UNIT[unit](value);
}

export function formatSentence(sentence) {
  return sentence
    .map((segment) => (typeof segment === "string" ? segment : formatFigure(segment)))
    .join("");
}
