// A browser animates by itself, which keeps reanimated out of the download.
import { clsx } from 'clsx';
import { FlatList, View } from 'react-native';
import type { GlidingListProps, MotionProps } from './Motion';

export function GlidingList<Item>(props: GlidingListProps<Item>) {
  return <FlatList {...props} />;
}

const fadeIn = (element: HTMLElement | null) => void element?.animate({ opacity: [0, 1] }, 400);

export function FadingIn({ active, children }: MotionProps) {
  return (
    <div ref={active ? fadeIn : undefined} className="relative flex flex-col">
      {children}
    </div>
  );
}

export function Pulsing({ active, children }: MotionProps) {
  return <View className={clsx(active && 'motion-safe:animate-pulse')}>{children}</View>;
}
