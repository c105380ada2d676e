import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** While `held`, whatever happens inside, nothing below it moves. */
export function HeldHeight({ held, children }: { held: boolean; children: ReactNode }) {
  const [height, setHeight] = useState<number>();
  return (
    <View
      style={held && { height, overflow: 'hidden' }}
      // A browser measures a covered screen as 0 high.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}>
      {children}
    </View>
  );
}
