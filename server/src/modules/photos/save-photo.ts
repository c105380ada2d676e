import { randomUUID } from 'node:crypto';
import { photoUrl } from '@dwj/core/contract/photos';
import { dayMs } from '@dwj/core/rules/local-time';
import { later } from '../../clock';
import { encrypt } from '../../encryption';
import { allowance } from '../../limits/allowance';
import type { Services } from '../../services';
import { reEncode } from './re-encode';
import { photos } from './tables';

type Photo = typeof photos.$inferInsert;

// Counted before decoding, so refused files count too.
const uploads = allowance({ name: 'photos', times: 60, perMs: dayMs, refusal: 'too_many_photos' });

interface Upload extends Pick<Photo, 'helperId' | 'kind'> {
  file: File;
  /** The form field, for refusals. */
  field: string;
  /** Whose limit it counts toward, if not hers. */
  sender?: string;
}

/** Checks a file and gives the row to insert. It is slow, so call it outside transactions. */
export async function preparePhoto(
  { db, clock, secret }: Services,
  { helperId, kind, file, field, sender = helperId }: Upload
) {
  await uploads.spend(db, `${kind}:${sender}`, clock.now());
  const encryptedJpeg = encrypt(secret, 'photos', await reEncode(file, kind, field));
  return { id: randomUUID(), helperId, kind, encryptedJpeg } satisfies Photo;
}

/** Stores a photo for one of her chats or reports. Unless `keepPhotos` follows, it lasts a day. */
export async function saveAttachment(
  services: Services,
  upload: Pick<Upload, 'helperId' | 'file' | 'sender'>
) {
  const { db, clock } = services;
  const photo = await preparePhoto(services, { ...upload, kind: 'attachment', field: 'photo' });
  await db.insert(photos).values({ ...photo, dropAt: later(clock.now(), dayMs) });
  return { id: photo.id, url: photoUrl(photo.id) };
}
