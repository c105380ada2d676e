import type { Hints } from '@dwj/core/contract/offers';
import { useTranslation } from 'react-i18next';
import type { OfferLock } from '~/hooks/useOfferAccess';
import type { HintParams } from '~/utils/week-edits';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { MissedOffers } from './MissedOffers';

type NoOffersProps = {
  lock?: OfferLock;
  hasHours: boolean;
  hints?: Hints;
  onChangeHours: (change?: HintParams) => void;
};

/** An empty list always says why it is empty. */
export function NoOffers({ lock, hasHours, hints, onChangeHours }: NoOffersProps) {
  const { t } = useTranslation();

  if (!hasHours) {
    return (
      <EmptyState
        icon="calendar-clock-outline"
        title={t('offers.noHours.title')}
        message={t('offers.noHours.message')}>
        <ActionButton label={t('offers.noHours.action')} onPress={onChangeHours} />
      </EmptyState>
    );
  }

  const missing = hints?.widerRadius || hints?.longerDay ? hints : undefined;
  return (
    <EmptyState
      icon="briefcase-search-outline"
      title={t('offers.none')}
      message={t(`offers.why.${lock ?? (missing ? 'missing' : 'quiet')}`)}
      action={{ label: t('offers.changeHours'), onPress: onChangeHours }}>
      {missing && <MissedOffers hints={missing} wording="only" onChoose={onChangeHours} />}
    </EmptyState>
  );
}
