import { jobEndpoints } from '@dwj/core/contract/jobs';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { callEndpoint } from '~/services/backend/client';

export const jobsQuery = queryOptions({
  queryKey: ['jobs'],
  queryFn: () => callEndpoint(jobEndpoints.list, { query: {} }),
});

export const useJobs = () => useQuery({ ...jobsQuery, select: ({ jobs }) => jobs });
