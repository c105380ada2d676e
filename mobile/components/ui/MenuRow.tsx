import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '~/constants/tokens';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type FactRowProps = {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  children?: ReactNode;
};

/** An icon tile beside a bold line and a quiet one. */
export function FactRow({ icon, title, detail, tone, children }: FactRowProps) {
  return (
    <View className="shrink grow flex-row gap-3">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 justify-center">
        <Text variant="strong" tone={tone === 'danger' ? tone : 'ink'}>
          {title}
        </Text>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

type MenuRowProps = FactRowProps & { onPress: () => void; filled?: boolean };

/** A FactRow that leads somewhere: outlined in a menu, or `filled` like a card. */
export function MenuRow({ onPress, filled, ...fact }: MenuRowProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-2 rounded-card p-3',
        filled ? 'bg-card' : 'border border-line'
      )}>
      <FactRow {...fact} />
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}
