import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../services/types';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DateTimeWheelProps extends Pick<DateTimePickerProps, 'mode' | 'timeZone' | 'minimumDate'> {
  value: Date;
  onChange(value: Date): void;
}

interface DateTimeSheetProps extends DateTimePickerProps {
  Wheel: ComponentType<DateTimeWheelProps>;
}

/** Later props are ignored, so that a live event cannot move the wheel under the user's finger. */
function WheelForm({ Wheel, onConfirm, ...props }: DateTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [{ mode, initialValue, timeZone, minimumDate }] = useState(props);
  // The wheel shows minimumDate in place of an earlier value, but reports no change.
  const [value, setValue] = useState(minimumDate && minimumDate > initialValue ? minimumDate : initialValue);

  return (
    <>
      <Wheel mode={mode} value={value} timeZone={timeZone} minimumDate={minimumDate} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

/** The date and time picker of a platform that has a wheel and no picker dialog. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement {
  return (
    <Sheet isOpen title={props.title} onClose={props.onCancel}>
      <WheelForm {...props} />
    </Sheet>
  );
}
