import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// The iOS and Android codes, respectively.
const PICKER_CANCELLED_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

function findUnusedName(directory, fileName) {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name: stem, ext: extension } = Paths.parse(fileName);
  let unusedName = fileName;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber += 1) {
    unusedName = `${stem}-${copyNumber}${extension}`;
  }
  return unusedName;
}

// On Android a native copy into a picked directory always takes the name of its source.
async function copyWithName(file, directory, destinationName) {
  const originalName = file.name;
  if (destinationName === originalName) return file.copy(directory);
  file.rename(destinationName);
  try {
    return await file.copy(directory);
  } finally {
    file.rename(originalName);
  }
}

export const sharing = {
  async shareFile({ uri, name, mimeType }) {
    await shareAsync(uri, { mimeType, dialogTitle: name });
  },
  async saveFile({ uri, name }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    await copyWithName(new File(uri), directory, findUnusedName(directory, name));
    return true;
  },
};
