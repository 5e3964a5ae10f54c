import { travelModeSchema } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppDispatch } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SHADOWS, SPACING } from '../../../theme';
import { ICON_BY_TRAVEL_MODE } from '../../shares/travelModeIcons';
import type { Trip } from '../hooks/useTrip';

/** The selected mode shows its ETA in place of its name. */
export function TravelModeSwitch({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { formatDuration } = useFormatters();

  return (
    <Row role="radiogroup" gap="xs" style={styles.track}>
      {travelModeSchema.options.map(mode => {
        const isSelected = mode === trip.mode;
        const color = isSelected ? 'onInverseSurface' : 'text';
        const name = t(`tracking.trip.mode.${mode}`);
        const eta = isSelected && trip.route ? formatDuration(trip.route.durationSec) : undefined;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            aria-label={eta ? `${name}, ${eta}` : name}
            haptic="selection"
            hitSlop={SPACING.xs}
            onPress={() => dispatch(preferencesChanged({ travelMode: mode }))}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={ICON_BY_TRAVEL_MODE[mode]} size={18} color={color} />
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {eta ?? name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexShrink: 1,
    padding: SPACING.xs - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  option: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: MIN_TARGET_SIZE - 2 * SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
  selectedOption: { flexShrink: 0, backgroundColor: colors.inverseSurface },
}));
