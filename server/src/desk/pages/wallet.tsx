import { randomUUID } from 'node:crypto';
import { id, idParams, pageQuery } from '@dwj/core/contract/fields';
import { reasonForHelper } from '@dwj/core/contract/household-jobs';
import type { Transaction } from '@dwj/core/contract/wallet';
import { formatRand } from '@dwj/core/rules/money';
import { z } from 'zod';
import { adjustPay, readRoomToReduce } from '../../modules/jobs/adjust-pay';
import { payClosingBalance } from '../../modules/wallet/pay-out';
import { readTransactions } from '../../modules/wallet/read-transactions';
import { readBalances } from '../../modules/wallet/read-wallet';
import { action, page, type DeskPart, type HelperSection } from '../declare';
import { signedRand } from '../inputs';
import { Facts, formatDay, formatWhen, Link, Table } from '../ui/content';
import { Field, Form } from '../ui/forms';

/** Catches an amount typed in cents, or with its comma left out. */
const maxAdjustmentCents = 500_000;

const adjust = action({
  name: 'adjust-pay',
  input: z.object({
    helperId: id,
    jobId: id.optional(),
    amount: signedRand.refine(
      (cents) => cents !== 0 && cents <= maxAdjustmentCents,
      `Must not be zero, or more than ${formatRand(maxAdjustmentCents)}`
    ),
    reason: reasonForHelper,
    _formId: id.default(randomUUID),
  }),
  async run({ db, now }, { helperId, jobId, amount: amountCents, reason, _formId }) {
    const key = `staff:${_formId}`;
    await adjustPay(db, { key, helperId, jobId: jobId ?? null, amountCents, reason }, now);
    return {
      log: { helperId, amountCents, ...(jobId && { jobId }) },
      notice: `Adjusted by ${formatRand(amountCents)}.`,
    };
  },
});

const payClosing = action({
  name: 'pay-closing-balance',
  input: z.object({ helperId: id }),
  async run({ db, now }, { helperId }) {
    await payClosingBalance(db, helperId, now);
    return { log: { helperId }, notice: 'The payout is waiting for the next batch.' };
  },
});

interface AdjustFormProps {
  helperId: string;
  jobId?: string;
  maxCents: number;
}

export const AdjustForm = ({ helperId, jobId, maxCents }: AdjustFormProps) => (
  <Form action={adjust} submit="Adjust" tone="plain" hidden={{ helperId, ...(jobId && { jobId }) }}>
    <Field
      name="amount"
      label="Adjustment, in rand"
      hint={`A minus takes money off: at most ${formatRand(maxCents)} here.`}
    />
    <Field name="reason" label="Reason for the adjustment, which she reads" rows={2} />
  </Form>
);

interface TransactionsProps {
  helperId: string;
  transactions: Transaction[];
  nextCursor: string | null;
}

const Transactions = ({ helperId, transactions, nextCursor }: TransactionsProps) => (
  <>
    <Table
      rows={transactions}
      empty="She has no transactions."
      columns={{
        When: (row) => formatWhen(row.createdAt),
        Type: (row) =>
          row.type === 'Payout' ? <Link to={`/payouts/${row.id}`}>Payout</Link> : row.type,
        Amount: (row) => formatRand(row.amountCents),
        Status: (row) => (row.payoutId && row.status !== 'Paid' ? 'In a payout' : row.status),
        Job: ({ jobId, jobStartAt }) =>
          jobStartAt && <Link to={`/jobs/${jobId}`}>{formatDay(jobStartAt)}</Link>,
        Reason: ({ reason, minWageCentsPerHour: floor }) =>
          floor ? `Minimum wage rose to ${formatRand(floor)}` : reason,
      }}
    />
    {nextCursor && <Link to={`/ledgers/${helperId}?cursor=${nextCursor}`}>Older transactions</Link>}
  </>
);

const ledgerPage = page({
  path: '/ledgers/:id',
  title: 'Older transactions',
  input: idParams.extend(pageQuery.shape),
  render: async ({ db, now }, { id: helperId, cursor }) => (
    <Transactions helperId={helperId} {...await readTransactions(db, helperId, now, cursor)} />
  ),
});

const herWallet: HelperSection = {
  title: 'Wallet',
  async render({ db, now }, { id: helperId, deletedAt }) {
    const { availableCents, pendingCents, inFlightCents } = await readBalances(db, helperId, now);
    const { maxCents } = await readRoomToReduce(db, helperId, null);
    return (
      <>
        <Facts
          of={{
            Available: formatRand(availableCents),
            Pending: formatRand(pendingCents),
            'In payouts': formatRand(inFlightCents),
          }}
        />
        <Transactions helperId={helperId} {...await readTransactions(db, helperId, now)} />
        {availableCents > 0 && (
          <Form
            action={payClosing}
            submit={`Pay ${formatRand(availableCents)} as a closing balance`}
            tone="plain"
            hidden={{ helperId }}
          />
        )}
        {!deletedAt && <AdjustForm helperId={helperId} maxCents={maxCents} />}
      </>
    );
  },
};

export const walletPart: DeskPart = {
  pages: [ledgerPage],
  actions: [adjust, payClosing],
  helperSections: [herWallet],
};
