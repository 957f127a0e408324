import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export default function useAnnounceMessage(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
