import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { createPicker } from "../../phone/createPicker";
import { createNativeError } from "./support/createNativeError";
import { testOnAndroid } from "./support/platformTests";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PHOTO_EXTENSION = Platform.select({ ios: "heic", android: "jpeg" });
const PHOTO_URI = `file:///cache/ImagePicker/7c1e.${PHOTO_EXTENSION}`;
const CANCELLED_RESULT = { canceled: true, assets: null };
const createResult = (asset) => ({ canceled: false, assets: [asset] });

let picker;

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: "granted" });
  picker = createPicker();
});

describe.each([
  ["takePhoto", launchCameraAsync],
  ["pickPhoto", launchImageLibraryAsync],
  ["pickFile", getDocumentAsync],
])("%s", (method, launchPicker) => {
  beforeEach(() => {
    launchPicker.mockResolvedValue(CANCELLED_RESULT);
  });

  test("resolves null when cancelled", async () => {
    expect(await picker[method]()).toBeNull();
  });

  test("opens one picker on a double tap", async () => {
    await Promise.all([picker[method](), picker[method]()]);
    expect(launchPicker).toHaveBeenCalledTimes(1);
  });

  test("opens again after a failure", async () => {
    launchPicker.mockRejectedValueOnce(createNativeError("ERR_UNEXPECTED"));
    await expect(picker[method]()).rejects.toMatchObject({ code: "ERR_UNEXPECTED" });
    await picker[method]();
    expect(launchPicker).toHaveBeenCalledTimes(2);
  });
});

test("takePhoto rejects with permissionDenied without launching the camera", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });
  await expect(picker.takePhoto()).rejects.toMatchObject({ code: "permissionDenied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

testOnAndroid("takePhoto reports a denied storage permission as permissionDenied", async () => {
  launchCameraAsync.mockRejectedValue(createNativeError("ERR_USER_REJECTED_PERMISSIONS"));
  await expect(picker.takePhoto()).rejects.toMatchObject({ code: "permissionDenied" });
});

test.each([undefined, null, "1000012345"])(
  "takes the name from the URI when fileName is %s",
  async (fileName) => {
    launchCameraAsync.mockResolvedValue(createResult({ uri: PHOTO_URI, fileName }));
    expect(await picker.takePhoto()).toEqual({
      uri: PHOTO_URI,
      name: `7c1e.${PHOTO_EXTENSION}`,
      size: null,
    });
  },
);

test("pickPhoto returns the photo without requesting a permission", async () => {
  const fileName = `IMG_0042.${PHOTO_EXTENSION}`;
  launchImageLibraryAsync.mockResolvedValue(
    createResult({ uri: PHOTO_URI, fileName, fileSize: 2048 }),
  );
  expect(await picker.pickPhoto()).toEqual({ uri: PHOTO_URI, name: fileName, size: 2048 });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("pickFile returns a cached copy of any file type under its original name", async () => {
  const file = { uri: "file:///cache/DocumentPicker/2d.csv", name: "Sales.csv", size: 310 };
  getDocumentAsync.mockResolvedValue(createResult({ ...file, lastModified: 0 }));
  expect(await picker.pickFile()).toEqual(file);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});
