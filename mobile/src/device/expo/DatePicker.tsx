import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/theme';
import { formatInZone } from '@/utils/time';

import type { DatePickerProps } from '../datePicker';

const VALUE_TEMPLATES = { date: 'MMM D, YYYY', time: 'h:mm A' };

/** iOS has an inline control. Android has only a dialog, which a button opens. */
export function DatePicker({
  label,
  mode,
  value,
  timeZone,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const pickerProps = {
    mode,
    value,
    maximumDate,
    timeZoneName: timeZone,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
  }
  const valueText = formatInZone(value.getTime(), timeZone, VALUE_TEMPLATES[mode]);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      className="min-h-12 justify-center rounded-control bg-inset px-3 active:opacity-70"
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ fontFamily: FONT_FAMILIES.semibold }}
        className="text-[14px] leading-[21px] text-foreground"
      >
        {valueText}
      </Text>
    </Pressable>
  );
}
