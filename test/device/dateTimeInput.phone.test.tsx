import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput/DateTimeInput';
import { formatDateTime } from '@/components/ui/format';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = '2026-10-25T01:30:45.120Z';
const onChange = jest.fn();
const openDialog = jest.mocked(DateTimePickerAndroid.open);

const show = (props = {}) =>
  render(<DateTimeInput label="Started" value={VALUE} onChange={onChange} {...props} />);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

/** Moves the platform's picker to `instant`, then takes its last step or backs out of it. */
async function pick(instant: string, ending: 'Done' | 'Cancel') {
  const date = new Date(instant);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  press('Started');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    return press(ending);
  }
  const dialog = () => openDialog.mock.lastCall?.[0];
  expect(dialog()).toMatchObject({ mode: 'date' });
  await act(async () => dialog()?.onValueChange?.(event, date));
  expect(dialog()).toMatchObject({ mode: 'time', value: date });
  await act(async () =>
    ending === 'Done' ? dialog()?.onValueChange?.(event, date) : dialog()?.onDismiss?.(),
  );
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test.each([VALUE, undefined, 'not a date'])('a pick replaces %s, in UTC', async (value) => {
  show({ value });
  await pick('2026-10-20T08:15+02:00', 'Done');

  expect(onChange.mock.calls).toEqual([['2026-10-20T06:15:00.000Z']]);
});

test('confirming what was shown leaves the instant alone', async () => {
  show();
  await pick('2026-10-25T01:30Z', 'Done');

  expect(onChange).not.toHaveBeenCalled();
});

test('backing out at the last step changes nothing', async () => {
  show();
  await pick('2026-10-20T06:15Z', 'Cancel');

  expect(onChange).not.toHaveBeenCalled();
});

test('Now and Clear take one tap each', () => {
  jest.useFakeTimers({ now: new Date('2026-11-01T14:00:05Z') });
  show();
  press('Now');
  press('Clear');

  expect(onChange.mock.calls).toEqual([['2026-11-01T14:00:05.000Z'], [undefined]]);
});

test('when disabled it shows the value and offers nothing', () => {
  show({ disabled: true });

  expect(screen.getByLabelText('Started')).toHaveAccessibilityValue({
    text: formatDateTime(VALUE),
  });
  expect(screen.queryAllByRole('button')).toEqual([]);
});
