import { maxRadiusKm, minRadiusKm } from '@dwj/core/rules/distance';
import { clsx } from 'clsx';
import { View } from 'react-native';

const radii = Array.from({ length: maxRadiusKm - minRadiusKm + 1 }, (_, n) => minRadiusKm + n);
const tallest = 48;
/** One offer must look different from none, however many lie farther out. */
const shortest = { none: 2, some: 6 };

type RadiusChartProps = { offersWithinKm?: readonly number[]; radiusKm: number };

/** A bar for each stop of the slider under it. The count beside it says the same in words. */
export function RadiusChart({ offersWithinKm, radiusKm }: RadiusChartProps) {
  const most = offersWithinKm?.[maxRadiusKm] ?? 0;
  const heightOf = (count = 0) =>
    count === 0 ? shortest.none : shortest.some + ((tallest - shortest.some) * count) / most;
  return (
    <View
      aria-hidden
      testID="radius-chart"
      pointerEvents="none"
      className="-mb-3 flex-row items-end gap-px px-3"
      style={{ height: tallest }}>
      {offersWithinKm &&
        radii.map((km) => (
          <View
            key={km}
            className={clsx('flex-1 rounded-t-sm', km <= radiusKm ? 'bg-accent' : 'bg-outline/40')}
            style={{ height: heightOf(offersWithinKm[km]) }}
          />
        ))}
    </View>
  );
}
