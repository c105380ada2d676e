import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DeclinedCard } from '~/components/offers/DeclinedCard';
import { EmptyState } from '~/components/ui/EmptyState';
import { ListScreen } from '~/components/ui/ListScreen';
import { useDeclinedOffers } from '~/hooks/useDeclinedOffers';

export default function DeclinedRoute() {
  const { t } = useTranslation();
  const declined = useDeclinedOffers({ readAfresh: true });
  return (
    <ListScreen
      title={t('offers.declined.title')}
      query={declined}
      rows={declined.data ?? []}
      drawRow={(offer, stale) => (
        <DeclinedCard
          offer={offer}
          stale={stale}
          onBroughtBack={() => router.replace(`/offer/${offer.id}`)}
        />
      )}
      empty={
        <EmptyState
          icon="briefcase-remove-outline"
          title={t('offers.declined.none')}
          action={{ label: t('offer.backToOffers'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}
