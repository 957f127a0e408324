// Generates both native projects in a temporary directory and checks their configuration.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { describe, test } = require("node:test");
const { expo: appConfig } = require("../../app.json");
const { PROJECT_ROOT, createTemporaryDirectory, runExpoCli } = require("./expoCli");

const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "src/assets/images"];
const ANDROID_SOURCES = "android/app/src";
const ANDROID_RESOURCES = `${ANDROID_SOURCES}/main/res`;
const IOS_SOURCES = `ios/${appConfig.name}`;

function generateNativeProjects() {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(directory, "node_modules"));
  runExpoCli(["prebuild", "--no-install"], directory);
  return directory;
}

const projectDirectory = generateNativeProjects();
const readProjectFile = (filePath) =>
  fs.readFileSync(path.join(projectDirectory, filePath), "utf8");
const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

describe("Android", () => {
  const manifest = readProjectFile(`${ANDROID_SOURCES}/main/AndroidManifest.xml`);
  const listRemovedPermissions = (xml) => listCaptures(xml, /\.(\w+)" tools:node="remove"/g);

  test("uses the configured application ID", () => {
    const buildScript = readProjectFile("android/app/build.gradle");
    assert.deepEqual(listCaptures(buildScript, /applicationId '(.+)'/g), [
      appConfig.android.package,
    ]);
  });

  test("requests only the permissions that the app uses", () => {
    const requestPattern = /<uses-permission android:name="[\w.]+\.(\w+)"(?! tools:node="remove")/g;
    assert.deepEqual(listCaptures(manifest, requestPattern), [
      "BILLING",
      "CAMERA",
      "INTERNET",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("removes the unused permissions that libraries request", () => {
    assert.deepEqual(listRemovedPermissions(manifest), [
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
    ]);
  });

  test("removes INTERNET from release builds", () => {
    const releaseManifest = readProjectFile(`${ANDROID_SOURCES}/release/AndroidManifest.xml`);
    assert.deepEqual(listRemovedPermissions(releaseManifest), ["INTERNET"]);
  });

  test("disables system backups", () => {
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  });

  for (const sectionName of ["cloud-backup", "device-transfer"]) {
    test(`excludes every storage domain from ${sectionName}`, () => {
      const rules = readProjectFile(`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`);
      const [section] = rules.match(new RegExp(`<${sectionName}>.*</${sectionName}>`, "s"));
      assert.deepEqual(listCaptures(section, /<exclude domain="(\w+)" path="\."/g), [
        "database",
        "external",
        "file",
        "root",
        "sharedpref",
      ]);
    });
  }

  test("is portrait only", () => {
    assert.match(manifest, /android:screenOrientation="portrait"/);
  });

  test("has an adaptive icon with a monochrome layer", () => {
    const icon = readProjectFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);
    assert.deepEqual(listCaptures(icon, /<(\w+) android:drawable/g), [
      "background",
      "foreground",
      "monochrome",
    ]);
  });

  test("applies the accent color to the theme", () => {
    assert.match(readProjectFile(`${ANDROID_RESOURCES}/values/styles.xml`), /@color\/colorAccent/);
  });

  test("has dark accent and splash colors", () => {
    const colors = readProjectFile(`${ANDROID_RESOURCES}/values-night/colors.xml`);
    assert.deepEqual(listCaptures(colors, /<color name="(\w+)"/g), [
      "colorAccent",
      "splashscreen_background",
    ]);
  });
});

describe("iOS", () => {
  const infoPlist = readProjectFile(`${IOS_SOURCES}/Info.plist`);
  const xcodeProject = readProjectFile(`${IOS_SOURCES}.xcodeproj/project.pbxproj`);

  test("uses the configured bundle identifier", () => {
    const identifiers = listCaptures(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)/g);
    assert.deepEqual(new Set(identifiers), new Set([appConfig.ios.bundleIdentifier]));
  });

  test("declares only the expected usage descriptions", () => {
    assert.deepEqual(listCaptures(infoPlist, /NS(\w+)UsageDescription/g), [
      "Camera",
      "LocalNetwork",
      "PhotoLibrary",
    ]);
  });

  test("explains camera and photo access in the app's own words", () => {
    const descriptionPattern = /NS(\w+)UsageDescription<\/key>\s*<string>Chairtally /g;
    assert.deepEqual(listCaptures(infoPlist, descriptionPattern), ["Camera", "PhotoLibrary"]);
  });

  test("strips the development client's local network keys from release builds", () => {
    assert.match(xcodeProject, /Strip Local Network Keys for Release/);
  });

  test("hides Documents from the Files app", () => {
    assert.doesNotMatch(
      infoPlist,
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UISupportsDocumentBrowser/,
    );
  });

  test("excludes Documents from iCloud backups once", () => {
    const appDelegate = readProjectFile(`${IOS_SOURCES}/AppDelegate.swift`);
    assert.deepEqual(listCaptures(appDelegate, /isExcludedFromBackup = (\w+)/g), ["true"]);
  });

  test("recognizes text with Vision instead of ML Kit", () => {
    assert.match(readProjectFile("ios/Podfile"), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
  });

  test("is portrait only", () => {
    assert.doesNotMatch(infoPlist, /UIInterfaceOrientationLandscape/);
  });

  test("follows the system appearance", () => {
    assert.match(infoPlist, /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  });

  test("has a dark splash image", () => {
    const imageSetPath = `${IOS_SOURCES}/Images.xcassets/SplashScreenLogo.imageset/Contents.json`;
    assert.match(readProjectFile(imageSetPath), /"value": "dark"/);
  });
});
