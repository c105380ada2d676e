import { idParams, text } from '@dwj/core/contract/fields';
import { rejectReasons, type RejectReason } from '@dwj/core/contract/verification';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { helpers } from '../../modules/helpers/tables';
import { grantTry } from '../../modules/verification/grant-try';
import {
  readSubmissions,
  triesLeftAfter,
  type Submission,
} from '../../modules/verification/queries';
import { reviewId } from '../../modules/verification/review-id';
import { idSubmissions } from '../../modules/verification/tables';
import { found } from '../../refusal';
import { action, page, type DeskPart, type HelperSection, type Queue } from '../declare';
import { optional } from '../inputs';
import {
  Badge,
  Columns,
  Facts,
  formatWhen,
  HelperLink,
  Link,
  nameOf,
  Photo,
  Section,
  Table,
} from '../ui/content';
import { Field, Form } from '../ui/forms';

const reasonWords: Record<RejectReason, string> = {
  id_unreadable: 'The ID cannot be read',
  id_not_accepted: 'It is not a green ID book or a smart ID card',
  selfie_unclear: 'The selfie is not clear',
  face_differs: 'The selfie does not match the ID',
  name_differs: 'The name does not match the ID',
  other: 'Another reason, given in the note',
};

const tones = { None: undefined, Pending: 'warning', Approved: 'good', Rejected: 'bad' } as const;

export const IdStatus = ({ status }: { status: keyof typeof tones }) => (
  <Badge tone={tones[status]}>{status === 'None' ? 'Not sent' : status}</Badge>
);

const reasonOf = ({ rejectReason, rejectNote }: Submission) =>
  rejectReason && [reasonWords[rejectReason], rejectNote].filter(Boolean).join(': ');

const approve = action({
  name: 'approve-id',
  input: idParams.extend({ approvedName: z.string() }),
  async run({ db, now }, { id, approvedName }) {
    const helperId = await reviewId(db, id, { status: 'Approved', approvedName }, now);
    return { log: { helperId, submissionId: id }, notice: 'ID approved.', goTo: '' };
  },
});

const reject = action({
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

const grant = action({
  name: 'grant-id-try',
  input: idParams,
  async run({ db }, { id }) {
    await grantTry(db, id);
    return { log: { helperId: id }, notice: 'She can send her ID once more.' };
  },
});

const isWithHelper = and(eq(helpers.id, idSubmissions.helperId), isNull(helpers.deletedAt));

const reviewPage = page({
  path: '/id-checks/:id',
  title: 'ID check',
  input: idParams,
  async render({ db }, { id }) {
    const { sent, helper } = await db
      .select({ sent: idSubmissions, helper: helpers })
      .from(idSubmissions)
      .innerJoin(helpers, isWithHelper)
      .where(eq(idSubmissions.id, id))
      .then(found);
    const approvedName = `${helper.firstName} ${helper.surname}`;
    return (
      <>
        <Facts
          of={{
            'Name she gave': <HelperLink helper={helper} />,
            Document: sent.idType === 'Book' ? 'Green ID book' : 'Smart ID card',
            Sent: `${formatWhen(sent.submittedAt)}, with her consent (try ${sent.attempt})`,
            Status: <IdStatus status={sent.status} />,
            Reason: reasonOf(sent),
          }}
        />
        <Columns>
          <Photo id={sent.selfiePhotoId} caption="Selfie" />
          <Photo id={sent.idFrontPhotoId} caption="Front of the ID" />
          {sent.idBackPhotoId && <Photo id={sent.idBackPhotoId} caption="Back of the ID" />}
        </Columns>
        {sent.status === 'Pending' && (
          <Columns>
            <Section title="Approve">
              <p>The ID is readable, it names {approvedName}, and its face is the selfie’s.</p>
              <Form action={approve} submit="Approve" hidden={{ id, approvedName }} />
            </Section>
            <Section title="Reject">
              <Form action={reject} submit="Reject" hidden={{ id }} tone="danger">
                <Field name="reason" label="Reason" options={reasonWords} />
                <Field name="note" label="Note" hint="She reads this." rows={2} optional />
              </Form>
            </Section>
          </Columns>
        )}
      </>
    );
  },
});

const queue: Queue = {
  title: 'IDs to review',
  async list({ db }, limit) {
    const rows = await db
      .select({ id: idSubmissions.id, since: idSubmissions.submittedAt, helper: helpers })
      .from(idSubmissions)
      .innerJoin(helpers, isWithHelper)
      .where(eq(idSubmissions.status, 'Pending'))
      .orderBy(idSubmissions.submittedAt)
      .limit(limit);
    return rows.map(({ id, since, helper }) => ({
      text: nameOf(helper),
      path: `/id-checks/${id}`,
      since,
    }));
  },
};

const section: HelperSection = {
  title: 'ID check',
  async render({ db }, { id, verification, deletedAt }) {
    if (deletedAt) return null;
    const submissions = await readSubmissions(db, id);
    const triesLeft = verification === 'Rejected' && triesLeftAfter(submissions);
    return (
      <>
        <Facts of={{ Status: <IdStatus status={verification} />, 'Tries left': triesLeft }} />
        <Table
          rows={submissions}
          empty="She has sent no photos."
          columns={{
            Photos: (sent) => <Link to={`/id-checks/${sent.id}`}>Try {sent.attempt}</Link>,
            Sent: (sent) => formatWhen(sent.submittedAt),
            Outcome: (sent) => reasonOf(sent) ?? sent.status,
          }}
        />
        {triesLeft === 0 && <Form action={grant} submit="Grant another try" hidden={{ id }} />}
      </>
    );
  },
};

export const idCheckPart: DeskPart = {
  pages: [reviewPage],
  actions: [approve, reject, grant],
  queues: [queue],
  helperSections: [section],
};
