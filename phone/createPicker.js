import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { ServiceError } from "./ServiceError";

const IMAGE_OPTIONS = { mediaTypes: ["images"] };

function createPermissionError(cause) {
  return new ServiceError("A permission required by the camera was denied", {
    code: "permissionDenied",
    cause,
  });
}

async function launchCamera() {
  // On iOS, launchCameraAsync rejects instead of prompting.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw createPermissionError();
  try {
    return await launchCameraAsync(IMAGE_OPTIONS);
  } catch (error) {
    // Android 9 and older also prompt for the storage permission at launch.
    throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? createPermissionError(error) : error;
  }
}

function convertImageAsset({ uri, fileName, fileSize }) {
  const hasExtension = /\.\w+$/.test(fileName ?? "");
  return { uri, name: hasExtension ? fileName : uri.split("/").at(-1), size: fileSize ?? null };
}

function convertDocumentAsset({ uri, name, size }) {
  return { uri, name, size: size ?? null };
}

export function createPicker() {
  let isOpen = false;

  // A call made while another picker is open resolves as cancelled.
  async function pickAsset(launchPicker, convertAsset) {
    if (isOpen) return null;
    isOpen = true;
    try {
      const { canceled, assets } = await launchPicker();
      return canceled ? null : convertAsset(assets[0]);
    } finally {
      isOpen = false;
    }
  }

  return {
    takePhoto: () => pickAsset(launchCamera, convertImageAsset),
    pickPhoto: () => pickAsset(() => launchImageLibraryAsync(IMAGE_OPTIONS), convertImageAsset),
    pickFile: () =>
      pickAsset(
        () => getDocumentAsync({ type: "*/*", copyToCacheDirectory: true }),
        convertDocumentAsset,
      ),
  };
}
