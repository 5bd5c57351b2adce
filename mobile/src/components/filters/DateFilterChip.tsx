import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useDevice } from '@/hooks/useDevice';
import {
  createDateRange,
  type DateRange,
  describeDateRange,
  listDateRangePresets,
} from '@/utils/dateRange';
import { getDeviceTimeZone, getLocalDate } from '@/utils/time';

import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { OptionRow } from '../OptionRow';

interface DateRowProps {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

function DateRow({ label, date, onChange }: DateRowProps): ReactElement {
  const { DatePicker } = useDevice();
  const timeZone = getDeviceTimeZone();
  return (
    <View className="min-h-12 flex-row items-center justify-between">
      <AppText weight="semibold">{label}</AppText>
      <DatePicker
        label={label}
        mode="date"
        value={dayjs(date).toDate()}
        timeZone={timeZone}
        onChange={(value) => onChange(getLocalDate(value.getTime(), timeZone))}
      />
    </View>
  );
}

interface DateRangeFormProps {
  range: DateRange;
  today: string;
  onSubmit: (range: DateRange) => void;
}

function DateRangeForm({ range, today, onSubmit }: DateRangeFormProps): ReactElement {
  const [fromDate, setFromDate] = useState(range.fromDate ?? today);
  const [toDate, setToDate] = useState(range.toDate ?? today);
  const selectedLabel = describeDateRange(range, today);
  return (
    <ScrollView contentContainerClassName="px-2 pb-3">
      {listDateRangePresets(today).map(({ label, value }) => (
        <OptionRow
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => onSubmit(value)}
        />
      ))}
      <View className="mx-3 mt-2 gap-2 border-t border-border pt-3">
        <DateRow label="From" date={fromDate} onChange={setFromDate} />
        <DateRow label="To" date={toDate} onChange={setToDate} />
        <Button
          label="Use these dates"
          onPress={() => onSubmit(createDateRange(fromDate, toDate))}
        />
      </View>
    </ScrollView>
  );
}

interface DateFilterChipProps {
  range: DateRange;
  isFloating: boolean;
  onChange: (range: DateRange) => void;
}

export function DateFilterChip({ range, isFloating, onChange }: DateFilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const today = getLocalDate(useCurrentTimeMs(), getDeviceTimeZone());
  const rangeLabel = describeDateRange(range, today);
  const isSelected = range.fromDate !== undefined;
  return (
    <>
      <Chip
        label={isSelected ? rangeLabel : 'Date'}
        accessibilityLabel={`Date filter: ${rangeLabel}`}
        isSelected={isSelected}
        isFloating={isFloating}
        hasMenu
        className={isFloating ? 'max-w-64' : 'max-w-full grow'}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title="Date" onClose={() => setIsOpen(false)}>
        <DateRangeForm
          range={range}
          today={today}
          onSubmit={(selectedRange) => {
            setIsOpen(false);
            onChange(selectedRange);
          }}
        />
      </BottomSheet>
    </>
  );
}
