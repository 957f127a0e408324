import { captureRef } from "react-native-view-shot";

export const viewCapture = {
  // The default `result`, a temporary file, can be written to Android's external cache.
  captureView: (viewRef) =>
    captureRef(viewRef, { format: "jpg", quality: 0.9, result: "data-uri" }),
};
