import type { Alert } from '@dwj/core/contract/alerts';
import { desc, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { urgentKinds } from './sms-words';
import { alerts } from './tables';

/** The rest come into view as she clears these. */
const alertsListed = 20;

export async function readAlerts(db: Database, helperId: string): Promise<Alert[]> {
  const rows = await db
    .select()
    .from(alerts)
    .where(eq(alerts.helperId, helperId))
    .orderBy(desc(inArray(alerts.kind, urgentKinds)), desc(alerts.createdAt), alerts.id)
    .limit(alertsListed);
  return rows.map((row) => ({
    ...row,
    jobStartAt: row.jobStartAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}
