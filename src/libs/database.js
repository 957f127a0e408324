// Overlapping transactions on one SQLite connection break atomicity, so every task is queued.
export function createDatabase(connection) {
  const listeners = new Set();
  let revision = 0;
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  async function write(task) {
    const result = await enqueueTask(() => runTransaction(connection, task));
    revision += 1;
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write,
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function runTransaction(connection, task) {
  await connection.execAsync("BEGIN");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and would hide `error`.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
