import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from '@/utils/options';

import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among chips that fill the row and wrap. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className="grow"
        />
      ))}
    </View>
  );
}
