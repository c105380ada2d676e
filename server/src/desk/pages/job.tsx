import { idParams } from '@dwj/core/contract/fields';
import type { JobState } from '@dwj/core/contract/jobs';
import { checkInWindow } from '@dwj/core/rules/check-in';
import { formatRand } from '@dwj/core/rules/money';
import { readRoomToReduce } from '../../modules/jobs/adjust-pay';
import { readStaffJob } from '../../modules/jobs/staff-views';
import { page } from '../declare';
import { Facts, formatTime, formatWhen, HelperLink, Section } from '../ui/content';
import { Field, Form } from '../ui/forms';
import { jobActions } from './job-actions';
import { AdjustForm } from './wallet';

export const jobStateWords: Record<JobState, string> = {
  Scheduled: 'Scheduled',
  InProgress: 'In progress',
  Completed: 'Completed',
  CancelledByHelper: 'Cancelled by the helper',
  CancelledByHousehold: 'Cancelled by the household',
  Disputed: 'Disputed',
};

export const jobPage = page({
  path: '/jobs/:id',
  title: 'Job',
  input: idParams,
  async render({ db, now }, { id: jobId }) {
    const { job, offer, helper } = await readStaffJob(db, jobId);
    const { maxCents, availableAt } = await readRoomToReduce(db, helper.id, jobId);
    const canDispute = availableAt && availableAt > now && job.disputeReason === null;
    const hidden = { jobId };
    return (
      <>
        <Facts
          of={{
            State: jobStateWords[job.state],
            Helper: <HelperLink helper={helper} />,
            Household: offer.householdFirstName,
            Address: offer.address,
            When: `${formatWhen(job.startAt)} to ${formatTime(job.endAt)}`,
            'Accepted pay': formatRand(offer.totalCents),
            'Checked in': job.checkInAt && formatWhen(job.checkInAt),
            'Checked out': job.checkOutAt && formatWhen(job.checkOutAt),
            Strike: job.struckAt && formatWhen(job.struckAt),
            Dispute: job.disputeReason,
          }}
        />
        {job.state === 'Scheduled' && (
          <Section title="Confirm or cancel">
            {checkInWindow(job, now) !== 'early' && (
              <Form action={jobActions.confirmCheckIn} submit="Confirm she came" hidden={hidden} />
            )}
            <Form
              action={jobActions.cancelForHelper}
              submit="Cancel for her, with no strike"
              tone="danger"
              hidden={hidden}
            />
            <Form
              action={jobActions.cancelForHousehold}
              submit="Cancel for the household"
              tone="danger"
              hidden={hidden}
            />
          </Section>
        )}
        {job.state === 'Disputed' && (
          <Section title="Resolve the dispute">
            <Form action={jobActions.resolve} submit="Release the pay" hidden={hidden}>
              <Field
                name="reduction"
                label="Take off, in rand"
                hint={`At most ${formatRand(maxCents)}, which leaves the minimum wage for her time.`}
                optional
              />
              <Field name="reason" label="Reason, which she reads" rows={2} optional />
            </Form>
          </Section>
        )}
        {canDispute && (
          <Section title="Open a dispute">
            <Form action={jobActions.dispute} submit="Hold the pay" tone="danger" hidden={hidden}>
              <Field name="reason" label="Reason, which she reads" rows={2} />
            </Form>
          </Section>
        )}
        {job.state === 'Completed' && (
          <Section title="Adjust the pay">
            <AdjustForm helperId={helper.id} jobId={jobId} maxCents={maxCents} />
          </Section>
        )}
      </>
    );
  },
});
