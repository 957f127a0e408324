import { formatHours } from "../../helpers/hours";
import { formatCents, groupThousands } from "../../helpers/money";
import { formatPercent } from "../../helpers/numbers";

// An unrounded intermediate amount keeps up to two digits beyond the cent.
function formatUnroundedCents(cents) {
  const [wholeCents, fractionDigits] = cents.toFixed(2).split(".");
  return formatCents(Number(wholeCents)) + fractionDigits.replace(/0+$/, "");
}

const FORMATTERS_BY_UNIT = {
  money: formatUnroundedCents,
  hours: formatHours,
  percent: formatPercent,
  share: (percent) => `${percent.toFixed(1)}%`,
  count: groupThousands,
};

function formatFigure({ unit, value }) {
  return FORMATTERS_BY_UNIT[unit](value);
}

export function formatSentence(sentence) {
  return sentence
    .map((segment) => (typeof segment === "string" ? segment : formatFigure(segment)))
    .join("");
}
