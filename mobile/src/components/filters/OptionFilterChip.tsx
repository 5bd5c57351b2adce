import { type ReactElement, useState } from 'react';

import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { OptionSheet, type SheetOption } from '../OptionSheet';

interface OptionFilterChipProps<Value> {
  name: string;
  /** The option that clears the filter. */
  anyLabel: string;
  icon?: IconName;
  options: SheetOption<Value>[];
  value: Value | undefined;
  isFloating?: boolean;
  onOpen?: () => void;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilterChip<Value extends string>({
  name,
  anyLabel,
  icon,
  options,
  value,
  isFloating,
  onOpen,
  onChange,
}: OptionFilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={selectedLabel ?? name}
        accessibilityLabel={`${name} filter: ${selectedLabel ?? anyLabel}`}
        icon={icon}
        isSelected={value !== undefined}
        isFloating={isFloating}
        hasMenu
        className={isFloating ? 'max-w-64' : 'max-w-full grow'}
        onPress={() => {
          onOpen?.();
          setIsOpen(true);
        }}
      />
      <OptionSheet<Value | undefined>
        isVisible={isOpen}
        title={name}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
