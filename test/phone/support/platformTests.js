import { Platform } from "react-native";

// Defines the test in one platform's project only, instead of reporting a skip in the other.
const createPlatformTest = (platform) => (name, testFunction) => {
  if (Platform.OS === platform) test(name, testFunction);
};

export const testOnIos = createPlatformTest("ios");
export const testOnAndroid = createPlatformTest("android");
