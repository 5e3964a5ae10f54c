import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { moment } from '../../../src/i18n/moment';
import type { DateTimePickerProps } from '../../../src/services/types';

export function DateTimePicker({
  mode,
  title,
  initialValue,
  timeZone,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const formatDate = (time: Date): string => moment.tz(time, timeZone).format('YYYY-MM-DD');
  const [parts, setParts] = useState({
    date: formatDate(initialValue),
    time: moment.tz(initialValue, timeZone).format('HH:mm'),
  });

  useEffect(() => dialog.current?.showModal(), []);

  return createPortal(
    <dialog ref={dialog} className="picker" onCancel={onCancel}>
      <form action={() => onConfirm(moment.tz(`${parts.date} ${parts.time}`, timeZone).toDate())}>
        <label>
          {title}
          <input
            required
            type={mode}
            min={mode === 'date' && minimumDate ? formatDate(minimumDate) : undefined}
            value={parts[mode]}
            onChange={event => setParts({ ...parts, [mode]: event.target.value })}
          />
        </label>
        <button>OK</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
