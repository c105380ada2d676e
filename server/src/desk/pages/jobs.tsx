import { strikeWindowDays } from '@dwj/core/rules/cancellation';
import { formatRand } from '@dwj/core/rules/money';
import {
  listDisputed,
  listLatestJobs,
  listNeverCheckedIn,
  type StaffJob,
} from '../../modules/jobs/staff-views';
import { countStrikes } from '../../modules/jobs/strikes';
import type { DeskPart, HelperSection, Waiting } from '../declare';
import { formatWhen, Link, nameOf, Note, Table } from '../ui/content';
import { Form } from '../ui/forms';
import { jobPage, jobStateWords } from './job';
import { jobActions } from './job-actions';

const jobsListed = 50;

const toWaiting = ({ job, offer, helper }: StaffJob): Waiting => ({
  text: `${nameOf(helper)}, ${offer.suburb}, ${formatRand(offer.totalCents)}`,
  path: `/jobs/${job.id}`,
  since: job.checkOutAt ?? job.endAt,
});

const herJobs: HelperSection = {
  title: 'Jobs',
  async render({ db, now }, { id: helperId, pausedUntil }) {
    const strikes = await countStrikes(db, helperId, now);
    return (
      <>
        {strikes > 0 && <p>{`Her cancellations in ${strikeWindowDays} days: ${strikes}.`}</p>}
        {pausedUntil && pausedUntil > now && (
          <>
            <Note tone="warning">Her offers are paused until {formatWhen(pausedUntil)}.</Note>
            <Form action={jobActions.liftPause} submit="Lift the pause" hidden={{ helperId }} />
          </>
        )}
        <Table
          rows={await listLatestJobs(db, helperId, jobsListed)}
          empty="She has no jobs."
          columns={{
            Start: ({ job }) => <Link to={`/jobs/${job.id}`}>{formatWhen(job.startAt)}</Link>,
            Suburb: ({ offer }) => offer.suburb,
            Pay: ({ offer }) => formatRand(offer.totalCents),
            State: ({ job }) => jobStateWords[job.state],
          }}
        />
      </>
    );
  },
};

export const jobsPart: DeskPart = {
  pages: [jobPage],
  actions: Object.values(jobActions),
  helperSections: [herJobs],
  queues: [
    {
      title: 'Jobs never checked in',
      list: async ({ db, now }, limit) => (await listNeverCheckedIn(db, now, limit)).map(toWaiting),
    },
    {
      title: 'Disputes',
      list: async ({ db }, limit) => (await listDisputed(db, limit)).map(toWaiting),
    },
  ],
};
