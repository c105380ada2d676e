import { alertEndpoints } from '@dwj/core/contract/alerts';
import { serve, type Routes } from '../../http/serve';
import { clearAlerts } from './clear-alerts';
import { readAlerts } from './queries';

export const alertRoutes: Routes = (api, { db }) => {
  serve(api, alertEndpoints.list, async ({ caller }) => ({
    alerts: await readAlerts(db, caller.id),
  }));
  serve(api, alertEndpoints.markSeen, ({ caller, params }) => clearAlerts(db, caller.id, params));
};
