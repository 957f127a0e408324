// Labels are compared as keys: lower case, without spaces or punctuation, and with the characters
// that recognizers confuse folded into one.
function foldLookalikes(text) {
  return text.replace(/[l1]/g, "i").replaceAll("0", "o").replaceAll("rn", "m");
}

export function createLabelKey(label) {
  const words = label.toLowerCase().replaceAll("#", "no").replaceAll("%", "pct");
  return foldLookalikes(words.replaceAll("&", "and").replace(/[^a-z0-9]/g, ""));
}

// Compiles a pattern for keys from regular expression `alternatives`, which cannot use {n,m}.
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
