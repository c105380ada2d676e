import { wageFloor, type WageFloor } from '@dwj/core/contract/wages';
import { atLocalTime, localTime } from '@dwj/core/rules/local-time';
import { formatRand } from '@dwj/core/rules/money';
import { z } from 'zod';
import type { Database } from '../../db/connection';
import { previewFloor } from '../../modules/jobs/preview-floor';
import { readFloorForOffer } from '../../modules/wages/floors';
import { setWageFloor } from '../../modules/wages/set-floor';
import { Refusal } from '../../refusal';
import { action, page } from '../declare';
import { localDate, rand } from '../inputs';
import { Facts, formatDay, Link, Note } from '../ui/content';
import { Form } from '../ui/forms';

// A slip such as "3023" or "3,02" would hide every offer, or let unlawful ones through.
const largestStep = 1.5;

export const dayOf = (date: string) => formatDay(atLocalTime(date, '00:00'));

const checkedFloor = wageFloor.extend({
  minWageCentsPerHour: z.coerce.number().pipe(wageFloor.shape.minWageCentsPerHour),
});

function readRateBefore(db: Database, date: string) {
  const dayBefore = new Date(atLocalTime(date, '00:00').getTime() - 1);
  return readFloorForOffer(db, dayBefore, dayBefore);
}

async function refuseSlip(db: Database, { minWageCentsPerHour: rate, effectiveFrom }: WageFloor) {
  const before = await readRateBefore(db, effectiveFrom);
  const highest = Math.floor(before * largestStep);
  if (rate >= before && rate <= highest) return;
  const message = `The rate before that date is ${formatRand(before)}. The new one must be from that to ${formatRand(highest)}.`;
  throw new Refusal('bad_input', { field: 'rate' }, message);
}

export const checkWage = action({
  name: 'check-minimum-wage',
  input: z.object({ rate: rand, date: localDate }),
  async run({ db }, { rate, date }) {
    const floor = { minWageCentsPerHour: rate, effectiveFrom: date };
    await refuseSlip(db, floor);
    return { log: floor, goTo: `/minimum-wage/${date}/${rate}` };
  },
});

export const setWage = action({
  name: 'set-minimum-wage',
  input: checkedFloor,
  async run({ db }, floor) {
    await refuseSlip(db, floor);
    await setWageFloor(db, floor);
    return {
      log: floor,
      notice: `The minimum wage is ${formatRand(floor.minWageCentsPerHour)} from ${dayOf(floor.effectiveFrom)}.`,
      goTo: '/minimum-wage',
    };
  },
});

/** A top-up cannot be taken back, so staff see the cost before a rate is saved. */
export const confirmPage = page({
  path: '/minimum-wage/:effectiveFrom/:minWageCentsPerHour',
  title: 'Check the new minimum wage',
  input: checkedFloor,
  async render({ db, now }, floor) {
    const [rate, day] = [formatRand(floor.minWageCentsPerHour), dayOf(floor.effectiveFrom)];
    const { finishedJobs, topUpCents, liveJobs, hiddenOffers } = await previewFloor(db, floor, now);
    return (
      <>
        <p>Nothing is saved yet. Check the rate and the date against the Government Gazette.</p>
        <Facts
          of={{
            'New rate': `${rate} an hour`,
            From: day,
            'Rate before that': formatRand(await readRateBefore(db, floor.effectiveFrom)),
            'Finished jobs to top up now': `${finishedJobs}, by ${formatRand(topUpCents)} in all`,
            'Accepted jobs to top up when finished': liveJobs,
            'Open offers that will be hidden': hiddenOffers,
          }}
        />
        {floor.effectiveFrom <= localTime(now).date && (
          <Note tone="warning">
            This rate takes effect at once and cannot be removed. Correcting it later takes no
            top-up back.
          </Note>
        )}
        <Form action={setWage} submit={`Save ${rate} from ${day}`} hidden={floor} />
        <Link to="/minimum-wage">Go back without saving</Link>
      </>
    );
  },
});
