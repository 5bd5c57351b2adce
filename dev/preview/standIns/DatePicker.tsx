import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';
import type { DatePickerProps } from '@/device/datePicker';
import { useTheme } from '@/hooks/useTheme';
import { convertWallTimeToMs, formatInZone, getLocalDate, getWallTime } from '@/utils/time';

/** Excludes the years 0002, 0020 and 0202 that the input reports while a year is typed. */
const MIN_DATE = '1900-01-01';

export function DatePicker({
  label,
  mode,
  value,
  timeZone,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fields = {
    date: getLocalDate(value.getTime(), timeZone),
    time: formatInZone(value.getTime(), timeZone, 'HH:mm'),
  };
  const dateRange = {
    min: MIN_DATE,
    max: maximumDate && getLocalDate(maximumDate.getTime(), timeZone),
  };

  function reportValue(input: HTMLInputElement): void {
    if (input.validity.valid) {
      const { date, time }: typeof fields = { ...fields, [mode]: input.value };
      onChange(new Date(convertWallTimeToMs(getWallTime(`${date}T${time}Z`, 'UTC'), timeZone)));
    }
  }

  // The input is uncontrolled while focused, so that a partly typed value is not reset.
  function showValue(input: HTMLInputElement | null): void {
    if (input && input !== document.activeElement) {
      input.value = fields[mode];
    }
  }

  return (
    <input
      ref={showValue}
      type={mode}
      aria-label={label}
      required
      {...(mode === 'date' && dateRange)}
      onChange={(event) => reportValue(event.target)}
      onBlur={(event) => showValue(event.target)}
      style={{
        minHeight: 48,
        minWidth: 0,
        padding: '0 10px',
        border: 0,
        borderRadius: 12,
        background: colors.inset,
        color: colors.foreground,
        colorScheme: isDark ? 'dark' : 'light',
        font: `14px ${FONT_FAMILIES.semibold}`,
      }}
    />
  );
}
