// Exports the iOS and Android Hermes bundles and checks which modules they contain.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { describe, test } = require("node:test");
const { devDependencies } = require("../../package.json");
const { PROJECT_ROOT, createTemporaryDirectory, runExpoCli } = require("./expoCli");

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC_HEX = "c61fbc03c103191f";

function exportBundles() {
  const directory = createTemporaryDirectory();
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runExpoCli(
    ["export", ...platformArguments, "--source-maps", "--output-dir", directory],
    PROJECT_ROOT,
  );
  return directory;
}

const outputDirectory = exportBundles();
const readOutputFile = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath));
const { fileMetadata } = JSON.parse(readOutputFile("metadata.json"));

// Every browser-only library is a development dependency.
function isDevDependencySource(sourcePath) {
  return Object.keys(devDependencies).some((name) => sourcePath.includes(`/node_modules/${name}/`));
}

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));

    test("is Hermes bytecode", (context) => {
      const bundle = readOutputFile(bundlePath);
      context.diagnostic(`${bundle.length} bytes, ${sources.length} modules`);
      assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC_HEX);
    });

    test("contains the phone entry point, its services and its libraries", () => {
      const expectedSources = [
        "/index.js",
        "/App.js",
        "/phone/createPhoneServices.js",
        "/node_modules/react/index.js",
      ];
      const missingSources = expectedSources.filter((sourcePath) => !sources.includes(sourcePath));
      assert.deepEqual(missingSources, []);
    });

    test("contains nothing from dev/ or test/", () => {
      const developmentSources = sources.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath));
      assert.deepEqual(developmentSources, []);
    });

    test("contains no development dependency", () => {
      assert.deepEqual(sources.filter(isDevDependencySource), []);
    });
  });
}
