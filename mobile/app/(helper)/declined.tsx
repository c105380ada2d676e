import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DeclinedCard } from '~/components/offers/DeclinedCard';
import { EmptyState } from '~/components/ui/EmptyState';
import { QueryState } from '~/components/ui/QueryState';
import { Screen } from '~/components/ui/Screen';
import { useDeclinedOffers } from '~/hooks/useDeclinedOffers';

export default function DeclinedRoute() {
  const { t } = useTranslation();
  const declined = useDeclinedOffers({ readAfresh: true });
  return (
    <Screen title={t('offers.declined.title')} onRefresh={declined.refetch}>
      <QueryState
        query={declined}
        isEmpty={(offers) => offers.length === 0}
        empty={
          <EmptyState
            icon="briefcase-remove-outline"
            title={t('offers.declined.none')}
            action={{ label: t('offer.backToOffers'), onPress: () => router.dismissTo('/') }}
          />
        }>
        {(offers, { stale }) =>
          offers.map((offer) => (
            <DeclinedCard
              key={offer.id}
              offer={offer}
              stale={stale}
              onBroughtBack={() => router.replace(`/offer/${offer.id}`)}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
