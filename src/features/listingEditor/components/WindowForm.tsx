import { LIMITS } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Column, Divider, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { moment } from '../../../i18n/moment';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, RADIUS } from '../../../theme';
import { createIntegerTextSchema } from '../listingForm';
import {
  addDays,
  findWindowError,
  setWindowDay,
  setWindowEnd,
  setWindowStart,
  type WindowDraft,
  type WindowTimes,
} from '../windowDraft';

const SETTER_BY_PART = { day: setWindowDay, start: setWindowStart, end: setWindowEnd };

type WindowPart = keyof typeof SETTER_BY_PART;

interface TimeRowsProps {
  times: WindowTimes;
  timeZone: string;
  onChange(times: WindowTimes): void;
}

function TimeRows({ times, timeZone, onChange }: TimeRowsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock, DateTimePicker } = useServices();
  const { formatDay, formatTime } = useFormatters();
  const [editedPart, setEditedPart] = useState<WindowPart | null>(null);
  const endTime = formatTime(times.endsAt, timeZone);
  const isSameDay = moment.tz(times.startsAt, timeZone).isSame(times.endsAt, 'day');

  const renderRow = (part: WindowPart, value: string): ReactElement => (
    <ListRow
      label={t(`listingEditor.window.${part}`)}
      onPress={() => setEditedPart(part)}
      trailing={
        <Text variant="bodyStrong" color="primary" align="right" style={styles.value}>
          {value}
        </Text>
      }
    />
  );

  return (
    <Column style={styles.rows}>
      {renderRow('day', formatDay(times.startsAt, timeZone))}
      <Divider />
      {renderRow('start', formatTime(times.startsAt, timeZone))}
      <Divider />
      {renderRow('end', isSameDay ? endTime : t('listingEditor.window.nextDay', { time: endTime }))}
      {editedPart && (
        <DateTimePicker
          mode={editedPart === 'day' ? 'date' : 'time'}
          title={t(`listingEditor.window.${editedPart}`)}
          initialValue={new Date(editedPart === 'end' ? times.endsAt : times.startsAt)}
          minimumDate={editedPart === 'day' ? moment.tz(clock.now(), timeZone).startOf('day').toDate() : undefined}
          timeZone={timeZone}
          onConfirm={pickedValue => {
            setEditedPart(null);
            onChange(SETTER_BY_PART[editedPart](times, pickedValue, timeZone));
          }}
          onCancel={() => setEditedPart(null)}
        />
      )}
    </Column>
  );
}

interface WindowFormProps {
  draft: WindowDraft;
  otherWindows: WindowTimes[];
  timeZone: string;
  onSave(draft: WindowDraft): void;
  onRemove?(): void;
}

export function WindowForm({ draft, otherWindows, timeZone, onSave, onRemove }: WindowFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDay } = useFormatters();
  const [times, setTimes] = useState<WindowTimes>({ startsAt: draft.startsAt, endsAt: draft.endsAt });
  const [repeatWeekCount, setRepeatWeekCount] = useState(draft.repeatWeekCount);
  const portionsSchema = z.int().min(Math.max(1, draft.portionsTaken)).max(LIMITS.maxPortions);
  const { control, handleSubmit } = useSchemaForm(
    z.object({ portions: createIntegerTextSchema(t).pipe(portionsSchema) }),
    {
      portions: String(draft.portions),
    },
  );
  const timeError = findWindowError(times, { original: draft, otherWindows, now: clock.now() });
  const lastDay = formatDay(addDays(times, 7 * repeatWeekCount, timeZone).startsAt, timeZone);

  const submit = handleSubmit(({ portions }) => onSave({ ...draft, ...times, portions, repeatWeekCount }));

  return (
    <>
      <Column gap="sm">
        <TimeRows times={times} timeZone={timeZone} onChange={setTimes} />
        <FieldError
          message={timeError && t(`listingEditor.window.errors.${timeError}`, { count: LIMITS.maxWindowDurationHours })}
        />
      </Column>
      <FormTextField
        control={control}
        name="portions"
        label={t('listingEditor.window.portions')}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Row isWrapping>
        <Column style={styles.repeatDescription}>
          <Text variant="labelStrong">{t('listingEditor.window.repeat')}</Text>
          <Text variant="detail" color="textMuted">
            {repeatWeekCount > 0
              ? t('listingEditor.window.repeatUntil', { day: lastDay })
              : t('listingEditor.window.repeatOff')}
          </Text>
        </Column>
        <Stepper
          label={t('listingEditor.window.repeat')}
          value={repeatWeekCount}
          minValue={0}
          maxValue={LIMITS.maxRepeatWeekCount}
          onChange={setRepeatWeekCount}
        />
      </Row>
      {draft.portionsTaken > 0 && (
        <Notice tone="info" icon="information-outline" message={t('listingEditor.window.hasOrders')} />
      )}
      <Column gap="xs">
        <Button label={t('common.done')} isDisabled={timeError !== undefined} onPress={submit} />
        {onRemove && draft.portionsTaken === 0 && (
          <Button label={t('listingEditor.window.remove')} variant="plainDanger" size="small" onPress={onRemove} />
        )}
      </Column>
    </>
  );
}

const useStyles = createStyles(colors => ({
  rows: { borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.control },
  value: { maxWidth: '65%' },
  repeatDescription: { flexGrow: 1, flexBasis: 140 },
}));
