import { id } from '@dwj/core/contract/fields';
import { reasonForHelper } from '@dwj/core/contract/household-jobs';
import { z } from 'zod';
import { cancelForHelper, cancelForHousehold } from '../../modules/jobs/cancel-job';
import { confirmCheckIn } from '../../modules/jobs/check-in';
import { disputeJob, resolveDispute } from '../../modules/jobs/disputes';
import { readJobRow } from '../../modules/jobs/party';
import { liftPause } from '../../modules/jobs/strikes';
import { action, type Visit } from '../declare';
import { optional, rand } from '../inputs';

const oneJob = z.object({ jobId: id });

function jobAction<Input extends { jobId: string }>(
  name: string,
  input: z.ZodType<Input>,
  notice: string,
  act: (visit: Visit, input: Input) => Promise<void>
) {
  return action({
    name,
    input,
    async run(visit, typed) {
      await act(visit, typed);
      const { helperId } = await readJobRow(visit.db, 'staff', typed.jobId);
      return { log: { helperId, jobId: typed.jobId }, notice };
    },
  });
}

export const jobActions = {
  confirmCheckIn: jobAction(
    'confirm-check-in',
    oneJob,
    'She is checked in, and will be paid for this job.',
    ({ db, now }, { jobId }) => confirmCheckIn(db, 'staff', jobId, now)
  ),
  cancelForHelper: jobAction(
    'cancel-for-helper',
    oneJob,
    'Cancelled, with no strike.',
    ({ db, now }, { jobId }) => cancelForHelper(db, jobId, now)
  ),
  cancelForHousehold: jobAction(
    'cancel-for-household',
    oneJob,
    'Cancelled for the household.',
    ({ db, now }, { jobId }) => cancelForHousehold(db, 'staff', jobId, now)
  ),
  dispute: jobAction(
    'dispute-job',
    oneJob.extend({ reason: reasonForHelper }),
    'The pay is on hold.',
    ({ db, now }, { jobId, reason }) => disputeJob(db, 'staff', jobId, reason, now)
  ),
  resolve: jobAction(
    'resolve-dispute',
    oneJob
      .extend({ reduction: optional(rand), reason: optional(reasonForHelper) })
      .refine(({ reduction, reason }) => !reduction || reason, {
        path: ['reason'],
        error: 'Tell her why money is taken off',
      }),
    'Resolved. The pay is released.',
    ({ db, now }, { jobId, reduction, reason }) =>
      resolveDispute(db, jobId, now, reduction && reason ? { cents: reduction, reason } : undefined)
  ),
  liftPause: action({
    name: 'lift-pause',
    input: z.object({ helperId: id }),
    async run({ db }, { helperId }) {
      await liftPause(db, helperId);
      return { log: { helperId }, notice: 'She sees offers again.' };
    },
  }),
};
