// Labels are compared as keys: lower case, without spaces or punctuation, and with the characters
// that recognizers confuse folded into one.
function foldLookalikes(text) {
  return text.replace(/[l1]/g, "i").replaceAll("0", "o").replaceAll("rn", "m");
}

// Long enough that one wrong letter inside them makes no other word.
const LONG_WORDS = [
  "earning",
  "commission",
  "overtime",
  "regular",
  "deduction",
  "service",
  "product",
  "current",
  "guarantee",
  "vacation",
].map(foldLookalikes);

// Matches `word` with one inner letter replaced, missing or added.
function createMisspellingSource(word) {
  const indexes = [...word.slice(2)].map((_, index) => index + 1);
  return indexes
    .map((index) => `${word.slice(0, index)}.?${word[index]}?${word.slice(index + 1)}`)
    .join("|");
}

const LONG_WORD_PATTERN = new RegExp(
  LONG_WORDS.map((word) => `(${createMisspellingSource(word)})`).join("|"),
  "g",
);

export function createLabelKey(label) {
  const words = label.toLowerCase().replaceAll("#", "no").replaceAll("%", "pct");
  const key = foldLookalikes(words.replaceAll("&", "and").replace(/[^a-z0-9]/g, ""));
  return key.replace(LONG_WORD_PATTERN, (_, ...groups) => LONG_WORDS[groups.findIndex(Boolean)]);
}

// Compiles a pattern for keys from regular expression `alternatives`. Spaces in them are ignored,
// and they cannot use counted repetition, because digits are folded too.
export function matchAnywhere(...alternatives) {
  return new RegExp(foldLookalikes(alternatives.join("|").replaceAll(" ", "")));
}

export function matchWhole(...alternatives) {
  return matchAnywhere(`^(?:${alternatives.join("|")})$`);
}

export function matchesLabel(pattern, label) {
  return pattern.test(createLabelKey(label));
}

export function findRule(rules, label) {
  const key = createLabelKey(label);
  return rules.find((rule) => rule.pattern.test(key)) ?? null;
}
