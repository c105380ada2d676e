import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, idParams, instant, latitude, longitude, pageQuery } from './fields';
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

export const cancelledJobStates = [
  'CancelledByHelper',
  'CancelledByHousehold',
] as const satisfies JobState[];

export const isCancelled = (state: JobState) => cancelledJobStates.some((one) => one === state);

export const pastJobsPerPage = 30;

export const job = terms.extend({
  id,
  offerId: id,
  state: z.enum(jobStates),
  /** Null once the job is cancelled. */
  address: z.string().nullable(),
  checkInAt: instant.nullable(),
  checkOutAt: instant.nullable(),
  /** Null unless the job is Disputed now. */
  disputeReason: z.string().nullable(),
});
export type Job = z.output<typeof job>;

const oneJob = { method: 'POST', audience: 'helper', params: idParams, answer: job } as const;

export const jobEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/jobs',
    audience: 'helper',
    summary: 'List all her live jobs, soonest first, then a page of the others, latest first',
    query: pageQuery,
    answer: z.object({
      jobs: z.array(job),
      nextCursor: z.string().nullable(),
      /** Her own cancellations that still count toward a pause. */
      strikes: z.int(),
    }),
  }),
  read: endpoint({ ...oneJob, method: 'GET', path: '/jobs/:id', summary: 'Read a job of hers' }),
  checkIn: endpoint({
    ...oneJob,
    path: '/jobs/:id/check-in',
    summary: 'Check in at the house; the position is checked and not stored',
    body: z.object({ lat: latitude, lng: longitude, accuracyM: z.number().min(0) }),
  }),
  checkOut: endpoint({
    ...oneJob,
    path: '/jobs/:id/check-out',
    summary: 'Check out, which earns the accepted total',
  }),
  cancel: endpoint({
    ...oneJob,
    path: '/jobs/:id/cancel',
    summary: 'Cancel more than 24 hours before the start',
  }),
};
