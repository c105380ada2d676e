import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '~/components/reports/ReportCard';
import { ActionButton } from '~/components/ui/ActionButton';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryState } from '~/components/ui/QueryState';
import { Screen } from '~/components/ui/Screen';
import { useReportDrafts } from '~/hooks/useReportDraft';
import { useSentReports } from '~/hooks/useSentReports';

const writeReport = (jobId?: string) =>
  router.push({ pathname: '/report/new', params: jobId ? { jobId } : {} });

export default function ReportsScreen() {
  const { t } = useTranslation();
  const reports = useSentReports();
  const [drafts] = useReportDrafts();
  return (
    <Screen
      title={t('reports.title')}
      onRefresh={reports.refetch}
      footer={<ActionButton label={t('reports.new')} onPress={() => writeReport()} />}>
      {drafts?.map((draft) => (
        <ReportCard key={draft.clientId} report={draft} onPress={() => writeReport(draft.jobId)} />
      ))}
      <QueryState
        query={reports}
        isEmpty={(sent) => sent.length === 0 && !drafts?.length}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('reports.none')}
            message={t('reports.private')}
          />
        }>
        {(sent) => sent.map((report) => <ReportCard key={report.id} report={report} />)}
      </QueryState>
      {reports.hasNextPage && (
        <ActionButton
          variant="link"
          label={t('reports.older')}
          busy={reports.isFetchingNextPage}
          onPress={() => void reports.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
