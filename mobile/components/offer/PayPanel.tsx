import type { Offer } from '@dwj/core/contract/offers';
import { minutesBetween } from '@dwj/core/rules/local-time';
import { workPay } from '@dwj/core/rules/pay';
import { useTranslation } from 'react-i18next';
import { AmountLine, AmountPanel } from '~/components/ui/Amount';
import { Note } from '~/components/ui/Banner';
import { useFormat } from '~/hooks/useFormat';

/** The total, then the lines that add up to it. */
export function PayPanel({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const duration = format.duration(minutesBetween(offer.startAt, offer.endAt));
  const rate = format.rand(offer.hourlyRateCents);
  const isAboveMinimum = offer.hourlyRateCents > offer.minWageCentsPerHour;

  return (
    <AmountPanel testID="pay" label={t('offer.youGet')} cents={offer.totalCents}>
      <AmountLine label={t('offer.work', { duration, rate })} cents={workPay(offer)} />
      <AmountLine
        label={t(offer.transportCents > 0 ? 'offer.transport' : 'offer.noTransport')}
        cents={offer.transportCents}
      />
      <AmountLine label={t('offer.takenOff')} cents={0} />
      <Note
        icon="shield-check"
        tone="success"
        message={t(isAboveMinimum ? 'offer.aboveMinimum' : 'offer.atMinimum', {
          rate,
          minimum: format.rand(offer.minWageCentsPerHour),
        })}
      />
    </AmountPanel>
  );
}
