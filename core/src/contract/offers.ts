import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, idParams, instant, pageQuery, text } from './fields';
import { job } from './jobs';
import { availability, block } from './me';
import { terms } from './terms';

export const offersPerPage = 20;
export const declinedOffersShown = 50;

export const offer = terms.extend({
  id,
  expiresAt: instant,
  /** The higher of today's floor and the floor on the job's date. */
  minWageCentsPerHour: z.int(),
});
export type Offer = z.output<typeof offer>;

export const declineReasons = ['too_far', 'pay_too_low', 'bad_time', 'tasks', 'other'] as const;

/** Each hint is one change; `count` offers join her list when she saves it. */
export const hints = z.object({
  widerRadius: z.object({ radiusKm: z.int(), count: z.int() }).nullable(),
  longerDay: z
    .object({ weekday: z.int(), count: z.int(), availability: z.array(block) })
    .nullable(),
});
export type Hints = z.output<typeof hints>;

const oneOffer = { audience: 'helper', params: idParams } as const;

export const offerEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/offers',
    audience: 'helper',
    summary: 'List the offers that match her, by start time and then id',
    query: pageQuery,
    answer: z.object({ offers: z.array(offer), nextCursor: z.string().nullable() }),
  }),
  declined: endpoint({
    method: 'GET',
    path: '/offers/declined',
    audience: 'helper',
    summary: `List the first ${declinedOffersShown} offers that she declined and can still bring back`,
    answer: z.object({ offers: z.array(offer) }),
  }),
  hints: endpoint({
    method: 'GET',
    path: '/offers/hints',
    audience: 'helper',
    summary: 'Tell which one change would bring her more offers',
    answer: hints,
  }),
  chart: endpoint({
    method: 'POST',
    path: '/offers/chart',
    audience: 'helper',
    summary: 'Count her offers at every radius, for hours that need not be saved',
    body: z.object({ availability }),
    /** `offersWithinKm[5]` is what a 5 km radius would list; it runs from 0 to 30. */
    answer: z.object({ offersWithinKm: z.array(z.int()) }),
  }),
  read: endpoint({
    ...oneOffer,
    method: 'GET',
    path: '/offers/:id',
    summary: 'Read an offer that matches her',
    answer: offer,
  }),
  accept: endpoint({
    ...oneOffer,
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Accept; the first helper wins, and her repeat returns the same job',
    answer: job,
  }),
  decline: endpoint({
    ...oneOffer,
    method: 'POST',
    path: '/offers/:id/decline',
    summary: 'Hide an offer from her list',
    body: z.object({ reason: text(0, 200).nullish() }).nullish(),
    answer: done,
  }),
  undoDecline: endpoint({
    ...oneOffer,
    method: 'DELETE',
    path: '/offers/:id/decline',
    summary: 'Bring a declined offer back',
    answer: offer,
  }),
};
