import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { Screen } from '~/components/ui/Screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.noSuchPage')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
