import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, SCREEN_MARGIN, SPACING } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getScale, type Viewport, type VisibleArea } from './viewport';

/** The north arrow and the scale bar. */
export function SchematicLegend({
  viewport,
  visibleArea,
}: {
  viewport: Viewport;
  visibleArea: VisibleArea;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distanceMeters, length } = getScale(viewport);
  const distance = useFormatters().formatDistance(distanceMeters);

  return (
    <View style={[styles.overlay, visibleArea]}>
      <View accessible role="img" aria-label={t('map.legend', { distance })} style={styles.legend}>
        <Icon name="navigation" size={14} color="textMuted" />
        <Text variant="captionStrong" color="textMuted" allowFontScaling={false}>
          {t('map.north')}
        </Text>
        <View style={[styles.scaleBar, { width: length }]} />
        <Text variant="caption" color="textMuted" allowFontScaling={false}>
          {distance}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {
    position: 'absolute',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingLeft: SCREEN_MARGIN,
    paddingBottom: SPACING.xs,
    pointerEvents: 'none',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  scaleBar: { height: 6, marginLeft: SPACING.sm, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
}));
