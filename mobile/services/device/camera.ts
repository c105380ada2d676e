import { maxPhotoBytes, maxPhotoPixels } from '@dwj/core/contract/photos';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { z } from 'zod';
import type { Photo, PhotoProblem, PhotoSource } from '~/types/photo';
import { compressPhoto } from './compress-photo';
import { assertWhole, discardPhoto } from './photo-files';
import { userStorage } from './user-storage';

/** Neither is set when she closed the camera without a photo. */
export type Picked = { photo?: Photo; problem?: PhotoProblem };

/** Who asked for a photo, and which of its photos this is. */
const request = z.object({ owner: z.string(), slot: z.string() });
type PhotoRequest = z.output<typeof request>;
const requestKey = 'awaited-photo';

const options: ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 };

const isTooBig = ({ fileSize = 0, width, height }: ImagePickerAsset) =>
  fileSize > maxPhotoBytes || width * height > maxPhotoPixels;

async function prepare(original: ImagePickerAsset, source: PhotoSource): Promise<Picked> {
  // She cannot make her own camera's photos smaller, so only files are held to the limits.
  const isFile = source === 'gallery' || original.file !== undefined;
  try {
    if (isFile && isTooBig(original)) return { problem: 'tooBig' };
    await assertWhole(original);
    const photo = await compressPhoto(original);
    return photo ? { photo } : { problem: 'tooBig' };
  } catch {
    return { problem: 'notAPhoto' };
  } finally {
    // The picker's own copy, never the one in her gallery.
    discardPhoto(original);
  }
}

function launch(source: PhotoSource) {
  if (source === 'gallery') return launchImageLibraryAsync(options);
  const cameraType = source === 'selfie' ? CameraType.front : CameraType.back;
  return launchCameraAsync({ ...options, cameraType });
}

export async function pickPhoto(source: PhotoSource, asked: PhotoRequest): Promise<Picked> {
  if (source !== 'gallery' && !(await requestCameraPermissionsAsync()).granted) {
    return { problem: 'cameraDenied' };
  }
  // Noted first: Android may kill the app to make room for the camera. A full phone still shoots.
  await userStorage.setItem(requestKey, JSON.stringify(asked)).catch(console.warn);
  try {
    const [original] = (await launch(source)).assets ?? [];
    return original ? await prepare(original, source) : {};
  } catch {
    return { problem: 'notAPhoto' };
  } finally {
    await userStorage.removeItem(requestKey);
  }
}

/** The photo that she took for this owner while Android had killed the app, if it kept one. */
export async function recoverPhoto(owner: string): Promise<(Picked & { slot: string }) | null> {
  const asked = request.safeParse(JSON.parse((await userStorage.getItem(requestKey)) ?? 'null'));
  if (asked.data?.owner !== owner) return null;
  await userStorage.removeItem(requestKey);
  const pending = await getPendingResultAsync();
  const original = pending && 'assets' in pending ? pending.assets?.[0] : undefined;
  return original ? { ...(await prepare(original, 'camera')), slot: asked.data.slot } : null;
}
