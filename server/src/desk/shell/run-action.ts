import { id } from '@dwj/core/contract/fields';
import { eq } from 'drizzle-orm';
import { toLogColumns, writeLog } from '../../modules/audit/audit-log';
import { auditLog } from '../../modules/audit/tables';
import { Refusal } from '../../refusal';
import type { Action, Outcome, Visit } from '../declare';
import { plainMessages, toFailure, type Failure, type Typed } from './failure';

type Result = { failure: Failure } | ({ failure?: undefined } & Omit<Outcome, 'log'>);

export async function runAction(visit: Visit, action: Action, typed: Typed): Promise<Result> {
  const { data: input, error } = action.input.safeParse(typed, { error: plainMessages });
  if (error) return { failure: toFailure(error, typed) };
  const formId = id.safeParse(typed._formId).data;

  try {
    return await visit.db.transaction(async (db) => {
      // Written first, so that the second click of two waits here and then finds it.
      const entry = { at: visit.now, staffName: visit.staff.name, action: action.name, formId };
      const entryId = await writeLog(db, entry);
      if (!entryId) return { notice: 'That form was already sent, so nothing more was done.' };

      const services = { ...visit.services, db };
      const outcome = await action.run({ ...visit, db, services }, input);
      await db
        .update(auditLog)
        // A download leaves its page open, and its button must work again.
        .set({ ...toLogColumns(outcome.log), formId: outcome.file ? null : formId })
        .where(eq(auditLog.id, entryId));
      return outcome;
    });
  } catch (error) {
    if (error instanceof Refusal) return { failure: toFailure(error, typed) };
    throw error;
  }
}
