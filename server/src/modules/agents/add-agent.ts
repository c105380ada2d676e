import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found, Refusal } from '../../refusal';
import { helpers } from '../helpers/tables';
import { agents } from './tables';

/** Adding a revoked agent's number brings that agent back. `phone` is in E.164. */
export async function addAgent(db: Database, agent: { phone: string; name: string }, now: Date) {
  // An agent's number signs in as the agent, which would cut a helper off from her jobs and pay.
  if (await db.$count(helpers, eq(helpers.phone, agent.phone))) {
    const message = 'This number has a helper account. An agent needs a number that has none.';
    throw new Refusal('number_taken', { field: 'phone' }, message);
  }
  const { id } = await db
    .insert(agents)
    .values({ ...agent, createdAt: now })
    .onConflictDoUpdate({ target: agents.phone, set: { name: agent.name, revokedAt: null } })
    .returning()
    .then(found);
  return id;
}
