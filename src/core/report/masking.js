import { formatLineFigures } from "../pay/formatLine";
import { formatFigure, formatSentence } from "../pay/formatSentence";

export const HIDDEN_TEXT = "[hidden]";

const isMasked = (segment, maskedFields) => maskedFields.includes(segment.field);

export function usesMaskedField(sentence, maskedFields) {
  return sentence.some((segment) => isMasked(segment, maskedFields));
}

export function formatMaskedSentence(sentence, maskedFields) {
  return formatSentence(
    sentence.map((segment) => (isMasked(segment, maskedFields) ? HIDDEN_TEXT : segment)),
  );
}

export function formatMaskedFigures(line, maskedFields) {
  if (!isMasked(line, maskedFields)) return formatLineFigures(line);
  return { expected: HIDDEN_TEXT, recorded: HIDDEN_TEXT, difference: HIDDEN_TEXT };
}

export function listLineSteps(line) {
  return [...line.windows.flatMap(({ steps }) => steps), ...line.steps];
}

// The neighbouring steps would give a masked value away, so the whole arithmetic is dropped.
export function formatMaskedArithmetic(line, maskedFields) {
  if (
    isMasked(line, maskedFields) ||
    listLineSteps(line).some((step) => usesMaskedField(step, maskedFields))
  )
    return [];
  const windowTexts = line.windows.map(
    ({ label, expected, steps }) =>
      `${label}: ${formatFigure({ unit: "money", value: expected })} (${steps.map(formatSentence).join("; ")})`,
  );
  return [...windowTexts, ...line.steps.map(formatSentence)];
}
