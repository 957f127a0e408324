import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import useServices from "./useServices";

// Runs `loadRecords(services, params)` while the screen has focus, and again after each write.
// An editor passes `ignoresWrites`, so that its own saves do not change its starting records.
export default function useLoadRecords(
  loadRecords,
  params = {},
  { isPaused = false, ignoresWrites = false } = {},
) {
  const services = useServices();
  const [result, setResult] = useState({ data: null, error: null });
  const isActive = useIsFocused() && !isPaused;
  const revision = useSyncExternalStore(services.database.subscribe, () => {
    if (!isActive) return null;
    return ignoresWrites ? 0 : services.database.getRevision();
  });
  const [reloadCount, setReloadCount] = useState(0);
  const serializedParams = JSON.stringify(params);

  useEffect(() => {
    if (revision === null) return undefined;
    let isCurrent = true;
    loadRecords(services, JSON.parse(serializedParams)).then(
      (data) => isCurrent && setResult({ data, error: null }),
      (error) => isCurrent && setResult({ data: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadRecords, services, serializedParams, revision, reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}
