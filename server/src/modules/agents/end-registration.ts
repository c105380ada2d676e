import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { unfinishedRegistrations } from './tables';

/** From here on, no agent can read or change her account. Hold the lock on her row. */
export const endRegistration = (tx: Database, helperId: string) =>
  tx.delete(unfinishedRegistrations).where(eq(unfinishedRegistrations.helperId, helperId));
