import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { agents } from './tables';

export async function findActiveAgent(db: Database, phone: string) {
  const [agent] = await db
    .select()
    .from(agents)
    .where(and(eq(agents.phone, phone), isNull(agents.revokedAt)));
  return agent;
}
