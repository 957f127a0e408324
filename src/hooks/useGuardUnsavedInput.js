import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import useConfirmDiscard from "./useConfirmDiscard";

// Asks before the back button, the back key or a swipe removes a screen with unsaved input.
// Call the returned function after a successful save, before navigating.
export default function useGuardUnsavedInput(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
