import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '~/components/ui/ActionButton';
import { EmptyState } from '~/components/ui/EmptyState';
import { Screen } from '~/components/ui/Screen';

const outcomes = {
  gone: { icon: 'briefcase-off-outline', title: 'refusals.offer_gone', message: 'offer.goneWhy' },
  clash: { icon: 'calendar-alert', title: 'refusals.schedule_clash', message: 'offer.clashWhy' },
  declined: {
    icon: 'briefcase-remove-outline',
    title: 'offer.decline.done',
    message: 'offer.decline.noPenalty',
  },
  unknown: {
    icon: 'briefcase-clock-outline',
    title: 'offer.accept.checking',
    message: 'offer.accept.willShow',
  },
} as const;

type ClosedOfferProps = {
  outcome: keyof typeof outcomes;
  undo?: { onPress: () => void; busy: boolean };
};

export function ClosedOffer({ outcome, undo }: ClosedOfferProps) {
  const { t } = useTranslation();
  const { icon, title, message } = outcomes[outcome];
  return (
    <Screen title={t('offer.title')}>
      <EmptyState icon={icon} title={t(title)} message={t(message)}>
        <ActionButton label={t('offer.backToOffers')} onPress={() => router.dismissTo('/')} />
        {undo && (
          <ActionButton variant="secondary" icon="undo" label={t('offer.decline.undo')} {...undo} />
        )}
      </EmptyState>
    </Screen>
  );
}
