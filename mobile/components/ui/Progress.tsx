import { View } from 'react-native';
import { ActivityIndicator, ProgressBar as PaperProgressBar } from 'react-native-paper';
import { palette, toneColor, type Tone } from '~/constants/tokens';

export function Spinner({ size = 20, tone = 'accent' }: { size?: number; tone?: Tone }) {
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={toneColor[tone]} />
    </View>
  );
}

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  return (
    <View className="h-2">
      <PaperProgressBar
        aria-label={label}
        progress={fraction}
        color={palette.accent}
        style={{ height: 8, borderRadius: 4, backgroundColor: palette.line }}
      />
    </View>
  );
}
