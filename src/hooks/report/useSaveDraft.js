import { useCallback, useState } from "react";
import useGuardUnsavedInput from "../useGuardUnsavedInput";
import useServices from "../useServices";

const SAVE_FAILED = "Your latest changes couldn't be saved. Check that your phone has free space.";

// Saves on every change, so unlike useRunAction it never drops a call. Each call must carry the
// whole draft, so that a later success makes up for an earlier failure.
export default function useSaveDraft(saveAction) {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useGuardUnsavedInput(hasFailed);

  const saveDraft = useCallback(
    async (params) => {
      const isSaved = await saveAction(services, params).then(
        () => true,
        () => false,
      );
      setHasFailed(!isSaved);
      return isSaved;
    },
    [saveAction, services],
  );
  return { saveDraft, errorMessage: hasFailed ? SAVE_FAILED : null };
}
