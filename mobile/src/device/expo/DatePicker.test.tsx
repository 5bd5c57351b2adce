import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2024-07-19T04:50:00Z');

/** Returns the props that reach the native picker of the platform under test. */
async function openPicker(onChange = jest.fn()) {
  await render(
    <DatePicker
      label="Time"
      mode="time"
      value={VALUE}
      timeZone="America/Chicago"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') {
    return (DateTimePicker as jest.Mock).mock.lastCall[0];
  }
  await fireEvent.press(screen.getByText('11:50 PM'));
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

test('edits the value in the given time zone', async () => {
  expect(await openPicker()).toMatchObject({ value: VALUE, timeZoneName: 'America/Chicago' });
});

test('reports the chosen instant', async () => {
  const onChange = jest.fn();
  const chosenDate = new Date('2024-07-19T03:00:00Z');
  const nativeProps = await openPicker(onChange);
  nativeProps.onValueChange({}, chosenDate);
  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
