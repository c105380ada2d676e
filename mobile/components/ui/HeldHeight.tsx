import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** While `held`, whatever happens inside, nothing below it moves. */
export function HeldHeight({ held, children }: { held: boolean; children: ReactNode }) {
  const [height, setHeight] = useState<number>();
  return (
    <View
      style={held && { height, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
