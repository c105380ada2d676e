import { livePath } from '@dwj/core/contract/live';
import type { Routes } from '../../http/serve';
import { serveSocket, SocketGroups } from '../../http/sockets';
import { relayEvents } from './relay';

export const liveRoutes: Routes = (api, services) => {
  const byHelper = new SocketGroups();
  relayEvents(services, byHelper);
  serveSocket(api, services.events, {
    path: livePath,
    admit: (helperId) => helperId,
    onOpen: (socket, helperId) => byHelper.add(helperId, socket),
  });
};
