import type { ReactNode, Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import Animated, { FadeIn, LinearTransition, useReducedMotion } from 'react-native-reanimated';

export type GlidingListProps<Item> = Omit<FlatListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlatList<Item>>;
};
export type FadingInProps = { active: boolean; children: ReactNode };

const glide = LinearTransition.duration(250);
const fadeIn = FadeIn.duration(400);
const pulse = {
  animationName: { '50%': { opacity: 0.3 } },
  animationDuration: '2s',
  animationIterationCount: 'infinite',
} as const;

/** A virtualised list whose rows slide to their new places. */
export function GlidingList<Item>(props: GlidingListProps<Item>) {
  return <Animated.FlatList itemLayoutAnimation={glide} {...props} />;
}

export function FadingIn({ active, children }: FadingInProps) {
  return <Animated.View entering={active ? fadeIn : undefined}>{children}</Animated.View>;
}

export function Pulsing({ children }: { children: ReactNode }) {
  const reducedMotion = useReducedMotion();
  return <Animated.View style={!reducedMotion && pulse}>{children}</Animated.View>;
}
