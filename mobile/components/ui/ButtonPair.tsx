import { View } from 'react-native';
import { ActionButton, type ActionButtonProps } from './ActionButton';

type ButtonPairProps = { lesser: ActionButtonProps; main: ActionButtonProps };

/** Side by side, or one over the other when the words do not fit. */
export function ButtonPair({ lesser, main }: ButtonPairProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton variant="secondary" className="grow" {...lesser} />
      <ActionButton className="grow-[2]" {...main} />
    </View>
  );
}
