import { jobEndpoints } from '@dwj/core/contract/jobs';
import { serve, type Routes } from '../../http/serve';
import { readJobs } from './queries';

export const jobRoutes: Routes = (api, { db }) => {
  serve(api, jobEndpoints.list, async ({ caller }) => ({ jobs: await readJobs(db, caller.id) }));
};
