import { reportEndpoints } from '@dwj/core/contract/reports';
import { serve, type Routes } from '../../http/serve';
import { listReports, readReport } from './queries';
import { sendReport } from './send-report';

export const reportRoutes: Routes = (api, { db, clock }) => {
  serve(api, reportEndpoints.send, ({ caller, body }) =>
    sendReport(db, caller.id, body, clock.now())
  );
  serve(api, reportEndpoints.list, ({ caller, query }) => listReports(db, caller.id, query.cursor));
  serve(api, reportEndpoints.read, ({ caller, params }) => readReport(db, caller.id, params.id));
};
