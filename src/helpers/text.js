export function formatList(phrases) {
  if (phrases.length <= 1) return phrases.join("");
  return `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}`;
}

export function capitalizeFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function lowercaseFirst(text) {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
