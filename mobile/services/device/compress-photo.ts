import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { Photo } from '~/types/photo';
import { discardPhoto, savePhoto } from './photo-files';

/** She pays for every byte that she sends. */
const maxSentBytes = 300_000;

// The first keeps an ID's small print readable. Even pure noise fits at the last.
const attempts = [
  { longestSide: 1280, quality: 0.7 },
  { longestSide: 1280, quality: 0.5 },
  { longestSide: 960, quality: 0.5 },
  { longestSide: 640, quality: 0.4 },
];

/** An upright JPEG without EXIF, so without the place where it was taken. Null if none fits. */
export async function compressPhoto(original: ImagePickerAsset): Promise<Photo | null> {
  const { uri, width, height } = original;
  for (const { longestSide, quality } of attempts) {
    const scale = longestSide / Math.max(width, height);
    const context = ImageManipulator.manipulate(uri);
    if (scale < 1) context.resize({ width: Math.max(1, Math.round(width * scale)) });
    const image = await context.renderAsync();
    const { photo, bytes } = await savePhoto(image, { format: SaveFormat.JPEG, compress: quality });
    // A bitmap is tens of megabytes, which a cheap phone cannot leave to the garbage collector.
    image.release();
    context.release();
    if (bytes <= maxSentBytes) return photo;
    discardPhoto(photo);
  }
  return null;
}
