import { dayMs } from '@dwj/core/rules/local-time';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { allowance } from '../../limits/allowance';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { findActiveAgent } from '../agents/queries';
import { unfinishedRegistrations } from '../agents/tables';
import { findOrAddHelper } from '../helpers/queries';
import { helpers } from '../helpers/tables';
import { redeemCode, sendCode } from '../sign-in/codes';

// More than a day's work, but too few to find out who has an account or to send spam.
const numbersTried = allowance({ name: 'registration-codes', times: 150, perMs: dayMs });

/** An agent may go on only with a number that is new, or is their own unfinished registration. */
async function refuseTakenNumber(db: Database, agentId: string, phone: string) {
  const [account] = await db
    .select({ openTo: unfinishedRegistrations.agentId })
    .from(helpers)
    .leftJoin(unfinishedRegistrations, eq(unfinishedRegistrations.helperId, helpers.id))
    .where(eq(helpers.phone, phone));
  if ((account && account.openTo !== agentId) || (await findActiveAgent(db, phone))) {
    throw new Refusal('number_taken');
  }
}

export async function sendConsentCode(services: Services, agentId: string, phone: string) {
  await numbersTried.spend(services.db, agentId, services.clock.now());
  await refuseTakenNumber(services.db, agentId, phone);
  return sendCode(services, phone, 'registration');
}

/** Gives the helper's id. Her code makes no session, so the agent never holds a token of hers. */
export function startRegistration(
  services: Services,
  agentId: string,
  { phone, code }: { phone: string; code: string }
) {
  const now = services.clock.now();
  // Redeeming any code locks the number, so she cannot sign up between this check and the insert.
  return redeemCode(services, { phone, purpose: 'registration', code }, async (tx) => {
    await refuseTakenNumber(tx, agentId, phone);
    const helperId = await findOrAddHelper(tx, phone, now);
    await tx.update(helpers).set({ registeredByAgentId: agentId }).where(eq(helpers.id, helperId));
    await tx
      .insert(unfinishedRegistrations)
      .values({ helperId, agentId, consentedAt: now })
      .onConflictDoUpdate({ target: unfinishedRegistrations.helperId, set: { consentedAt: now } });
    return helperId;
  });
}
