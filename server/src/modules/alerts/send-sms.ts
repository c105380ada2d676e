import { dayMs, minuteMs } from '@dwj/core/rules/local-time';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { later } from '../../clock';
import type { Services } from '../../services';
import { helpers } from '../helpers/tables';
import { toSmsText } from './sms-words';
import { alerts } from './tables';

const retryAfterMs = 5 * minuteMs;
const giveUpAfterMs = 3 * dayMs;
const sentAtOnce = 50;

/**
 * Sends the SMS of urgent alerts as soon as one commits, and as a sweep.
 * Moving the due time claims an alert, so no other process sends it and a failure is tried again.
 */
export async function sendAlertSms({ db, clock, sms }: Services) {
  const now = clock.now();
  const due = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(lte(alerts.smsDueAt, now))
    .orderBy(alerts.smsDueAt)
    .limit(sentAtOnce)
    .for('no key update', { skipLocked: true });
  const claimed = await db
    .update(alerts)
    .set({ smsDueAt: later(now, retryAfterMs) })
    .from(helpers)
    .where(and(inArray(alerts.id, due), eq(helpers.id, alerts.helperId)))
    .returning({
      id: alerts.id,
      kind: alerts.kind,
      amountCents: alerts.amountCents,
      jobStartAt: alerts.jobStartAt,
      createdAt: alerts.createdAt,
      phone: helpers.phone,
      language: helpers.language,
    });

  await Promise.allSettled(
    claimed.map(async ({ id, createdAt, phone, language, ...facts }) => {
      const isStillNews = now < later(createdAt, giveUpAfterMs);
      if (phone && isStillNews) await sms.send(phone, toSmsText(facts, language));
      await db.update(alerts).set({ smsDueAt: null }).where(eq(alerts.id, id));
    })
  );
}
