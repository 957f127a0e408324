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
