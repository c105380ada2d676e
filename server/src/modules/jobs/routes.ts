import { jobEndpoints } from '@dwj/core/contract/jobs';
import { serve, type Routes } from '../../http/serve';
import { listJobs, readJob } from './queries';

export const jobRoutes: Routes = (api, { db, clock }) => {
  serve(api, jobEndpoints.list, ({ caller, query }) =>
    listJobs(db, caller.id, clock.now(), query.cursor)
  );
  serve(api, jobEndpoints.read, ({ caller, params }) => readJob(db, caller.id, params.id));
};
