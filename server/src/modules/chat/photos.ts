import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found, Refusal } from '../../refusal';
import type { Services } from '../../services';
import { keepPhotos, readAttachment } from '../photos/queries';
import { messages } from './tables';
import type { Thread } from './thread';

/** What a household sent her is filed under her account too, but is not hers to pass on. */
export async function keepOwnUploads(tx: Database, helperId: string, photoIds: string[]) {
  const fromHousehold = and(
    eq(messages.helperId, helperId),
    inArray(messages.photoId, photoIds),
    eq(messages.sender, 'household')
  );
  if (await tx.$count(messages, fromHousehold)) {
    throw new Refusal('not_found', { field: 'photo' }, 'That photo is not one of your uploads.');
  }
  await keepPhotos(tx, helperId, photoIds);
}

/** A household reads only what was sent in this thread, and never a report's photos. */
export async function readThreadPhoto(services: Services, thread: Thread, photoId: string) {
  await services.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.threadId, thread.id), eq(messages.photoId, photoId)))
    .then(found);
  return readAttachment(services, thread.helperId, photoId);
}
