import { createPicker } from "../../phone/createPicker";
import { ServiceError } from "../../phone/ServiceError";
import { getSwitch } from "../switches";

let queuedFile = null;

// The next pick returns `file` instead of opening the browser's file chooser.
export function queuePickedFile(file) {
  queuedFile = { uri: URL.createObjectURL(file), name: file.name, size: file.size };
}

// A new picker for each call, because a browser does not always report a dismissed chooser.
async function pickWith(method) {
  const pickedFile = queuedFile ?? (await createPicker()[method]());
  queuedFile = null;
  return pickedFile;
}

/** @type {Picker} */
const picker = {
  async takePhoto() {
    if (getSwitch("camera") === "denied")
      throw new ServiceError('The camera switch is "denied"', { code: "permissionDenied" });
    return pickWith("takePhoto");
  },
  pickPhoto: () => pickWith("pickPhoto"),
  pickFile: () => pickWith("pickFile"),
};

export default picker;
