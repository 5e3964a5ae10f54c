import type { Dashboard } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { CALENDAR_TIME_ZONE, toCalendarNoon } from '../calendarDate';
import { DayTotals } from './DayTotals';

const MAX_TITLE_FONT_SCALE = 1.3;

interface DashboardHeaderProps {
  dashboard: Dashboard | undefined;
  /** Undefined for today. */
  selectedDate: string | undefined;
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchChange(searchText: string | null): void;
}

export function DashboardHeader({
  dashboard,
  selectedDate,
  searchText,
  onSearchChange,
}: DashboardHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatLongDate } = useFormatters();
  const date = selectedDate ?? dashboard?.date;
  const isSearchOpen = searchText !== null;

  return (
    <GradientHeader>
      <Row>
        <Column isFlexible>
          <Text variant="caption" color="onGradient" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {date ? formatLongDate(toCalendarNoon(date), CALENDAR_TIME_ZONE) : formatLongDate(clock.now())}
          </Text>
          <Text variant="title" color="onGradient" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {t(selectedDate ? 'dashboard.title.otherDay' : 'dashboard.title.today')}
          </Text>
        </Column>
        <IconButton
          variant="floating"
          icon={isSearchOpen ? 'close' : 'magnify'}
          label={t(isSearchOpen ? 'dashboard.search.close' : 'dashboard.search.open')}
          onPress={() => onSearchChange(isSearchOpen ? null : '')}
        />
      </Row>
      {isSearchOpen ? (
        <SearchField label={t('dashboard.search.label')} value={searchText} onChangeText={onSearchChange} autoFocus />
      ) : (
        <DayTotals dashboard={dashboard} />
      )}
    </GradientHeader>
  );
}
