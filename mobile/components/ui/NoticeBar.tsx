import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toneColor } from '~/constants/tokens';
import type { Action } from './Banner';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const icons = {
  ink: 'information-outline',
  success: 'check-circle',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

export type Notice = { message: string; tone?: keyof typeof icons; action?: Action };

/** Lies over the header, so that it hides nothing she is reading. Taps pass through it. */
export function NoticeBar({ notice, onDone }: { notice: Notice; onDone: () => void }) {
  const { message, tone = 'ink', action } = notice;
  const insets = useSafeAreaInsets();
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className="absolute inset-x-1 min-h-12 flex-row items-center rounded-card"
      style={{ top: insets.top + 4, backgroundColor: toneColor[tone] }}>
      <View pointerEvents="none" className="flex-1 flex-row items-center gap-3 p-3">
        <Icon name={icons[tone]} tone="inverse" />
        <Text tone="inverse" className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          className="justify-center px-4"
          onPress={() => {
            onDone();
            action.onPress();
          }}>
          <Text variant="strong" tone="inverse" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
