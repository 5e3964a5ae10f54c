import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeSheet, type DateTimeWheelProps } from '../../components/DateTimeSheet';
import { useColors } from '../../theme';
import type { DateTimePickerProps } from '../types';

function IosWheel({ mode, value, timeZone, minimumDate, onChange }: DateTimeWheelProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <NativeDateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      timeZoneName={timeZone}
      // An explicit locale would override the device's 24-hour setting, so only the month names use it.
      locale={mode === 'date' ? i18n.language : undefined}
      textColor={useColors().text}
      onValueChange={(_event, changedValue) => onChange(changedValue)}
      style={styles.wheel}
    />
  );
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <DateTimeSheet {...props} Wheel={IosWheel} />;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
