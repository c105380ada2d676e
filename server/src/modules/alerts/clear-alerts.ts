import type { AlertKind } from '@dwj/core/contract/alerts';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { markStale } from '../helpers/mark-stale';
import { alerts } from './tables';

type Which = { id: string } | { kind: AlertKind; subjectId?: string };

/** For news that she has seen, or that is no longer true. */
export async function clearAlerts(db: Database, helperId: string, which: Which) {
  const chosen =
    'id' in which
      ? eq(alerts.id, which.id)
      : and(
          eq(alerts.kind, which.kind),
          which.subjectId ? eq(alerts.subjectId, which.subjectId) : undefined
        );
  const { rowCount } = await db.delete(alerts).where(and(eq(alerts.helperId, helperId), chosen));
  if (rowCount) await markStale(db, [helperId], ['alerts']);
}
