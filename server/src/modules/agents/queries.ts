import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { agents } from './tables';

/** Holds the row, so that a sign-in cannot slip past a revocation. */
export async function findActiveAgent(db: Database, phone: string) {
  const [agent] = await db
    .select()
    .from(agents)
    .where(and(eq(agents.phone, phone), isNull(agents.revokedAt)))
    .for('share');
  return agent;
}
