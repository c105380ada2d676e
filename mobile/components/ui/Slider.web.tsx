import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import type { SliderProps } from './Slider';

/** The library's web slider ignores the keyboard, so the browser's own lies unseen over a drawing. */
export function Slider({ label, valueText, value, min, max, onChange }: SliderProps) {
  const [focused, setFocused] = useState(false);
  const percent = (100 * (value - min)) / (max - min);
  return (
    <View className="h-12 justify-center px-3.5">
      <View className="h-1.5 justify-center rounded-full bg-outline/40">
        <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
        <View
          className={clsx(
            'absolute -ml-3.5 h-7 w-7 rounded-full border-2 bg-accent',
            focused ? 'border-ink' : 'border-accent-ink'
          )}
          style={{ left: `${percent}%` }}
        />
      </View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        min={min}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="absolute inset-x-1.5 h-12 w-[calc(100%-12px)] cursor-pointer opacity-0"
      />
    </View>
  );
}
