import type { Terms } from '@dwj/core/contract/terms';
import { minutesBetween } from '@dwj/core/rules/local-time';
import { offers } from './tables';

/** The columns of an offer that a helper may see before she accepts. */
export const termColumns = {
  householdFirstName: offers.householdFirstName,
  householdRating: offers.householdRating,
  suburb: offers.suburb,
  startAt: offers.startAt,
  endAt: offers.endAt,
  hourlyRateCents: offers.hourlyRateCents,
  transportCents: offers.transportCents,
  totalCents: offers.totalCents,
  tasks: offers.tasks,
};

type TermsRow = Pick<typeof offers.$inferSelect, keyof typeof termColumns>;

export const toTerms = (row: TermsRow, distanceKm: number): Terms => ({
  householdFirstName: row.householdFirstName,
  householdRating: row.householdRating,
  suburb: row.suburb,
  distanceKm,
  startAt: row.startAt.toISOString(),
  endAt: row.endAt.toISOString(),
  hours: Math.round((minutesBetween(row.startAt, row.endAt) / 60) * 100) / 100,
  hourlyRateCents: row.hourlyRateCents,
  transportCents: row.transportCents,
  totalCents: row.totalCents,
  tasks: row.tasks,
});
