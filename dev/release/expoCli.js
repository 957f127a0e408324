const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const PROJECT_ROOT = path.resolve(__dirname, "../..");

// The directory is deleted when the process exits.
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "chairtally-"));
  process.on("exit", () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

function runExpoCli(cliArguments, projectDirectory) {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}

module.exports = { PROJECT_ROOT, createTemporaryDirectory, runExpoCli };
