import type { Cursor } from '@dwj/core/contract/fields';
import { photoUrl } from '@dwj/core/contract/photos';
import { reportsPerPage, type Report } from '@dwj/core/contract/reports';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { isBefore, toPage } from '../../db/paging';
import { found } from '../../refusal';
import { reports } from './tables';

export const toReport = ({ photoIds, createdAt, ...row }: typeof reports.$inferSelect): Report => ({
  ...row,
  photoUrls: photoIds.map(photoUrl),
  createdAt: createdAt.toISOString(),
});

export const selectHerReports = (db: Database, helperId: string, which?: SQL) =>
  db
    .select()
    .from(reports)
    .where(and(eq(reports.helperId, helperId), which));

export const readReport = (db: Database, helperId: string, reportId: string) =>
  selectHerReports(db, helperId, eq(reports.id, reportId)).then(found).then(toReport);

export async function listReports(db: Database, helperId: string, before?: Cursor) {
  const newest = await selectHerReports(
    db,
    helperId,
    isBefore(reports.createdAt, reports.id, before)
  )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(reportsPerPage + 1);
  const { rows, nextCursor } = toPage(newest, reportsPerPage, (row) => row.createdAt);
  return { reports: rows.map(toReport), nextCursor };
}
