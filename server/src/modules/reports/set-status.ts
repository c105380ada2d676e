import type { ReportStatus } from '@dwj/core/contract/reports';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { raiseAlerts } from '../alerts/raise-alerts';
import { markStale } from '../helpers/mark-stale';
import { reports } from './tables';

/** Staff may move a report to any status, so that one resolved by mistake can be opened again. */
export function setReportStatus(db: Database, reportId: string, status: ReportStatus, now: Date) {
  return db.transaction(async (tx) => {
    const [changed] = await tx
      .update(reports)
      .set({ status })
      .where(and(eq(reports.id, reportId), ne(reports.status, status)))
      .returning({ helperId: reports.helperId });
    if (!changed) return;
    const { helperId } = changed;
    await publish(tx, 'report.changed', { helperId, reportId, status });
    await markStale(tx, [helperId], ['reports']);
    await raiseAlerts(tx, now, { helperId, kind: 'report_status', subjectId: reportId });
  });
}
