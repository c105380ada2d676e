import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { decrypt } from '../../encryption';
import { toFile } from '../../http/uploads';
import { found, Refusal } from '../../refusal';
import type { Services } from '../../services';
import type { Sweep } from '../../sweeps';
import { photos } from './tables';

const isAttachmentOf = (helperId: string) =>
  and(eq(photos.helperId, helperId), eq(photos.kind, 'attachment'));

/** Any photo at all, unless `entitled` narrows it. Only the desk may leave that out. */
export async function readPhoto({ db, secret }: Services, photoId: string, entitled?: SQL) {
  const { helperId, kind, encryptedJpeg } = await db
    .select()
    .from(photos)
    .where(and(eq(photos.id, photoId), entitled))
    .then(found);
  return { helperId, kind, file: toFile(decrypt(secret, 'photos', encryptedJpeg), 'image/jpeg') };
}

export const readAttachment = async (services: Services, helperId: string, photoId: string) =>
  (await readPhoto(services, photoId, isAttachmentOf(helperId))).file;

/** Call it in the transaction that stores the message or report. A photo not hers is a 404. */
export async function keepPhotos(tx: Database, helperId: string, photoIds: string[]) {
  const kept = await tx
    .update(photos)
    .set({ dropAt: null })
    .where(and(inArray(photos.id, photoIds), isAttachmentOf(helperId)))
    .returning({ id: photos.id });
  if (kept.length < new Set(photoIds).size) {
    throw new Refusal('not_found', { field: 'photo' }, 'That photo is unknown. Upload it again.');
  }
}

export const dropUnusedPhotos: Sweep = ({ db, clock }) =>
  db.delete(photos).where(lte(photos.dropAt, clock.now()));
