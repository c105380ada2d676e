import type { RejectReason } from '@dwj/core/contract/verification';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found, Refusal } from '../../refusal';
import { raiseAlerts } from '../alerts/raise-alerts';
import { lockHelper } from '../helpers/queries';
import { readSubmissions } from './queries';
import { setStatus } from './set-status';
import { idSubmissions } from './tables';

type Decision =
  /** The name is the one that staff saw beside the ID. */
  | { status: 'Approved'; approvedName: string }
  | { status: 'Rejected'; rejectReason: RejectReason; rejectNote?: string };

/** Gives the helper's id. */
export async function reviewId(tx: Database, submissionId: string, decision: Decision, now: Date) {
  const isThisOne = eq(idSubmissions.id, submissionId);
  const { helperId } = await tx.select().from(idSubmissions).where(isThisOne).then(found);
  const { firstName, surname } = await lockHelper(tx, helperId);
  const [latest] = await readSubmissions(tx, helperId);
  if (latest?.id !== submissionId || latest.status !== 'Pending') {
    throw new Refusal('id_already_reviewed');
  }
  if (decision.status === 'Approved' && decision.approvedName !== `${firstName} ${surname}`) {
    throw new Refusal('name_changed');
  }
  await tx.update(idSubmissions).set(decision).where(isThisOne);
  await setStatus(tx, helperId, decision.status);
  const kind = decision.status === 'Approved' ? 'id_approved' : 'id_rejected';
  await raiseAlerts(tx, now, { helperId, kind, subjectId: submissionId });
  return helperId;
}
