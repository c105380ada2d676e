import { id } from '@dwj/core/contract/fields';
import { reasonForHelper } from '@dwj/core/contract/household-jobs';
import { z } from 'zod';
import { downloadBatch, makeBatch } from '../../modules/wallet/batches';
import { markRestOfBatchPaid, settlePayout } from '../../modules/wallet/settle-payouts';
import { action } from '../declare';

export const oneBatch = z.object({ batch: z.coerce.number().int().min(1).max(1_000_000) });

export const payoutActions = {
  makeBatch: action({
    name: 'make-payout-batch',
    input: z.object({}),
    async run({ db, now }) {
      const batch = await makeBatch(db, now);
      return { log: { batch }, notice: `Batch ${batch} is ready.`, goTo: `/batches/${batch}` };
    },
  }),
  download: action({
    name: 'download-payout-batch',
    input: oneBatch,
    async run({ services }, { batch }) {
      const { fileName, csv } = await downloadBatch(services, batch);
      const file = new File([csv], fileName, { type: 'text/csv' });
      return { log: { batch, fileName }, file };
    },
  }),
  markRestPaid: action({
    name: 'mark-batch-paid',
    input: oneBatch,
    async run({ db, now }, { batch }) {
      const count = await markRestOfBatchPaid(db, batch, now);
      return { log: { batch, count }, notice: `Marked Paid: ${count}.` };
    },
  }),
  markPaid: action({
    name: 'mark-payout-paid',
    input: z.object({ payoutId: id }),
    async run({ db, now }, { payoutId }) {
      const { helperId } = await settlePayout(db, payoutId, { status: 'Paid' }, now);
      return { log: { helperId, payoutId }, notice: 'Marked Paid.' };
    },
  }),
  markFailed: action({
    name: 'mark-payout-failed',
    input: z.object({ payoutId: id, reason: reasonForHelper }),
    async run({ db, now }, { payoutId, reason: failureReason }) {
      const { helperId } = await settlePayout(
        db,
        payoutId,
        { status: 'Failed', failureReason },
        now
      );
      return { log: { helperId, payoutId }, notice: 'Marked Failed. The money is in her wallet.' };
    },
  }),
};
