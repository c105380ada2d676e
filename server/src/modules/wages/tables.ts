import { date, integer, pgTable } from 'drizzle-orm/pg-core';

export const wageFloors = pgTable('wage_floors', {
  effectiveFrom: date().primaryKey(),
  minWageCentsPerHour: integer().notNull(),
});
