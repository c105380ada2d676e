// A browser animates by itself, which keeps reanimated out of the download.
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { GlidingListProps, FadingInProps } from './Motion';

export function GlidingList<Item>(props: GlidingListProps<Item>) {
  return <FlatList {...props} />;
}

const fadeIn = (element: HTMLElement | null) => void element?.animate({ opacity: [0, 1] }, 400);

export function FadingIn({ active, children }: FadingInProps) {
  return (
    <div ref={active ? fadeIn : undefined} className="relative flex flex-col">
      {children}
    </div>
  );
}

export function Pulsing({ children }: { children: ReactNode }) {
  return <View className="motion-safe:animate-pulse">{children}</View>;
}
