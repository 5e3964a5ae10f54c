import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { getScale, type Viewport, type VisibleArea } from './viewport';

const ZOOM_FACTOR = 2;

interface SchematicControlsProps {
  viewport: Viewport;
  visibleArea: VisibleArea;
  onZoom(zoomFactor: number): void;
  /** Absent while the map shows the camera's frame. */
  onRecentre?(): void;
}

function Legend({ viewport }: { viewport: Viewport }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distanceMeters, length } = getScale(viewport);
  const distance = useFormatters().formatDistance(distanceMeters);

  return (
    <View accessible role="img" aria-label={t('map.legend', { distance })} style={styles.legend}>
      <Icon name="navigation" size={12} color="textMuted" />
      <Text variant="captionStrong" color="textMuted" allowFontScaling={false}>
        {t('map.north')}
      </Text>
      <View style={[styles.scaleBar, { width: length }]} />
      <Text variant="caption" color="textMuted" allowFontScaling={false}>
        {distance}
      </Text>
    </View>
  );
}

/** The controls keep to the bottom left, because screens put their own along the top and at the bottom right. */
export function SchematicControls({ viewport, visibleArea, onZoom, onRecentre }: SchematicControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.controls, visibleArea]}>
      <View style={styles.buttons}>
        {onRecentre && <IconButton icon="fit-to-screen-outline" label={t('map.recentre')} onPress={onRecentre} />}
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      </View>
      <Legend viewport={viewport} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  buttons: { borderRadius: RADIUS.pill, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  scaleBar: { height: 6, marginLeft: SPACING.xs, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
}));
