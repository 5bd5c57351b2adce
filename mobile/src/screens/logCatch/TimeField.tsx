import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useDevice } from '@/hooks/useDevice';
import type { CatchFormValues } from '@/types/catchDraft';

/** Edits the time on the clock of the catch's own position. */
export function TimeField({ timeZone }: { timeZone: string }): ReactElement {
  const { DatePicker } = useDevice();
  const nowMs = useCurrentTimeMs();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<CatchFormValues, 'caughtAtMs'>({ name: 'caughtAtMs' });
  const pickerProps = {
    value: new Date(value),
    timeZone,
    onChange: (date: Date) => onChange(date.getTime()),
  };
  return (
    <View className="gap-1.5">
      <AppText variant="overline" color="muted">
        Caught at
      </AppText>
      <View className="min-h-12 flex-row flex-wrap items-center gap-2">
        <DatePicker
          {...pickerProps}
          label="Date"
          mode="date"
          maximumDate={new Date(Math.max(nowMs, value))}
        />
        <DatePicker {...pickerProps} label="Time" mode="time" />
      </View>
      {error?.message && <FieldError message={error.message} />}
    </View>
  );
}
