async function runThenClose(handle, task) {
  let result;
  try {
    result = await task(handle);
  } catch (error) {
    // A failure to close would hide `error`.
    await handle.close().catch(() => {});
    throw error;
  }
  await handle.close();
  return result;
}

export async function runWithReader(files, path, task) {
  return runThenClose(await files.openReader(path), task);
}

export async function runWithWriter(files, path, task) {
  return runThenClose(await files.openWriter(path), task);
}

// Never rejects: start-up deletes any unreferenced file that remains.
export async function tryDeleteFiles(files, paths) {
  await Promise.allSettled(paths.map((path) => files.deleteFile(path)));
}
