const withAndroidSourceFile = require("./withAndroidSourceFile");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

// Without INTERNET, ML Kit cannot upload usage metrics. android.blockedPermissions would also
// disconnect debug builds from Metro, so only the release variant removes it.
module.exports = function withAndroidOfflineRelease(config) {
  return withAndroidSourceFile(config, {
    relativePath: "release/AndroidManifest.xml",
    contents: RELEASE_MANIFEST,
  });
};
