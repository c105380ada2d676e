import type { ReportStatus } from '@dwj/core/contract/reports';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { publish } from '../../events';
import { found } from '../../refusal';
import { raiseAlerts } from '../alerts/raise-alerts';
import { markStale } from '../helpers/mark-stale';
import { reports } from './tables';

/** Any move is allowed, so that a report resolved by mistake can be opened again. Gives her id. */
export function setReportStatus(db: Database, reportId: string, status: ReportStatus, now: Date) {
  const isIt = eq(reports.id, reportId);
  return db.transaction(async (tx) => {
    const { helperId } = await tx.select().from(reports).where(isIt).then(found);
    const { rowCount } = await tx
      .update(reports)
      .set({ status })
      .where(and(isIt, ne(reports.status, status)));
    if (rowCount) {
      await publish(tx, 'report.changed', { helperId, reportId, status });
      await markStale(tx, [helperId], ['reports']);
      await raiseAlerts(tx, now, { helperId, kind: 'report_status', subjectId: reportId });
    }
    return helperId;
  });
}
