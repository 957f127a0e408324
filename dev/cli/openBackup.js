import { subtle } from "node:crypto";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { runWithReader, runWithWriter } from "../../src/actions/backup/fileHandles";
import { deriveKeyForFile, readBackup } from "../../src/core/backup/readBackup";
import {
  getSafeExtension,
  listFilePaths,
  replaceFilePaths,
} from "../../src/core/backup/recordGroups";
import { createNodeFileStore } from "../bench/createNodeFileStore";

const USAGE =
  "Usage: npm run -s open-backup -- FILE FOLDER\nThe passphrase is the first line of standard input.";
const OWNER_ONLY_MODE = 0o700;

// With no `output`, readline does not echo what is typed at a terminal.
async function readPassphrase() {
  const isTerminal = process.stdin.isTTY === true;
  if (isTerminal) console.error("Passphrase (not shown):");
  const lineReader = createInterface({ input: process.stdin, terminal: isTerminal });
  const { value: passphrase } = await lineReader[Symbol.asyncIterator]().next();
  lineReader.close();
  if (!passphrase) throw new Error(USAGE);
  return passphrase;
}

async function prepareEmptyDirectory(directory) {
  await mkdir(directory, { recursive: true, mode: OWNER_ONLY_MODE });
  if ((await readdir(directory)).length > 0) {
    throw new Error(`The output directory ${directory} is not empty.`);
  }
}

function createGroupUnpacker(files, outputDirectory) {
  const groupCountsByType = {};
  return async function unpackGroup(group, copyNextFile) {
    groupCountsByType[group.type] = (groupCountsByType[group.type] ?? 0) + 1;
    const groupNumber = String(groupCountsByType[group.type]).padStart(4, "0");
    const dateSuffix = group.type === "period" ? `-${group.tables.payPeriods[0].startDate}` : "";
    const groupDirectory = join(outputDirectory, `${group.type}-${groupNumber}${dateSuffix}`);
    await mkdir(groupDirectory, { mode: OWNER_ONLY_MODE });

    const fileNames = listFilePaths(group).map(
      (oldPath, index) => `file-${index + 1}${getSafeExtension(oldPath)}`,
    );
    for (const fileName of fileNames) {
      await runWithWriter(files, join(groupDirectory, fileName), copyNextFile);
    }
    const { tables } = replaceFilePaths(group, fileNames);
    await writeFile(join(groupDirectory, "records.json"), `${JSON.stringify(tables, null, 2)}\n`);
  };
}

async function unpackBackup(commandArguments) {
  if (commandArguments.length !== 2) throw new Error(USAGE);
  // npm runs scripts in the package root; INIT_CWD is where the command was typed.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const [backupPath, outputDirectory] = commandArguments.map((argument) =>
    resolve(workingDirectory, argument),
  );
  const files = createNodeFileStore(workingDirectory);
  const passphrase = await readPassphrase();
  const key = await runWithReader(files, backupPath, (fileReader) =>
    deriveKeyForFile(fileReader, subtle, passphrase),
  );
  const readGroups = (visitGroup) =>
    runWithReader(files, backupPath, (fileReader) =>
      readBackup(fileReader, { subtle, key }, visitGroup),
    );

  // The first pass only validates, so that a damaged file leaves no partial output.
  const { summary } = await readGroups();
  await prepareEmptyDirectory(outputDirectory);
  await readGroups(createGroupUnpacker(files, outputDirectory));
  console.log(JSON.stringify(summary));
}

unpackBackup(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
