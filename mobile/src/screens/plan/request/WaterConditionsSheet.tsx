import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/TextField';
import { CLARITY_LABELS } from '@/constants/labels';
import { useUnits } from '@/hooks/usePreferences';
import type { WaterConditions } from '@/types/api';
import { parseWaterTempC } from '@/utils/measurementParsing';
import { listOptions } from '@/utils/options';
import { convertTemperature, formatDepth, formatNumber, UNIT_SYMBOLS } from '@/utils/units';

const CLARITY_OPTIONS = listOptions(CLARITY_LABELS);
const MUDDY_VISIBILITY_FT = 2;
const CLEAR_VISIBILITY_FT = 4;

interface WaterConditionsSheetProps {
  isVisible: boolean;
  initialValue: WaterConditions;
  /** Closing the sheet also submits it, so that a typed reading is never lost. */
  onSubmit: (waterConditions: WaterConditions) => void;
}

export function WaterConditionsSheet({
  isVisible,
  initialValue,
  onSubmit,
}: WaterConditionsSheetProps): ReactElement {
  const units = useUnits();
  const unit = UNIT_SYMBOLS[units].temperature;
  const schema = z.object({
    waterTemp: z.string().transform((text, context) => {
      const measurement = parseWaterTempC(text, unit);
      if (!measurement.isValid) {
        context.addIssue(measurement.message);
        return z.NEVER;
      }
      return measurement.value;
    }),
    clarity: z.enum(CLARITY_OPTIONS.map((option) => option.value)).nullable(),
  });
  const { control, handleSubmit } = useForm<
    z.input<typeof schema>,
    unknown,
    z.output<typeof schema>
  >({
    resolver: zodResolver(schema),
    defaultValues: {
      waterTemp:
        initialValue.waterTempC === undefined
          ? ''
          : formatNumber(convertTemperature(initialValue.waterTempC, units), 1),
      clarity: initialValue.clarity ?? null,
    },
  });
  const submitForm = handleSubmit(({ waterTemp, clarity }) =>
    onSubmit({ waterTempC: waterTemp, clarity: clarity ?? undefined }),
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      title="How’s the water?"
      subtitle="What you see replaces our estimate for this day"
      onClose={() => void submitForm()}
      footer={<Button label="Done" onPress={() => void submitForm()} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
        <Controller
          control={control}
          name="waterTemp"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Water temperature"
              unit={unit}
              keyboardType="decimal-pad"
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
        <View className="gap-1.5">
          <AppText variant="overline" color="muted">
            Clarity
          </AppText>
          <Controller
            control={control}
            name="clarity"
            render={({ field }) => (
              <ChipGroup
                label="Clarity"
                options={CLARITY_OPTIONS}
                value={field.value ?? undefined}
                onChange={(clarity) => field.onChange(clarity === field.value ? null : clarity)}
              />
            )}
          />
          <AppText variant="caption" color="muted">
            Clear: you can see a lure {formatDepth(CLEAR_VISIBILITY_FT, units)} down.{'\n'}Muddy:
            it’s gone by {formatDepth(MUDDY_VISIBILITY_FT, units)}.
          </AppText>
        </View>
      </ScrollView>
    </BottomSheet>
  );
}
