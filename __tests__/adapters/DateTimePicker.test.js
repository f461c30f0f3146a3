import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../adapters/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) =>
    require('react').createElement('NativePicker', { testID: 'picker', ...props }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key) => key, i18n: { language: 'en' } }),
}));
jest.mock('../../hooks/theme', () => ({ useTheme: () => ({ isDark: false }) }));
jest.mock('../../components/Sheet', () => ({ Sheet: 'Sheet' }));
jest.mock('../../components/Button', () => ({ Button: 'Button' }));

/** What the user sees and does, in each platform's own control. */
const picker = Platform.select({
  android: {
    getDate: () => DateTimePickerAndroid.open.mock.lastCall[0].value,
    confirmDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    cancel: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    getDate: () => screen.getByTestId('picker').props.value,
    confirmDate(date) {
      fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
      fireEvent.press(screen.root.findByType('Button'));
    },
    cancel: () => fireEvent(screen.root, 'close'),
  },
});

beforeEach(() => jest.clearAllMocks());

test('opens at the local date of the value', () => {
  render(<DateTimePicker mode="date" value="2027-03-28" />);

  expect(picker.getDate()).toEqual(new Date(2027, 2, 28));
});

test.each([
  ['date', '2027-01-01', '2027-01-11'],
  ['time', '08:00', '17:05'],
])('confirms a %s as text', (mode, value, expected) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onConfirm={onConfirm} />);

  picker.confirmDate(new Date(2027, 0, 11, 17, 5));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('reports a dismissal', () => {
  const onCancel = jest.fn();
  render(<DateTimePicker mode="time" value="08:00" onCancel={onCancel} />);

  picker.cancel();

  expect(onCancel).toHaveBeenCalled();
});

test('a render with new callbacks opens no second dialog', () => {
  render(<DateTimePicker mode="time" value="08:00" onConfirm={jest.fn()} />);

  screen.rerender(<DateTimePicker mode="time" value="08:00" onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
