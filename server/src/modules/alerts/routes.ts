import { alertEndpoints } from '@dwj/core/contract/alerts';
import { serve, type Routes } from '../../http/serve';
import { clearAlerts } from './clear-alerts';
import { readAlerts } from './queries';
import { sendAlertSms } from './send-sms';

export const alertRoutes: Routes = (api, services) => {
  const { db, events } = services;
  events.on('alert.urgent', () => sendAlertSms(services));

  serve(api, alertEndpoints.list, async ({ caller }) => ({
    alerts: await readAlerts(db, caller.id),
  }));
  serve(api, alertEndpoints.markSeen, ({ caller, params }) => clearAlerts(db, caller.id, params));
};
