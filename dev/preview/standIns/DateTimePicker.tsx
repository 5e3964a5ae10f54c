import type { ReactElement } from 'react';
import { DateTimeSheet, type DateTimeWheelProps } from '../../../src/components/DateTimeSheet';
import { moment } from '../../../src/i18n/moment';
import type { DateTimePickerProps } from '../../../src/services/types';
import { useColors, useIsDarkMode } from '../../../src/theme';

function InputWheel({ mode, value, timeZone, minimumDate, onChange }: DateTimeWheelProps): ReactElement {
  const colors = useColors();
  const colorScheme = useIsDarkMode() ? 'dark' : 'light';
  const formatDate = (time: Date): string => moment.tz(time, timeZone).format('YYYY-MM-DD');
  const parts = { date: formatDate(value), time: moment.tz(value, timeZone).format('HH:mm') };

  function handleChange(text: string): void {
    const changedParts = { ...parts, [mode]: text };
    onChange(moment.tz(`${changedParts.date} ${changedParts.time}`, timeZone).toDate());
  }

  return (
    <input
      className="wheel"
      type={mode}
      min={mode === 'date' && minimumDate ? formatDate(minimumDate) : undefined}
      defaultValue={parts[mode]}
      onChange={({ target }) => target.value && handleChange(target.value)}
      style={{ color: colors.text, backgroundColor: colors.surfaceMuted, colorScheme }}
    />
  );
}

/** The sheet of the iOS app, with the browser's input in place of the wheel. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return <DateTimeSheet {...props} Wheel={InputWheel} />;
}
