import { idParams, text } from '@dwj/core/contract/fields';
import { rejectReasons } from '@dwj/core/contract/verification';
import { z } from 'zod';
import { grantTry } from '../../modules/verification/grant-try';
import { reviewId } from '../../modules/verification/review-id';
import { action } from '../declare';
import { optional } from '../inputs';

export const approve = action({
  name: 'approve-id',
  input: idParams.extend({ approvedName: z.string() }),
  async run({ db, now }, { id, approvedName }) {
    const helperId = await reviewId(db, id, { status: 'Approved', approvedName }, now);
    return { log: { helperId, submissionId: id }, notice: 'ID approved.', goTo: '' };
  },
});

export const reject = action({
  name: 'reject-id',
  input: idParams
    .extend({ reason: z.enum(rejectReasons), note: optional(text(1, 300)) })
    .refine(({ reason, note }) => reason !== 'other' || note, {
      path: ['note'],
      error: 'Must tell her what to change',
    }),
  async run({ db, now }, { id, reason, note }) {
    const decision = { status: 'Rejected', rejectReason: reason, rejectNote: note } as const;
    const helperId = await reviewId(db, id, decision, now);
    return { log: { helperId, submissionId: id, reason }, notice: 'ID rejected.', goTo: '' };
  },
});

export const grant = action({
  name: 'grant-id-try',
  input: idParams,
  async run({ db }, { id }) {
    await grantTry(db, id);
    return { log: { helperId: id }, notice: 'She can send her ID once more.' };
  },
});
