import { ImageManipulator } from "expo-image-manipulator";
import { imageNormalizer } from "../../phone/imageNormalizer";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

// Returns the set of native objects that have not been released.
function mockSourceImage({ width, height, saveError }) {
  const retainedObjects = new Set();
  let size = { width, height };

  function createNativeObject(members) {
    const nativeObject = { ...members, release: () => retainedObjects.delete(nativeObject) };
    retainedObjects.add(nativeObject);
    return nativeObject;
  }

  function createImage(imageSize) {
    return createNativeObject({
      ...imageSize,
      async saveAsync({ format }) {
        if (saveError) throw saveError;
        return { uri: `file:///cache/ImageManipulator/1.${format}`, ...imageSize, base64: null };
      },
    });
  }

  ImageManipulator.manipulate.mockImplementation(() =>
    createNativeObject({
      rotate(degrees) {
        if (degrees % 180 !== 0) size = { width: size.height, height: size.width };
      },
      resize(target) {
        const scale = target.width ? target.width / size.width : target.height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      renderAsync: async () => createImage(size),
    }),
  );
  return retainedObjects;
}

function normalizePhoto(options) {
  return imageNormalizer.normalizeImage("file:///cache/photo.heic", {
    maxSidePixels: 2000,
    ...options,
  });
}

test("re-encodes a small image as JPEG without enlarging it", async () => {
  mockSourceImage({ width: 800, height: 600 });
  expect(await normalizePhoto()).toEqual({
    uri: "file:///cache/ImageManipulator/1.jpeg",
    width: 800,
    height: 600,
  });
});

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 2000, height: 1500 },
  ],
  [
    { width: 1000, height: 4000 },
    { width: 500, height: 2000 },
  ],
])("shrinks %j to %j", async (sourceSize, expectedSize) => {
  mockSourceImage(sourceSize);
  expect(await normalizePhoto()).toMatchObject(expectedSize);
});

test("limits the size after applying rotationDegrees", async () => {
  mockSourceImage({ width: 4000, height: 3000 });
  expect(await normalizePhoto({ rotationDegrees: 90 })).toMatchObject({
    width: 1500,
    height: 2000,
  });
});

test("releases every native object", async () => {
  const retainedObjects = mockSourceImage({ width: 4000, height: 3000 });
  await normalizePhoto();
  expect(retainedObjects.size).toBe(0);
});

test("releases every native object when saving fails", async () => {
  const saveError = new Error("No space left on device");
  const retainedObjects = mockSourceImage({ width: 800, height: 600, saveError });
  await expect(normalizePhoto()).rejects.toBe(saveError);
  expect(retainedObjects.size).toBe(0);
});
