import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

const CACHED_COPY_DIRECTORIES = [
  "temp",
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
  "Print",
];
// iOS first copies a picked document to tmp/<bundle identifier>-Inbox.
const INBOX_DIRECTORY_SUFFIX = "-Inbox";
// expo-asset's copies of the bundled fonts, which may be loading concurrently.
const BUNDLED_ASSET_PREFIX = "ExponentAsset-";

// expo-file-system has no constant for tmp, which is a sibling of Documents in the iOS container.
function listCacheRoots() {
  if (Platform.OS !== "ios") return [Paths.cache];
  return [Paths.cache, new Directory(Paths.document.parentDirectory, "tmp")];
}

// PDF pages are written directly into a root. Other directories belong to the system.
function isCachedCopy(entry) {
  if (entry instanceof Directory) {
    return (
      CACHED_COPY_DIRECTORIES.includes(entry.name) || entry.name.endsWith(INBOX_DIRECTORY_SUFFIX)
    );
  }
  return !entry.name.startsWith(BUNDLED_ASSET_PREFIX);
}

export async function clearCache() {
  const cachedCopies = listCacheRoots()
    .filter((root) => root.exists)
    .flatMap((root) => root.list())
    .filter(isCachedCopy);
  // One promise per entry, so that a failed deletion does not skip the remaining entries.
  await Promise.all(cachedCopies.map(async (entry) => entry.delete()));
}
