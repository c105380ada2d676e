import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportPanel } from '~/components/support/SupportPanel';
import { Screen } from '~/components/ui/Screen';
import { useSupportHours } from '~/hooks/useSupport';

export default function SupportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ jobId?: string }>();
  // Decided on arrival, so that she is not moved while she writes.
  const [isOpen] = useState(useSupportHours().isOpen);
  if (isOpen) return <Redirect href={{ pathname: '/support/chat', params }} />;
  return (
    <Screen title={t('support.title')}>
      <SupportPanel jobId={params.jobId} />
    </Screen>
  );
}
