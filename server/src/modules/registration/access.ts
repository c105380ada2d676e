import { dayMs } from '@dwj/core/rules/local-time';
import { and, desc, eq, gt } from 'drizzle-orm';
import { later } from '../../clock';
import type { Database } from '../../db/connection';
import { Refusal } from '../../refusal';
import { unfinishedRegistrations } from '../agents/tables';
import { lockHelper, namedHelper } from '../helpers/queries';
import { helpers } from '../helpers/tables';

/** Her code lets the agent in for a day. After that, resuming takes a new one. */
const isOpenTo = (agentId: string, now: Date) =>
  and(
    eq(unfinishedRegistrations.agentId, agentId),
    gt(unfinishedRegistrations.consentedAt, later(now, -dayMs))
  );

export async function lockRegisteredHelper(tx: Database, agentId: string, helperId: string) {
  const helper = await lockHelper(tx, helperId);
  if (helper.registeredByAgentId !== agentId) throw new Refusal('not_found');
  return helper;
}

/** Signing in takes the same lock, so nothing that an agent sends can land after she has. */
export const lockAsAgent = (agentId: string, now: Date) => async (tx: Database, id: string) => {
  const helper = await lockRegisteredHelper(tx, agentId, id);
  const isOpen = and(eq(unfinishedRegistrations.helperId, id), isOpenTo(agentId, now));
  if (!(await tx.$count(unfinishedRegistrations, isOpen))) throw new Refusal('registration_closed');
  return helper;
};

export async function listOpenRegistrations(db: Database, agentId: string, now: Date) {
  const rows = await db
    .select({ helper: namedHelper })
    .from(unfinishedRegistrations)
    .innerJoin(helpers, eq(helpers.id, unfinishedRegistrations.helperId))
    .where(isOpenTo(agentId, now))
    .orderBy(desc(unfinishedRegistrations.consentedAt));
  return rows.map(({ helper }) => ({ ...helper, phone: helper.phone ?? '' }));
}
