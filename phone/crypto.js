import { getRandomValues, randomUUID } from "expo-crypto";
import { subtle } from "react-native-quick-crypto";

export const crypto = { subtle, getRandomValues, randomUUID };
