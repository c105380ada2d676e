import NativeSlider from '@react-native-community/slider';
import { palette } from '~/constants/tokens';

export type SliderProps = {
  label: string;
  /** What a screen reader says for the value. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

/** Chooses a whole number. */
export function Slider({ label, valueText, value, min, max, onChange }: SliderProps) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette['accent-ink']}
      style={{ height: 48 }}
    />
  );
}
