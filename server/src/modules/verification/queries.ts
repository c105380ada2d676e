import { maxRejections, type IdCheck } from '@dwj/core/contract/verification';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { readHelper } from '../helpers/queries';
import { idSubmissions } from './tables';

export type Submission = typeof idSubmissions.$inferSelect;

/** The newest first. */
export const readSubmissions = (db: Database, helperId: string) =>
  db
    .select()
    .from(idSubmissions)
    .where(eq(idSubmissions.helperId, helperId))
    .orderBy(desc(idSubmissions.attempt));

export const triesLeftAfter = (submissions: Submission[]) =>
  maxRejections -
  submissions.filter(({ status, excused }) => status === 'Rejected' && !excused).length;

export async function readIdCheck(db: Database, helperId: string): Promise<IdCheck> {
  const { verification } = await readHelper(db, helperId);
  const submissions = await readSubmissions(db, helperId);
  return {
    status: verification,
    rejectReason: submissions[0]?.rejectReason ?? null,
    rejectNote: submissions[0]?.rejectNote ?? null,
    triesLeft: triesLeftAfter(submissions),
  };
}
