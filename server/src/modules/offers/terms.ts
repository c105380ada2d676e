import { sql } from 'drizzle-orm';
import { isoText } from '../../db/columns';
import { offers } from './tables';

/** The parts of an offer that a helper may see before she accepts, as the API writes them. */
export const termColumns = {
  householdFirstName: offers.householdFirstName,
  householdRating: offers.householdRating,
  suburb: offers.suburb,
  startAt: isoText(offers.startAt),
  endAt: isoText(offers.endAt),
  hours: sql<number>`round(date_part('epoch', ${offers.endAt} - ${offers.startAt}) / 36) / 100`,
  hourlyRateCents: offers.hourlyRateCents,
  transportCents: offers.transportCents,
  totalCents: offers.totalCents,
  tasks: offers.tasks,
};
