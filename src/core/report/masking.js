import { describeTerms } from "../agreement/describeTerms";
import { getEntryValue } from "../entries/entryValues";
import { toEntryFigure, toHoursFigure, toMoneyFigure } from "../pay/figures";
import { formatLineFigures } from "../pay/formatLine";
import { formatSentence } from "../pay/formatSentence";

export const HIDDEN_TEXT = "[hidden]";

/**
 * @typedef {object} Mask
 * @property {string[]} fields
 * @property {Figure[]} figures Every non-zero figure of those fields.
 */

// The line's windows and steps, as Sentence[].
export function listLineSteps({ windows, steps }) {
  const windowSentences = windows.map((range) => [
    `${range.label}: `,
    toMoneyFigure(range.expected),
    ...range.steps.flatMap((step) => [". ", ...step]),
  ]);
  return [...windowSentences, ...steps];
}

function listLineAmounts({ expected, recorded, field }) {
  return [expected, recorded].map((cents) => toMoneyFigure(cents, field));
}

function listLineFigures(line) {
  return [
    ...listLineAmounts(line),
    ...listLineSteps(line).flat(),
    ...line.parts.flatMap(listLineFigures),
  ];
}

export function createMask({ agreement, entries, comparison }, fields) {
  const allFigures = [
    ...[...comparison.lines, comparison.total].flatMap(listLineFigures),
    ...describeTerms(agreement).flat(),
    ...entries.map((entry) => toEntryFigure(entry.kind, getEntryValue(entry))),
    toHoursFigure(comparison.hours),
  ];
  return {
    fields,
    figures: allFigures.filter(({ field, value }) => fields.includes(field) && value !== 0),
  };
}

// An equal amount discloses a masked one too: gross pay is the draw when earnings fall short of it.
function isFigureMasked({ unit, value, field }, mask) {
  const isEqualAmount = (figure) =>
    figure.unit === "money" && Math.abs(figure.value) === Math.abs(value);
  return mask.fields.includes(field) || (unit === "money" && mask.figures.some(isEqualAmount));
}

export function hasMaskedFigure(sentence, mask) {
  return sentence.some((segment) => isFigureMasked(segment, mask));
}

export function isLineMasked(line, mask) {
  return hasMaskedFigure([...listLineAmounts(line), toMoneyFigure(line.difference)], mask);
}

export function formatMaskedSentence(sentence, mask) {
  return formatSentence(
    sentence.map((segment) => (isFigureMasked(segment, mask) ? HIDDEN_TEXT : segment)),
  );
}

export function formatMaskedFigures(line, mask) {
  if (!isLineMasked(line, mask)) return formatLineFigures(line);
  return { expected: HIDDEN_TEXT, recorded: HIDDEN_TEXT, difference: HIDDEN_TEXT };
}

// The neighbouring steps would disclose a masked value, so the whole arithmetic is dropped.
export function formatMaskedArithmetic(line, mask) {
  const steps = listLineSteps(line);
  return isLineMasked(line, mask) || steps.some((step) => hasMaskedFigure(step, mask))
    ? []
    : steps.map(formatSentence);
}
