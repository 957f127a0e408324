const expoPreset = require("jest-expo/jest-preset");

const babelTransform = expoPreset.transform["\\.[jt]sx?$"];
const ESM_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@dariyd",
  "@exodus",
  "lucide-react-native",
  "gifted-charts-core",
  "standard-navigation",
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
  ...expoPreset.transformIgnorePatterns.slice(1),
];

// Everything under test/phone runs once per platform.
const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  // Metro bundles this package's source. Its CommonJS build does not work under Reanimated.
  moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  transform: {
    "\\.m?[jt]sx?$": [
      babelTransform[0],
      { ...babelTransform[1], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.js"],
      testPathIgnorePatterns: ["<rootDir>/test/phone/"],
      transform: { "\\.m?js$": babelTransform },
      transformIgnorePatterns,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
