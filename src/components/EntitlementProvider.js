import { useCallback, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { cacheEntitlement, refreshEntitlement } from "../actions/subscription/entitlement";
import { isProActive } from "../core/subscription/isProActive";
import { EntitlementContext } from "../hooks/useEntitlement";
import useServices from "../hooks/useServices";

const evaluateEntitlement = (entitlement) => ({
  entitlement,
  isPro: isProActive(entitlement, Date.now()),
});

// A background update that cannot be cached is repeated on the next return to the foreground.
const ignoreError = () => {};

export default function EntitlementProvider({ initialEntitlement, children }) {
  const services = useServices();
  const [status, setStatus] = useState(() => evaluateEntitlement(initialEntitlement));

  const applyStoreEntitlement = useCallback(
    async (storeEntitlement) =>
      setStatus(evaluateEntitlement(await cacheEntitlement(services, storeEntitlement))),
    [services],
  );

  useEffect(() => {
    const checkStore = () =>
      refreshEntitlement(services).then(evaluateEntitlement).then(setStatus, ignoreError);
    checkStore();
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return;
      setStatus(({ entitlement }) => evaluateEntitlement(entitlement));
      checkStore();
    });
    const unsubscribeFromBilling = services.billing.subscribe((storeEntitlement) =>
      applyStoreEntitlement(storeEntitlement).catch(ignoreError),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromBilling();
    };
  }, [services, applyStoreEntitlement]);

  const value = useMemo(
    () => ({ ...status, applyStoreEntitlement }),
    [status, applyStoreEntitlement],
  );
  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}
