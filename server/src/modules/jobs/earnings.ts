import { minutesBetween } from '@dwj/core/rules/local-time';
import { payForMinutes } from '@dwj/core/rules/pay';
import { earningHoldMs } from '@dwj/core/rules/payout-day';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { later } from '../../clock';
import type { Database } from '../../db/connection';
import { helpers } from '../helpers/tables';
import { offers } from '../offers/tables';
import { floorOn, floors } from '../wages/floors';
import { wageFloors } from '../wages/tables';
import { addEntries, sumOfEntries, type NewEntry } from '../wallet/ledger';
import { ledgerEntries } from '../wallet/tables';
import { jobs } from './tables';

const isTopUpOfJob = and(
  eq(ledgerEntries.helperId, jobs.helperId),
  eq(ledgerEntries.jobId, jobs.id),
  isNotNull(ledgerEntries.minWageCentsPerHour)
);

/** What rises of the floor have added to a job so far. */
export const toppedUpCents =
  sql`(select ${sumOfEntries()} from ${ledgerEntries} where ${isTopUpOfJob})`.mapWith(Number);

/** Finished jobs, each with its terms, the floor of its date and what a rise has added so far. */
export async function readWorkedJobs(tx: Database, jobIds: string[]) {
  const rows = await tx
    .select({
      job: jobs,
      hourlyRateCents: offers.hourlyRateCents,
      transportCents: offers.transportCents,
      totalCents: offers.totalCents,
      floorCents: floorOn(jobs.startAt),
      toppedUpCents,
    })
    .from(jobs)
    .innerJoin(offers, eq(offers.id, jobs.offerId))
    .innerJoin(helpers, eq(helpers.id, jobs.helperId))
    .crossJoin(floors)
    .where(and(inArray(jobs.id, jobIds), isNull(helpers.deletedAt)));
  return rows.flatMap(({ job: { checkInAt, checkOutAt, ...job }, ...pay }) =>
    checkInAt && checkOutAt ? [{ ...job, ...pay, checkInAt, checkOutAt }] : []
  );
}

export type WorkedJob = Awaited<ReturnType<typeof readWorkedJobs>>[number];

/** A job's pay waits 48 hours from check-out, and nothing is Available before it is recorded. */
export function payReleasedAt(job: WorkedJob, now: Date) {
  const holdEnds = later(job.checkOutAt, earningHoldMs);
  return holdEnds > now ? holdEnds : now;
}

export const entryFor = (job: WorkedJob, createdAt: Date) => ({
  helperId: job.helperId,
  jobId: job.id,
  jobStartAt: job.startAt,
  createdAt,
  availableAt: job.state === 'Disputed' ? null : payReleasedAt(job, createdAt),
});

type Rates = Pick<WorkedJob, 'hourlyRateCents' | 'floorCents' | 'toppedUpCents'>;

/** What is still needed to lift these minutes to the floor. Zero or less when nothing is. */
export const owedForRise = (minutes: number, rates: Rates) =>
  payForMinutes(minutes, rates.floorCents) -
  payForMinutes(minutes, rates.hourlyRateCents) -
  rates.toppedUpCents;

/** What lifts a job's hours to the floor of its date, if that rose after she accepted. */
export function wageTopUp(job: WorkedJob, createdAt: Date): NewEntry[] {
  const amountCents = owedForRise(minutesBetween(job.startAt, job.endAt), job);
  if (amountCents <= 0) return [];
  return [
    {
      ...entryFor(job, createdAt),
      key: `wage:${job.id}:${job.floorCents}`,
      type: 'Adjustment',
      amountCents,
      minWageCentsPerHour: job.floorCents,
    },
  ];
}

/** The accepted total is the pay, whatever the clocked times. */
export async function recordEarnings(tx: Database, jobIds: string[]) {
  // A new floor waits for this commit, so either it is read here or its review sees these jobs.
  await tx.execute(sql`lock table ${wageFloors} in share mode`);
  const entries = (await readWorkedJobs(tx, jobIds)).flatMap((job): NewEntry[] => [
    {
      ...entryFor(job, job.checkOutAt),
      key: `earning:${job.id}`,
      type: 'Earning',
      amountCents: job.totalCents,
    },
    ...wageTopUp(job, job.checkOutAt),
  ]);
  await addEntries(tx, entries);
}
