import { minutesBetween } from '@dwj/core/rules/local-time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hurryMinutes } from '~/constants/offers';
import { toneTint } from '~/constants/tokens';
import { useFormat } from '~/hooks/useFormat';
import { useNow } from '~/hooks/useNow';
import { Icon } from '../ui/Icon';
import { Pulsing } from '../ui/Motion';
import { Text } from '../ui/Text';

/** It keeps its own time, so each tick redraws this pill and not the list. */
export function Countdown({ until }: { until: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const hurry = minutesBetween(now, until) <= hurryMinutes;
  const tone = hurry ? 'accent' : 'ink';
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-button px-2 py-0.5"
      style={{ backgroundColor: toneTint[tone] }}>
      <Pulsing active={hurry}>
        <Icon name="timer-sand" size={16} tone={tone} />
      </Pulsing>
      <Text variant="small" tone={tone} className="shrink">
        {t('offers.timeLeft', { wait: format.countdown(until, now) })}
      </Text>
    </View>
  );
}
