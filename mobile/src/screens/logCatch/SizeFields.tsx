import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Units } from '@/types/api';
import type { CatchFormValues } from '@/types/catchDraft';
import { UNIT_SYMBOLS } from '@/utils/units';

import { MeasurementInput } from './MeasurementInput';

export function SizeFields({ units }: { units: Units }): ReactElement {
  const { errors } = useFormState<CatchFormValues>({ name: ['weight', 'length'] });
  const isNarrow = useIsNarrow();
  const symbols = UNIT_SYMBOLS[units];
  const hasOunces = units === 'imperial';
  const fitsOneRow = !hasOunces || !isNarrow;
  const lengthInput = <MeasurementInput name="length" label="Length" unit={symbols.length} />;
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        <MeasurementInput name="weight" label="Weight" unit={symbols.weight} />
        {hasOunces && <MeasurementInput name="ounces" label="Ounces" unit="oz" isLabelHidden />}
        {fitsOneRow && lengthInput}
      </View>
      {errors.weight?.message && <FieldError message={errors.weight.message} />}
      {!fitsOneRow && <View className="flex-row">{lengthInput}</View>}
      {errors.length?.message && <FieldError message={errors.length.message} />}
    </View>
  );
}
