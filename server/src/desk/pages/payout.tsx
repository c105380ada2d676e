import { idParams } from '@dwj/core/contract/fields';
import { maskAccountNumber } from '@dwj/core/rules/banks';
import { formatRand } from '@dwj/core/rules/money';
import { payoutReference } from '../../modules/wallet/batches';
import { readPayout } from '../../modules/wallet/staff-views';
import { page } from '../declare';
import { Facts, formatWhen, Link, Section } from '../ui/content';
import { Field, Form } from '../ui/forms';
import { payoutActions } from './payout-actions';

export const payoutPage = page({
  path: '/payouts/:id',
  title: 'Payout',
  input: idParams,
  async render({ db }, { id: payoutId }) {
    const { batchNumber, ...payout } = await readPayout(db, payoutId);
    const hidden = { payoutId };
    return (
      <>
        <Facts
          of={{
            Reference: payoutReference(payoutId),
            Amount: formatRand(payout.amountCents),
            Status: payout.status,
            Holder: <Link to={`/helpers/${payout.helperId}`}>{payout.holder}</Link>,
            Account: `${payout.bank} ${maskAccountNumber(payout.lastFour)}`,
            Run: payout.runAt ? formatWhen(payout.runAt) : 'Closing balance',
            Batch: batchNumber && <Link to={`/batches/${batchNumber}`}>Batch {batchNumber}</Link>,
            Marked: payout.settledAt && formatWhen(payout.settledAt),
            Reason: payout.failureReason,
          }}
        />
        {payout.status === 'Pending' && (
          <Section title="What did the bank say? This cannot be undone.">
            {batchNumber && (
              <Form action={payoutActions.markPaid} submit="Mark Paid" hidden={hidden} />
            )}
            <Form
              action={payoutActions.markFailed}
              submit="Mark Failed"
              tone="danger"
              hidden={hidden}>
              <Field name="reason" label="Why it failed, which she reads" />
            </Form>
          </Section>
        )}
      </>
    );
  },
});
