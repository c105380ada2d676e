import { and, inArray, notInArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { auditLog } from './tables';

/** Who moved her money is part of the financial record. */
export const financialActions = [
  'adjust-pay',
  'pay-closing-balance',
  'mark-payout-paid',
  'mark-payout-failed',
];

/** A payout keeps her name, so even her id would tell whose ID was rejected or who reported. */
export const forgetInLog = (tx: Database, helperIds: string[]) =>
  tx
    .update(auditLog)
    .set({ helperId: null, details: {} })
    .where(
      and(inArray(auditLog.helperId, helperIds), notInArray(auditLog.action, financialActions))
    );
