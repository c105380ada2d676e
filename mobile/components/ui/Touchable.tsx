import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: at least 48 px each way, and dimmed while pressed. */
export function Touchable({ className, role = 'button', ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      className={clsx('min-h-12 min-w-12 active:opacity-60', className)}
      {...props}
    />
  );
}
