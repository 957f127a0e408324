const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUSION_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupExclusion)`;

// Documents holds the database and the imported files. expo-file-system cannot exclude it from
// iCloud backups. mergeContents throws when `anchor` is missing.
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "chairtally-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
