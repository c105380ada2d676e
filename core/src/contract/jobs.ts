import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant } from './fields';
import { terms } from './terms';

export const jobStates = [
  'Scheduled',
  'InProgress',
  'Completed',
  'CancelledByHelper',
  'CancelledByHousehold',
  'Disputed',
] as const;
export type JobState = (typeof jobStates)[number];

/** These jobs hold her time. */
export const liveJobStates = ['Scheduled', 'InProgress'] as const satisfies JobState[];

export const job = terms.extend({
  id,
  offerId: id,
  state: z.enum(jobStates),
  /** Null once the job is cancelled. */
  address: z.string().nullable(),
  checkInAt: instant.nullable(),
  checkOutAt: instant.nullable(),
});
export type Job = z.output<typeof job>;

export const jobEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/jobs',
    audience: 'helper',
    summary: 'List her jobs',
    answer: z.object({ jobs: z.array(job) }),
  }),
};
