import { View } from 'react-native';
import { Chip } from './Chip';
import { Text } from './Text';
import { FieldError } from './TextField';

type ChipGroupProps<Value> = {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  /** One value makes the chips radio buttons, and a list makes them checkboxes. */
  chosen: Value | Value[] | undefined;
  onPress: (value: Value) => void;
  error?: string;
  disabled?: boolean;
};

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  const { label, values, labelOf, chosen, onPress, error, disabled } = props;
  const many = Array.isArray(chosen);
  return (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <View
        role={many ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-x-2">
        {values.map((value) => (
          <Chip
            key={value}
            role={many ? 'checkbox' : 'radio'}
            label={labelOf(value)}
            selected={many ? chosen.includes(value) : chosen === value}
            disabled={disabled}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
