import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimeInput } from '../../src/services/device/NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ bottom: 34 }),
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

const spinner = () => screen.UNSAFE_getByType(DateTimePicker);

const spinTo = (instant: string) =>
  fireEvent(spinner(), 'valueChange', EVENT, new Date(instant));

const openInput = (
  os: 'ios' | 'android',
  mode: 'date' | 'time',
  value: string | null,
) => {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <NativeDateTimeInput
      label="Start"
      mode={mode}
      value={value}
      text={value ?? 'Choose'}
      onChange={onChange}
    />,
  );
  press('Start');
  return onChange;
};

afterEach(() => {
  jest.useRealTimers();
});

test('Android picks 02:30 in a zone without daylight saving', () => {
  const onChange = openInput('android', 'time', '07:00');
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0];
  expect(dialog).toMatchObject({ timeZoneName: 'UTC', is24Hour: true });
  expect(dialog.value.getUTCHours()).toBe(7);

  dialog.onValueChange?.(EVENT, new Date(dialog.value.setUTCHours(2, 30)));
  expect(onChange.mock.calls).toEqual([['02:30']]);
});

test('iOS keeps the spun date only on Done', () => {
  const onChange = openInput('ios', 'date', '2027-03-27');
  expect(spinner().props.timeZoneName).toBe('UTC');
  spinTo('2027-03-28T12:00:00Z');
  expect(onChange).not.toHaveBeenCalled();

  press('Done');
  expect(onChange.mock.calls).toEqual([['2027-03-28']]);
  expect(screen.queryByText('Done')).toBeNull();
});

test('iOS forgets a cancelled spin', () => {
  const onChange = openInput('ios', 'time', '07:00');
  spinTo('2000-01-01T09:15:00Z');
  press('Cancel');
  press('Start');
  press('Done');
  expect(onChange.mock.calls).toEqual([['07:00']]);
});

test('an unset time opens at the local time now', () => {
  jest.useFakeTimers({ now: new Date(2027, 5, 1, 23, 45) });
  const onChange = openInput('ios', 'time', null);
  press('Done');
  expect(onChange.mock.calls).toEqual([['23:45']]);
});
