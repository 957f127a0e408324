// Runs the Expo CLI on the browser entry, which is an Expo project of its own.
require("./vendorAssets.cjs");

// Without EXPO_UNSTABLE_HEADLESS the CLI downloads React Native DevTools even when offline.
Object.assign(process.env, {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
});
process.chdir(__dirname);
require("expo/bin/cli");
