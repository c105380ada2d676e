import { isCancelled } from '@dwj/core/contract/jobs';
import { chatClosesAt } from '@dwj/core/rules/chat-window';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found } from '../../refusal';
import { readJobRow, type Party } from '../jobs/party';
import { jobs } from '../jobs/tables';

/** Whoever holds one has been let in. */
export interface Thread {
  kind: 'job' | 'support';
  /** The job's id, or the helper's for her thread with support. */
  id: string;
  helperId: string;
}

export async function findJobThread(db: Database, party: Party, jobId: string): Promise<Thread> {
  const { id, helperId } = await readJobRow(db, party, jobId);
  return { kind: 'job', id, helperId };
}

export const supportThread = (helperId: string): Thread => ({
  kind: 'support',
  id: helperId,
  helperId,
});

/** A job's chat closes at once on a cancellation, and a week after check-out. Support's never does. */
export async function readClosing(db: Database, thread: Thread, now: Date) {
  if (thread.kind === 'support') return { readOnly: false, closesAt: null };
  const { state, checkOutAt } = await db
    .select({ state: jobs.state, checkOutAt: jobs.checkOutAt })
    .from(jobs)
    .where(eq(jobs.id, thread.id))
    .then(found);
  const closesAt = checkOutAt && new Date(chatClosesAt(checkOutAt));
  return { readOnly: isCancelled(state) || (closesAt !== null && now >= closesAt), closesAt };
}

export const alertAbout = (thread: Thread) =>
  ({ kind: thread.kind === 'job' ? 'message' : 'support_reply', subjectId: thread.id }) as const;
