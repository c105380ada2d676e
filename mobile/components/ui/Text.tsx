import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { toneColor, type Tone } from '~/constants/tokens';

const variants = {
  display: 'font-strong text-4xl',
  title: 'font-strong text-2xl',
  heading: 'font-strong text-xl',
  subheading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  small: 'font-regular text-sm',
  caption: 'font-regular text-xs',
};

export type TextProps = NativeTextProps & { variant?: keyof typeof variants; tone?: Tone };

export function Text({ variant = 'body', tone = 'ink', className, style, ...props }: TextProps) {
  return (
    <NativeText
      className={clsx(variants[variant], className)}
      style={[{ color: toneColor[tone] }, style]}
      {...props}
    />
  );
}
