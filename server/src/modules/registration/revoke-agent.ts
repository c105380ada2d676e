import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { found } from '../../refusal';
import { agents, unfinishedRegistrations } from '../agents/tables';
import { signOutEverywhere } from '../sign-in/sessions';

/** Those whom the agent had not finished can still sign in and finish by themselves. */
export async function revokeAgent(tx: Database, agentId: string, now: Date) {
  const isThisAgent = eq(agents.id, agentId);
  await tx.update(agents).set({ revokedAt: now }).where(isThisAgent).returning().then(found);
  await tx.delete(unfinishedRegistrations).where(eq(unfinishedRegistrations.agentId, agentId));
  await signOutEverywhere(tx, agentId);
}
