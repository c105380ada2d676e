import { id } from '@dwj/core/contract/fields';
import { banks } from '@dwj/core/rules/banks';
import { not } from 'drizzle-orm';
import { z } from 'zod';
import { findBankDetails, readBankAccount } from '../../modules/bank/queries';
import { refuseBank, verifyBank } from '../../modules/bank/review-bank';
import { bankAccounts } from '../../modules/bank/tables';
import { readHelper } from '../../modules/helpers/queries';
import { readSubmissions } from '../../modules/verification/queries';
import { action, page, type DeskPart, type HelperSection } from '../declare';
import { helperQueue } from '../helper-queue';
import { Badge, Facts, formatWhen, HelperLink, Link, nameOf, Note, Section } from '../ui/content';
import { Form } from '../ui/forms';

const seenVersion = z.object({ helperId: id, version: id });
const pathTo = (helperId: string) => `/bank-accounts/${helperId}`;

const BankStatus = ({ verified }: { verified: boolean }) => (
  <Badge tone={verified ? 'good' : 'warning'}>{verified ? 'Verified' : 'Not verified'}</Badge>
);

const verify = action({
  name: 'verify-bank',
  input: seenVersion,
  async run({ db }, seen) {
    await verifyBank(db, seen);
    return { log: seen, notice: 'Bank account verified.', goTo: '' };
  },
});

const refuse = action({
  name: 'refuse-bank',
  input: seenVersion,
  async run({ db, now }, seen) {
    await refuseBank(db, seen, now);
    return { log: seen, notice: 'Bank details removed. She is asked for new ones.', goTo: '' };
  },
});

const accountPage = page({
  path: pathTo(':helperId'),
  title: 'Bank account',
  input: z.object({ helperId: id }),
  async render({ db, services, log }, { helperId }) {
    const helper = await readHelper(db, helperId);
    const account = await findBankDetails(services, helperId);
    if (!account) return <p>{nameOf(helper)} has no bank details now.</p>;
    const seen = { helperId, version: account.version };
    await log('view-bank-number', seen);

    const [lastId] = await readSubmissions(db, helperId);
    const usualCode = banks.find(({ name }) => name === account.bank)?.branchCode;
    return (
      <>
        {helper.verification !== 'Approved' && <Note tone="warning">Her ID is not approved.</Note>}
        {usualCode && usualCode !== account.branchCode && (
          <Note tone="warning">This bank’s universal branch code is {usualCode}.</Note>
        )}
        <Section title="What she entered">
          <Facts
            of={{
              Helper: <HelperLink helper={helper} />,
              'Name on her ID': lastId?.approvedName,
              'Account holder': account.holder,
              Bank: account.bank,
              'Account number': account.accountNumber,
              'Branch code': account.branchCode,
              Type: account.accountType,
              Changed: formatWhen(account.changedAt),
              Status: <BankStatus verified={account.verified} />,
            }}
          />
        </Section>
        {!account.verified && (
          <>
            <p>
              Confirm with the bank that this account is hers. A code sent to her number does not
              prove it, because a SIM can be swapped.
            </p>
            <Form action={verify} submit="Verify this account" hidden={seen} />
          </>
        )}
        <Form action={refuse} submit="Remove and ask her again" hidden={seen} tone="danger" />
      </>
    );
  },
});

const queue = helperQueue({
  title: 'Bank accounts to verify',
  table: bankAccounts,
  waits: not(bankAccounts.verified),
  since: bankAccounts.changedAt,
  detail: bankAccounts.bank,
  describe: ({ name, helperId, detail: bank }) => ({
    text: `${name} at ${bank}`,
    path: pathTo(helperId),
  }),
});

const section: HelperSection = {
  title: 'Bank account',
  async render({ db }, helper) {
    if (helper.deletedAt) return null;
    const account = await readBankAccount(db, helper.id);
    if (!account) return <p>She has given no bank details, so her pay stays in her wallet.</p>;
    return (
      <p>
        <Link to={pathTo(helper.id)}>{`${account.bank} ${account.accountNumberMasked}`}</Link>{' '}
        <BankStatus verified={account.verified} />
      </p>
    );
  },
};

export const bankPart: DeskPart = {
  pages: [accountPage],
  actions: [verify, refuse],
  queues: [queue],
  helperSections: [section],
};
