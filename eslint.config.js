const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A directory imports only from its own layer and the layers after it.
const LAYERS = [
  "navigators",
  "screens",
  "components",
  "hooks",
  "actions",
  "api",
  "libs",
  "core",
  "helpers",
  "constants",
];
const LAYERS_WITHOUT_REACT = LAYERS.slice(LAYERS.indexOf("actions"));
const RELEASE_FILES = ["index.js", "App.js", "src/**", "phone/**"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const HERMES_MESSAGE = "Hermes does not implement it.";
const MISSING_HERMES_GLOBALS = ["Iterator", "crypto", "Buffer"];
const MISSING_HERMES_PROPERTIES = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
];
const BROWSER_GLOBALS = ["window", "document", "navigator", "localStorage"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];

module.exports = [
  { ignores: ["**/dist/", "**/.expo/", "dev/public/vendor/", "ios/", "android/", "test-results/"] },
  ...expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // These rules parse every imported package, which multiplies the lint time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: RELEASE_FILES,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./src", "./phone", "./index.js", "./App.js"], from: ["./dev", "./test"] },
            { target: ["./src", "./App.js"], from: "./phone" },
            ...layerZones,
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "The entry point passes in whatever differs." },
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: "It exists only in browsers." })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: "The app makes no requests." })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_HERMES_PROPERTIES.map((property) => ({ ...property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: LAYERS_WITHOUT_REACT.map((layer) => `src/${layer}/**`),
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)" }] }],
    },
  },
  {
    files: ["*.config.js", "dev/**", "test/**", "plugins/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], ignores: ["test/e2e/**"], languageOptions: { globals: globals.jest } },
];
