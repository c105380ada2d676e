import { z } from 'zod';
import { apiPrefix, endpoint } from './endpoint';
import { id, idParams } from './fields';

export const maxPhotoBytes = 5 * 1024 * 1024;
export const maxPhotoPixels = 25_000_000;

/** The server reads the bytes themselves, so a file's name and stated type do not matter. */
export const photoFile = z.file('Must be a JPEG, PNG or WebP file');

export const photoUpload = {
  consumes: 'multipart/form-data',
  body: z.object({ photo: photoFile }),
  answer: z.object({ id, url: z.string() }),
} as const;

export const photoDownload = { produces: 'image/jpeg', answer: z.file() } as const;

/** Where she reads a photo of her chats or reports, with her access token. */
export const photoUrl = (photoId: string) => `${apiPrefix}/photos/${photoId}`;

export const photoEndpoints = {
  upload: endpoint({
    ...photoUpload,
    method: 'POST',
    path: '/photos',
    audience: 'helper',
    summary: 'Upload a photo for a message or a report; it is dropped after a day if unused',
  }),
  read: endpoint({
    ...photoDownload,
    method: 'GET',
    path: '/photos/:id',
    audience: 'helper',
    summary: 'Read a photo of her own chats or reports; ID photos never come back',
    params: idParams,
  }),
};
