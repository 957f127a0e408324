import { openSettings } from "expo-linking";

export const links = { openAppSettings: openSettings };
