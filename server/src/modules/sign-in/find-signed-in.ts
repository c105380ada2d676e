import { and, eq, gt, sql } from 'drizzle-orm';
import { batched, isAmongKeys } from '../../db/batch';
import type { Caller } from '../../http/callers';
import { hashToken } from '../../secrets';
import type { Services } from '../../services';
import { sessions, tokens } from './tables';

/** Asks the database on every request, so that a sign-out or a deletion acts at once. */
export function signedInFinder({ db, clock }: Pick<Services, 'db' | 'clock'>) {
  const byHashes = db
    .select({
      hash: tokens.hash,
      caller: { role: sessions.role, id: sessions.accountId, sessionId: sessions.id },
    })
    .from(tokens)
    .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
    .where(
      and(
        isAmongKeys(tokens.hash),
        eq(tokens.kind, 'access'),
        gt(tokens.expiresAt, sql.placeholder('now'))
      )
    )
    .prepare('callers_by_token');
  const find = batched(
    (keys) => byHashes.execute({ keys, now: clock.now().toISOString() }),
    (row) => row.hash
  );
  return async (token: string): Promise<Caller | undefined> =>
    (await find(hashToken(token)))?.caller;
}
