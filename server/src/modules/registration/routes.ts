import { registrationEndpoints as endpoints } from '@dwj/core/contract/registration';
import type { Database } from '../../db/connection';
import { serve, type Routes } from '../../http/serve';
import { changeBank, sendBankCode } from '../bank/change-bank';
import { readBankAccount } from '../bank/queries';
import { readMe } from '../helpers/queries';
import { saveProfile } from '../helpers/save-profile';
import { saveSettings } from '../helpers/save-settings';
import { readIdCheck } from '../verification/queries';
import { submitId } from '../verification/submit-id';
import { listOpenRegistrations, lockAsAgent } from './access';
import { finishRegistration } from './finish-registration';
import { sendConsentCode, startRegistration } from './start-registration';

/** Each step is the helper's own action, run under the agent's lock. */
export const registrationRoutes: Routes = (api, services) => {
  const { db, clock } = services;
  const lockFor = (agentId: string) => lockAsAgent(agentId, clock.now());

  const readAfter = (agentId: string, helperId: string, change?: (tx: Database) => unknown) =>
    db.transaction(async (tx) => {
      await lockFor(agentId)(tx, helperId);
      await change?.(tx);
      return {
        helper: await readMe(tx, helperId, clock.now()),
        idCheck: await readIdCheck(tx, helperId),
        bank: await readBankAccount(tx, helperId),
      };
    });

  serve(api, endpoints.sendCode, ({ caller, body }) =>
    sendConsentCode(services, caller.id, body.phone)
  );
  serve(api, endpoints.start, async ({ caller, body }) =>
    readAfter(caller.id, await startRegistration(services, caller.id, body))
  );
  serve(api, endpoints.list, async ({ caller }) => ({
    registrations: await listOpenRegistrations(db, caller.id, clock.now()),
  }));
  serve(api, endpoints.read, ({ caller, params }) => readAfter(caller.id, params.id));

  serve(api, endpoints.saveProfile, ({ caller, params, body }) =>
    readAfter(caller.id, params.id, (tx) => saveProfile(tx, params.id, body, clock.now()))
  );
  serve(api, endpoints.submitId, async ({ caller, params, body }) => {
    await submitId(services, params.id, body, lockFor(caller.id));
    return readAfter(caller.id, params.id);
  });
  serve(api, endpoints.saveAvailability, ({ caller, params, body }) =>
    readAfter(caller.id, params.id, (tx) => saveSettings(tx, params.id, body))
  );
  serve(api, endpoints.sendBankCode, async ({ caller, params }) => {
    await lockFor(caller.id)(db, params.id);
    return sendBankCode(services, params.id);
  });
  serve(api, endpoints.saveBank, async ({ caller, params, body }) => {
    // Checked before the code too, or wrong guesses could lock a stranger's bank codes.
    await lockFor(caller.id)(db, params.id);
    await changeBank(services, params.id, body, lockFor(caller.id));
    return readAfter(caller.id, params.id);
  });
  serve(api, endpoints.finish, ({ caller, params }) =>
    finishRegistration(db, caller.id, params.id)
  );
};
