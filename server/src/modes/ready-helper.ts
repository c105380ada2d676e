import type { ReadyHelper } from '@dwj/core/contract/stand-in';
import { eq } from 'drizzle-orm';
import { findOrAddHelper } from '../modules/helpers/queries';
import { helpers } from '../modules/helpers/tables';
import type { Services } from '../services';

/** A helper who has been through joining, for the demo and the stand-in. */
export async function addReadyHelper(
  { db, clock }: Services,
  { phone, bankVerified, ...settings }: ReadyHelper
) {
  const id = await findOrAddHelper(db, phone, clock.now());
  await db
    .update(helpers)
    .set({ firstName: 'Thandi', surname: 'Sample', skills: ['cleaning'], ...settings })
    .where(eq(helpers.id, id));
  return id;
}
