import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../theme';
import { IconButton } from '../IconButton';
import type { VisibleArea } from './viewport';

const ZOOM_FACTOR = 2;

interface SchematicControlsProps {
  visibleArea: VisibleArea;
  onZoom(zoomFactor: number): void;
  /** Absent while the map shows the camera's frame. */
  onRecentre?(): void;
}

export function SchematicControls({ visibleArea, onZoom, onRecentre }: SchematicControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.overlay, visibleArea]}>
      <View style={styles.buttons}>
        {onRecentre && <IconButton icon="image-filter-center-focus" label={t('map.recentre')} onPress={onRecentre} />}
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(1 / ZOOM_FACTOR)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  buttons: { borderRadius: RADIUS.pill, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
}));
