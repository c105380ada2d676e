import { z } from 'zod';

export const wageFloor = z.object({
  minWageCentsPerHour: z.int().min(1).max(100_000),
  effectiveFrom: z.iso
    .date('Must be a date such as 2027-03-01')
    .regex(/^2[01]/, 'Must be between the years 2000 and 2199'),
});
export type WageFloor = z.output<typeof wageFloor>;
