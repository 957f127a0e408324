import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { startApp } from "../actions/startApp";
import { FONT_ASSETS } from "../assets/theme/typography";

export default function useStartApp(services, onStart) {
  const [result, setResult] = useState({ data: null, error: null });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    Promise.all([startApp(services), loadAsync(FONT_ASSETS)])
      .then(([data]) => {
        setResult({ data, error: null });
        onStart?.(data.services);
      })
      .catch((error) => setResult({ data: null, error }))
      .finally(SplashScreen.hide);
  }, [services, onStart, attemptCount]);

  return { ...result, reload: () => setAttemptCount((count) => count + 1) };
}
