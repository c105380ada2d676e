import type { Role } from '@dwj/core/contract/endpoint';
import { dayMs, hourMs, minuteMs } from '@dwj/core/rules/local-time';
import { and, eq, gt, inArray, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { later } from '../../clock';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { found, Refusal } from '../../refusal';
import { hashToken, randomToken } from '../../secrets';
import type { Services } from '../../services';
import type { Sweep } from '../../sweeps';
import { sessions, tokens } from './tables';

type Store = Pick<Services, 'db' | 'clock'>;

const accessGoodForMs = 2 * hourMs;
const refreshGoodForMs = 90 * dayMs;
/** A used refresh token works this much longer, in case its answer was lost. */
const graceMs = minuteMs;

async function issueTokens(tx: Database, sessionId: string, now: Date, accessMs = accessGoodForMs) {
  const [accessToken, refreshToken] = [randomToken(), randomToken()];
  const row = (kind: 'access' | 'refresh', token: string, goodForMs: number) => ({
    kind,
    sessionId,
    hash: hashToken(token),
    expiresAt: later(now, goodForMs),
  });
  await tx
    .insert(tokens)
    .values([row('access', accessToken, accessMs), row('refresh', refreshToken, refreshGoodForMs)]);
  return { accessToken, refreshToken };
}

export function startSession(
  { db, clock }: Store,
  who: { role: Role; id: string },
  accessMs?: number
) {
  return db.transaction(async (tx) => {
    const session = await tx
      .insert(sessions)
      .values({ role: who.role, accountId: who.id })
      .returning()
      .then(found);
    return issueTokens(tx, session.id, clock.now(), accessMs);
  });
}

const isRefreshToken = (token: string) =>
  and(eq(tokens.hash, hashToken(token)), eq(tokens.kind, 'refresh'));

export function refreshSession({ db, clock }: Store, refreshToken: string) {
  const now = clock.now();
  return db.transaction(async (tx) => {
    // Holding the session makes a sign-out wait, and then take the new tokens with it.
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(tokens, eq(tokens.sessionId, sessions.id))
      .where(and(isRefreshToken(refreshToken), gt(tokens.expiresAt, now)))
      .for('no key update', { of: sessions });
    if (!session) throw new Refusal('signed_out');
    await tx
      .update(tokens)
      .set({ expiresAt: sql`least(${tokens.expiresAt}, ${later(now, graceMs)})` })
      .where(and(eq(tokens.sessionId, session.id), eq(tokens.kind, 'refresh')));
    return issueTokens(tx, session.id, now);
  });
}

async function endSessions(db: Database, which: SQL) {
  const ended = await db.delete(sessions).where(which).returning({ sessionId: sessions.id });
  await publish(db, 'session.ended', ...ended);
}

export function signOut(db: Database, refreshToken: string) {
  const owner = db
    .select({ id: tokens.sessionId })
    .from(tokens)
    .where(isRefreshToken(refreshToken));
  return endSessions(db, inArray(sessions.id, owner));
}

/** Every token of a helper or an agent stops working at once, and their sockets close. */
export const signOutEverywhere = (db: Database, accountId: string) =>
  endSessions(db, eq(sessions.accountId, accountId));

export const forgetOldSessions: Sweep = async ({ db, clock }) => {
  const now = clock.now();
  const expired = db
    .select({ id: tokens.sessionId })
    .from(tokens)
    .where(lte(tokens.expiresAt, now));
  const goodToken = db
    .select()
    .from(tokens)
    .where(and(eq(tokens.sessionId, sessions.id), gt(tokens.expiresAt, now)));
  await db.delete(sessions).where(and(inArray(sessions.id, expired), notExists(goodToken)));
  await db.delete(tokens).where(lte(tokens.expiresAt, now));
};
