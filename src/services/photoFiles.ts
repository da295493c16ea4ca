import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Returns the URIs of temporary copies. The system's picker needs no permission. */
export async function pickPhotos(selectionLimit: number | undefined): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    selectionLimit,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

/** Writes a temporary JPEG of at most MAX_EDGE_PIXELS, without metadata, and returns its URI. */
export async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // The first render gives the upright size, whatever the file's EXIF orientation.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      const fullSizeImage = image;
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Bitmaps are native memory, which the garbage collector would free too late for a batch.
    image?.release();
    context.release();
  }
}
