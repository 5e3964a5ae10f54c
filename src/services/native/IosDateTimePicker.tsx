import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useColors } from '../../theme';
import type { DateTimePickerProps } from '../types';

/** Later props are ignored, so that a live event cannot move the wheel under the user's finger. */
function PickerForm({ onConfirm, ...props }: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [{ mode, initialValue, timeZone, minimumDate }] = useState(props);
  // The wheel shows minimumDate in place of an earlier value, but reports no change.
  const [value, setValue] = useState(minimumDate && minimumDate > initialValue ? minimumDate : initialValue);

  return (
    <>
      <NativeDateTimePicker
        display="spinner"
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        timeZoneName={timeZone}
        // An explicit locale would override the device's 24-hour setting, so only the month names use it.
        locale={mode === 'date' ? i18n.language : undefined}
        textColor={colors.text}
        onValueChange={(_event, changedValue) => setValue(changedValue)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

/** iOS has no picker dialog, so the wheel stands in a sheet. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <Sheet isOpen title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
