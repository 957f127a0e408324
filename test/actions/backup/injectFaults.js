// Counts a device's file, SQL and cipher calls, and makes the call at `failingCallIndex` reject.
// With `isDiskFull`, every later call that needs space rejects too. A commit ends both.
export function injectFaults(device, { failingCallIndex = Infinity, isDiskFull = false } = {}) {
  const faults = { callCount: 0, openHandleCount: 0, isEnabled: true };

  function wrapMethod(target, methodName, needsSpace) {
    const method = target[methodName];
    target[methodName] = async (...args) => {
      if (!faults.isEnabled || args[0] === "ROLLBACK") return method(...args);
      const callIndex = faults.callCount;
      faults.callCount += 1;
      const isOutOfSpace = isDiskFull && callIndex > failingCallIndex && needsSpace;
      if (callIndex === failingCallIndex || isOutOfSpace) {
        throw new Error(`injected ${methodName} failure`);
      }
      return method(...args);
    };
  }

  function wrapMethods(target, { reading = [], writing = [] }) {
    reading.forEach((methodName) => wrapMethod(target, methodName, false));
    writing.forEach((methodName) => wrapMethod(target, methodName, true));
  }

  function wrapHandles(openMethodName, handleMethodNames) {
    const openHandle = device.files[openMethodName];
    device.files[openMethodName] = async (path) => {
      const handle = await openHandle(path);
      wrapMethods(handle, handleMethodNames);
      faults.openHandleCount += 1;
      return {
        ...handle,
        close() {
          faults.openHandleCount -= 1;
          return handle.close();
        },
      };
    };
  }

  wrapHandles("openReader", { reading: ["read", "close"] });
  wrapHandles("openWriter", { writing: ["write", "close"] });
  wrapMethods(device.files, {
    reading: ["getSize", "listPaths", "openReader"],
    writing: ["copyFromUri", "openWriter"],
  });
  wrapMethods(device.connection, { reading: ["getAllAsync"], writing: ["execAsync", "runAsync"] });
  wrapMethods(device.crypto.subtle, { reading: ["deriveKey", "encrypt", "decrypt"] });
  device.database.subscribe(() => {
    faults.isEnabled = false;
  });
  return faults;
}
