import { z } from 'zod';
import { instant } from './fields';

/** What an offer promises and its job keeps. Nothing here tells where the house is. */
export const terms = z.object({
  householdFirstName: z.string(),
  householdRating: z.number().nullable(),
  suburb: z.string(),
  /** Whole km; 0 reads "under 1 km". */
  distanceKm: z.int(),
  startAt: instant,
  endAt: instant,
  /** For display by other programs. Pay is worked out from the minutes. */
  hours: z.number(),
  hourlyRateCents: z.int(),
  transportCents: z.int(),
  totalCents: z.int(),
  tasks: z.array(z.string()),
});
