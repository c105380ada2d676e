import { bankEndpoints } from '@dwj/core/contract/bank';
import { serve, type Routes } from '../../http/serve';
import { changeBank, sendBankCode } from './change-bank';
import { readBankAccount } from './queries';

export const bankRoutes: Routes = (api, services) => {
  const answer = async (helperId: string) => ({
    account: await readBankAccount(services.db, helperId),
  });

  serve(api, bankEndpoints.read, ({ caller }) => answer(caller.id));
  serve(api, bankEndpoints.sendCode, ({ caller }) => sendBankCode(services, caller.id));
  serve(api, bankEndpoints.save, async ({ caller, body }) => {
    await changeBank(services, caller.id, body);
    return answer(caller.id);
  });
};
