import type { Dashboard } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { moment } from '../../../i18n/moment';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { CALENDAR_TIME_ZONE, getNextDate, toCalendarDate, toCalendarNoon } from '../calendarDate';

interface DaySelectorProps extends Pick<Dashboard, 'today' | 'openOrderCounts'> {
  selectedDate: string;
  onSelect(date: string): void;
}

/** Today, tomorrow and each later day with open orders. The calendar reaches any other day. */
export function DaySelector({ today, openOrderCounts, selectedDate, onSelect }: DaySelectorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tomorrow = getNextDate(today);
  const laterDates = openOrderCounts.map(({ date }) => date).filter(date => date > tomorrow);
  const suggestedDates = [today, tomorrow, ...laterDates.sort()];
  const dates = suggestedDates.includes(selectedDate) ? suggestedDates : [selectedDate, ...suggestedDates];

  function getLabel(date: string): string {
    const relativeNames = { [today]: t('common.time.today'), [tomorrow]: t('common.time.tomorrow') };
    const day = relativeNames[date] ?? moment.utc(date).locale(language).format(t('common.time.shortDatePattern'));
    const count = openOrderCounts.find(entry => entry.date === date)?.orderCount;
    return count ? t('dashboard.dayWithCount', { day, count }) : day;
  }

  return (
    <Row gap="xs" style={styles.selector}>
      <ScrollView
        horizontal
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {dates.map(date => (
          <Chip
            key={date}
            role="radio"
            label={getLabel(date)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="calendar-month-outline"
        label={t('dashboard.chooseDay')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('dashboard.chooseDay')}
          initialValue={toCalendarNoon(selectedDate)}
          timeZone={CALENDAR_TIME_ZONE}
          onConfirm={time => {
            setIsPickerOpen(false);
            onSelect(toCalendarDate(time));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: { marginLeft: -SCREEN_MARGIN },
  chips: { gap: SPACING.sm, paddingLeft: SCREEN_MARGIN },
});
