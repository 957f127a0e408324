import { useNavigation } from "@react-navigation/native";
import { canCreatePeriod } from "../../actions/subscription/entitlement";
import useRunAction from "../useRunAction";

// Opens a screen that creates a period, through the Paywall once the free period is used.
export default function useOpenNewPeriod() {
  const navigation = useNavigation();
  const access = useRunAction("Your subscription couldn't be checked. Try again.");

  function openNewPeriod(nextScreen) {
    access.run(canCreatePeriod, {}, (isAllowed) =>
      isAllowed ? navigation.navigate(nextScreen) : navigation.navigate("Paywall", { nextScreen }),
    );
  }
  return { openNewPeriod, access };
}
