import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useServices from "../../hooks/useServices";
import ErrorBoundary from "../ErrorBoundary";

const LOAD_TIMEOUT_MS = 3000;

// The slot takes no space until it loads. One that misses the timeout is removed.
function TimedAdSlot() {
  const { AdSlot } = useServices();
  const insets = useSafeAreaInsets();
  const [loadState, setLoadState] = useState("loading");
  const markLoaded = useCallback(
    () => setLoadState((state) => (state === "loading" ? "loaded" : state)),
    [],
  );

  useEffect(() => {
    if (loadState !== "loading") return undefined;
    const timer = setTimeout(() => setLoadState("timedOut"), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadState]);

  if (loadState === "timedOut") return null;
  const isLoaded = loadState === "loaded";
  return (
    <View
      role="region"
      aria-label="Advertisement"
      aria-hidden={!isLoaded}
      style={isLoaded ? { paddingBottom: insets.bottom } : styles.collapsed}
    >
      <AdSlot onLoad={markLoaded} />
    </View>
  );
}

export default function AdBanner() {
  return (
    <ErrorBoundary renderFallback={() => null}>
      <TimedAdSlot />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: "hidden" },
});
