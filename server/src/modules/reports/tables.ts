import { reportCategories, reportStatuses } from '@dwj/core/contract/reports';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { herId } from '../helpers/tables';

/** Only she and staff ever read these. */
export const reports = pgTable(
  'reports',
  {
    id: randomId(),
    helperId: herId(),
    clientId: text(),
    jobId: uuid(),
    category: text({ enum: reportCategories }).notNull(),
    text: text().notNull(),
    photoIds: uuid().array().notNull(),
    status: text({ enum: reportStatuses }).notNull().default('Open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reports_sent_once').on(table.helperId, table.clientId),
    index().on(table.helperId, table.createdAt, table.id),
    index('reports_in_queue_order')
      .on(sql`(category = 'safety') desc`, table.createdAt)
      .where(sql`status <> 'Resolved'`),
  ]
);
