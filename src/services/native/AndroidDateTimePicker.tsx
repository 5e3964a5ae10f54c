import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../types';

/** Opens the system dialog once. The library's own component would reopen it, and so reset it, on every render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const confirm = useEffectEvent(props.onConfirm);
  const cancel = useEffectEvent(props.onCancel);

  const openDialog = useEffectEvent(() => {
    const { mode, initialValue, timeZone, minimumDate } = props;
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      timeZoneName: timeZone,
      minimumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, value) => confirm(value),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  });

  useEffect(() => openDialog(), []);

  return null;
}
