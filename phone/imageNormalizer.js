import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

async function runWithRenderedImage(context, task) {
  const image = await context.renderAsync();
  try {
    return await task(image);
  } finally {
    image.release();
  }
}

// resize() also enlarges, so it is skipped for an image within `maxSidePixels`.
function limitSize(context, { width, height }, maxSidePixels) {
  if (Math.max(width, height) <= maxSidePixels) return;
  context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
}

export const imageNormalizer = {
  async normalizeImage(uri, { maxSidePixels, rotationDegrees = 0 }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      await runWithRenderedImage(context, (image) => limitSize(context, image, maxSidePixels));
      const saved = await runWithRenderedImage(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }),
      );
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      context.release();
    }
  },
};
