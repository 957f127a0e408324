import { throwIfCancelled } from "../../helpers/errors";

const YIELD_INTERVAL_MS = 100;

// On a phone, file access and AES run synchronously behind their promises. Without a timer
// between chunks, progress would never render and the Cancel tap would never be handled.
export function createProgressReporter({ signal, onProgress }) {
  let lastYieldTime = Date.now();
  let lastPercent = -1;

  return async function reportProgress(fraction) {
    const percent = Math.floor(fraction * 100);
    if (percent > lastPercent) {
      lastPercent = percent;
      onProgress?.(percent / 100);
    }
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    throwIfCancelled(signal);
  };
}
