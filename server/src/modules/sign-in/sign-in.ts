import type { Services } from '../../services';
import { endRegistration } from '../agents/end-registration';
import { findActiveAgent } from '../agents/queries';
import { findOrAddHelper } from '../helpers/queries';
import { redeemCode } from './codes';
import { startSession } from './sessions';

export function signIn(services: Services, phone: string, code: string) {
  const { clock } = services;
  return redeemCode(services, { phone, purpose: 'sign-in', code }, async (tx) => {
    const agent = await findActiveAgent(tx, phone);
    const who = agent
      ? { role: 'agent' as const, id: agent.id }
      : { role: 'helper' as const, id: await findOrAddHelper(tx, phone, clock.now()) };
    if (!agent) await endRegistration(tx, who.id);
    return { role: who.role, ...(await startSession({ db: tx, clock }, who)) };
  });
}
