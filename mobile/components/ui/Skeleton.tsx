import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Pulsing cards that stand where a list is about to be. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3 motion-safe:animate-pulse">
      {Array.from({ length: cards }, (_, place) => (
        <View key={place} className="gap-3 rounded-card bg-card p-4">
          <View className="h-5 w-1/2 rounded-full bg-line" />
          <View className="h-4 w-3/4 rounded-full bg-line" />
          <View className="h-4 w-2/3 rounded-full bg-line" />
        </View>
      ))}
    </View>
  );
}
