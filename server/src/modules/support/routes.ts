import { supportEndpoints, supportSocketPath } from '@dwj/core/contract/messages';
import { serve, type Routes } from '../../http/serve';
import { clearAlerts } from '../alerts/clear-alerts';
import { listMessages, toMessage } from '../chat/queries';
import { alertAbout, supportThread } from '../chat/thread';
import { serveThreadSocket } from '../chat/thread-socket';
import { askSupport } from './ask-support';

export const supportRoutes: Routes = (api, services) => {
  const { db, clock } = services;
  serve(api, supportEndpoints.list, ({ caller, query }) =>
    listMessages(db, supportThread(caller.id), query, clock.now())
  );
  serve(api, supportEndpoints.send, async ({ caller, body }) =>
    toMessage(await askSupport(services, caller.id, body))
  );
  serve(api, supportEndpoints.markRead, ({ caller }) =>
    clearAlerts(db, caller.id, alertAbout(supportThread(caller.id)))
  );
  serveThreadSocket(api, services, {
    path: supportSocketPath,
    admit: supportThread,
    store: ({ helperId }, draft) => askSupport(services, helperId, draft),
  });
};
