import { minuteMs } from '@dwj/core/rules/local-time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobCard } from '~/components/jobs/JobCard';
import { JobTabs, type JobTab } from '~/components/jobs/JobTabs';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryState } from '~/components/ui/QueryState';
import { Screen } from '~/components/ui/Screen';
import { ShowOlder } from '~/components/ui/ShowOlder';
import { Text } from '~/components/ui/Text';
import { useJobs, useOlderJobs } from '~/hooks/useJobs';
import { useNow } from '~/hooks/useNow';
import { splitJobs } from '~/utils/job-stage';

const openJob = (id: string) => router.navigate(`/job/${id}`);

export default function JobsRoute() {
  const { t } = useTranslation();
  const now = useNow(minuteMs);
  const [tab, setTab] = useState<JobTab>('upcoming');
  const jobs = useJobs();
  const older = useOlderJobs();
  const shown = splitJobs([...(jobs.data ?? []), ...older.rows], now)[tab];
  const seeOffers = { label: t('jobs.seeOffers'), onPress: () => router.navigate('/') };

  return (
    <Screen inTabs onRefresh={jobs.refetch}>
      <Text role="heading" variant="title">
        {t('common.tabs.jobs')}
      </Text>
      <JobTabs selected={tab} onSelect={setTab} />
      <QueryState
        query={jobs}
        isEmpty={() => shown.length === 0}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t(`jobs.${tab}.none`)}
            message={t(`jobs.${tab}.hint`)}
            action={tab === 'upcoming' ? seeOffers : undefined}
          />
        }>
        {() => shown.map((job) => <JobCard key={job.id} job={job} now={now} onOpen={openJob} />)}
      </QueryState>
      {tab === 'past' && <ShowOlder older={older} />}
    </Screen>
  );
}
