export function formatList(phrases) {
  if (phrases.length <= 1) return phrases.join("");
  return `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}`;
}

const MAX_LISTED_PHRASES = 4;

export function formatShortList(phrases) {
  if (phrases.length <= MAX_LISTED_PHRASES) return formatList(phrases);
  const listedPhrases = phrases.slice(0, MAX_LISTED_PHRASES - 1);
  return formatList([...listedPhrases, `${phrases.length - listedPhrases.length} more`]);
}

export function capitalizeFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function lowercaseFirst(text) {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
