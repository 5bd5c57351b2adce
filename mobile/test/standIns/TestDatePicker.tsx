import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/device/datePicker';

/** A text input that holds the value as an RFC 3339 instant. */
export function TestDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
