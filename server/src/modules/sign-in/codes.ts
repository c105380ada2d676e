import { createHmac, randomInt } from 'node:crypto';
import { resendAfterSeconds } from '@dwj/core/contract/sign-in';
import { dayMs, minuteMs } from '@dwj/core/rules/local-time';
import { and, eq, lte, sql } from 'drizzle-orm';
import { later } from '../../clock';
import type { Database } from '../../db/connection';
import { allowance } from '../../limits/allowance';
import { Refusal, refuseUntil } from '../../refusal';
import { deriveKey } from '../../secrets';
import type { Services } from '../../services';
import type { Sweep } from '../../sweeps';
import { codes } from './tables';

type Purpose = typeof codes.$inferSelect.purpose;

const goodForMs = 5 * minuteMs;
const maxWrongCodes = 5;
const lockedForMs = 15 * minuteMs;
const sendsToNumber = allowance({ name: 'codes-to-number', times: 15, perMs: dayMs });

const smsWords: Record<Purpose, string> = {
  'sign-in': 'is your Domestic Worker Job sign-in code. Do not tell it to anyone.',
  bank: 'is your Domestic Worker Job code to set the bank account for your pay. Use it only if you asked for this.',
  registration:
    'is your Domestic Worker Job code. Give it only to the agent who is registering you now.',
};

const codeRow = (phone: string, purpose: Purpose) =>
  and(eq(codes.phone, phone), eq(codes.purpose, purpose));

// Keyed, because a million plain hashes are tried in a moment.
const hashCode = (secret: string, phone: string, purpose: Purpose, code: string) =>
  createHmac('sha256', deriveKey(secret, 'codes'))
    .update(`${phone} ${purpose} ${code}`)
    .digest('base64url');

async function lockCode(tx: Database, phone: string, purpose: Purpose, now: Date) {
  // The first send has no row to lock yet.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`);
  const [row] = await tx.select().from(codes).where(codeRow(phone, purpose));
  if (row?.lockedUntil && row.lockedUntil > now) {
    throw refuseUntil('code_locked', row.lockedUntil, now);
  }
  return row;
}

export async function sendCode(
  { db, clock, sms, secret }: Services,
  phone: string,
  purpose: Purpose
) {
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { hash: hashCode(secret, phone, purpose, code), sentAt: now };

  const previous = await db.transaction(async (tx) => {
    const row = await lockCode(tx, phone, purpose, now);
    const resendAt = row?.hash && later(row.sentAt, resendAfterSeconds * 1000);
    if (resendAt && resendAt > now) throw refuseUntil('code_too_soon', resendAt, now);
    await sendsToNumber.spend(tx, phone, now);
    await tx
      .insert(codes)
      .values({ phone, purpose, ...fresh })
      .onConflictDoUpdate({ target: [codes.phone, codes.purpose], set: fresh });
    return row;
  });

  try {
    await sms.send(phone, `${code} ${smsWords[purpose]}`);
  } catch {
    // A failed send costs her no wait, and leaves an earlier code as it was.
    await db
      .update(codes)
      .set({ hash: previous?.hash ?? null, sentAt: previous?.sentAt ?? now })
      .where(and(codeRow(phone, purpose), eq(codes.hash, fresh.hash)));
    await sendsToNumber.refund(db, phone);
    throw new Refusal('sms_failed');
  }
  return { resendAfterSeconds };
}

/** Runs `act` in the transaction that uses up the code, so a failed action leaves the code good. */
export async function redeemCode<Result>(
  { db, clock, secret }: Services,
  { phone, purpose, code }: { phone: string; purpose: Purpose; code: string },
  act: (tx: Database) => Promise<Result>
) {
  const now = clock.now();
  // A wrong guess is returned, not thrown, so that its count is committed.
  const outcome = await db.transaction(async (tx) => {
    const row = await lockCode(tx, phone, purpose, now);
    if (!row) return new Refusal('wrong_code');
    const change = (values: Partial<typeof row>) =>
      tx.update(codes).set(values).where(codeRow(phone, purpose));

    if (row.hash === hashCode(secret, phone, purpose, code) && now < later(row.sentAt, goodForMs)) {
      await change({ hash: null, wrongCount: 0 });
      return { result: await act(tx) };
    }
    if (row.wrongCount + 1 < maxWrongCodes) {
      await change({ wrongCount: row.wrongCount + 1 });
      return new Refusal('wrong_code');
    }
    const lockedUntil = later(now, lockedForMs);
    await change({ hash: null, wrongCount: 0, lockedUntil });
    return refuseUntil('code_locked', lockedUntil, now);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome.result;
}

export const forgetOldCodes: Sweep = ({ db, clock }) =>
  db.delete(codes).where(lte(codes.sentAt, later(clock.now(), -dayMs)));
