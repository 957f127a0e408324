import { Linking } from "react-native";
import { links } from "../../phone/links";

test("openAppSettings opens the system settings", async () => {
  await links.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
