import { countGroups } from "./recordGroups";

const formatGroupKey = ({ type, id }) => `${type}:${id}`;

// The whole merge rule: a group is added only if the device has none with its type and id.
export function createAbsencePredicate(groupKeys) {
  const formattedKeys = new Set(groupKeys.map(formatGroupKey));
  return (groupKey) => !formattedKeys.has(formatGroupKey(groupKey));
}

export function summarizeMerge(backupKeys, deviceKeys) {
  const addedKeys = backupKeys.filter(createAbsencePredicate(deviceKeys));
  const addedPeriodCount = countGroups(addedKeys, "period");
  return {
    addedPeriodCount,
    keptPeriodCount: countGroups(backupKeys, "period") - addedPeriodCount,
    addedAgreementCount: countGroups(addedKeys, "agreement"),
  };
}

export function summarizeReplace(backupKeys, deviceKeys) {
  const deviceOnlyKeys = deviceKeys.filter(createAbsencePredicate(backupKeys));
  return {
    devicePeriodCount: countGroups(deviceKeys, "period"),
    deviceOnlyPeriodCount: countGroups(deviceOnlyKeys, "period"),
  };
}
