import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const INITIAL_VALUE = new Date('2027-01-15T17:30:00Z');
const CHOSEN_VALUE = new Date('2027-01-15T18:45:00Z');

function createPicker(props) {
  return (
    <AndroidDateTimePicker
      mode="time"
      title="Start"
      initialValue={INITIAL_VALUE}
      timeZone="Europe/Madrid"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function openDialog(props = {}) {
  render(createPicker(props));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => void jest.clearAllMocks());

it("opens in the given time zone with the device's clock format", () => {
  expect(openDialog()).toMatchObject({
    mode: 'time',
    value: INITIAL_VALUE,
    timeZoneName: 'Europe/Madrid',
    is24Hour: true,
  });
});

it('does not reopen when its props change', () => {
  openDialog();

  screen.rerender(createPicker({ initialValue: CHOSEN_VALUE }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms through the latest callback', () => {
  const onConfirm = jest.fn();
  const dialog = openDialog();
  screen.rerender(createPicker({ onConfirm }));

  dialog.onValueChange({}, CHOSEN_VALUE);

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
});

it.each(['onDismiss', 'onError'])("cancels on the dialog's %s", callbackName => {
  const onCancel = jest.fn();
  const dialog = openDialog({ onCancel });

  dialog[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog when it unmounts', () => {
  openDialog();

  screen.unmount();

  expect(jest.mocked(DateTimePickerAndroid.dismiss).mock.calls).toEqual([['time']]);
});
