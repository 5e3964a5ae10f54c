import { DISTANCE_OPTIONS_KM, PICKUP_TIME_FILTERS } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Chip } from '../../../components/Chip';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { pickupTimeChanged } from '../discoverSearchSlice';
import { DietarySheet } from './DietarySheet';

export function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useFormatters();
  const { maxDistanceKm, dietaryTags, excludedAllergens } = useAppSelector(state => state.preferences);
  const pickupTime = useAppSelector(state => state.discoverSearch.pickupTime);
  const [openSheet, setOpenSheet] = useState<'distance' | 'dietary'>();
  const dietaryFilterCount = dietaryTags.length + excludedAllergens.length;

  const distanceActions = DISTANCE_OPTIONS_KM.map(distanceKm => ({
    label: t('discover.filters.within', { distance: formatDistance(distanceKm * 1000) }),
    isSelected: distanceKm === maxDistanceKm,
    onPress: () => dispatch(preferencesChanged({ maxDistanceKm: distanceKm })),
  }));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={formatDistance(maxDistanceKm * 1000)}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('distance')}
        />
        <Chip
          icon="tune-variant"
          label={
            dietaryFilterCount > 0
              ? t('discover.filters.dietWithCount', { count: dietaryFilterCount })
              : t('discover.filters.diet')
          }
          isSelected={dietaryFilterCount > 0}
          onPress={() => setOpenSheet('dietary')}
        />
        {PICKUP_TIME_FILTERS.map(option => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`discover.filters.${option}`)}
            isSelected={option === pickupTime}
            onPress={() => dispatch(pickupTimeChanged(option === pickupTime ? null : option))}
          />
        ))}
      </ScrollView>
      <ActionSheet
        isOpen={openSheet === 'distance'}
        title={t('discover.filters.distanceTitle')}
        actions={distanceActions}
        onClose={() => setOpenSheet(undefined)}
      />
      <DietarySheet isOpen={openSheet === 'dietary'} onClose={() => setOpenSheet(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
