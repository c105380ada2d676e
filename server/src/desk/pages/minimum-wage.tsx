import { wageFloor } from '@dwj/core/contract/wages';
import { localTime } from '@dwj/core/rules/local-time';
import { formatRand } from '@dwj/core/rules/money';
import { between, desc } from 'drizzle-orm';
import { z } from 'zod';
import { readFloorForOffer } from '../../modules/wages/floors';
import { removeWageFloor } from '../../modules/wages/remove-floor';
import { setWageFloor } from '../../modules/wages/set-floor';
import { wageFloors } from '../../modules/wages/tables';
import { Refusal } from '../../refusal';
import { action, page, type DeskPart, type Visit } from '../declare';
import { atLocalTime, localDate, rand } from '../inputs';
import { Badge, formatDay, Link, Note, Section, Table } from '../ui/content';
import { Field, Form } from '../ui/forms';

// A slip such as "3023" or "3,02" would hide every offer, or let unlawful ones through.
const largestStep = 1.5;

const dayOf = (date: string) => formatDay(atLocalTime(date, '00:00'));

const setWage = action({
  name: 'set-minimum-wage',
  input: z.object({ rate: rand, date: localDate }),
  async run({ db }, { rate, date }) {
    const dayBefore = new Date(atLocalTime(date, '00:00').getTime() - 1);
    const before = await readFloorForOffer(db, dayBefore, dayBefore);
    const highest = Math.floor(before * largestStep);
    if (rate < before || rate > highest) {
      const message = `The rate before that date is ${formatRand(before)}. The new one must be from that to ${formatRand(highest)}.`;
      throw new Refusal('bad_input', { field: 'rate' }, message);
    }
    const floor = { minWageCentsPerHour: rate, effectiveFrom: date };
    await setWageFloor(db, floor);
    return { log: floor, notice: `The minimum wage is ${formatRand(rate)} from ${dayOf(date)}.` };
  },
});

const removeWage = action({
  name: 'remove-minimum-wage',
  input: wageFloor.pick({ effectiveFrom: true }),
  async run({ db, now }, { effectiveFrom }) {
    await removeWageFloor(db, effectiveFrom, now);
    return { log: { effectiveFrom }, notice: `The rate from ${dayOf(effectiveFrom)} is removed.` };
  },
});

/** The law changes the rate each 1 March, and publishes it in February. */
async function warning({ db, now }: Visit) {
  const { year, month } = localTime(now);
  const dueYear = month >= 2 ? year : year - 1;
  const isEntered = between(wageFloors.effectiveFrom, `${dueYear}-03-01`, `${dueYear}-12-31`);
  if (await db.$count(wageFloors, isEntered)) return null;
  return (
    <Note tone="warning">
      The minimum wage from 1 March {dueYear} has not been entered, so offers may be below the law.{' '}
      <Link to="/minimum-wage">Enter it</Link>
    </Note>
  );
}

const wagePage = page({
  path: '/minimum-wage',
  title: 'Minimum wage',
  menu: 'Wage',
  async render(visit) {
    const rows = await visit.db.select().from(wageFloors).orderBy(desc(wageFloors.effectiveFrom));
    const today = localTime(visit.now).date;
    const inForce = rows.find(({ effectiveFrom }) => effectiveFrom <= today);
    return (
      <>
        {await warning(visit)}
        <Table
          rows={rows}
          empty="No rate is set."
          columns={{
            From: ({ effectiveFrom }) => dayOf(effectiveFrom),
            'Per hour': ({ minWageCentsPerHour }) => formatRand(minWageCentsPerHour),
            Status: ({ effectiveFrom }) =>
              effectiveFrom > today ? (
                <Form action={removeWage} submit="Remove" hidden={{ effectiveFrom }} tone="plain" />
              ) : effectiveFrom === inForce?.effectiveFrom ? (
                <Badge tone="good">In force</Badge>
              ) : (
                'Past'
              ),
          }}
        />
        <Section title="Enter a rate">
          <p>Open offers below it disappear, and jobs already accepted are topped up to it.</p>
          <Form action={setWage} submit="Save rate">
            <Field name="rate" label="Rand per hour" hint="Such as 32,00" />
            <Field name="date" label="From" hint="Day/month/year. The same date replaces a rate." />
          </Form>
        </Section>
      </>
    );
  },
});

export const wagePart: DeskPart = { pages: [wagePage], actions: [setWage, removeWage], warning };
