import { z } from 'zod';
import { endpoint } from './endpoint';
import { done } from './fields';

/** She can delete her account when all three are zero. */
const deletionBlocks = z.object({
  liveJobs: z.int(),
  disputedJobs: z.int(),
  unpaidCents: z.int(),
});
export type DeletionBlocks = z.output<typeof deletionBlocks>;

export const deletionEndpoints = {
  readBlocks: endpoint({
    method: 'GET',
    path: '/me/deletion',
    audience: 'helper',
    summary: 'Tell what must be cleared before her account can be deleted',
    answer: deletionBlocks,
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    audience: 'helper',
    summary: 'Delete her account; within 30 days only financial records remain',
    answer: done,
  }),
};
