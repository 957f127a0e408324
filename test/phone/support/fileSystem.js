// jest-expo backs expo-file-system with the in-memory native module that the library ships.
import { Directory, File, Paths } from "expo-file-system";

export function getContainerDirectory(name) {
  return new Directory(Paths.document.parentDirectory, name);
}

export function resetFileSystem() {
  jest.restoreAllMocks();
  const directories = [
    Paths.document,
    Paths.cache,
    ...["tmp", "external"].map(getContainerDirectory),
  ];
  directories.forEach((directory) => directory.create({ intermediates: true, overwrite: true }));
}

export function writeTextFile(directory, relativePath, text = "Gross pay $1,842.50") {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

// The in-memory copy completes synchronously, which would hide a missing await.
export function delayFileCopies() {
  jest.spyOn(File.prototype, "copy").mockImplementation(async function copy(...copyArguments) {
    await new Promise((resolve) => setTimeout(resolve));
    this.copySync(...copyArguments);
  });
}
