import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { viewCapture } from "../../phone/viewCapture";
import { createNativeError } from "./support/createNativeError";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

test("captures a JPEG data URI at the view's own size", async () => {
  captureRef.mockResolvedValue("data:image/jpeg;base64,/9j/");
  expect(await viewCapture.captureView(viewRef)).toBe("data:image/jpeg;base64,/9j/");
  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: "jpg",
    quality: 0.9,
    result: "data-uri",
  });
});

test("rejects when the capture fails", async () => {
  const code = Platform.select({ ios: "EUNSPECIFIED", android: "E_UNABLE_TO_SNAPSHOT" });
  captureRef.mockRejectedValue(createNativeError(code));
  await expect(viewCapture.captureView(viewRef)).rejects.toMatchObject({ code });
});
