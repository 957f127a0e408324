// Hermes has no Map.groupBy.
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function removeDuplicates(values) {
  return [...new Set(values)];
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
