// Keys of the key-value store, which holds no wage data and survives "Delete all data".
export const STORAGE_KEYS = {
  onboardingAcknowledged: "onboardingAcknowledged",
  freePeriodUsed: "freePeriodUsed",
  entitlement: "entitlement",
  lastBackupAt: "lastBackupAt",
};
