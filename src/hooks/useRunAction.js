import { useEffect, useRef, useState } from "react";
import { CancellationError, getUserMessage } from "../helpers/errors";
import useAskQuestion from "./useAskQuestion";
import useServices from "./useServices";

const SAVE_FAILED =
  "That couldn't be saved, and nothing was changed. Check that your phone has free space, then try again.";

// `run(action, params, onSuccess)` calls `action(services, {...params, askQuestion, signal,
// onProgress})`. It ignores a second call while one is pending, and aborts on unmount.
export default function useRunAction(fallbackMessage = SAVE_FAILED) {
  const services = useServices();
  const askQuestion = useAskQuestion();
  const controllerRef = useRef(null);
  const [isPending, setIsPending] = useState(false);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(action, params, onSuccess) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPending(true);
    setProgress(null);
    setError(null);
    try {
      const result = await action(services, {
        ...params,
        askQuestion,
        signal,
        onProgress: setProgress,
      });
      await onSuccess?.(result);
    } catch (caughtError) {
      if (!(caughtError instanceof CancellationError)) setError(caughtError);
    } finally {
      controllerRef.current = null;
      setIsPending(false);
    }
  }

  // `confirmation` is {title, message, label}.
  function runDestructive({ title, message, label }, action, params, onSuccess) {
    async function confirmAndRun(...actionArguments) {
      await askQuestion({ title, message, choices: [{ label, value: true, variant: "danger" }] });
      return action(...actionArguments);
    }
    return run(confirmAndRun, params, onSuccess);
  }

  return {
    run,
    runDestructive,
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
    isPending,
    progress,
    errorCode: error?.code ?? null,
    errorMessage: error && getUserMessage(error, fallbackMessage),
    fieldErrors: error?.fieldErrors ?? {},
  };
}
