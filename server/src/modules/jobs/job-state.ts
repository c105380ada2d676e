import { isCancelled, type JobState } from '@dwj/core/contract/jobs';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { Refusal } from '../../refusal';
import { markStale } from '../helpers/mark-stale';
import { jobs } from './tables';

declare module '../../events' {
  interface ServerEvents {
    'job.changed': { jobId: string; helperId: string; state: JobState };
  }
}

/** Every legal change of a job's state. */
const moves = {
  checkIn: { from: 'Scheduled', to: 'InProgress' },
  checkOut: { from: 'InProgress', to: 'Completed' },
  giveBack: { from: 'Scheduled', to: 'CancelledByHelper' },
  callOff: { from: 'Scheduled', to: 'CancelledByHousehold' },
  dispute: { from: 'Completed', to: 'Disputed' },
  resolve: { from: 'Disputed', to: 'Completed' },
} as const satisfies Record<string, { from: JobState; to: JobState }>;

type Move = keyof typeof moves;

/** Refuses a move that the table does not allow from this state, saying what is in the way. */
export function checkMove(move: Move, state: JobState) {
  if (state === moves[move].from) return;
  if (isCancelled(state)) throw new Refusal('job_cancelled');
  const reasons = {
    Scheduled: 'job_started',
    InProgress: 'not_checked_in',
    Completed: 'job_not_completed',
    Disputed: 'job_not_disputed',
  } as const;
  throw new Refusal(reasons[moves[move].from]);
}

/** Moves those of the chosen jobs that are in the right state, and tells everyone who cares. */
export async function moveJobs(
  tx: Database,
  move: Move,
  which: SQL,
  changes: PgUpdateSetSource<typeof jobs> = {}
) {
  const { from, to } = moves[move];
  const moved = await tx
    .update(jobs)
    .set({ ...changes, state: to })
    .where(and(which, eq(jobs.state, from)))
    .returning({ jobId: jobs.id, helperId: jobs.helperId, state: jobs.state });
  await publish(tx, 'job.changed', ...moved);
  const helperIds = moved.map(({ helperId }) => helperId);
  await markStale(tx, helperIds, ['jobs', 'wallet']);
  return moved.map(({ jobId }) => jobId);
}
