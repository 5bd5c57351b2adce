import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/components/TextField';
import type { CatchFormValues } from '@/types/catchDraft';

type MeasurementName = 'weight' | 'ounces' | 'length' | 'waterTemp' | 'depth';

interface MeasurementInputProps {
  name: MeasurementName;
  label: string;
  unit: string;
  isLabelHidden?: boolean;
}

/** One field of a row. The row shows the error, since a message is wider than the field. */
export function MeasurementInput({
  name,
  label,
  unit,
  isLabelHidden,
}: MeasurementInputProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<CatchFormValues, MeasurementName>({
    name,
    // Pounds and ounces are validated together, under `weight`.
    rules: name === 'ounces' ? { deps: 'weight' } : undefined,
  });
  return (
    <TextField
      ref={ref}
      label={label}
      isLabelHidden={isLabelHidden}
      unit={unit}
      placeholder="–"
      value={value}
      onChangeText={onChange}
      inputMode="decimal"
      selectTextOnFocus
      isInvalid={fieldState.invalid}
      className="flex-1"
    />
  );
}
