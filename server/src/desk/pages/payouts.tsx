import { formatRand } from '@dwj/core/rules/money';
import { nextPayoutRun } from '@dwj/core/rules/payout-day';
import { payoutReference } from '../../modules/wallet/batches';
import {
  listBatches,
  listInBatch,
  payoutWords,
  readAwaitingBatch,
  readBatch,
} from '../../modules/wallet/staff-views';
import { page, type DeskPart, type Queue } from '../declare';
import { holdsWords, searchInput } from '../search';
import { Facts, formatWhen, Link, Note, Section, Table } from '../ui/content';
import { Form, Search } from '../ui/forms';
import { payoutPage } from './payout';
import { oneBatch, payoutActions } from './payout-actions';

const rowsListed = 100;

const tally = ({ count, totalCents }: { count: number; totalCents: number }) =>
  `${count} ${count === 1 ? 'payout' : 'payouts'}, ${formatRand(totalCents)}`;

const batchesPage = page({
  path: '/payouts',
  title: 'Payouts',
  menu: 'Payouts',
  async render({ db, now }) {
    const awaiting = await readAwaitingBatch(db);
    const nextRun = formatWhen(nextPayoutRun(now.getTime() + 1));
    return (
      <>
        <Facts of={{ 'Waiting for a batch': tally(awaiting), 'Next run': nextRun }} />
        {awaiting.count > 0 && <Form action={payoutActions.makeBatch} submit="Make a batch" />}
        <Section title="Batches">
          <Table
            rows={await listBatches(db, rowsListed)}
            empty="No batch has been made."
            columns={{
              Batch: ({ batch }) => (
                <Link to={`/batches/${batch.number}`}>Batch {batch.number}</Link>
              ),
              Made: ({ batch }) => formatWhen(batch.createdAt),
              Downloads: ({ batch }) => batch.downloads,
              'Still Pending': ({ pending }) => pending,
            }}
          />
        </Section>
      </>
    );
  },
});

const batchPage = page({
  path: '/batches/:batch',
  title: 'Payout batch',
  input: oneBatch.extend(searchInput.shape),
  async render({ db }, { batch, q }) {
    const { totals, downloads } = await readBatch(db, batch);
    const hasPending = totals.some(({ status }) => status === 'Pending');
    const rows = await listInBatch(db, batch, holdsWords(payoutWords, q), rowsListed);
    return (
      <Section title={`Batch ${batch}`}>
        <Facts of={Object.fromEntries(totals.map((total) => [total.status, tally(total)]))} />
        {hasPending && (
          <>
            {downloads > 0 && (
              <Note tone="warning">
                This file has been downloaded. Giving it to the bank twice pays everyone twice.
              </Note>
            )}
            <Form
              action={payoutActions.download}
              submit={downloads > 0 ? 'Download a repeat' : 'Download the file'}
              tone={downloads > 0 ? 'plain' : 'main'}
              hidden={{ batch }}
            />
            <p>
              Give the bank the file as it is. A spreadsheet drops the leading zeros of account
              numbers and branch codes, so never send a copy that one has saved.
            </p>
            <p>When the bank has answered, open and mark each failure, and then mark the rest.</p>
            <Form
              action={payoutActions.markRestPaid}
              submit="Mark the rest Paid"
              tone="plain"
              hidden={{ batch }}
            />
          </>
        )}
        <Search label="Reference or account holder" value={q} />
        <Table
          rows={rows}
          empty="No payout in this batch matches."
          columns={{
            Reference: ({ id }) => <Link to={`/payouts/${id}`}>{payoutReference(id)}</Link>,
            Holder: ({ holder }) => holder,
            Bank: ({ bank }) => bank,
            Amount: ({ amountCents }) => formatRand(amountCents),
            Status: ({ status }) => status,
          }}
        />
        {rows.length === rowsListed && <p className="muted">Search to find the others.</p>}
      </Section>
    );
  },
});

const payoutQueue: Queue = {
  title: 'Payouts',
  async list({ db }, limit) {
    const { since, ...awaiting } = await readAwaitingBatch(db);
    const unbatched = { text: `To batch: ${tally(awaiting)}`, path: '/payouts', since };
    const unsettled = (await listBatches(db, limit))
      .filter(({ pending }) => pending > 0)
      .map(({ batch, pending }) => ({
        text: `Batch ${batch.number}: ${pending} to mark Paid or Failed`,
        path: `/batches/${batch.number}`,
        since: batch.createdAt,
      }));
    return awaiting.count > 0 ? [unbatched, ...unsettled] : unsettled;
  },
};

export const payoutsPart: DeskPart = {
  pages: [batchesPage, batchPage, payoutPage],
  actions: Object.values(payoutActions),
  queues: [payoutQueue],
};
