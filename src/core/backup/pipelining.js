// For a promise that is awaited later, or never if the stream fails first.
export function deferRejection(promise) {
  promise.catch(() => {});
  return promise;
}

// Loads the next item while the caller works on the current one. Calls to `loadItem` never overlap.
export function createPrefetcher(loadItem, isLastItem) {
  let pendingItem = null;
  return {
    async takeItem() {
      const item = await (pendingItem ?? loadItem());
      if (!isLastItem(item)) pendingItem = deferRejection(loadItem());
      return item;
    },
    waitUntilIdle: () => Promise.allSettled([pendingItem]),
  };
}
