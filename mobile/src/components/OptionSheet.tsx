import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Option } from '@/utils/options';

import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes on selection. */
export function OptionSheet<Value extends string | undefined>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <ScrollView
        role="radiogroup"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2 pb-3"
      >
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
