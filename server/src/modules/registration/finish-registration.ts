import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { endRegistration } from '../agents/end-registration';
import { lockRegisteredHelper } from './access';

/** Her bank details can wait, since her pay is kept until they are verified. */
export function finishRegistration(db: Database, agentId: string, helperId: string) {
  return db.transaction(async (tx) => {
    const { homeLat, verification } = await lockRegisteredHelper(tx, agentId, helperId);
    const { rowCount: wasUnfinished } = await endRegistration(tx, helperId);
    if (!wasUnfinished) return;
    if (homeLat === null) throw new Refusal('profile_needed');
    if (verification === 'None') throw new Refusal('id_needed');
  });
}
