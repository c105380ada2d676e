import { z } from 'zod';
import { id, text } from './fields';
import { photoUrl } from './photos';

/** Chosen by the sender. A repeat gives back the first message or report, and stores no second. */
export const clientId = text(1, 64).nullish();

const photoUrlStart = photoUrl('');

export const photoIdIn = (url: string) => url.slice(photoUrlStart.length);

/** No other address is taken, so nothing that she sends can make anyone load an outside image. */
export const uploadedPhoto = z
  .string()
  .refine(
    (url) => url.startsWith(photoUrlStart) && id.safeParse(photoIdIn(url)).success,
    'Must be the url that POST /photos gave'
  );
