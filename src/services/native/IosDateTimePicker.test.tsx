import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../testing/renderScreen';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const INITIAL_VALUE = new Date('2027-01-15T17:30:00Z');
const LATER_VALUE = new Date('2027-01-15T18:45:00Z');

function renderPicker(initialProps = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  let setProps;
  function PickerScreen() {
    const [props, setState] = useState(initialProps);
    setProps = setState;
    return (
      <IosDateTimePicker
        mode="time"
        title="Start"
        initialValue={INITIAL_VALUE}
        timeZone="Europe/Madrid"
        {...callbacks}
        {...props}
      />
    );
  }
  renderScreen(PickerScreen);
  return { ...callbacks, setProps: props => act(() => setProps(props)) };
}

function getWheel() {
  return screen.UNSAFE_getByType(NativeDateTimePicker);
}

it('shows the initial value in the given time zone', () => {
  renderPicker();

  expect(getWheel().props).toMatchObject({ mode: 'time', value: INITIAL_VALUE, timeZoneName: 'Europe/Madrid' });
});

it('confirms the chosen value on "Done" only', () => {
  const { onConfirm } = renderPicker();
  fireEvent(getWheel(), 'valueChange', {}, LATER_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[LATER_VALUE]]);
});

it('confirms minimumDate when the initial value is before it', () => {
  const { onConfirm } = renderPicker({ minimumDate: LATER_VALUE });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[LATER_VALUE]]);
});

it('cancels on "Close"', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('leaves the wheel alone when its props change', () => {
  const { setProps } = renderPicker();

  setProps({ initialValue: LATER_VALUE, minimumDate: LATER_VALUE });

  expect(getWheel().props).toMatchObject({ value: INITIAL_VALUE, minimumDate: undefined });
});
