import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { markStale } from '../helpers/mark-stale';
import { urgentKinds } from './sms-words';
import { alerts } from './tables';

declare module '../../events' {
  interface ServerEvents {
    /** Goes out on commit, which is how an SMS is never sent inside a transaction. */
    'alert.urgent': object;
  }
}

type NewAlert = Omit<typeof alerts.$inferInsert, 'id' | 'createdAt' | 'smsDueAt'>;

/**
 * Call it in the transaction that makes the news true. An unseen alert of the same kind about the
 * same subject is replaced, under a new id, so that clearing the old one cannot clear the new.
 */
export async function raiseAlerts(tx: Database, now: Date, ...raised: NewAlert[]) {
  if (raised.length === 0) return;
  await tx
    .insert(alerts)
    .values(
      raised.map((alert) => ({
        ...alert,
        createdAt: now,
        smsDueAt: urgentKinds.includes(alert.kind) ? now : null,
      }))
    )
    .onConflictDoUpdate({
      target: [alerts.helperId, alerts.kind, alerts.subjectId],
      set: { id: sql`excluded.id`, createdAt: now, smsDueAt: sql`excluded.sms_due_at` },
    });
  const helperIds = raised.map(({ helperId }) => helperId);
  await markStale(tx, helperIds, ['alerts']);
  if (raised.some(({ kind }) => urgentKinds.includes(kind))) await publish(tx, 'alert.urgent', {});
}
